import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import path from "node:path";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { writeExtract } from "../../../bench/routing/pbfWriter.js";
import { toOsmElements } from "../../../dev/roads/drawnRoads.js";
import { parseRouteRequest } from "../../../server/routing/routeRequest.js";
import {
  buildTestRoadMap,
  createPoint,
  createRoad,
  createTestRouting,
  NOON,
} from "../../support/routing.js";
import { createSandbox } from "../../support/serverProcess.js";

const ADMIN_PATH = path.join(
  import.meta.dirname,
  "../../../server/admin/index.js",
);
const ROADS = [createRoad("0,0 1000,0 1000,1000")];
const REQUEST = {
  from: createPoint(0, 0),
  to: createPoint(1000, 1000),
  at: NOON,
  vehicle: "van",
};
const formatRequest = (overrides) =>
  JSON.stringify({ ...REQUEST, ...overrides });

const runRouteCommand = ({ directory, dataDirectory }, lines) => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [ADMIN_PATH, "roads", "route"],
    {
      cwd: directory,
      env: { DATA_DIR: dataDirectory },
      input: lines.join("\r\n"),
      encoding: "utf8",
    },
  );
  return {
    exitCode: status,
    stderr,
    replies: stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  };
};

test("after roads import, roads route gives the server's answer", async (context) => {
  const sandbox = createSandbox(context);
  writeExtract(
    path.join(sandbox.directory, "town.osm.pbf"),
    toOsmElements(ROADS),
  );
  await sandbox.assertAdminSucceeds(["roads", "import", "town.osm.pbf"]);
  const expected = createTestRouting({
    roadMap: await buildTestRoadMap(ROADS),
  }).findRoute(REQUEST);

  assert.deepEqual(runRouteCommand(sandbox, [formatRequest()]), {
    exitCode: 0,
    stderr: "",
    replies: [expected],
  });
});

test("roads import refuses a broken file by name", async (context) => {
  const sandbox = createSandbox(context);
  const extractPath = sandbox.writeFile("broken.osm.pbf", "<osm></osm>");
  await sandbox.assertAdminRefuses(
    ["roads", "import", extractPath],
    /broken\.osm\.pbf is not a complete/,
  );
});

test("roads route reports a bad line and answers the lines around it", (context) => {
  const route = createTestRouting().findRoute(REQUEST);
  const error = "The request must be a JSON object.";

  const result = runRouteCommand(createSandbox(context), [
    formatRequest(),
    "",
    "null",
    formatRequest(),
  ]);

  assert.deepEqual(result, {
    exitCode: 1,
    stderr: `Line 3: ${error}\n`,
    replies: [route, { error }, route],
  });
});

test("roads route reports a closed stdout without a stack trace", async (context) => {
  const { directory, dataDirectory } = createSandbox(context);
  const child = spawn(process.execPath, [ADMIN_PATH, "roads", "route"], {
    cwd: directory,
    env: { DATA_DIR: dataDirectory },
  });

  child.stdout.destroy();
  child.stdin.end(formatRequest());

  assert.equal(await text(child.stderr), "error: write EPIPE\n");
});

test("a request's ISO time is read with its offset", () => {
  assert.equal(
    parseRouteRequest(formatRequest({ at: "2027-01-08T12:00:00+05:30" }))
      .request.at,
    NOON,
  );
});

test("a null at or vehicle takes its default", () => {
  assert.deepEqual(
    parseRouteRequest(formatRequest({ at: null, vehicle: null })),
    {
      request: { from: REQUEST.from, to: REQUEST.to, vehicle: "motorbike" },
    },
  );
});

for (const [description, line, expectedMessage] of [
  ["invalid JSON", "{from:", /^Invalid JSON/],
  ["no destination", formatRequest({ to: undefined }), /^to must be/],
  [
    "a latitude out of range",
    formatRequest({ from: { lat: 91, lng: 80 } }),
    /^from must be/,
  ],
  [
    "a time with no offset",
    formatRequest({ at: "2027-01-08T12:00:00" }),
    /^at must be/,
  ],
  [
    "a time in epoch seconds",
    formatRequest({ at: NOON / 1000 }),
    /^at must be/,
  ],
  [
    "an unknown vehicle",
    formatRequest({ vehicle: "bus" }),
    /^vehicle must be one of motorbike/,
  ],
]) {
  test(`a request with ${description} gets an error that says so`, () => {
    assert.match(parseRouteRequest(line).error, expectedMessage);
  });
}

for (const at of [
  "2027-01-08 12:00:00+05:30",
  "2027-01-08T12:00+0530",
  "2027-01-08T06:30Z",
]) {
  test(`${at} is read as noon in Colombo`, () => {
    assert.equal(
      parseRouteRequest(formatRequest({ at })).request.at,
      Date.parse("2027-01-08T12:00:00+05:30"),
    );
  });
}
