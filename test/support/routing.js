import assert from "node:assert/strict";
import polylineCodec from "@googlemaps/polyline-codec";
import { getLongitudeScale, METERS_PER_DEGREE } from "@labpalam/rules";
import { collectDrawnNetwork } from "../../dev/roads/drawnRoads.js";
import { openDatabase } from "../../server/db/connection.js";
import { buildRoadMap } from "../../server/routing/graph/roadMapBuilder.js";
import { createRoutingService } from "../../server/routing/routingService.js";

const ORIGIN = { lat: 6.9, lng: 79.86 };

/** Epoch milliseconds for an HH:mm time in Colombo. */
export const parseLocalTime = (time) =>
  Date.parse(`2027-01-08T${time}:00+05:30`);
export const NOON = parseLocalTime("12:00");

/** The point this many meters east and north of a fixed origin in Colombo. */
export const createPoint = (eastMeters, northMeters) => ({
  lat: ORIGIN.lat + northMeters / METERS_PER_DEGREE,
  lng:
    ORIGIN.lng +
    eastMeters / (METERS_PER_DEGREE * getLongitudeScale(ORIGIN.lat)),
});

/** A road through "east,north east,north …", in meters. It is residential unless `tags` say otherwise. */
export const createRoad = (line, tags = {}) => {
  const points = line
    .split(" ")
    .map((pair) => createPoint(...pair.split(",").map(Number)));
  return {
    tags: { highway: "residential", ...tags },
    positions: points.map(({ lat, lng }) => [lng, lat]),
  };
};

export const buildTestRoadMap = async (roads) =>
  buildRoadMap(await collectDrawnNetwork(roads));

// The service logs a search fault and answers anyway, which would hide the fault from a test.
const failingLogger = { error: ({ err }) => assert.fail(err) };

export const createTestRouting = ({
  roadMap = null,
  database = openDatabase(":memory:"),
  logger = failingLogger,
} = {}) =>
  createRoutingService({
    database,
    clock: { now: () => NOON },
    roadMap,
    logger,
  });

export const decodePoints = (polyline) =>
  polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));

export const assertCloseTo = (actual, expected, tolerance) => {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `Expected ${expected} ± ${tolerance}, got ${actual}`,
  );
};
