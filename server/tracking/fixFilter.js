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
const MAX_REQUEST_DELAY_MS = MINUTE_MS;

const isFutureDated = (fix, sentAt) =>
  fix.deviceAt - sentAt > FUTURE_TOLERANCE_MS;

const isTooCoarse = (fix) => fix.accuracy > MAX_ACCURACY_METERS;

const isOlder = (fix, lastFix) => {
  const deviceLagMs = lastFix.deviceAt - fix.deviceAt;
  return (
    fix.at < lastFix.at ||
    (deviceLagMs > 0 && deviceLagMs <= MAX_REQUEST_DELAY_MS)
  );
};

const isJump = (fix, lastFix) =>
  fix.at - lastFix.at <= JUMP_WINDOW_MS &&
  getDistanceMeters(lastFix, fix) > MAX_JUMP_METERS;

const confirmsJump = (fix, suspectFix) =>
  Boolean(suspectFix) &&
  fix.deviceAt !== suspectFix.deviceAt &&
  getDistanceMeters(suspectFix, fix) <= MAX_JUMP_METERS;

/**
 * Returns the credible fixes of `ping`, oldest first, and the unconfirmed jump to remember, if any.
 *
 * In `lastFix`, `suspectFix` and the results, `deviceAt` is the phone's time and `at` is the
 * server's. A fix's age is measured on the phone, so a wrong phone clock has no effect on `at`.
 */
export const filterFixes = ({ ping, receivedAt, lastFix, suspectFix }) => {
  const fixes = ping.fixes
    .map((fix) => ({
      ...fix,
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
    if (
      previousFix &&
      isJump(fix, previousFix) &&
      !confirmsJump(fix, result.suspectFix)
    ) {
      result.suspectFix = fix;
    } else {
      result.acceptedFixes.push(fix);
      result.suspectFix = undefined;
    }
  }
  return result;
};
