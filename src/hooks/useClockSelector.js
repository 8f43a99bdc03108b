import { SECOND_MS } from "@labpalam/rules";
import { useSyncExternalStore } from "react";
import { getServerNow } from "../services/serverClock.js";

function subscribeToClock(listener) {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Returns `selector(serverNow)`, a primitive, and re-renders only when that value changes. */
export function useClockSelector(selector) {
  return useSyncExternalStore(subscribeToClock, () => selector(getServerNow()));
}
