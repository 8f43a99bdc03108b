/** The clock interface. Every business deadline reads it, so that tests can control time. */
export const systemClock = {
  now: Date.now,
  setTimeout,
  clearTimeout,
  setInterval,
  clearInterval,
};

export const toIsoTime = (epochMs) =>
  epochMs === null ? null : new Date(epochMs).toISOString();

/** Settles like `operation()`, or rejects after `timeoutMs` on `clock`. */
export const runWithTimeout = async (clock, timeoutMs, operation) => {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = clock.setTimeout(
      () =>
        reject(
          new DOMException(`No result after ${timeoutMs} ms`, "TimeoutError"),
        ),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([operation(), timeout]);
  } finally {
    clock.clearTimeout(timer);
  }
};
