import { getJunctionCount, getOppositeArc, isArcOpen } from "./roadGraph.js";
import { computeTravelTimes } from "./travelTimes.js";

const MAX_SEED_COUNT = 32;

const flagReachableJunctions = (graph, seed, canUseArc) => {
  const travelTimes = computeTravelTimes(graph, seed, canUseArc);
  return Uint8Array.from(travelTimes, (seconds) =>
    seconds < Infinity ? 1 : 0,
  );
};

const findComponent = (graph, profile, seed) => {
  const isReachableFromMain = flagReachableJunctions(graph, seed, (arc) =>
    isArcOpen(graph, arc, profile),
  );
  const canReachMain = flagReachableJunctions(graph, seed, (arc) =>
    isArcOpen(graph, getOppositeArc(arc), profile),
  );
  const size = canReachMain.filter(
    (canReach, junction) => canReach && isReachableFromMain[junction],
  ).length;
  return { seed, size, isReachableFromMain, canReachMain };
};

/**
 * Finds the main strongly connected component for `profile`: the largest among those of evenly spaced
 * seed junctions. Outside it lie fragments that the extract's border or a private road cut off.
 */
export const findMainComponent = (graph, profile) => {
  const junctionCount = getJunctionCount(graph);
  const seedStep = Math.ceil(junctionCount / MAX_SEED_COUNT);
  let largest = findComponent(graph, profile, 0);
  for (
    let seed = seedStep;
    seed < junctionCount && largest.size <= junctionCount / 2;
    seed += seedStep
  ) {
    const component = findComponent(graph, profile, seed);
    if (component.size > largest.size) largest = component;
  }
  return largest;
};
