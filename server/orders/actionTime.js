import { MINUTE_MS } from "@labpalam/rules";

const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;
const LATE_SYNC_THRESHOLD_MS = MINUTE_MS;

/**
 * Decides when a rider's scan or failure happened. All times are epoch milliseconds: `at` and
 * `sentAt` by the phone's clock, `previousStepAt` and `now` by the server's.
 */
export const resolveActionTime = ({ at, sentAt, previousStepAt, now }) => {
  const skewMs = now - sentAt;
  const serverAt = Math.abs(skewMs) <= MAX_CLOCK_SKEW_MS ? at : at + skewMs;
  const resolvedAt = Math.max(previousStepAt, Math.min(serverAt, now));
  return {
    at: resolvedAt,
    timeCorrected: resolvedAt !== at,
    lateSynced: sentAt - at > LATE_SYNC_THRESHOLD_MS,
  };
};
