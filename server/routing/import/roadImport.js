import { buildRoadMap } from "../graph/roadMapBuilder.js";
import { saveRoadMap } from "../roadMapFile.js";
import { readRoadNetwork } from "./extractReader.js";

// The approximate share of an import's time that goes to reading the extract.
const READING_FRACTION = 0.75;

/** Imports an extract and returns its RoadMap. The stored map changes only when every stage succeeds. */
export const importRoads = async ({
  extractPath,
  dataDirectory,
  onProgress = () => {},
}) => {
  const network = await readRoadNetwork(extractPath, (fraction) =>
    onProgress(fraction * READING_FRACTION, "Reading the extract"),
  );
  onProgress(READING_FRACTION, "Building the graph");
  const roadMap = buildRoadMap(network);
  saveRoadMap(dataDirectory, roadMap);
  onProgress(1, "Done");
  return roadMap;
};
