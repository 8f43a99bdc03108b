import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, SECOND_MS } from "@labpalam/rules";
import { createDirectoryServices } from "../../../server/createServices.js";
import { assertRefusal } from "../../support/assertRefusal.js";
import { CENTER_POINT, moveNorth } from "../../support/testData.js";
import { startWithOrder } from "../../support/testOrders.js";
import { createRider } from "../../support/testUsers.js";

const startWithOffer = async (t) => {
  const scenario = await startWithOrder(t, ({ center }) =>
    center.createOrder({ pickupNote: "Ask at counter 2" }),
  );
  return { ...scenario, offer: await scenario.rider.getOffer() };
};

const createDistantRider = (server) =>
  createRider(server, { position: moveNorth(CENTER_POINT, 2000) });
const acceptOffer = (rider, offer) =>
  rider.request("POST", `/offers/${offer.id}/accept`);

/** Moves the clock to `durationMs` from now, where the rider has a fresh fix. */
const advanceWithFreshFix = async ({ server, rider }, durationMs) => {
  await server.clock.advance(durationMs - SECOND_MS);
  await rider.sendPing(CENTER_POINT);
  await server.clock.advance(SECOND_MS);
};

test("accepting shows the center the rider's name and an estimate", async (t) => {
  const { center, rider, order } = await startWithOffer(t);
  await rider.acceptOffer();
  const {
    status,
    rider: assignedRider,
    etaMinutes,
  } = await center.getOrder(order);
  assert.deepEqual(
    [status, assignedRider.name, etaMinutes],
    ["assigned", rider.name, 1],
  );
});

test("an offer holds no contact details, note or batch code", async (t) => {
  const { center, order, offer } = await startWithOffer(t);
  const privateValues = [
    center.contactName,
    center.contactPhone,
    center.address,
    order.pickupNote,
    order.batch.code,
  ];
  assert.deepEqual(
    privateValues.filter((value) => JSON.stringify(offer).includes(value)),
    [],
  );
});

test("an offer has 15 seconds left after 45", async (t) => {
  const { server, rider } = await startWithOffer(t);
  await server.clock.advance(45 * SECOND_MS);
  assert.equal((await rider.getOffer()).secondsLeft, 15);
});

test("an accept after 60 seconds is refused", async (t) => {
  const { server, rider, offer } = await startWithOffer(t);
  await server.clock.advance(MINUTE_MS);
  assertRefusal(await acceptOffer(rider, offer), 422, "offer_expired");
});

test("the winner's repeated accept succeeds, even after the deadline", async (t) => {
  const { server, rider, offer } = await startWithOffer(t);
  await rider.acceptOffer();
  await server.clock.advance(2 * MINUTE_MS);
  assert.equal((await acceptOffer(rider, offer)).body.status, "assigned");
});

for (const [description, endOffer] of [
  [
    "a decline",
    ({ rider, offer }) => rider.post(`/offers/${offer.id}/decline`),
  ],
  ["a timeout", ({ server }) => server.clock.advance(MINUTE_MS)],
  [
    "going off duty",
    ({ rider }) => rider.put("/rider/duty", { onDuty: false }),
  ],
]) {
  test(`${description} passes the order to the next rider`, async (t) => {
    const scenario = await startWithOffer(t);
    const nextRider = await createDistantRider(scenario.server);
    await endOffer(scenario);
    assert.equal((await nextRider.getOffer()).orderId, scenario.order.id);
  });
}

test("a rider who timed out is asked again after 1 minute", async (t) => {
  const scenario = await startWithOffer(t);
  await advanceWithFreshFix(scenario, 2 * MINUTE_MS - SECOND_MS);
  assert.equal(await scenario.rider.getOffer(), null);
  await scenario.server.clock.advance(SECOND_MS);
  assert.equal((await scenario.rider.getOffer()).secondsLeft, 60);
});

