let offsetMs = 0;

/** `serverTime` is the ISO time in a reply that has just arrived. */
export function syncServerClock(serverTime) {
  offsetMs = Date.parse(serverTime) - Date.now();
}

/** Returns the server's time in epoch milliseconds, however wrong the phone's clock is. */
export function getServerNow() {
  return Date.now() + offsetMs;
}
