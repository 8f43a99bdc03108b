import { readPoint } from "../../server/routing/graph/roadGraph.js";
import { buildRoadMap } from "../../server/routing/graph/roadMapBuilder.js";
import { readRoadNetwork } from "../../server/routing/import/extractReader.js";
import { insertCrossings } from "./crossings.js";
import { collectDrawnNetwork } from "./drawnRoads.js";
import { MAIN_ROADS } from "./sampleMainRoads.js";
import { listSideStreets } from "./sampleSideStreets.js";
import { LAND, PLAIN_LAND, WATERS } from "./sampleTerrain.js";

// A browser cannot draw a whole country's lanes. Only the fastest roads are drawn; all are routed.
const MAX_DRAWN_ROADS = 20_000;

/** One feature for each road class, slowest first, so that main roads are drawn on top. */
const listRoadFeatures = ({ roads, nodeCoordinates }) => {
  const sortedRoads = roads.toSorted(
    (first, second) =>
      first.attributes.metersPerSecond - second.attributes.metersPerSecond,
  );
  const linesByClass = new Map();
  for (const { attributes, nodes } of sortedRoads.slice(-MAX_DRAWN_ROADS)) {
    const points = nodes.map((node) => readPoint(nodeCoordinates, node));
    if (!linesByClass.has(attributes.roadClass))
      linesByClass.set(attributes.roadClass, []);
    linesByClass
      .get(attributes.roadClass)
      .push(points.map(({ lat, lng }) => [lng, lat]));
  }
  return Array.from(linesByClass, ([roadClass, coordinates]) => ({
    type: "Feature",
    properties: { kind: "road", roadClass },
    geometry: { type: "MultiLineString", coordinates },
  }));
};

/**
 * Loads the sample map, or the .osm.pbf file at `extractPath`. `roadMap` is for the server, and
 * `basemap` is a GeoJSON FeatureCollection, in drawing order, for the browser's stand-in map.
 */
export const loadDevRoads = async (extractPath) => {
  const network = extractPath
    ? await readRoadNetwork(extractPath)
    : await collectDrawnNetwork(
        insertCrossings([...MAIN_ROADS, ...listSideStreets()]),
      );
  const terrain = extractPath ? [PLAIN_LAND] : [LAND, ...WATERS];
  return {
    roadMap: buildRoadMap(network),
    basemap: {
      type: "FeatureCollection",
      features: [...terrain, ...listRoadFeatures(network)],
    },
  };
};
