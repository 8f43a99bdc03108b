import { useStore } from "zustand";
import { getScanQueue } from "../../services/scanService.js";
import { useAccount } from "../session/useAccount.js";

/** Returns the signed-in rider's queue entries, oldest first. */
export const useScanQueue = () => {
  const queue = getScanQueue(useAccount().id);
  const entries = useStore(queue.store, (state) => state.entries);
  return { entries, dismissEntry: queue.removeEntry };
};
