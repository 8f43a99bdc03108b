import Flatbush from "flatbush";
import { buildRoadGraph } from "./graphBuilder.js";
import { computeLandmarkSeconds } from "./landmarks.js";
import { findMainComponent } from "./mainComponent.js";
import { PROFILES } from "./profiles.js";

/**
 * @typedef {object} RoadMap Plain objects and typed arrays only, so it is stored as it is used.
 * @property {import("./roadGraph.js").RoadGraph} graph
 * @property {Uint8Array} edgeIndexBytes A serialized Flatbush of the edges' bounding boxes, in microdegrees.
 * @property {Record<string, ProfileTables>} profileTables By profile name.
 *
 * @typedef {object} ProfileTables Each table is indexed by junction.
 * @property {Uint8Array} isReachableFromMain
 * @property {Uint8Array} canReachMain
 * @property {Float32Array} landmarkSeconds
 */

const buildEdgeIndex = ({ edgeMeters, edgeShapeOffsets, shapeCoordinates }) => {
  const edgeIndex = new Flatbush(edgeMeters.length, undefined, Int32Array);
  for (let edge = 0; edge < edgeMeters.length; edge++) {
    const latitudes = [];
    const longitudes = [];
    for (
      let index = edgeShapeOffsets[edge];
      index < edgeShapeOffsets[edge + 1];
      index++
    ) {
      latitudes.push(shapeCoordinates[2 * index]);
      longitudes.push(shapeCoordinates[2 * index + 1]);
    }
    edgeIndex.add(
      Math.min(...longitudes),
      Math.min(...latitudes),
      Math.max(...longitudes),
      Math.max(...latitudes),
    );
  }
  edgeIndex.finish();
  return new Uint8Array(edgeIndex.data);
};

const buildProfileTables = (graph, profile) => {
  const { seed, isReachableFromMain, canReachMain } = findMainComponent(
    graph,
    profile,
  );
  return {
    isReachableFromMain,
    canReachMain,
    landmarkSeconds: computeLandmarkSeconds(graph, profile, seed),
  };
};

/** Builds a RoadMap from the result of collectRoadNetwork. */
export const buildRoadMap = (network) => {
  const graph = buildRoadGraph(network);
  return {
    graph,
    edgeIndexBytes: buildEdgeIndex(graph),
    profileTables: Object.fromEntries(
      PROFILES.map((profile) => [
        profile.name,
        buildProfileTables(graph, profile),
      ]),
    ),
  };
};
