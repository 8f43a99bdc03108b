import { SECOND_MS } from "@labpalam/rules";
import { useEffect, useState } from "react";
import { getServerNow } from "../services/serverClock.js";

/** Returns the server's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useServerNow(intervalMs = SECOND_MS) {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
