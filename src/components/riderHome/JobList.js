import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useTrackingStore } from "../../stores/trackingStore.js";
import { listRunStops } from "../../utils/runStops.js";
import Card from "../common/Card.js";
import EmptyState from "../common/EmptyState.js";
import Section from "../common/Section.js";
import NextStopCard from "./NextStopCard.js";
import RunStopRow from "./RunStopRow.js";
import UnaccountedBagCard from "./UnaccountedBagCard.js";

/** Unaccounted bags first, then the stops of the run in order. */
const JobList = ({ jobs, rider, hasOffer }) => {
  const { t } = useTranslation("rider");
  const areAlertsBlocked = useTrackingStore((state) => state.areAlertsBlocked);
  const unaccountedJobs = jobs.filter((job) => job.unaccounted);
  const [nextStop, ...laterStops] = listRunStops(jobs);

  if (!nextStop && unaccountedJobs.length === 0) {
    if (hasOffer || !rider.verified) return null;
    return rider.onDuty ? (
      <EmptyState
        icon="notifications-outline"
        title={t("run.waitingTitle")}
        message={areAlertsBlocked ? null : t("run.waitingMessage")}
      />
    ) : (
      <EmptyState
        icon="bicycle-outline"
        title={t("run.offDutyTitle")}
        message={t("run.offDutyMessage")}
      />
    );
  }

  return (
    <>
      {unaccountedJobs.map((job) => (
        <UnaccountedBagCard key={job.id} job={job} />
      ))}
      {nextStop && (
        <Section title={t("run.nextStop")}>
          <NextStopCard stop={nextStop} />
        </Section>
      )}
      {laterStops.length > 0 && (
        <Section title={t("run.laterStops", { count: laterStops.length })}>
          <Card>
            {laterStops.map((stop, index) => (
              <Fragment key={stop.id}>
                {index > 0 && <Divider />}
                <RunStopRow stop={stop} />
              </Fragment>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
};

export default JobList;
