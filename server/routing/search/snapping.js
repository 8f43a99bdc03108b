import { getLongitudeScale, METERS_PER_DEGREE } from "@labpalam/rules";
import Flatbush from "flatbush";
import { listEdgePoints, MICRODEGREES_PER_DEGREE } from "../graph/roadGraph.js";

// Most points are beside a road, so the search starts small. The last radius is the limit of the map.
const SEARCH_RADII_METERS = [40, 150, 500];

/**
 * @typedef {object} RoadPosition
 * @property {number} edge
 * @property {number} fraction Of the edge's length, from its first shape point.
 * @property {number} segmentIndex The position lies between this shape point of the edge and the next.
 * @property {{lat: number, lng: number}} point
 * @property {number} offRoadMeters Distance from the point that was snapped.
 */

/** Finds the position on `edge` nearest to `origin`, on a plane in meters centred on `origin`. */
const projectOntoEdge = (graph, edge, origin, metersPerLongitudeDegree) => {
  const vertices = listEdgePoints(graph, edge).map(({ lat, lng }) => ({
    east: (lng - origin.lng) * metersPerLongitudeDegree,
    north: (lat - origin.lat) * METERS_PER_DEGREE,
  }));
  let nearest = null;
  let edgeMeters = 0;
  for (
    let segmentIndex = 0;
    segmentIndex < vertices.length - 1;
    segmentIndex++
  ) {
    const projection = projectOntoSegment(
      vertices[segmentIndex],
      vertices[segmentIndex + 1],
    );
    if (!nearest || projection.distance < nearest.projection.distance) {
      nearest = {
        projection,
        segmentIndex,
        metersAlongEdge: edgeMeters + projection.fraction * projection.length,
      };
    }
    edgeMeters += projection.length;
  }
  return {
    edge,
    fraction: edgeMeters > 0 ? nearest.metersAlongEdge / edgeMeters : 0,
    segmentIndex: nearest.segmentIndex,
    point: {
      lat: origin.lat + nearest.projection.north / METERS_PER_DEGREE,
      lng: origin.lng + nearest.projection.east / metersPerLongitudeDegree,
    },
    offRoadMeters: nearest.projection.distance,
  };
};

/** Finds the point of the segment from `start` to `end` that is nearest to the plane's origin. */
const projectOntoSegment = (start, end) => {
  const deltaEast = end.east - start.east;
  const deltaNorth = end.north - start.north;
  const squaredLength = deltaEast ** 2 + deltaNorth ** 2;
  const unclamped =
    squaredLength > 0
      ? -(start.east * deltaEast + start.north * deltaNorth) / squaredLength
      : 0;
  const fraction = Math.min(1, Math.max(0, unclamped));
  const east = start.east + fraction * deltaEast;
  const north = start.north + fraction * deltaNorth;
  return {
    east,
    north,
    fraction,
    distance: Math.sqrt(east ** 2 + north ** 2),
    length: Math.sqrt(squaredLength),
  };
};

/** Returns `snapToRoad(point, isUsableEdge)`, which gives the nearest RoadPosition, or null off the map. */
export const createSnapper = ({ graph, edgeIndexBytes }) => {
  const edgeIndex = Flatbush.from(
    edgeIndexBytes.buffer,
    edgeIndexBytes.byteOffset,
  );

  return function snapToRoad(point, isUsableEdge) {
    const metersPerLongitudeDegree =
      METERS_PER_DEGREE * getLongitudeScale(point.lat);
    for (const radius of SEARCH_RADII_METERS) {
      const latitudeRadius = radius / METERS_PER_DEGREE;
      const longitudeRadius = radius / metersPerLongitudeDegree;
      const edges = edgeIndex.search(
        (point.lng - longitudeRadius) * MICRODEGREES_PER_DEGREE,
        (point.lat - latitudeRadius) * MICRODEGREES_PER_DEGREE,
        (point.lng + longitudeRadius) * MICRODEGREES_PER_DEGREE,
        (point.lat + latitudeRadius) * MICRODEGREES_PER_DEGREE,
        isUsableEdge,
      );
      const [nearest] = edges
        .map((edge) =>
          projectOntoEdge(graph, edge, point, metersPerLongitudeDegree),
        )
        .filter((position) => position.offRoadMeters <= radius)
        .sort((first, second) => first.offRoadMeters - second.offRoadMeters);
      if (nearest) return nearest;
    }
    return null;
  };
};
