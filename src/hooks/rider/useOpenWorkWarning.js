import { isOpenOrder } from "@labpalam/rules";
import { useTranslation } from "react-i18next";
import { isUnsentEntry } from "../../utils/queuedJob.js";
import { useJobs } from "./useJobs.js";
import { useScanQueue } from "./useScanQueue.js";

/** Returns text that counts the rider's open jobs and unsent scans, or null when there are none. */
export const useOpenWorkWarning = () => {
  const { t } = useTranslation("rider");
  const jobCount = useJobs().data?.filter(isOpenOrder).length ?? 0;
  const unsentCount = useScanQueue().entries.filter(isUnsentEntry).length;

  const sentences = [];
  if (jobCount > 0) sentences.push(t("openWork.jobs", { count: jobCount }));
  if (unsentCount > 0)
    sentences.push(t("openWork.scans", { count: unsentCount }));
  return sentences.length > 0 ? sentences.join(" ") : null;
};
