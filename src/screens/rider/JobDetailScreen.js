import { getNextScanStep, isTrackedStatus } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import Notice from "../../components/common/Notice.js";
import QueryBoundary from "../../components/common/QueryBoundary.js";
import ScreenFrame from "../../components/common/ScreenFrame.js";
import Section from "../../components/common/Section.js";
import DestinationCard from "../../components/jobDetail/DestinationCard.js";
import JobOutcomeCard from "../../components/jobDetail/JobOutcomeCard.js";
import JobRouteCard from "../../components/jobDetail/JobRouteCard.js";
import SampleLineList from "../../components/orders/SampleLineList.js";
import StatusTimeline from "../../components/orders/StatusTimeline.js";
import OfferShortcut from "../../components/rider/OfferShortcut.js";
import QueueNotices from "../../components/rider/QueueNotices.js";
import { useScrollReset } from "../../hooks/common/useScrollReset.js";
import { useJob } from "../../hooks/rider/useJob.js";
import { useOfferStore } from "../../stores/offerStore.js";
import { formatTime } from "../../utils/formatDate.js";

const JobDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation("rider");
  const { orderId } = route.params;
  const jobQuery = useJob(orderId);
  const offer = useOfferStore((state) => state.offer);
  const job = jobQuery.data;
  const step = job && getNextScanStep(job);
  const scrollRef = useScrollReset(`${job?.status}:${step}`);

  const footer = job && (
    <>
      {offer && <OfferShortcut offer={offer} />}
      {step ? (
        <Button
          icon="scan-outline"
          label={t(`scan.action.${step}`)}
          onPress={() => navigation.navigate("Scanner", { orderId, step })}
        />
      ) : (
        <Button label={t("common:done")} onPress={() => navigation.goBack()} />
      )}
    </>
  );

  return (
    <ScreenFrame
      title={
        job ? t("orders:orderNumber", { number: job.number }) : t("job.title")
      }
      footer={footer}
      scrollRef={scrollRef}
      onRefresh={jobQuery.refetch}
    >
      <QueryBoundary query={jobQuery}>
        {() => (
          <>
            {!isTrackedStatus(job.status) && <JobOutcomeCard job={job} />}
            {job.status === "picked_up" && (
              <Notice
                role="status"
                aria-live="polite"
                tone="green"
                title={t("job.pickedUp", { time: formatTime(job.pickedUpAt) })}
              />
            )}
            <QueueNotices orderId={orderId} />
            {step && <DestinationCard job={job} step={step} />}
            <JobRouteCard job={job} />
            <Section
              title={t("orders:sampleCount", { count: job.sampleCount })}
            >
              <Card>
                <SampleLineList lines={job.lines} />
              </Card>
            </Section>
            <Section title={t("job.progress")}>
              <Card>
                <StatusTimeline order={job} />
              </Card>
            </Section>
            {isTrackedStatus(job.status) && (
              <Button
                variant="text"
                tone="red"
                icon="alert-circle-outline"
                label={t("failure.action")}
                onPress={() => navigation.navigate("FailJob", { orderId })}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
};

export default JobDetailScreen;
