import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";
import { collectRoadNetwork } from "./roadNetwork.js";

const PASS_COUNT = 2;
const CHUNK_BYTES = 128 * 1024;

const parseExtract = async (extractPath, visitElement, onChunk) => {
  // OSMTransform throws from write() on bad input. Piped from a stream, that is an uncaught exception;
  // fed from a generator, it rejects the pipeline.
  async function* readChunks() {
    for await (const chunk of createReadStream(extractPath, {
      highWaterMark: CHUNK_BYTES,
    })) {
      yield chunk;
      onChunk(chunk);
    }
  }
  await pipeline(readChunks, new OSMTransform(), async (batches) => {
    for await (const elements of batches) elements.forEach(visitElement);
  });
};

/**
 * Reads the road network of an .osm.pbf file, calling `onProgress` with a fraction from 0 to 1.
 * Rejects with a message for the operator when the file is unreadable, broken or has no roads.
 */
export const readRoadNetwork = async (extractPath, onProgress = () => {}) => {
  let readBytes = 0;
  const network = await collectRoadNetwork(async (visitElement) => {
    try {
      const { size } = await stat(extractPath);
      await parseExtract(extractPath, visitElement, (chunk) => {
        readBytes += chunk.length;
        onProgress(readBytes / (PASS_COUNT * size));
      });
    } catch (error) {
      const problem = error.syscall
        ? "cannot be read"
        : "is not a complete OpenStreetMap PBF file";
      throw new Error(`${extractPath} ${problem} (${error.message}).`, {
        cause: error,
      });
    }
  });
  if (network.roads.length === 0)
    throw new Error(`${extractPath} contains no drivable roads.`);
  return network;
};
