import { getColomboHour } from "@labpalam/rules";

// trafficFactor is real time ÷ free-flow time on three-wheeler trips in Colombo, 2019–20.
const NIGHT = { name: "night", startHour: 22, trafficFactor: 1.5 };
const TIME_BANDS = [
  { name: "morning", startHour: 6, trafficFactor: 1.9 },
  { name: "midday", startHour: 11, trafficFactor: 2.1 },
  { name: "afternoon", startHour: 16, trafficFactor: 2.3 },
  { name: "evening", startHour: 19, trafficFactor: 1.8 },
  NIGHT,
];

// The factors describe city trips. Applied to a whole trip they would make Colombo to Kandy six
// hours, so only this much free-flow time is slowed and the remainder runs at free-flow speed.
const CITY_FREE_FLOW_SECONDS = 15 * 60;

export const getTimeBand = (at) => {
  const hour = getColomboHour(at);
  return TIME_BANDS.findLast((band) => band.startHour <= hour) ?? NIGHT;
};

/** The travel time before any learned correction. */
export const getBaselineSeconds = (freeFlowSeconds, trafficFactor) => {
  const citySeconds = Math.min(freeFlowSeconds, CITY_FREE_FLOW_SECONDS);
  return freeFlowSeconds + citySeconds * (trafficFactor - 1);
};

/** The inverse of getBaselineSeconds. */
export const getFreeFlowSeconds = (baselineSeconds, trafficFactor) => {
  const citySeconds = Math.min(
    baselineSeconds / trafficFactor,
    CITY_FREE_FLOW_SECONDS,
  );
  return baselineSeconds - citySeconds * (trafficFactor - 1);
};
