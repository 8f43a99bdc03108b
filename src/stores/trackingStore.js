import { create } from "zustand";

/** The state of an on-duty rider's pings. Times are epoch milliseconds. */
export const useTrackingStore = create(() => ({
  /** When the last ping was started, on the phone's clock. */
  lastAttemptAt: null,
  /** When the server last acknowledged a ping, on the server's clock. */
  lastSentAt: null,
  isLocationBlocked: false,
  areAlertsBlocked: false,
}));
