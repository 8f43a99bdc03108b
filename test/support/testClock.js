import { createClock } from "@sinonjs/fake-timers";

/** Wednesday 6 January 2027, 10:00 in Colombo. */
const DEFAULT_START_TIME = "2027-01-06T10:00:00+05:30";

/** Implements the server's clock interface. Time passes only through `advance` and `jump`. */
export const createTestClock = (startTime = DEFAULT_START_TIME) => {
  const fakeClock = createClock(new Date(startTime));
  return {
    now: () => fakeClock.now,
    setTimeout: fakeClock.setTimeout,
    clearTimeout: fakeClock.clearTimeout,
    setInterval: fakeClock.setInterval,
    clearInterval: fakeClock.clearInterval,
    getIsoTime: (offsetMs = 0) =>
      new Date(fakeClock.now + offsetMs).toISOString(),
    /** Fires every timer on the way. Await it. */
    advance: (durationMs) => fakeClock.tickAsync(durationMs),
    /** Fires each due timer once, which is much faster across hours or days. */
    jump: (durationMs) => fakeClock.jump(durationMs),
  };
};
