import {
  existsSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { decodeRoadMap, encodeRoadMap } from "./graph/roadMapCodec.js";

export const getRoadMapPath = (dataDirectory) =>
  path.join(dataDirectory, "roads.map");

/** Replaces the stored map atomically: a failed write leaves the previous one in place. */
export const saveRoadMap = (dataDirectory, roadMap) => {
  const filePath = getRoadMapPath(dataDirectory);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  try {
    writeFileSync(temporaryPath, encodeRoadMap(roadMap), { flush: true });
    renameSync(temporaryPath, filePath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
};

/** Returns null when no map was imported. Throws when the file is corrupt or of another format version. */
export const loadRoadMap = (dataDirectory) => {
  const filePath = getRoadMapPath(dataDirectory);
  if (!existsSync(filePath)) return null;
  try {
    return decodeRoadMap(readFileSync(filePath));
  } catch (error) {
    throw new Error(
      `Cannot load ${filePath} (${error.message}). Run "roads import" again.`,
      { cause: error },
    );
  }
};
