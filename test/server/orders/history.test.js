import assert from "node:assert/strict";
import { test } from "node:test";
import { formatBatchCode, HOUR_MS } from "@labpalam/rules";
import {
  createAssignedOrder,
  createDeliveredOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario, startTestServer } from "../../support/testServer.js";
import { createCenter, createRider } from "../../support/testUsers.js";

const listNumbers = async (client, query) =>
  (await client.get(`/orders?${new URLSearchParams(query)}`)).items.map(
    (order) => order.number,
  );

/** Order 1001 has the searchable details, and order 1002 has none of them. */
const startWithTwoOrders = async (t, riderName = "Test Rider") => {
  const server = await startTestServer(t);
  const scenario = {
    server,
    center: await createCenter(server),
    rider: await createRider(server, { name: riderName }),
  };
  const order = await createAssignedOrder(scenario, {
    lines: [{ type: "blood", quantity: 1, barcodes: ["TUBE-77"] }],
  });
  await scenario.center.createOrder({
    hospitalId: server.networkA.hospitals[1].id,
  });
  return { ...scenario, order };
};

test("pages hold each order once, newest first, although orders share a time and new ones arrive", async (t) => {
  const { center } = await startScenario(t);
  for (let count = 0; count < 5; count++) await center.createOrder();
  const numbers = [];
  for (let cursor = ""; cursor !== null; await center.createOrder()) {
    const page = await center.get(`/orders?limit=2&cursor=${cursor}`);
    numbers.push(...page.items.map((order) => order.number));
    cursor = page.nextCursor;
  }
  assert.deepEqual(numbers, [1005, 1004, 1003, 1002, 1001]);
});

test("the status filter keeps matching orders", async (t) => {
  const { center } = await startWithTwoOrders(t);
  assert.deepEqual(await listNumbers(center, { status: "requested" }), [1002]);
});

test("a date range is inclusive and cut at Colombo midnight", async (t) => {
  const { server, center } = await startScenario(t, {
    startTime: "2027-01-05T23:59:59.999+05:30",
  });
  for (const stepMs of [0, 1, 24 * HOUR_MS - 1, 1]) {
    server.clock.jump(stepMs);
    await center.createOrder();
  }
  assert.deepEqual(
    await listNumbers(center, { from: "2027-01-06", to: "2027-01-06" }),
    [1003, 1002],
  );
});

for (const [description, q, riderName] of [
  ["an order number", "#1001"],
  ["part of a hospital's name in another case", "HARBOUR  gen"],
  ["a tube barcode typed with a space", "tube -77"],
  ["two letters of a Sinhala name", "නි", "නිමල්"],
  ["a Sinhala name typed without its joiner", "ප්රසාද්", "ප්\u200dරසාද්"],
  ["a Tamil name in decomposed form", "கோபி".normalize("NFD"), "கோபி"],
]) {
  test(`search finds ${description}`, async (t) => {
    const { center } = await startWithTwoOrders(t, riderName);
    assert.deepEqual(await listNumbers(center, { q }), [1001]);
  });
}

test("search treats SQL wildcards as text", async (t) => {
  const { center } = await startWithTwoOrders(t);
  assert.deepEqual(await listNumbers(center, { q: "%_" }), []);
});

test("search matches a batch code only whole", async (t) => {
  const { center, order } = await startWithTwoOrders(t);
  assert.deepEqual(
    await listNumbers(center, {
      q: formatBatchCode(order.batch.code).toLowerCase(),
    }),
    [1001],
  );
  assert.deepEqual(
    await listNumbers(center, { q: order.batch.code.slice(0, 11) }),
    [],
  );
});

test("search matches a batch code only for its center", async (t) => {
  const { server, rider, order } = await startWithTwoOrders(t);
  assert.deepEqual(await listNumbers(rider, { q: order.batch.code }), []);
  assert.deepEqual(
    await listNumbers(await createCenter(server), { q: order.batch.code }),
    [],
  );
});

test("a rider lists only their own jobs", async (t) => {
  const { rider } = await startWithTwoOrders(t);
  assert.deepEqual(await listNumbers(rider, {}), [1001]);
});

test("a finished order shows neither the rider's phone nor position", async (t) => {
  const { order } = await startWithOrder(t, createDeliveredOrder);
  const { phone, lastLat, lastLng, lastFixAt } = order.rider;
  assert.deepEqual(
    [phone, lastLat, lastLng, lastFixAt, order.routePolyline],
    [null, null, null, null, null],
  );
});

test("a past order keeps the name and plate that its rider had", async (t) => {
  const { center, rider, order } = await startWithOrder(
    t,
    createDeliveredOrder,
  );
  await rider.patch("/rider", { name: "Another Name", plate: "CP 5678" });
  assert.deepEqual((await center.getOrder(order)).rider, order.rider);
});