test("a rider who declined is asked again after 3 minutes", async (t) => {
  const scenario = await startWithOffer(t);
  await scenario.rider.post(`/offers/${scenario.offer.id}/decline`);
  await advanceWithFreshFix(scenario, 3 * MINUTE_MS - SECOND_MS);
  assert.equal(await scenario.rider.getOffer(), null);
  await scenario.server.clock.advance(SECOND_MS);
  assert.equal((await scenario.rider.getOffer()).orderId, scenario.order.id);
});

test("a rider not yet asked goes before a nearer one whose retry is due", async (t) => {
  const scenario = await startWithOffer(t);
  await createDistantRider(scenario.server);
  await advanceWithFreshFix(scenario, 2 * MINUTE_MS - SECOND_MS);
  const unaskedRider = await createDistantRider(scenario.server);
  await scenario.server.clock.advance(SECOND_MS);
  assert.equal((await unaskedRider.getOffer()).orderId, scenario.order.id);
});

test("cancelling withdraws the offer and frees the rider", async (t) => {
  const { center, rider, order, offer } = await startWithOffer(t);
  const nextOrder = await center.createOrder();
  await center.post(`/orders/${order.id}/cancel`);
  assertRefusal(await acceptOffer(rider, offer), 422, "offer_expired");
  assert.equal((await rider.getOffer()).orderId, nextOrder.id);
});

test("after a simultaneous accept and cancel, neither side has a live order", async (t) => {
  const { center, rider, order, offer } = await startWithOffer(t);
  await Promise.all([
    acceptOffer(rider, offer),
    center.post(`/orders/${order.id}/cancel`),
  ]);
  assert.equal((await center.getOrder(order)).status, "cancelled");
  assert.deepEqual(await rider.sendPing(CENTER_POINT), {
    offer: null,
    onDuty: true,
    jobIds: [],
  });
});

test("an offer keeps its deadline across a restart", async (t) => {
  const { server, rider, offer } = await startWithOffer(t);
  await server.clock.advance(20 * SECOND_MS);
  await server.restart();
  assert.deepEqual(await rider.getOffer(), { ...offer, secondsLeft: 40 });
});

test("an offer that expired while the server was down passes on", async (t) => {
  const { server, order } = await startWithOffer(t);
  const nextRider = await createDistantRider(server);
  await server.stop();
  server.clock.jump(90 * SECOND_MS);
  await server.restart();
  await server.clock.advance(SECOND_MS);
  assert.equal((await nextRider.getOffer()).orderId, order.id);
});

test("the center is alerted once at 10 minutes, across restarts, and the order stays requested", async (t) => {
  const { server, center, order } = await startWithOffer(t);
  const listPushTitlesAfter = async (durationMs) => {
    await server.restart();
    await server.clock.advance(durationMs);
    return server.sent.pushes.map((push) => push.title);
  };
  assert.deepEqual(await listPushTitlesAfter(10 * MINUTE_MS - SECOND_MS), []);
  assert.deepEqual(await listPushTitlesAfter(SECOND_MS), [
    "No rider available yet",
  ]);
  assert.deepEqual(await listPushTitlesAfter(11 * MINUTE_MS), [
    "No rider available yet",
  ]);
  assert.equal((await center.getOrder(order)).status, "requested");
});

test("dispatch continues after the alert", async (t) => {
  const scenario = await startWithOffer(t);
  await advanceWithFreshFix(scenario, 12 * MINUTE_MS);
  assert.equal((await scenario.rider.acceptOffer()).id, scenario.order.id);
});

test("a suspension by the operator's command passes the offer on within a second", async (t) => {
  const { server, rider, order } = await startWithOffer(t);
  const nextRider = await createDistantRider(server);
  const commandServices = createDirectoryServices(server.services);
  commandServices.riders.decideVerification(rider.id, {
    status: "suspended",
    decidedBy: "Operator",
  });
  await server.clock.advance(SECOND_MS);
  assert.equal((await nextRider.getOffer()).orderId, order.id);
});
