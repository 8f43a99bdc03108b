import {
  getBackwardArc,
  getForwardArc,
  getJunctionCount,
  getOppositeArc,
  isArcOpen,
} from "./roadGraph.js";
import { computeTravelTimes } from "./travelTimes.js";

const LANDMARK_COUNT = 8;

const findIndexOfMaximum = (values) =>
  values.reduce(
    (bestIndex, value, index) =>
      value > values[bestIndex] ? index : bestIndex,
    0,
  );

/**
 * Picks landmarks far from each other and returns every junction's travel time to each of them.
 * Ignoring one-way rules halves the table and keeps the times lower bounds.
 */
export const computeLandmarkSeconds = (graph, profile, seed) => {
  const isOpenEitherWay = (arc) =>
    isArcOpen(graph, arc, profile) ||
    isArcOpen(graph, getOppositeArc(arc), profile);
  // A disconnected fragment gets 0 for every landmark, so a search inside it is plain Dijkstra.
  const computeSecondsFrom = (junction) =>
    computeTravelTimes(graph, junction, isOpenEitherWay).map((seconds) =>
      seconds < Infinity ? seconds : 0,
    );

  const landmarkSeconds = new Float32Array(
    getJunctionCount(graph) * LANDMARK_COUNT,
  );
  const secondsToNearestLandmark = computeSecondsFrom(seed);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const farthestJunction = findIndexOfMaximum(secondsToNearestLandmark);
    computeSecondsFrom(farthestJunction).forEach((seconds, junction) => {
      landmarkSeconds[junction * LANDMARK_COUNT + landmark] = seconds;
      secondsToNearestLandmark[junction] = Math.min(
        secondsToNearestLandmark[junction],
        seconds,
      );
    });
  }
  return landmarkSeconds;
};

/**
 * Returns the A* heuristic towards the road position `end`. By the triangle inequality, two points are
 * at least as far apart as the difference between their times to any landmark.
 */
export const createLandmarkHeuristic = (graph, landmarkSeconds, end) => {
  const firstOffset =
    graph.arcTargets[getBackwardArc(end.edge)] * LANDMARK_COUNT;
  const lastOffset = graph.arcTargets[getForwardArc(end.edge)] * LANDMARK_COUNT;
  const edgeSeconds = graph.edgeSeconds[end.edge];
  const endSeconds = new Float64Array(LANDMARK_COUNT);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    endSeconds[landmark] = Math.min(
      landmarkSeconds[firstOffset + landmark] + end.fraction * edgeSeconds,
      landmarkSeconds[lastOffset + landmark] + (1 - end.fraction) * edgeSeconds,
    );
  }

  return function getLowerBound(junction) {
    let lowerBound = 0;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      const difference = Math.abs(
        landmarkSeconds[junction * LANDMARK_COUNT + landmark] -
          endSeconds[landmark],
      );
      if (difference > lowerBound) lowerBound = difference;
    }
    return lowerBound;
  };
};
