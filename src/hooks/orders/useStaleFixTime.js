import { isFixStale, isTrackedStatus } from "@labpalam/rules";
import { useClockSelector } from "../common/useClockSelector.js";
import { useLiveOrder } from "./useLiveOrder.js";

/** Returns the time of the rider's last fix while that fix is stale, and null otherwise. */
export const useStaleFixTime = (order) => {
  const { status, rider } = useLiveOrder(order);
  const fixAt = isTrackedStatus(status) ? rider.lastFixAt : null;
  return useClockSelector((now) => (isFixStale(fixAt, now) ? fixAt : null));
};
