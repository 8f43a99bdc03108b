import FlatQueue from "flatqueue";
import { createLandmarkHeuristic } from "../graph/landmarks.js";
import {
  getArcEdge,
  getArcSource,
  getJunctionCount,
  isArcOpen,
} from "../graph/roadGraph.js";
import {
  findDirectLink,
  listArrivalLinks,
  listDepartureLinks,
} from "./endpoints.js";

/**
 * Returns `findPath(start, end, profile)`: an A* search for the fastest path between two RoadPositions.
 * It gives `{arcs, meters, seconds}`, or null when there is no path. The first and last arcs are
 * driven only in part.
 */
export const createPathSearch = ({ graph, profileTables }) => {
  const {
    junctionArcOffsets,
    junctionArcs,
    arcTargets,
    edgeMeters,
    edgeSeconds,
  } = graph;
  // Shared by all searches, which are synchronous. Each resets only the junctions that the last one reached.
  const junctionSeconds = new Float64Array(getJunctionCount(graph)).fill(
    Infinity,
  );
  const enteringArcs = new Uint32Array(getJunctionCount(graph));
  const reachedJunctions = [];
  const queue = new FlatQueue();

  const resetSearch = () => {
    for (const junction of reachedJunctions)
      junctionSeconds[junction] = Infinity;
    reachedJunctions.length = 0;
    queue.clear();
  };

  const relaxArc = (arc, seconds, getLowerBound) => {
    const junction = arcTargets[arc];
    if (seconds >= junctionSeconds[junction]) return;
    reachedJunctions.push(junction);
    junctionSeconds[junction] = seconds;
    enteringArcs[junction] = arc;
    queue.push(junction, seconds + getLowerBound(junction));
  };

  const tracePath = (departures, arrival) => {
    const arcs = [arrival.arc];
    let meters = arrival.meters;
    let junction = arrival.junction;
    let departure;
    while (!departure) {
      const arc = enteringArcs[junction];
      departure = departures.find((link) => link.arc === arc);
      arcs.push(arc);
      meters += departure ? departure.meters : edgeMeters[getArcEdge(arc)];
      junction = getArcSource(graph, arc);
    }
    return {
      arcs: arcs.reverse(),
      meters,
      seconds: junctionSeconds[arrival.junction] + arrival.seconds,
    };
  };

  return function findPath(start, end, profile) {
    const { landmarkSeconds, isReachableFromMain } =
      profileTables[profile.name];
    const getLowerBound = createLandmarkHeuristic(graph, landmarkSeconds, end);
    const departures = listDepartureLinks(graph, profile, start);
    const arrivals = listArrivalLinks(graph, profile, end);
    const directLink = findDirectLink(graph, profile, start, end);
    const isEndInFragment = !arrivals.some(
      (link) => isReachableFromMain[link.junction],
    );
    let bestSeconds = directLink?.seconds ?? Infinity;
    let bestArrival = null;

    resetSearch();
    for (const link of departures)
      relaxArc(link.arc, link.seconds, getLowerBound);
    while (queue.length > 0 && queue.peekValue() < bestSeconds) {
      const junction = queue.pop();
      // No such junction leads to the end, and expanding them would visit the whole graph.
      if (isEndInFragment && isReachableFromMain[junction]) continue;
      const seconds = junctionSeconds[junction];
      for (const link of arrivals) {
        if (
          link.junction === junction &&
          seconds + link.seconds < bestSeconds
        ) {
          bestSeconds = seconds + link.seconds;
          bestArrival = link;
        }
      }
      for (
        let index = junctionArcOffsets[junction];
        index < junctionArcOffsets[junction + 1];
        index++
      ) {
        const arc = junctionArcs[index];
        if (isArcOpen(graph, arc, profile))
          relaxArc(arc, seconds + edgeSeconds[getArcEdge(arc)], getLowerBound);
      }
    }

    if (bestArrival) return tracePath(departures, bestArrival);
    return directLink
      ? {
          arcs: [directLink.arc],
          meters: directLink.meters,
          seconds: directLink.seconds,
        }
      : null;
  };
};
