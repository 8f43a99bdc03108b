import { isTrackedStatus } from "@labpalam/rules";

/** True for a queue entry that the rider saw succeed and the server has not yet answered. */
export const isUnsentEntry = (entry) => !entry.refusal && !entry.isAuditOnly;

const applyPickup = (job, { at }) => {
  if (job.status === "assigned")
    return { ...job, status: "picked_up", pickedUpAt: at };
  const hasEndedEarly = job.status === "cancelled" || job.status === "failed";
  return hasEndedEarly && job.bagOutcome === null
    ? { ...job, unaccounted: true }
    : job;
};

const applyDelivery = (job, { at }) => {
  if (job.status === "picked_up")
    return { ...job, status: "delivered", deliveredAt: at };
  return job.unaccounted
    ? { ...job, unaccounted: false, bagOutcome: "delivered" }
    : job;
};

const applyFailure = (job, { at, reason }) => {
  if (!isTrackedStatus(job.status)) return job;
  return {
    ...job,
    status: "failed",
    closedAt: at,
    failureReason: reason,
    unaccounted: job.status === "picked_up",
  };
};

const APPLY_BY_ACTION = {
  pickup: applyPickup,
  delivery: applyDelivery,
  failure: applyFailure,
};

/** Returns `job` as it will be once the server has its unsent `entries`. */
export const applyQueueEntries = (job, entries) =>
  entries
    .filter((entry) => entry.orderId === job.id && isUnsentEntry(entry))
    .reduce(
      (currentJob, entry) =>
        APPLY_BY_ACTION[entry.action](currentJob, entry.payload),
      job,
    );
