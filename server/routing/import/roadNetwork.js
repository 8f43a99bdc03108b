import { MICRODEGREES_PER_DEGREE } from "../graph/roadGraph.js";
import { getRoadAttributes, isClosedBarrier } from "./osmTags.js";

// A sorted typed array holds ten million ids in 80 MB; a Map would take several times that.
const listSortedNodeIds = (ways) => {
  const nodeIds = new Float64Array(
    ways.reduce((count, way) => count + way.nodeIds.length, 0),
  );
  let offset = 0;
  for (const way of ways) {
    nodeIds.set(way.nodeIds, offset);
    offset += way.nodeIds.length;
  }
  nodeIds.sort();
  let uniqueCount = 0;
  for (const nodeId of nodeIds) {
    if (uniqueCount === 0 || nodeId !== nodeIds[uniqueCount - 1])
      nodeIds[uniqueCount++] = nodeId;
  }
  return nodeIds.subarray(0, uniqueCount);
};

/** Binary search. Returns -1 when `nodeId` is absent. */
const findNodeIndex = (sortedNodeIds, nodeId) => {
  let low = 0;
  let high = sortedNodeIds.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedNodeIds[middle] < nodeId) low = middle + 1;
    else high = middle;
  }
  return sortedNodeIds[low] === nodeId ? low : -1;
};

/** Cuts a way at each closed barrier, and at each node that the extract's border clipped off. */
const splitAtImpassableNodes = (nodes, isPassable) => {
  const parts = [[]];
  for (const node of nodes) {
    if (isPassable[node]) parts.at(-1).push(node);
    else parts.push([]);
  }
  return parts.filter((part) => part.length >= 2);
};

/**
 * Collects the drivable roads of an OpenStreetMap data set as `{roads: [{attributes, nodes}],
 * nodeCoordinates}`, where `nodes` are point indexes into nodeCoordinates.
 *
 * `forEachElement(visit)` is called twice: for the ways, then for only the nodes that they use. Most
 * nodes of an extract belong to buildings and are never held in memory.
 */
export const collectRoadNetwork = async (forEachElement) => {
  const ways = [];
  await forEachElement(({ type, tags, refs }) => {
    const attributes = type === "way" && tags && getRoadAttributes(tags);
    if (attributes) ways.push({ attributes, nodeIds: refs });
  });

  const sortedNodeIds = listSortedNodeIds(ways);
  const nodeCoordinates = new Int32Array(2 * sortedNodeIds.length);
  const isPassable = new Uint8Array(sortedNodeIds.length);
  await forEachElement(({ type, id, lat, lon, tags }) => {
    const node = type === "node" ? findNodeIndex(sortedNodeIds, id) : -1;
    if (node === -1 || (tags && isClosedBarrier(tags))) return;
    nodeCoordinates[2 * node] = Math.round(lat * MICRODEGREES_PER_DEGREE);
    nodeCoordinates[2 * node + 1] = Math.round(lon * MICRODEGREES_PER_DEGREE);
    isPassable[node] = 1;
  });

  const roads = ways.flatMap(({ attributes, nodeIds }) => {
    const wayNodes = nodeIds.map((nodeId) =>
      findNodeIndex(sortedNodeIds, nodeId),
    );
    return splitAtImpassableNodes(wayNodes, isPassable).map((nodes) => ({
      attributes,
      nodes,
    }));
  });
  return { roads, nodeCoordinates };
};
