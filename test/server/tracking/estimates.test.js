import assert from "node:assert/strict";
import { test } from "node:test";
import polylineCodec from "@googlemaps/polyline-codec";
import { SECOND_MS } from "@labpalam/rules";
import {
  CENTER_POINT,
  HOSPITAL_POINT,
  moveNorth,
} from "../../support/testData.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";

const NEAR_HOSPITAL = moveNorth(HOSPITAL_POINT, -300);

const createUrgentDetour = (scenario) =>
  createPickedUpOrder(scenario, {
    priority: "urgent",
    hospitalId: scenario.server.networkA.hospitals[1].id,
  });

test("the estimate is to the center while assigned, and to the hospital once picked up", async (t) => {
  const { rider, order } = await startWithOrder(t, createAssignedOrder);
  const { body: pickedUpOrder } = await rider.sendScan(order, "pickup");
  assert.equal(order.etaMinutes, 1);
  assert.ok(pickedUpOrder.etaMinutes > 5);
});

test("a ping within 30 seconds moves the marker and keeps the estimate", async (t) => {
  const { server, center, rider, order } = await startWithOrder(
    t,
    createPickedUpOrder,
  );
  server.clock.jump(29 * SECOND_MS);
  await rider.sendPing(NEAR_HOSPITAL);
  const currentOrder = await center.getOrder(order);
  assert.deepEqual(
    [currentOrder.rider.lastLat, currentOrder.etaMinutes],
    [NEAR_HOSPITAL.lat, order.etaMinutes],
  );
});

test("a ping after 30 seconds recomputes the estimate", async (t) => {
  const { server, center, rider, order } = await startWithOrder(
    t,
    createPickedUpOrder,
  );
  server.clock.jump(30 * SECOND_MS);
  await rider.sendPing(NEAR_HOSPITAL);
  assert.ok((await center.getOrder(order)).etaMinutes < order.etaMinutes);
});

test("an estimate counts the rider's earlier stops", async (t) => {
  const scenario = await startWithOrder(t, createPickedUpOrder);
  const urgentOrder = await createUrgentDetour(scenario);
  assert.ok(
    (await scenario.center.getOrder(scenario.order)).etaMinutes >
      urgentOrder.etaMinutes,
  );
});

test("a route omits the rider's other stops", async (t) => {
  const scenario = await startWithOrder(t, createPickedUpOrder);
  await createUrgentDetour(scenario);
  const { routePolyline } = await scenario.center.getOrder(scenario.order);
  assert.deepEqual(
    polylineCodec.decode(routePolyline),
    [CENTER_POINT, HOSPITAL_POINT].map(Object.values),
  );
});

test("a routing fault blocks no accept, ping or scan", async (t) => {
  const scenario = await startScenario(t);
  t.mock.method(scenario.server.services.routing, "planRun", () =>
    assert.fail("Simulated planner fault"),
  );
  const order = await createPickedUpOrder(scenario);
  assert.deepEqual((await scenario.rider.sendPing(NEAR_HOSPITAL)).jobIds, [
    order.id,
  ]);
  assert.equal(scenario.server.loggedErrors.splice(0).length, 3);
});

test("estimates learn only from legs driven without another stop", async (t) => {
  const scenario = await startWithOrder(t, createPickedUpOrder);
  const { mock } = t.mock.method(
    scenario.server.services.routing,
    "recordCompletedLeg",
  );
  const directOrder = await createDeliveredOrder(scenario, {
    hospitalId: scenario.server.networkA.hospitals[1].id,
    tripMinutes: 10,
  });
  await scenario.rider.sendScan(scenario.order, "delivery");
  assert.deepEqual(
    mock.calls.map((call) => call.arguments[0].to.lat),
    [directOrder.hospital.lat],
  );
});
