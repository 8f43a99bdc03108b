import { useTranslation } from "react-i18next";
import { useScanQueue } from "../../hooks/rider/useScanQueue.js";
import { formatTime } from "../../utils/formatDate.js";
import { formatRefusal } from "../../utils/formatRefusal.js";
import { isUnsentEntry } from "../../utils/queuedJob.js";
import Notice from "../common/Notice.js";

/** The refused and unsent queue entries of one job, or of every job when `orderId` is omitted. */
const QueueNotices = ({ orderId }) => {
  const { t } = useTranslation("rider");
  const { entries, dismissEntry } = useScanQueue();
  const visibleEntries = orderId
    ? entries.filter((entry) => entry.orderId === orderId)
    : entries;
  const refusedEntries = visibleEntries.filter((entry) => entry.refusal);
  const unsentLines = visibleEntries
    .filter(isUnsentEntry)
    .map(({ action, orderNumber, payload }) =>
      t(`queue.unsent.${action}`, {
        number: orderNumber,
        time: formatTime(payload.at),
      }),
    );

  return (
    <>
      {refusedEntries.map(({ requestId, action, orderNumber, refusal }) => (
        <Notice
          key={requestId}
          role="alert"
          tone="red"
          title={t(`queue.refused.${action}`, { number: orderNumber })}
          message={formatRefusal(refusal)}
          action={{
            label: t("common:dismiss"),
            onPress: () => dismissEntry(requestId),
          }}
        />
      ))}
      {unsentLines.length > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={t("queue.waiting")}
          message={unsentLines.join("\n")}
        />
      )}
    </>
  );
};

export default QueueNotices;
