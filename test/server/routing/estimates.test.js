import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { loadDevRoads } from "../../../dev/roads/index.js";
import {
  assertCloseTo,
  buildTestRoadMap,
  createPoint,
  createRoad,
  createTestRouting,
  decodePoints,
  parseLocalTime,
} from "../../support/routing.js";

const THREE_KILOMETERS = {
  from: createPoint(0, 0),
  to: createPoint(3000, 0),
  vehicle: "three_wheeler",
};
const COLOMBO_TO_KANDY = {
  from: { lat: 6.9344, lng: 79.8428 },
  to: { lat: 7.2906, lng: 80.6337 },
  vehicle: "van",
};

describe("with no map", () => {
  const routing = createTestRouting();

  test("the route is an approximate straight line", () => {
    const route = routing.findRoute(COLOMBO_TO_KANDY);
    assert.equal(route.approximate, true);
    assert.deepEqual(decodePoints(route.polyline), [
      COLOMBO_TO_KANDY.from,
      COLOMBO_TO_KANDY.to,
    ]);
  });

  test("road distance is 1.3 times the straight line", () => {
    assert.equal(routing.findRoute(THREE_KILOMETERS).meters, 3900);
  });

  test("3 km takes about 13 minutes", () => {
    assertCloseTo(routing.findRoute(THREE_KILOMETERS).seconds / 60, 13, 1);
  });

  test("time grows as distance to the power 0.76", () => {
    const doubledRoute = routing.findRoute({
      ...THREE_KILOMETERS,
      to: createPoint(6000, 0),
    });
    assertCloseTo(
      doubledRoute.seconds / routing.findRoute(THREE_KILOMETERS).seconds,
      2 ** 0.76,
      0.01,
    );
  });

  test("Colombo to Kandy takes about three hours", () => {
    assertCloseTo(routing.findRoute(COLOMBO_TO_KANDY).seconds / 3600, 3, 0.25);
  });
});

describe("on roads", () => {
  for (const [firstTime, lastTime, factor] of [
    ["22:00", "05:59", 1.5],
    ["06:00", "10:59", 1.9],
    ["11:00", "15:59", 2.1],
    ["16:00", "18:59", 2.3],
    ["19:00", "21:59", 1.8],
  ]) {
    test(`from ${firstTime} to ${lastTime} in Colombo, a city trip takes ${factor} times its free-flow time`, async () => {
      const routing = createTestRouting({
        roadMap: await buildTestRoadMap([createRoad("0,0 3000,0")]),
      });
      const freeFlowSeconds = (3 / 20) * 3600;
      for (const time of [firstTime, lastTime]) {
        assertCloseTo(
          routing.findRoute({ ...THREE_KILOMETERS, at: parseLocalTime(time) })
            .seconds,
          freeFlowSeconds * factor,
          1,
        );
      }
    });
  }

  test("Colombo to Kandy takes about three hours, even from the rush hour", async () => {
    const { roadMap } = await loadDevRoads();
    const route = createTestRouting({ roadMap }).findRoute({
      ...COLOMBO_TO_KANDY,
      at: parseLocalTime("17:00"),
    });
    assert.equal(route.approximate, false);
    assertCloseTo(route.seconds / 3600, 3, 0.25);
  });
});
