import assert from "node:assert/strict";
import { test } from "node:test";
import { once } from "node:events";
import { MINUTE_MS } from "@labpalam/rules";
import { CENTER_POINT, moveNorth } from "../../support/testData.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";
import { connectSocket } from "../../support/testSocket.js";

test("the center gets each status, with the estimate of that status", async (t) => {
  const scenario = await startScenario(t);
  const { listEventData } = await connectSocket(
    scenario.server,
    scenario.center,
  );
  await createDeliveredOrder(scenario);
  const updates = (await listEventData("order.updated")).map(
    ({ status, etaMinutes }) => [status, etaMinutes !== null],
  );
  assert.deepEqual(updates, [
    ["requested", false],
    ["assigned", true],
    ["picked_up", true],
    ["delivered", false],
  ]);
});

test("each ping reaches the center with the estimate", async (t) => {
  const { server, center, rider, order } = await startWithOrder(
    t,
    createAssignedOrder,
  );
  const { listEventData } = await connectSocket(server, center);
  const position = moveNorth(CENTER_POINT, 50);
  await rider.sendPing(position);
  assert.deepEqual(await listEventData("rider.position"), [
    {
      orderId: order.id,
      ...position,
      at: server.clock.getIsoTime(),
      etaMinutes: 1,
    },
  ]);
});

test("positions stop once the order is delivered", async (t) => {
  const { server, center, rider } = await startWithOrder(
    t,
    createDeliveredOrder,
  );
  const { listEvents } = await connectSocket(server, center);
  await rider.sendPing(CENTER_POINT);
  assert.deepEqual(await listEvents(), []);
});

test("a rider hears that one offer expired before hearing of the next", async (t) => {
  const { server, center, rider } = await startScenario(t);
  const { listEvents } = await connectSocket(server, rider);
  const [firstOrder, secondOrder] = [
    await center.createOrder(),
    await center.createOrder(),
  ];
  await server.clock.advance(MINUTE_MS);
  assert.deepEqual(
    (await listEvents()).map(({ type, data }) => [type, data.orderId]),
    [
      ["offer.new", firstOrder.id],
      ["offer.expired", firstOrder.id],
      ["offer.new", secondOrder.id],
    ],
  );
});

test("no event or reply gives the rider the batch code", async (t) => {
  const scenario = await startScenario(t);
  const { server, rider } = scenario;
  const { listEvents } = await connectSocket(server, rider);
  const order = await createDeliveredOrder(scenario);
  const riderData = JSON.stringify([
    await listEvents(),
    await rider.get("/orders"),
    await rider.get(`/orders/${order.id}`),
  ]);
  assert.ok(
    riderData.includes(order.id) && !riderData.includes(order.batch.code),
  );
});

test("sign-out closes that token's socket", async (t) => {
  const { server, center } = await startScenario(t);
  const { socket } = await connectSocket(server, center);
  const [[closeCode]] = await Promise.all([
    once(socket, "close"),
    center.post("/sign-out"),
  ]);
  assert.equal(closeCode, 4401);
});
