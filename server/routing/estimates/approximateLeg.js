import { getDistanceMeters } from "@labpalam/rules";
import { getFreeFlowSeconds } from "./baseline.js";

// From the same trips as the traffic factors: a 3 km straight line takes 13 minutes in average
// traffic, and longer trips are faster per kilometre.
const ROAD_DETOUR_FACTOR = 1.3;
const REFERENCE_METERS = 3000;
const REFERENCE_SECONDS = 13 * 60;
const DISTANCE_EXPONENT = 0.76;
const AVERAGE_TRAFFIC_FACTOR = 2;

/** The leg for two points that no road map covers. */
export const getApproximateLeg = (from, to) => {
  const straightMeters = getDistanceMeters(from, to);
  const averageSeconds =
    REFERENCE_SECONDS *
    (straightMeters / REFERENCE_METERS) ** DISTANCE_EXPONENT;
  return {
    meters: straightMeters * ROAD_DETOUR_FACTOR,
    freeFlowSeconds: getFreeFlowSeconds(averageSeconds, AVERAGE_TRAFFIC_FACTOR),
    approximate: true,
    listPoints: () => [from, to],
  };
};
