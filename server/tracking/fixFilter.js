import {
  getDistanceMeters,
  isNullIsland,
  MINUTE_MS,
  SECOND_MS,
} from "@labpalam/rules";

const FUTURE_TOLERANCE_MS = 2 * SECOND_MS;
const MAX_ACCURACY_METERS = 5000;
const MAX_JUMP_METERS = 5000;
const JUMP_WINDOW_MS = MINUTE_MS;
// A larger step back in a phone's time is a clock change, not a delayed request.
const MAX_REQUEST_DELAY_MS = 2 * MINUTE_MS;
// Delayed requests arrive in a burst. Requests further apart than this were sent on time.
const BURST_WINDOW_MS = 5 * SECOND_MS;

const isFutureDated = (fix, sentAt) =>
  fix.deviceAt - sentAt > FUTURE_TOLERANCE_MS;

const isTooCoarse = (fix) => fix.accuracy > MAX_ACCURACY_METERS;

const isOlder = (fix, lastFix) => fix.at < lastFix.at;

/** The request was overtaken by a later one, or the phone's clock was set back a little. */
const isOutOfOrder = (fix, lastFix) => {
  const deviceLagMs = lastFix.deviceAt - fix.deviceAt;
  return deviceLagMs > 0 && deviceLagMs <= MAX_REQUEST_DELAY_MS;
};

const confirmsClockChange = (fix, suspectFix) =>
  Boolean(suspectFix) &&
  fix.deviceAt > suspectFix.deviceAt &&
  fix.receivedAt - suspectFix.receivedAt > BURST_WINDOW_MS;

const isJump = (fix, lastFix) =>
  fix.at - lastFix.at <= JUMP_WINDOW_MS &&
  getDistanceMeters(lastFix, fix) > MAX_JUMP_METERS;

const confirmsJump = (fix, suspectFix) =>
  Boolean(suspectFix) &&
  fix.deviceAt !== suspectFix.deviceAt &&
  getDistanceMeters(suspectFix, fix) <= MAX_JUMP_METERS;

const isSuspect = (fix, lastFix, suspectFix) =>
  (isJump(fix, lastFix) && !confirmsJump(fix, suspectFix)) ||
  (isOutOfOrder(fix, lastFix) && !confirmsClockChange(fix, suspectFix));

/**
 * Returns the credible fixes of `ping`, oldest first, and the suspect fix to remember, if any.
 *
 * In `lastFix`, `suspectFix` and the results, `deviceAt` is the phone's time and `at` is the
 * server's. A fix's age is measured on the phone, so a wrong phone clock has no effect on `at`.
 */
export const filterFixes = ({ ping, receivedAt, lastFix, suspectFix }) => {
  const fixes = ping.fixes
    .map((fix) => ({
      ...fix,
      receivedAt,
      deviceAt: fix.at,
      at: receivedAt - Math.max(0, ping.sentAt - fix.at),
    }))
    .filter(
      (fix) =>
        !isNullIsland(fix) &&
        !isTooCoarse(fix) &&
        !isFutureDated(fix, ping.sentAt),
    )
    .sort((first, second) => first.deviceAt - second.deviceAt);

  const result = { acceptedFixes: [], suspectFix };
  for (const fix of fixes) {
    const previousFix = result.acceptedFixes.at(-1) ?? lastFix;
    if (previousFix && isOlder(fix, previousFix)) continue;
    if (previousFix && isSuspect(fix, previousFix, result.suspectFix)) {
      result.suspectFix = fix;
    } else {
      result.acceptedFixes.push(fix);
      result.suspectFix = undefined;
    }
  }
  return result;
};
