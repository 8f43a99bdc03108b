import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@labpalam/rules";
import { assertRefusal } from "../../support/assertRefusal.js";
import { HOSPITAL_POINT, moveNorth } from "../../support/testData.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";

const NO_POSITION = { lat: undefined, lng: undefined };

test("a delivered order's custody log is created, picked_up, delivered", async (t) => {
  const { order } = await startWithOrder(t, createDeliveredOrder);
  assert.deepEqual(
    order.custody.map((entry) => entry.kind),
    ["created", "picked_up", "delivered"],
  );
});

test("another order's code is refused and the status is unchanged", async (t) => {
  const { center, rider, order } = await startWithOrder(t, createAssignedOrder);
  const otherOrder = await center.createOrder();
  const response = await rider.sendScan(order, "pickup", {
    code: otherOrder.batch.code,
  });
  assert.equal(
    response.body.error.message,
    "This batch does not belong to this job",
  );
  assert.equal((await center.getOrder(order)).status, "assigned");
});

test("a refused scan is recorded once, with its reason and without the code that was read", async (t) => {
  const { server, center, rider, order } = await startWithOrder(
    t,
    createAssignedOrder,
  );
  const scan = { requestId: "scan", code: "WR0NGC0DE123" };
  await rider.sendScan(order, "pickup", scan);
  assertRefusal(
    await rider.sendScan(order, "pickup", scan),
    422,
    "batch_mismatch",
  );
  const { activity } = await center.getOrder(order);
  assert.deepEqual(
    activity.map((entry) => [entry.kind, entry.details.reason]),
    [["scan_refused", "batch_mismatch"]],
  );
  assert.ok(!server.database.serialize().includes(scan.code));
});

test("a typed code is normalised and recorded as typed", async (t) => {
  const { rider, order } = await startWithOrder(t, createAssignedOrder);
  const code = order.batch.code.toLowerCase().replace(/.{4}/g, "$& ");
  const { body } = await rider.sendScan(order, "pickup", { code, typed: true });
  assert.equal(body.custody[1].details.typed, true);
});

test("a repeated pickup scan at the hospital does not deliver", async (t) => {
  const { center, rider, order } = await startWithOrder(t, createPickedUpOrder);
  assert.equal(
    (await rider.sendScan(order, "pickup", HOSPITAL_POINT)).status,
    200,
  );
  assert.deepEqual(await center.getOrder(order), order);
});

test("a repeated delivery scan changes nothing", async (t) => {
  const { center, rider, order } = await startWithOrder(
    t,
    createDeliveredOrder,
  );
  assert.equal((await rider.sendScan(order, "delivery")).status, 200);
  assert.deepEqual(await center.getOrder(order), order);
});

test("a delivery before pickup is refused", async (t) => {
  const { rider, order } = await startWithOrder(t, createAssignedOrder);
  assertRefusal(
    await rider.sendScan(order, "delivery"),
    422,
    "pickup_required",
  );
});

test("a pickup needs no position", async (t) => {
  const { rider, order } = await startWithOrder(t, createAssignedOrder);
  assert.equal(
    (await rider.sendScan(order, "pickup", NO_POSITION)).body.status,
    "picked_up",
  );
});

test("a delivery is judged on its own position, not on the last ping", async (t) => {
  const { rider, order } = await startWithOrder(t, createPickedUpOrder);
  await rider.sendPing(HOSPITAL_POINT);
  assertRefusal(
    await rider.sendScan(order, "delivery", NO_POSITION),
    422,
    "position_required",
  );
});

test("a delivery beyond 200 m is refused with the distance", async (t) => {
  const { rider, order } = await startWithOrder(t, createPickedUpOrder);
  const response = await rider.sendScan(
    order,
    "delivery",
    moveNorth(HOSPITAL_POINT, 201),
  );
  assert.match(response.body.error.message, /201 m from the hospital/);
});

test("correcting a hospital's pin frees a live order", async (t) => {
  const { server, rider, order } = await startWithOrder(t, createPickedUpOrder);
  const correctPoint = moveNorth(HOSPITAL_POINT, 900);
  server.services.networks.saveHospitals(server.networkA.id, [
    { name: server.hospital.name, ...correctPoint },
  ]);
  assert.equal(
    (await rider.sendScan(order, "delivery", correctPoint)).body.status,
    "delivered",
  );
});

test("a scan synced late keeps its own time and is marked", async (t) => {
  const { server, rider, order } = await startWithOrder(t, createAssignedOrder);
  const at = server.clock.getIsoTime(5 * MINUTE_MS);
  server.clock.jump(HOUR_MS);
  const { body } = await rider.sendScan(order, "pickup", { at });
  assert.equal(body.pickedUpAt, at);
  assert.deepEqual(body.custody[1].details, {
    typed: false,
    timeCorrected: false,
    lateSynced: true,
  });
});

for (const [tripMinutes, slaMet] of [
  [45, true],
  [45.001, false],
]) {
  test(`an urgent delivery after ${tripMinutes} of 45 minutes has slaMet ${slaMet}`, async (t) => {
    const order = await createDeliveredOrder(await startScenario(t), {
      priority: "urgent",
      tripMinutes,
    });
    assert.equal(order.slaMet, slaMet);
  });
}

test("a scan refused after delivery does not show the center where the rider is", async (t) => {
  const { center, rider, order } = await startWithOrder(
    t,
    createDeliveredOrder,
  );
  await rider.sendScan(order, "delivery", { code: "WR0NGC0DE123" });
  const [{ lat, lng }] = (await center.getOrder(order)).activity;
  assert.deepEqual([lat, lng], [null, null]);
});

test("a requestId that SQLite would store differently is refused", async (t) => {
  const { rider, order } = await startWithOrder(t, createAssignedOrder);
  assertRefusal(
    await rider.sendScan(order, "pickup", { requestId: "a\ud800" }),
    422,
    "invalid_input",
  );
});
