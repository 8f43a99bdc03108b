let offsetMs = 0;

/** `serverTime` is the ISO time in a reply that has just arrived. */
export const syncServerClock = (serverTime) => {
  offsetMs = Date.parse(serverTime) - Date.now();
};

/** Returns the server's time in epoch milliseconds, however wrong the phone's clock is. */
export const getServerNow = () => Date.now() + offsetMs;
