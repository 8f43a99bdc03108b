import { SECOND_MS } from "@labpalam/rules";
import { useSyncExternalStore } from "react";

// Several checks a second, so that the display neither skips nor repeats a second.
const CHECK_INTERVAL_MS = 250;

function subscribeToClock(listener) {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down to `expiresAt`, in epoch milliseconds on the phone's clock. */
export function useSecondsLeft(expiresAt) {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((expiresAt - Date.now()) / SECOND_MS)),
  );
}
