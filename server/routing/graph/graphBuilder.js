import { getDistanceMeters } from "@labpalam/rules";
import {
  getBackwardArc,
  getForwardArc,
  getOppositeArc,
  readPoint,
} from "./roadGraph.js";

const NO_JUNCTION = -1;

/** A junction is a node where a road ends, or one that roads pass more than once. */
const numberJunctions = ({ roads, nodeCoordinates }) => {
  const nodeCount = nodeCoordinates.length / 2;
  const nodeJunctions = new Int32Array(nodeCount).fill(NO_JUNCTION);
  const isVisited = new Uint8Array(nodeCount);
  let junctionCount = 0;
  for (const { nodes } of roads) {
    nodes.forEach((node, index) => {
      const isJunction =
        isVisited[node] || index === 0 || index === nodes.length - 1;
      if (isJunction && nodeJunctions[node] === NO_JUNCTION)
        nodeJunctions[node] = junctionCount++;
      isVisited[node] = 1;
    });
  }
  return { nodeJunctions, junctionCount };
};

function* splitIntoEdges(roads, nodeJunctions) {
  for (const road of roads) {
    let startIndex = 0;
    for (let index = 1; index < road.nodes.length; index++) {
      if (nodeJunctions[road.nodes[index]] === NO_JUNCTION) continue;
      yield {
        attributes: road.attributes,
        nodes: road.nodes.slice(startIndex, index + 1),
      };
      startIndex = index;
    }
  }
}

const allocateEdgeArrays = (edges) => {
  let edgeCount = 0;
  let pointCount = 0;
  for (const { nodes } of edges) {
    edgeCount++;
    pointCount += nodes.length;
  }
  return {
    arcTargets: new Uint32Array(2 * edgeCount),
    arcProfiles: new Uint8Array(2 * edgeCount),
    edgeMeters: new Float32Array(edgeCount),
    edgeSeconds: new Float32Array(edgeCount),
    edgeShapeOffsets: new Uint32Array(edgeCount + 1),
    shapeCoordinates: new Int32Array(2 * pointCount),
  };
};

const measureMeters = (nodes, nodeCoordinates) => {
  const points = nodes.map((node) => readPoint(nodeCoordinates, node));
  return points
    .slice(1)
    .reduce(
      (meters, point, index) =>
        meters + getDistanceMeters(points[index], point),
      0,
    );
};

/** Groups the arcs by source junction with a counting sort. */
const buildAdjacency = (arcTargets, junctionCount) => {
  const junctionArcOffsets = new Uint32Array(junctionCount + 1);
  for (const junction of arcTargets) junctionArcOffsets[junction + 1]++;
  for (let junction = 0; junction < junctionCount; junction++) {
    junctionArcOffsets[junction + 1] += junctionArcOffsets[junction];
  }
  const nextOffsets = junctionArcOffsets.slice();
  const junctionArcs = new Uint32Array(arcTargets.length);
  arcTargets.forEach((junction, enteringArc) => {
    junctionArcs[nextOffsets[junction]++] = getOppositeArc(enteringArc);
  });
  return { junctionArcOffsets, junctionArcs };
};

/** Builds a RoadGraph from the result of collectRoadNetwork. */
export const buildRoadGraph = (network) => {
  const { roads, nodeCoordinates } = network;
  const { nodeJunctions, junctionCount } = numberJunctions(network);
  const arrays = allocateEdgeArrays(splitIntoEdges(roads, nodeJunctions));
  let edge = 0;
  let pointCount = 0;
  for (const { attributes, nodes } of splitIntoEdges(roads, nodeJunctions)) {
    arrays.arcTargets[getForwardArc(edge)] = nodeJunctions[nodes.at(-1)];
    arrays.arcTargets[getBackwardArc(edge)] = nodeJunctions[nodes[0]];
    arrays.arcProfiles[getForwardArc(edge)] = attributes.forwardProfiles;
    arrays.arcProfiles[getBackwardArc(edge)] = attributes.backwardProfiles;
    arrays.edgeMeters[edge] = measureMeters(nodes, nodeCoordinates);
    arrays.edgeSeconds[edge] =
      arrays.edgeMeters[edge] / attributes.metersPerSecond;
    for (const node of nodes) {
      arrays.shapeCoordinates[2 * pointCount] = nodeCoordinates[2 * node];
      arrays.shapeCoordinates[2 * pointCount + 1] =
        nodeCoordinates[2 * node + 1];
      pointCount++;
    }
    edge++;
    arrays.edgeShapeOffsets[edge] = pointCount;
  }
  return { ...arrays, ...buildAdjacency(arrays.arcTargets, junctionCount) };
};
