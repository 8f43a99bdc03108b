import { getBaselineSeconds, getTimeBand } from "./baseline.js";
import { prepareCompletedLegQueries } from "./completedLegQueries.js";

const MIN_LEG_COUNT = 15;
const RETAINED_LEG_COUNT = 200;
// A shorter leg mostly measures parking and walking to the counter.
const MIN_BASELINE_SECONDS = 3 * 60;
const MAX_PLAUSIBLE_RATIO = 3;

const isPlausibleLeg = (baselineSeconds, actualSeconds) => {
  const ratio = actualSeconds / baselineSeconds;
  return (
    baselineSeconds >= MIN_BASELINE_SECONDS &&
    ratio >= 1 / MAX_PLAUSIBLE_RATIO &&
    ratio <= MAX_PLAUSIBLE_RATIO
  );
};

const getGroup = (vehicle, timeBand, leg) => {
  const approximate = Number(leg.approximate);
  return {
    key: `${vehicle} ${timeBand.name} ${approximate}`,
    vehicle,
    timeBand: timeBand.name,
    approximate,
  };
};

/**
 * Travel time is the baseline times a learned correction: the median of actual ÷ baseline time over
 * recent legs of the same group (vehicle, time band, and road or approximate).
 */
export const createTravelTimeModel = (database) => {
  const queries = prepareCompletedLegQueries(database);
  const correctionsByGroup = new Map();

  const getCorrection = (group) => {
    if (!correctionsByGroup.has(group.key)) {
      const ratios = queries.listSortedRatios.all(group);
      const median = ratios[Math.floor(ratios.length / 2)];
      correctionsByGroup.set(
        group.key,
        ratios.length >= MIN_LEG_COUNT ? median : 1,
      );
    }
    return correctionsByGroup.get(group.key);
  };

  /** Returns a function from a leg to its seconds, for a departure at `at`. */
  const createEstimator = (vehicle, at) => {
    const timeBand = getTimeBand(at);
    return (leg) =>
      getBaselineSeconds(leg.freeFlowSeconds, timeBand.trafficFactor) *
      getCorrection(getGroup(vehicle, timeBand, leg));
  };

  const recordLeg = ({ leg, vehicle, startedAt, finishedAt }) => {
    const timeBand = getTimeBand(startedAt);
    const baselineSeconds = getBaselineSeconds(
      leg.freeFlowSeconds,
      timeBand.trafficFactor,
    );
    const actualSeconds = (finishedAt - startedAt) / 1000;
    if (!isPlausibleLeg(baselineSeconds, actualSeconds)) return;

    const group = getGroup(vehicle, timeBand, leg);
    queries.insertLeg.run({
      ...group,
      baselineSeconds,
      actualSeconds,
      finishedAt,
    });
    queries.deleteOldestLegs.run({
      ...group,
      retainedCount: RETAINED_LEG_COUNT,
    });
    correctionsByGroup.delete(group.key);
  };

  return { createEstimator, recordLeg };
};
