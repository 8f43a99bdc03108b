import { SECOND_MS } from "@labpalam/rules";
import { useClockSelector } from "./useClockSelector.js";

// Several checks a second, so that the display neither skips nor repeats a second.
const CHECK_INTERVAL_MS = 250;

/** Counts down to `expiresAt`, in epoch milliseconds on the phone's clock. */
export const useSecondsLeft = (expiresAt) =>
  useClockSelector(
    () => Math.max(0, Math.ceil((expiresAt - Date.now()) / SECOND_MS)),
    CHECK_INTERVAL_MS,
  );
