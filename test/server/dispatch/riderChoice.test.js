import assert from "node:assert/strict";
import { test } from "node:test";
import { getDistanceMeters, MINUTE_MS } from "@labpalam/rules";
import fc from "fast-check";
import { checkProperty } from "../../support/checkProperty.js";
import { CENTER_POINT, moveNorth } from "../../support/testData.js";
import {
  createAssignedOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario, startTestServer } from "../../support/testServer.js";
import { createCenter, createRider } from "../../support/testUsers.js";

const findOffer = async (riders) => {
  const offers = await Promise.all(riders.map((rider) => rider.getOffer()));
  assert.equal(offers.filter(Boolean).length, 1);
  return { riderIndex: offers.findIndex(Boolean), offer: offers.find(Boolean) };
};

test("riders who keep declining are asked in order of distance", async (t) => {
  const offsets = fc
    .tuple(
      fc.integer({ min: -9, max: 9 }),
      fc.constantFrom(1e-4, 1e-3, 1e-2, 1e-1),
    )
    .map(([digit, scale]) => digit * scale);
  const positions = fc.tuple(offsets, offsets).map(([north, east]) => ({
    lat: CENTER_POINT.lat + north,
    lng: CENTER_POINT.lng + east,
  }));
  const property = fc.asyncProperty(
    fc.array(positions, { minLength: 4, maxLength: 4 }),
    async (riderPositions) => {
      const server = await startTestServer(t);
      const riders = await Promise.all(
        riderPositions.map((position) => createRider(server, { position })),
      );
      await (await createCenter(server)).createOrder();
      let previousMeters = 0;
      for (let askCount = 0; askCount < riders.length; askCount++) {
        const { riderIndex, offer } = await findOffer(riders);
        const meters = getDistanceMeters(
          CENTER_POINT,
          riderPositions[riderIndex],
        );
        assert.ok(
          meters >= previousMeters * 0.999,
          `${meters} m was asked after ${previousMeters} m`,
        );
        previousMeters = meters;
        await riders[riderIndex].post(`/offers/${offer.id}/decline`);
      }
    },
  );
  await checkProperty(property, { numRuns: 10 });
});

for (const [description, makeIneligible] of [
  ["off duty", ({ rider }) => rider.put("/rider/duty", { onDuty: false })],
  ["last seen 2 minutes ago", ({ server }) => server.clock.jump(2 * MINUTE_MS)],
  [
    "suspended",
    ({ server, rider }) =>
      server.services.riders.decideVerification(rider.id, {
        status: "suspended",
        decidedBy: "Coordinator",
      }),
  ],
]) {
  test(`a nearer rider who is ${description} is skipped`, async (t) => {
    const scenario = await startScenario(t);
    await makeIneligible(scenario);
    const distantRider = await createRider(scenario.server, {
      position: moveNorth(CENTER_POINT, 9000),
    });
    const order = await scenario.center.createOrder();
    assert.equal((await distantRider.getOffer()).orderId, order.id);
  });
}

test("a rider of another network gets no offer", async (t) => {
  const server = await startTestServer(t);
  const rider = await createRider(server, { networkId: server.networkB.id });
  await (await createCenter(server)).createOrder();
  assert.equal(await rider.getOffer(), null);
});

test("waiting orders are offered urgent, priority, routine, then oldest", async (t) => {
  const server = await startTestServer(t);
  const center = await createCenter(server);
  for (const priority of ["routine", "priority", "urgent", "routine", "urgent"])
    await center.createOrder({ priority });
  const rider = await createRider(server);
  const acceptedNumbers = [];
  while (await rider.getOffer())
    acceptedNumbers.push((await rider.acceptOffer()).number);
  assert.deepEqual(acceptedNumbers, [1003, 1005, 1002, 1001, 1004]);
});

test("a rider with a live offer is passed over for the next order", async (t) => {
  const { server, center } = await startScenario(t);
  const distantRider = await createRider(server, {
    position: moveNorth(CENTER_POINT, 3000),
  });
  await center.createOrder();
  const secondOrder = await center.createOrder();
  assert.equal((await distantRider.getOffer()).orderId, secondOrder.id);
});

test("a rider who holds a job gets further offers", async (t) => {
  const { center, rider } = await startWithOrder(t, createAssignedOrder);
  const secondOrder = await center.createOrder();
  assert.equal((await rider.getOffer()).orderId, secondOrder.id);
});

test("the ping that ends a rider's silence carries the waiting order's offer", async (t) => {
  const { server, center, rider } = await startScenario(t);
  server.clock.jump(3 * MINUTE_MS);
  const order = await center.createOrder();
  assert.equal((await rider.sendPing(CENTER_POINT)).offer.orderId, order.id);
});
