import { SECOND_MS } from "@labpalam/rules";
import { useCallback, useSyncExternalStore } from "react";
import { getServerNow } from "../../services/serverClock.js";

/** Evaluates `selector(serverNow)`, a primitive, every `intervalMs`, and re-renders when it changes. */
export const useClockSelector = (selector, intervalMs = SECOND_MS) => {
  const subscribeToClock = useCallback(
    (listener) => {
      const timer = setInterval(listener, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribeToClock, () => selector(getServerNow()));
};
