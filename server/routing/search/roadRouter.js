import { getDistanceMeters } from "@labpalam/rules";
import { getArcSource, listOpenArcs } from "../graph/roadGraph.js";
import { listPathPoints } from "./pathGeometry.js";
import { createPathSearch } from "./pathSearch.js";
import { createSnapper } from "./snapping.js";

// Between a point and its nearest mapped road, assume a residential lane at 20 km/h.
const OFF_ROAD_METERS_PER_SECOND = 20 / 3.6;
// A rider this close has arrived, and must not be sent round a one-way block by GPS noise.
const ARRIVAL_METERS = 25;

/** Returns `findRoadLeg(from, to, profile)`, which gives null when the map cannot join the two points. */
export const createRoadRouter = (roadMap) => {
  const { graph, profileTables } = roadMap;
  const snapToRoad = createSnapper(roadMap);
  const findPath = createPathSearch(roadMap);

  const findSnappedPath = ({
    from,
    to,
    profile,
    canDepartOn = () => true,
    canArriveOn = () => true,
  }) => {
    const start = snapToRoad(from, (edge) =>
      listOpenArcs(graph, edge, profile).some(canDepartOn),
    );
    const end = snapToRoad(to, (edge) =>
      listOpenArcs(graph, edge, profile).some(canArriveOn),
    );
    const path = start && end && findPath(start, end, profile);
    return path && { ...path, start, end };
  };

  /** For an end whose nearest road is a disconnected fragment, such as a lane behind a private gate. */
  const findPathViaMainComponent = (from, to, profile) => {
    const { canReachMain, isReachableFromMain } = profileTables[profile.name];
    const canDepartOn = (arc) => canReachMain[graph.arcTargets[arc]];
    const canArriveOn = (arc) => isReachableFromMain[getArcSource(graph, arc)];
    return findSnappedPath({ from, to, profile, canDepartOn, canArriveOn });
  };

  return function findRoadLeg(from, to, profile) {
    const path =
      findSnappedPath({ from, to, profile }) ??
      findPathViaMainComponent(from, to, profile);
    if (!path) return null;

    const straightMeters = getDistanceMeters(from, to);
    if (straightMeters <= ARRIVAL_METERS) {
      const freeFlowSeconds = straightMeters / OFF_ROAD_METERS_PER_SECOND;
      return {
        meters: straightMeters,
        freeFlowSeconds,
        approximate: false,
        listPoints: () => [from, to],
      };
    }
    const offRoadMeters = path.start.offRoadMeters + path.end.offRoadMeters;
    // Points that are nearer to each other than to the mapped roads are joined by an unmapped one.
    if (offRoadMeters > straightMeters) return null;

    return {
      meters: path.meters + offRoadMeters,
      freeFlowSeconds:
        path.seconds + offRoadMeters / OFF_ROAD_METERS_PER_SECOND,
      approximate: false,
      listPoints: () => [from, ...listPathPoints(graph, path), to],
    };
  };
};
