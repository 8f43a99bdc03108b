import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import HomeHeader from "../../components/common/HomeHeader.js";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import QueueNotices from "../../components/rider/QueueNotices.js";
import DutyCard from "../../components/riderHome/DutyCard.js";
import DutyDialogs from "../../components/riderHome/DutyDialogs.js";
import JobList from "../../components/riderHome/JobList.js";
import OfferActions from "../../components/riderHome/OfferActions.js";
import OfferCard from "../../components/riderHome/OfferCard.js";
import VerificationCard from "../../components/riderHome/VerificationCard.js";
import { useScrollReset } from "../../hooks/common/useScrollReset.js";
import { useDuty } from "../../hooks/rider/useDuty.js";
import { useJobs } from "../../hooks/rider/useJobs.js";
import { useAccount } from "../../hooks/session/useAccount.js";
import { useOfferStore } from "../../stores/offerStore.js";
import { listRunStops } from "../../utils/runStops.js";

const RiderHomeScreen = ({ navigation }) => {
  const { t } = useTranslation("rider");
  const { rider } = useAccount();
  const duty = useDuty();
  const jobsQuery = useJobs();
  const offer = useOfferStore((state) => state.offer);
  const scrollRef = useScrollReset(offer?.id);

  const renderMainAction = () => {
    if (offer) return <OfferActions key={offer.id} offerId={offer.id} />;
    const [nextStop] = listRunStops(jobsQuery.data ?? []);
    if (nextStop) {
      return (
        <Button
          label={t("run.openNextStop")}
          onPress={() =>
            navigation.navigate("OrderDetail", { orderId: nextStop.job.id })
          }
        />
      );
    }
    if (rider.verified && !rider.onDuty) {
      return (
        <Button
          icon="power-outline"
          label={t("duty.goOn")}
          loading={duty.isPending}
          onPress={duty.requestOnDuty}
        />
      );
    }
    return null;
  };

  return (
    <ScreenFrame
      header={<HomeHeader name={rider.name} />}
      footer={renderMainAction()}
      scrollRef={scrollRef}
      onRefresh={jobsQuery.refetch}
    >
      {offer && <OfferCard offer={offer} />}
      {!rider.verified && <VerificationCard rider={rider} />}
      {/* A suspended rider stays on duty to deliver the jobs that they hold. */}
      {(rider.verified || rider.onDuty) && (
        <DutyCard isOnDuty={rider.onDuty} duty={duty} />
      )}
      <QueueNotices />
      <QueryBoundary query={jobsQuery}>
        {(jobs) => (
          <JobList jobs={jobs} rider={rider} hasOffer={Boolean(offer)} />
        )}
      </QueryBoundary>
      <DutyDialogs duty={duty} />
    </ScreenFrame>
  );
};

export default RiderHomeScreen;
