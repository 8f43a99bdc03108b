import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { openDatabase } from "../../../server/db/connection.js";
import {
  assertCloseTo,
  buildTestRoadMap,
  createPoint,
  createRoad,
  createTestRouting,
  NOON,
  parseLocalTime,
} from "../../support/routing.js";

const TRIP = {
  from: createPoint(0, 0),
  to: createPoint(5000, 0),
  vehicle: "motorbike",
};
const untrainedRouting = createTestRouting();
let database;
let routing;

beforeEach(() => {
  database = openDatabase(":memory:");
  routing = createTestRouting({ database });
});

/** Records `legCount` legs at noon that each took `ratio` times the untrained estimate. */
const recordLegs = (legCount, ratio, trip = TRIP) => {
  const finishedAt =
    NOON + Math.round(untrainedRouting.findRoute(trip).seconds * ratio * 1000);
  for (let index = 0; index < legCount; index++)
    routing.recordCompletedLeg({ ...trip, startedAt: NOON, finishedAt });
};

const assertCorrection = (expected, trip = TRIP) => {
  assertCloseTo(
    routing.findRoute(trip).seconds / untrainedRouting.findRoute(trip).seconds,
    expected,
    0.005,
  );
};

test("estimates start to follow completed legs at the fifteenth", () => {
  recordLegs(14, 1.4);
  assertCorrection(1);
  recordLegs(1, 1.4);
  assertCorrection(1.4);
});

test("what was learned applies to other trips", () => {
  recordLegs(20, 0.8);
  assertCorrection(0.8, { ...TRIP, to: createPoint(0, 2000) });
});

test("legs that include a lunch do not move the estimate", () => {
  recordLegs(20, 1.2);
  recordLegs(5, 2.9);
  assertCorrection(1.2);
});

for (const ratio of [-1, 0, 0.1, 10]) {
  test(`legs that took ${ratio} times the estimate are ignored, however many`, () => {
    recordLegs(50, ratio);
    assertCorrection(1);
  });
}

test("legs to the building next door are ignored", () => {
  recordLegs(50, 2.5, { ...TRIP, to: createPoint(100, 0) });
  assertCorrection(1);
});

test("midday legs do not change estimates at night", () => {
  recordLegs(20, 1.4);
  assertCorrection(1, { ...TRIP, at: parseLocalTime("23:00") });
});

test("motorbike legs do not change estimates for vans", () => {
  recordLegs(20, 0.7);
  assertCorrection(1, { ...TRIP, vehicle: "van" });
});

test("approximate legs do not change estimates on a map imported later", async () => {
  recordLegs(20, 1.4);
  const roadMap = await buildTestRoadMap([createRoad("0,0 5000,0")]);
  assert.deepEqual(
    createTestRouting({ roadMap, database }).findRoute(TRIP),
    createTestRouting({ roadMap }).findRoute(TRIP),
  );
});

test("only the latest 200 legs count", () => {
  recordLegs(500, 0.9);
  recordLegs(101, 1.5);
  assertCorrection(1.5);
});

test("what was learned survives a restart", () => {
  recordLegs(20, 1.4);
  routing = createTestRouting({ database });
  assertCorrection(1.4);
});
