import assert from "node:assert/strict";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { beforeEach, test } from "node:test";
import fc from "fast-check";
import { writeExtract } from "../../../bench/routing/pbfWriter.js";
import { toOsmElements } from "../../../dev/roads/drawnRoads.js";
import { readRoadNetwork } from "../../../server/routing/import/extractReader.js";
import { importRoads } from "../../../server/routing/import/roadImport.js";
import {
  getRoadMapPath,
  loadRoadMap,
} from "../../../server/routing/roadMapFile.js";
import { checkProperty } from "../../support/checkProperty.js";
import {
  createPoint,
  createRoad,
  createTestRouting,
} from "../../support/routing.js";
import { createSandbox } from "../../support/serverProcess.js";

const ROAD = createRoad("0,0 1000,0 1000,1000");
const BUILDING = {
  ...createRoad("10,10 20,10 20,20 10,10"),
  tags: { building: "yes" },
};
let dataDirectory;
let extractPath;

beforeEach((context) => {
  dataDirectory = createSandbox(context).directory;
  extractPath = path.join(dataDirectory, "town.osm.pbf");
  writeExtract(extractPath, toOsmElements([ROAD, BUILDING]));
});

const rewriteFile = (filePath, transformBytes) => {
  writeFileSync(filePath, transformBytes(readFileSync(filePath)));
};

test("there is no map before an import", () => {
  assert.equal(loadRoadMap(dataDirectory), null);
});

test("an imported extract is routed after loading", async () => {
  await importRoads({ extractPath, dataDirectory });
  const routing = createTestRouting({ roadMap: loadRoadMap(dataDirectory) });
  assert.equal(
    routing.findRoute({
      from: createPoint(0, 0),
      to: createPoint(1000, 1000),
      vehicle: "van",
    }).meters,
    2000,
  );
});

test("the loaded map equals the one that was built", async () => {
  const roadMap = await importRoads({ extractPath, dataDirectory });
  assert.deepEqual(loadRoadMap(dataDirectory), roadMap);
});

test("only the nodes that roads use are kept", async () => {
  const { nodeCoordinates } = await readRoadNetwork(extractPath);
  assert.equal(nodeCoordinates.length / 2, ROAD.positions.length);
});

test("progress rises to 1", async () => {
  const fractions = [];
  await importRoads({
    extractPath,
    dataDirectory,
    onProgress: (fraction) => fractions.push(fraction),
  });
  assert.deepEqual(
    fractions,
    fractions.toSorted((first, second) => first - second),
  );
  assert.equal(fractions.at(-1), 1);
});

const NOT_PBF = /town\.osm\.pbf is not a complete OpenStreetMap PBF file/;

for (const [description, breakExtract, expectedMessage] of [
  [
    "a missing file",
    () => rmSync(extractPath),
    /town\.osm\.pbf cannot be read/,
  ],
  ["an empty file", () => writeFileSync(extractPath, ""), NOT_PBF],
  [
    "a saved error page",
    () => writeFileSync(extractPath, "<html>404 Not Found</html>"),
    NOT_PBF,
  ],
  [
    "a truncated download",
    () => rewriteFile(extractPath, (bytes) => bytes.subarray(0, -10)),
    NOT_PBF,
  ],
  [
    "a corrupt block",
    () => rewriteFile(extractPath, (bytes) => bytes.fill(7, bytes.length - 20)),
    NOT_PBF,
  ],
  [
    "an extract with no roads",
    () => writeExtract(extractPath, toOsmElements([BUILDING])),
    /contains no drivable roads/,
  ],
]) {
  test(`${description} is refused and leaves the previous map in place`, async () => {
    const previousMap = await importRoads({ extractPath, dataDirectory });
    breakExtract();
    await assert.rejects(
      importRoads({ extractPath, dataDirectory }),
      expectedMessage,
    );
    assert.deepEqual(loadRoadMap(dataDirectory), previousMap);
  });
}

test("a map file with any byte changed is refused with the remedy", async () => {
  await importRoads({ extractPath, dataDirectory });
  const bytes = readFileSync(getRoadMapPath(dataDirectory));
  const property = fc.property(fc.nat(bytes.length - 1), (index) => {
    writeFileSync(
      getRoadMapPath(dataDirectory),
      bytes.with(index, bytes[index] ^ 1),
    );
    assert.throws(() => loadRoadMap(dataDirectory), /Run "roads import" again/);
  });
  checkProperty(property);
});
