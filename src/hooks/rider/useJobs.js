import { mergePosition, usePositionStore } from "../../stores/positionStore.js";
import { applyQueueEntries } from "../../utils/queuedJob.js";
import { useOpenOrders } from "../orders/useOpenOrders.js";
import { useScanQueue } from "./useScanQueue.js";

/** The rider's open jobs, with their latest estimates and unsent queue entries applied. */
export const useJobs = () => {
  const { entries } = useScanQueue();
  const positions = usePositionStore();
  return useOpenOrders({
    select: (jobs) =>
      jobs.map((job) =>
        applyQueueEntries(mergePosition(job, positions[job.id]), entries),
      ),
  });
};
