import { useTranslation } from "react-i18next";
import { STATUS_APPEARANCE } from "../../constant/appearance.js";
import { formatRecentTime } from "../../utils/formatDate.js";
import Notice from "../common/Notice.js";
import HeadlineCard from "../rider/HeadlineCard.js";

/** How a finished job ended, and what became of its bag. */
const JobOutcomeCard = ({ job }) => {
  const { t } = useTranslation("rider");

  return (
    <HeadlineCard
      {...STATUS_APPEARANCE[job.status]}
      title={t(`job.outcomes.${job.status}`)}
      message={formatRecentTime(job.deliveredAt ?? job.closedAt)}
    >
      {job.unaccounted && (
        <Notice
          tone="red"
          icon="warning-outline"
          title={t("unaccounted.title")}
          message={t("unaccounted.message")}
        />
      )}
      {job.bagOutcome !== null && (
        <Notice
          tone={job.bagOutcome === "lost" ? "red" : "green"}
          message={t(`job.bagOutcomes.${job.bagOutcome}`)}
        />
      )}
      {job.failureReason !== null && (
        <Notice
          tone="grey"
          title={t("failure.reason")}
          message={job.failureReason}
        />
      )}
      {job.rating !== null && (
        <Notice
          tone="amber"
          icon="star"
          message={t("job.rated", { rating: job.rating })}
        />
      )}
    </HeadlineCard>
  );
};

export default JobOutcomeCard;
