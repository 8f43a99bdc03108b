/**
 * @typedef {object} Stop
 * @property {number} locationIndex Row and column in `transitions`. Location 0 is the rider's.
 * @property {boolean} isUrgent
 * @property {number} deadlineAt Infinity for a pickup.
 *
 * @typedef {object} Problem
 * @property {number} startAt
 * @property {Stop[][]} stopsByJob Each job's remaining stops, in the order they must be visited.
 * @property {{milliseconds: number, isSameSite: boolean}[][]} transitions Between each two locations.
 *
 * A run is an immutable linked list of stops with its cost so far, so candidates share prefixes.
 */

/** The empty run that is to visit `stops`. */
export const startRun = (problem, stops) => ({
  previous: null,
  stop: null,
  locationIndex: 0,
  arrivesAt: problem.startAt,
  missedCount: 0,
  pendingUrgentCount: stops.filter((stop) => stop.isUrgent).length,
});

/**
 * Returns `run` extended by `stop`, or null when that would put it ahead of an urgent stop. A stop at
 * the rider's current site is exempt, because deferring it would add a second visit to that site.
 */
export const appendStop = (problem, run, stop) => {
  const transition = problem.transitions[run.locationIndex][stop.locationIndex];
  if (run.pendingUrgentCount > 0 && !stop.isUrgent && !transition.isSameSite)
    return null;

  const arrivesAt = run.arrivesAt + transition.milliseconds;
  return {
    previous: run,
    stop,
    locationIndex: stop.locationIndex,
    arrivesAt,
    missedCount: run.missedCount + (arrivesAt > stop.deadlineAt ? 1 : 0),
    pendingUrgentCount: run.pendingUrgentCount - (stop.isUrgent ? 1 : 0),
  };
};

/** Fewest missed deadlines, then least time. Any run is better than none. */
export const isBetterRun = (run, other) => {
  if (!other) return true;
  if (run.missedCount !== other.missedCount)
    return run.missedCount < other.missedCount;
  return run.arrivesAt < other.arrivesAt;
};

export const listStops = (run) => {
  const stops = [];
  for (let prefix = run; prefix.stop; prefix = prefix.previous)
    stops.push(prefix.stop);
  return stops.reverse();
};
