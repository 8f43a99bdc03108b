import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import {
  createCoordinator,
  listOrderNumbers,
} from "../../support/portalClient.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";
import { createUnaccountedOrder } from "../../support/unaccountedOrder.js";

const listSection = async (server, sectionName, queryString = "") =>
  listOrderNumbers(
    (await createCoordinator(server).get(`/board${queryString}`)).text,
    sectionName,
  );

const submitAction = (server, order, action, fields) =>
  createCoordinator(server).post(`/board/orders/${order.id}/${action}`, fields);

test("an order that is on time needs no attention", async (t) => {
  const { server } = await startWithOrder(t, createPickedUpOrder);

  assert.match(
    (await createCoordinator(server).get("/board")).text,
    /Nothing needs attention/,
  );
});

test("orders with no rider are listed urgent first", async (t) => {
  const { server, center } = await startScenario(t);
  const routineOrder = await center.createOrder();
  const urgentOrder = await center.createOrder({ priority: "urgent" });

  assert.deepEqual(await listSection(server, "noRider"), [
    urgentOrder.number,
    routineOrder.number,
  ]);
});

test("a delivery is late once its estimate passes the deadline", async (t) => {
  const scenario = await startScenario(t);

  const order = await createPickedUpOrder(scenario, {
    priority: "urgent",
    pickupMinutes: 44,
  });

  assert.deepEqual(await listSection(scenario.server, "late"), [order.number]);
});

test("a delivery with a stale estimate is late once the deadline passes", async (t) => {
  const { server, order } = await startWithOrder(t, createAssignedOrder);

  server.clock.jump(121 * MINUTE_MS);

  assert.deepEqual(await listSection(server, "late"), [order.number]);
});

for (const [priority, limitMinutes] of [
  ["urgent", 5],
  ["routine", 15],
]) {
  test(`a rider holding a bag of ${priority} priority is silent at ${limitMinutes} minutes`, async (t) => {
    const { server, order } = await startWithOrder(t, (scenario) =>
      createPickedUpOrder(scenario, { priority }),
    );
    server.clock.jump(limitMinutes * MINUTE_MS - 1);
    assert.deepEqual(await listSection(server, "silent"), []);

    server.clock.jump(1);

    assert.deepEqual(await listSection(server, "silent"), [order.number]);
  });
}

test("searching finds a live order by its number", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createAssignedOrder,
  );
  await center.createOrder();

  assert.deepEqual(
    await listSection(server, "live", `?section=live&q=${order.number}`),
    [order.number],
  );
});

test("failing a job records the coordinator and the reason", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createAssignedOrder,
  );

  await submitAction(server, order, "fail", { reason: "No answer" });

  const { status, failureReason, activity } = await center.getOrder(order);
  assert.deepEqual(
    [status, failureReason, activity[0].actorName],
    ["failed", "No answer", "Test Coordinator"],
  );
});

test("a delivered order cannot be failed", async (t) => {
  const { server, order } = await startWithOrder(t, createDeliveredOrder);

  const { status, text } = await submitAction(server, order, "fail", {
    reason: "No answer",
  });

  assert.deepEqual([status, text], [422, "This order has already ended"]);
});

for (const outcome of ["returned", "lost"]) {
  test(`closing a bag as ${outcome} removes it from the board`, async (t) => {
    const { server, center, order } = await startWithOrder(
      t,
      createUnaccountedOrder,
    );
    assert.deepEqual(await listSection(server, "unaccounted"), [order.number]);

    await submitAction(server, order, "settle", {
      outcome,
      note: "Called the rider",
    });

    assert.deepEqual(await listSection(server, "unaccounted"), []);
    assert.equal((await center.getOrder(order)).bagOutcome, outcome);
  });
}

test("a coordinator cannot record a bag as delivered", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createUnaccountedOrder,
  );

  await submitAction(server, order, "settle", {
    outcome: "delivered",
    note: "Called the rider",
  });

  assert.equal((await center.getOrder(order)).unaccounted, true);
});
