import assert from "node:assert/strict";
import { test } from "node:test";
import { getDistanceMeters } from "@labpalam/rules";
import {
  assertCloseTo,
  buildTestRoadMap,
  createPoint,
  createRoad,
  createTestRouting,
  decodePoints,
} from "../../support/routing.js";

const STRAIGHT_ROAD = createRoad("0,0 2000,0");
const ONE_WAY_BLOCK = createRoad("0,0 1000,0 1000,500 0,500 0,0", {
  oneway: "yes",
});
const TOWN = [createRoad("0,0 1000,0 2000,0"), createRoad("1000,0 1000,-1000")];

const findRoute = async (roads, from, to, vehicle = "motorbike") => {
  const routing = createTestRouting({ roadMap: await buildTestRoadMap(roads) });
  return routing.findRoute({
    from: createPoint(...from),
    to: createPoint(...to),
    vehicle,
  });
};

const assertRoadRoute = (route, expectedMeters) => {
  assert.equal(route.approximate, false);
  assertCloseTo(route.meters, expectedMeters, 2);
};

test("both ends snap to the middle of a segment, not to its junctions", async () => {
  assertRoadRoute(
    await findRoute([STRAIGHT_ROAD], [700, 30], [1300, -20]),
    30 + 600 + 20,
  );
});

test("the polyline runs from the start, through each bend and junction, to the end", async () => {
  const roads = [
    createRoad("0,0 100,0 500,0 500,500"),
    createRoad("1000,900 1000,800 1000,500 500,500"),
  ];
  const expected = createRoad(
    "200,-20 200,0 500,0 500,500 1000,500 1000,700 1020,700",
  ).positions;

  const points = decodePoints(
    (await findRoute(roads, [200, -20], [1020, 700])).polyline,
  );

  assert.equal(points.length, expected.length);
  expected.forEach(([lng, lat], index) =>
    assertCloseTo(getDistanceMeters(points[index], { lat, lng }), 0, 1),
  );
});

test("the nearest segment wins over a road whose bounding box contains the point", async () => {
  const roads = [
    createRoad("0,0 1000,1000 1000,400"),
    createRoad("1000,400 600,400"),
  ];
  assertRoadRoute(await findRoute(roads, [700, 430], [900, 400]), 30 + 200);
});

test("a longer main road is chosen when it is faster", async () => {
  const roads = [
    STRAIGHT_ROAD,
    createRoad("0,0 0,300 2000,300 2000,0", { highway: "trunk" }),
  ];
  assertRoadRoute(await findRoute(roads, [0, 0], [2000, 0]), 2600);
});

test("an end behind the start on a one-way street is reached round the block", async () => {
  assertRoadRoute(
    await findRoute([ONE_WAY_BLOCK], [700, 0], [300, 0]),
    3000 - 400,
  );
});

test("a rider a few meters past the door is not sent round the block", async () => {
  assertRoadRoute(await findRoute([ONE_WAY_BLOCK], [315, 0], [300, 0]), 15);
});

test("a motorbike beside an expressway snaps to the nearest road that it may use", async () => {
  const roads = [
    STRAIGHT_ROAD,
    createRoad("0,0 0,100 2000,100 2000,0", { highway: "motorway" }),
  ];
  assertRoadRoute(
    await findRoute(roads, [500, 95], [1500, 95]),
    95 + 1000 + 95,
  );
});

test("an end beside a disconnected lane snaps to the connected roads", async () => {
  assertRoadRoute(
    await findRoute(
      [...TOWN, createRoad("1400,100 1600,100")],
      [0, 0],
      [1500, 110],
    ),
    1500 + 110,
  );
});

test("a start on a one-way street that leaves the map snaps to the connected roads", async () => {
  const roads = [...TOWN, createRoad("2000,0 2300,0", { oneway: "yes" })];
  assertRoadRoute(await findRoute(roads, [2200, 0], [0, 0]), 200 + 2000);
});

test("a trip inside a disconnected town follows its roads", async () => {
  const roads = [...TOWN, createRoad("0,9000 1000,9000 1000,9500")];
  assertRoadRoute(await findRoute(roads, [0, 9000], [1000, 9500]), 1500);
});

test("a trip between disconnected towns is approximate", async () => {
  const route = await findRoute(
    [...TOWN, createRoad("0,9000 1000,9000")],
    [0, 0],
    [500, 9000],
  );
  assert.equal(route.approximate, true);
});

test("an end 490 m from the nearest road is on the map", async () => {
  assertRoadRoute(await findRoute([STRAIGHT_ROAD], [0, 0], [2000, 490]), 2490);
});

test("an end 510 m from the nearest road is approximate", async () => {
  assert.equal(
    (await findRoute([STRAIGHT_ROAD], [0, 0], [2000, 510])).approximate,
    true,
  );
});

test("two points nearer to each other than to any road are joined approximately", async () => {
  assert.equal(
    (await findRoute([STRAIGHT_ROAD], [500, 400], [600, 400])).approximate,
    true,
  );
});

test("a route to the same point has no length or duration", async () => {
  const { meters, seconds } = await findRoute(
    [ONE_WAY_BLOCK],
    [300, 60],
    [300, 60],
  );
  assert.deepEqual({ meters, seconds }, { meters: 0, seconds: 0 });
});

test("a search fault is logged and answered with the approximate route", async (context) => {
  const logger = { error: context.mock.fn() };
  const roadMap = {
    ...(await buildTestRoadMap([STRAIGHT_ROAD])),
    profileTables: {},
  };

  const route = createTestRouting({ roadMap, logger }).findRoute({
    from: createPoint(0, 0),
    to: createPoint(1000, 0),
    vehicle: "car",
  });

  assert.equal(route.approximate, true);
  assert.equal(logger.error.mock.callCount(), 1);
});
