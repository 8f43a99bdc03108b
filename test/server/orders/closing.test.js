import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFieldError,
  assertRefusal,
} from "../../support/assertRefusal.js";
import { CENTER_POINT } from "../../support/testData.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";

const FAILURE = { reason: "Flat tyre", requestId: "failure" };

const createUnaccountedOrder = async (scenario) => {
  const order = await createPickedUpOrder(scenario);
  await scenario.rider.post(`/orders/${order.id}/fail`, FAILURE);
  return scenario.center.getOrder(order);
};

const listOpenOrderIds = async (client) =>
  (await client.get("/orders?status=open")).items.map((order) => order.id);

test("cancelling an assigned order ends its custody log", async (t) => {
  const { center, order } = await startWithOrder(t, createAssignedOrder);
  const { status, custody } = await center.post(`/orders/${order.id}/cancel`);
  assert.deepEqual([status, custody.at(-1).kind], ["cancelled", "cancelled"]);
});

test("cancelling after pickup is refused", async (t) => {
  const { center, order } = await startWithOrder(t, createPickedUpOrder);
  assertRefusal(
    await center.request("POST", `/orders/${order.id}/cancel`),
    422,
    "already_picked_up",
  );
});

test("a failure needs a reason", async (t) => {
  const { rider, order } = await startWithOrder(t, createAssignedOrder);
  assertFieldError(
    await rider.request("POST", `/orders/${order.id}/fail`, { reason: " " }),
    "reason",
    /required/,
  );
});

test("a failure before pickup leaves no bag to account for", async (t) => {
  const { rider, order } = await startWithOrder(t, createAssignedOrder);
  const { status, failureReason, unaccounted } = await rider.post(
    `/orders/${order.id}/fail`,
    FAILURE,
  );
  assert.deepEqual(
    [status, failureReason, unaccounted],
    ["failed", "Flat tyre", false],
  );
});

test("a replayed failure changes nothing", async (t) => {
  const { center, rider, order } = await startWithOrder(
    t,
    createUnaccountedOrder,
  );
  await rider.post(`/orders/${order.id}/fail`, FAILURE);
  assert.deepEqual(await center.getOrder(order), order);
});

test("a delivered order cannot fail", async (t) => {
  const { rider, order } = await startWithOrder(t, createDeliveredOrder);
  assertRefusal(
    await rider.request("POST", `/orders/${order.id}/fail`, FAILURE),
    422,
    "order_closed",
  );
});

test("a bag that fails after pickup stays open for the center and the rider", async (t) => {
  const { center, rider, order } = await startWithOrder(
    t,
    createUnaccountedOrder,
  );
  assert.equal(order.unaccounted, true);
  assert.deepEqual(
    [await listOpenOrderIds(center), await listOpenOrderIds(rider)],
    [[order.id], [order.id]],
  );
});

test("a pickup scan that arrives after a cancel makes the bag unaccounted for", async (t) => {
  const { center, rider, order } = await startWithOrder(t, createAssignedOrder);
  await center.post(`/orders/${order.id}/cancel`);
  assertRefusal(await rider.sendScan(order, "pickup"), 422, "order_closed");
  const { status, unaccounted } = await center.getOrder(order);
  assert.deepEqual([status, unaccounted], ["cancelled", true]);
});

test("a wrong code after a cancel does not make the bag unaccounted for", async (t) => {
  const { center, rider, order } = await startWithOrder(t, createAssignedOrder);
  await center.post(`/orders/${order.id}/cancel`);
  await rider.sendScan(order, "pickup", { code: "WR0NGC0DE123" });
  assert.equal((await center.getOrder(order)).unaccounted, false);
});

test("a delivery scan settles an unaccounted bag without reopening the order", async (t) => {
  const { rider, order } = await startWithOrder(t, createUnaccountedOrder);
  const { status, unaccounted, bagOutcome } = (
    await rider.sendScan(order, "delivery")
  ).body;
  assert.deepEqual(
    [status, unaccounted, bagOutcome],
    ["failed", false, "delivered"],
  );
});

test("a delivery scan far from the hospital does not settle a bag", async (t) => {
  const { rider, order } = await startWithOrder(t, createUnaccountedOrder);
  assertRefusal(
    await rider.sendScan(order, "delivery", CENTER_POINT),
    422,
    "too_far",
  );
  assert.deepEqual(await listOpenOrderIds(rider), [order.id]);
});

test("a returned bag stays settled when its pickup scan is replayed", async (t) => {
  const { center, rider, order } = await startWithOrder(
    t,
    createUnaccountedOrder,
  );
  await center.post(`/orders/${order.id}/return`);
  await rider.sendScan(order, "pickup");
  assert.deepEqual(await listOpenOrderIds(center), []);
});

test("a bag in transit cannot be recorded as returned", async (t) => {
  const { center, order } = await startWithOrder(t, createPickedUpOrder);
  assertRefusal(
    await center.request("POST", `/orders/${order.id}/return`),
    422,
    "bag_not_unaccounted",
  );
});

test("a bag recorded as lost can still be delivered", async (t) => {
  const { server, rider, order } = await startWithOrder(
    t,
    createUnaccountedOrder,
  );
  const { runTransaction, lifecycle, orders } = server.services;
  runTransaction(() =>
    lifecycle.settleBag(orders.findOrder(order.id), "lost", {
      actor: { id: "staff", name: "Coordinator" },
    }),
  );
  assert.equal(
    (await rider.sendScan(order, "delivery")).body.bagOutcome,
    "delivered",
  );
});
