import { useEffect } from "react";
import { persistJobs, restoreJobs } from "../../services/jobCache.js";
import { handleJobUpdate, watchJobs } from "../../services/jobWatcher.js";
import { getScanQueue } from "../../services/scanService.js";
import { useIsAppActive } from "../common/useIsAppActive.js";
import { useIsOnline } from "../common/useIsOnline.js";
import { useRealtimeEvent } from "../common/useRealtimeEvent.js";
import { useOpenOrders } from "../orders/useOpenOrders.js";
import { useAccount } from "../session/useAccount.js";

/** Keeps the rider's open jobs in storage, and replays the scan queue. */
export const useJobSync = () => {
  const userId = useAccount().id;
  const { data: jobs } = useOpenOrders();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    // The queue loads first, so that no job is shown without its unsent scans.
    getScanQueue(userId)
      .loadEntries()
      .then(() => restoreJobs(userId));
  }, [userId]);

  useEffect(() => {
    if (!jobs) return;
    watchJobs(jobs);
    persistJobs(userId);
  }, [userId, jobs]);

  useEffect(() => {
    if (isOnline && isAppActive) getScanQueue(userId).replayEntries();
  }, [userId, isOnline, isAppActive]);

  useRealtimeEvent("order.updated", (job) => handleJobUpdate(userId, job));
};
