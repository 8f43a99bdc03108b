import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefusal } from "../../support/assertRefusal.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";

const rateOrder = (center, order, rating) =>
  center.request("POST", `/orders/${order.id}/rating`, { rating });

test("confirming handover twice adds one activity entry and keeps the status", async (t) => {
  const { center, order } = await startWithOrder(t, createAssignedOrder);
  await center.post(`/orders/${order.id}/handover`);
  const { status, activity } = await center.post(
    `/orders/${order.id}/handover`,
  );
  assert.deepEqual(
    [status, ...activity.map((entry) => entry.kind)],
    ["assigned", "handover_confirmed"],
  );
});

test("handover needs a rider", async (t) => {
  const { center } = await startScenario(t);
  const order = await center.createOrder();
  assertRefusal(
    await center.request("POST", `/orders/${order.id}/handover`),
    422,
    "no_rider_assigned",
  );
});

test("an undelivered order cannot be rated", async (t) => {
  const { center, order } = await startWithOrder(t, createPickedUpOrder);
  assertRefusal(await rateOrder(center, order, 4), 422, "not_delivered");
});

test("an order is rated once", async (t) => {
  const { center, order } = await startWithOrder(t, createDeliveredOrder);
  await rateOrder(center, order, 4);
  assertRefusal(await rateOrder(center, order, 1), 422, "already_rated");
});

test("a rider's average covers all of their ratings", async (t) => {
  const scenario = await startScenario(t);
  await createDeliveredOrder(scenario);
  for (const rating of [4, 5, 5])
    await rateOrder(
      scenario.center,
      await createDeliveredOrder(scenario),
      rating,
    );
  const { ratingAvg, ratingCount } = (await scenario.rider.get("/me")).rider;
  assert.deepEqual([ratingAvg, ratingCount], [14 / 3, 3]);
});
