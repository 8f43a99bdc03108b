import assert from "node:assert/strict";
import { test } from "node:test";
import { getDistanceMeters } from "@labpalam/rules";
import fc from "fast-check";
import { getVehicleProfile } from "../../../server/routing/graph/profiles.js";
import { createRoadRouter } from "../../../server/routing/search/roadRouter.js";
import { checkProperty } from "../../support/checkProperty.js";
import {
  assertCloseTo,
  buildTestRoadMap,
  createPoint,
  createRoad,
} from "../../support/routing.js";

const BLOCK_METERS = 300;
const GRID_LINES = [0, 1, 2, 3, 4, 5].map((index) => index * BLOCK_METERS);
const KMH_BY_HIGHWAY = {
  motorway: 80,
  trunk: 40,
  tertiary: 25,
  residential: 20,
  service: 10,
};

const GRID_SEGMENTS = GRID_LINES.flatMap((line) =>
  GRID_LINES.slice(1).flatMap((end) => [
    { start: [end - BLOCK_METERS, line], end: [end, line] },
    { start: [line, end - BLOCK_METERS], end: [line, end] },
  ]),
);

const tagsArbitrary = fc.record({
  highway: fc.constantFrom(...Object.keys(KMH_BY_HIGHWAY), "footway"),
  oneway: fc.constantFrom("no", "no", "yes", "-1"),
});
const endArbitrary = fc.record({
  streetIndex: fc.nat(GRID_SEGMENTS.length - 1),
  percent: fc.integer({ min: 5, max: 95 }),
});
const tripArbitrary = fc.record({
  streets: fc.tuple(
    ...GRID_SEGMENTS.map((segment) =>
      tagsArbitrary.map((tags) => ({ ...segment, tags })),
    ),
  ),
  from: endArbitrary,
  to: endArbitrary,
  vehicle: fc.constantFrom("motorbike", "car"),
});

const getEndPoint = (streets, { streetIndex, percent }) => {
  const { start, end } = streets[streetIndex];
  return createPoint(
    ...start.map(
      (meters, axis) => meters + ((end[axis] - meters) * percent) / 100,
    ),
  );
};

/** The permitted moves, derived from the streets and not from the graph under test. */
const listReferenceArcs = (trip) =>
  trip.streets.flatMap(({ start, end, tags }, streetIndex) => {
    if (
      tags.highway === "footway" ||
      (tags.highway === "motorway" && trip.vehicle === "motorbike")
    )
      return [];
    const tripEnds = ["from", "to"]
      .map((name) => ({ name, ...trip[name] }))
      .filter((tripEnd) => tripEnd.streetIndex === streetIndex);
    const nodes = [
      { name: `${start}`, percent: 0 },
      ...tripEnds,
      { name: `${end}`, percent: 100 },
    ];
    nodes.sort((first, second) => first.percent - second.percent);
    return nodes.slice(1).flatMap((node, index) => {
      const meters =
        ((node.percent - nodes[index].percent) / 100) * BLOCK_METERS;
      const seconds = meters / (KMH_BY_HIGHWAY[tags.highway] / 3.6);
      const forward = { source: nodes[index].name, target: node.name, seconds };
      const backward = {
        source: node.name,
        target: nodes[index].name,
        seconds,
      };
      return { no: [forward, backward], yes: [forward], "-1": [backward] }[
        tags.oneway
      ];
    });
  });

const findDijkstraSeconds = (arcs) => {
  const settledNames = new Set();
  const frontier = [{ name: "from", seconds: 0 }];
  while (frontier.length > 0) {
    const { name, seconds } = frontier
      .sort((first, second) => first.seconds - second.seconds)
      .shift();
    if (name === "to") return seconds;
    if (settledNames.has(name)) continue;
    settledNames.add(name);
    for (const arc of arcs) {
      if (arc.source === name)
        frontier.push({ name: arc.target, seconds: seconds + arc.seconds });
    }
  }
  return Infinity;
};

/** Checks `assertLeg(leg, trip, expectedSeconds)` on generated trips that have a path and need a drive. */
const assertForAllTrips = (assertLeg) => {
  const property = fc.asyncProperty(tripArbitrary, async (trip) => {
    const [from, to] = [trip.from, trip.to].map((end) =>
      getEndPoint(trip.streets, end),
    );
    const expectedSeconds = findDijkstraSeconds(listReferenceArcs(trip));
    fc.pre(expectedSeconds < Infinity && getDistanceMeters(from, to) > 30);
    const roadMap = await buildTestRoadMap(
      trip.streets.map(({ start, end, tags }) =>
        createRoad(`${start} ${end}`, tags),
      ),
    );
    assertLeg(
      createRoadRouter(roadMap)(from, to, getVehicleProfile(trip.vehicle)),
      trip,
      expectedSeconds,
    );
  });
  return checkProperty(property);
};

/** How far the move between two points advances along `street`; 0 when it is not on the street. */
const getProgressMeters = (street, from, to) => {
  const [start, end] = [
    createPoint(...street.start),
    createPoint(...street.end),
  ];
  const isOnStreet = (point) =>
    getDistanceMeters(start, point) + getDistanceMeters(point, end) <
    BLOCK_METERS + 1;
  return isOnStreet(from) && isOnStreet(to)
    ? getDistanceMeters(start, to) - getDistanceMeters(start, from)
    : 0;
};

test("a route costs the same as plain Dijkstra's", () =>
  assertForAllTrips((leg, _trip, expectedSeconds) =>
    assertCloseTo(leg.freeFlowSeconds, expectedSeconds, 0.25),
  ));

test("a route never runs against a one-way street", () =>
  assertForAllTrips((leg, { streets }) => {
    const points = leg.listPoints();
    for (const street of streets.filter(({ tags }) => tags.oneway !== "no")) {
      const direction = street.tags.oneway === "yes" ? 1 : -1;
      points.slice(1).forEach((point, index) => {
        assert.ok(
          direction * getProgressMeters(street, points[index], point) > -1,
          `Wrong way between ${street.start} and ${street.end}`,
        );
      });
    }
  }));
