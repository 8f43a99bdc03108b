/**
 * @typedef {object} RoadGraph Junctions, edges and arcs are indexes into these arrays. An edge is the
 *   road between two junctions. Edge e has two arcs: 2e runs along its shape and 2e + 1 against it.
 * @property {Uint32Array} junctionArcOffsets Where each junction's range starts in junctionArcs, plus the end.
 * @property {Uint32Array} junctionArcs Arcs grouped by the junction they leave, closed ones included.
 * @property {Uint32Array} arcTargets The junction that each arc enters.
 * @property {Uint8Array} arcProfiles The mask of the profiles that may drive each arc.
 * @property {Float32Array} edgeMeters
 * @property {Float32Array} edgeSeconds Free-flow travel time.
 * @property {Uint32Array} edgeShapeOffsets The index of each edge's first shape point, plus the end.
 * @property {Int32Array} shapeCoordinates Latitude and longitude of each shape point, in microdegrees.
 */

export const MICRODEGREES_PER_DEGREE = 1e6;

export const getForwardArc = (edge) => 2 * edge;
export const getBackwardArc = (edge) => 2 * edge + 1;
export const getOppositeArc = (arc) => arc ^ 1;
export const getArcEdge = (arc) => arc >> 1;
export const isForwardArc = (arc) => arc % 2 === 0;
export const getJunctionCount = (graph) => graph.junctionArcOffsets.length - 1;
export const getArcSource = (graph, arc) =>
  graph.arcTargets[getOppositeArc(arc)];
export const isArcOpen = (graph, arc, profile) =>
  (graph.arcProfiles[arc] & profile.mask) !== 0;

export const listOpenArcs = (graph, edge, profile) =>
  [getForwardArc(edge), getBackwardArc(edge)].filter((arc) =>
    isArcOpen(graph, arc, profile),
  );

/** Reads point `index` from an array of interleaved microdegree latitudes and longitudes. */
export const readPoint = (coordinates, index) => ({
  lat: coordinates[2 * index] / MICRODEGREES_PER_DEGREE,
  lng: coordinates[2 * index + 1] / MICRODEGREES_PER_DEGREE,
});

export const listEdgePoints = (
  { edgeShapeOffsets, shapeCoordinates },
  edge,
) => {
  const points = [];
  for (
    let index = edgeShapeOffsets[edge];
    index < edgeShapeOffsets[edge + 1];
    index++
  ) {
    points.push(readPoint(shapeCoordinates, index));
  }
  return points;
};
