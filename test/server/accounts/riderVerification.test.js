import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefusal } from "../../support/assertRefusal.js";
import { createPickedUpOrder } from "../../support/testOrders.js";
import { startScenario, startTestServer } from "../../support/testServer.js";
import { createRider } from "../../support/testUsers.js";

const decideVerification = ({ server, rider }, status) =>
  server.services.riders.decideVerification(rider.id, {
    status,
    decidedBy: "Coordinator",
  });

test("a pending rider cannot go on duty", async (t) => {
  const rider = await createRider(await startTestServer(t), {
    verified: false,
  });
  assertRefusal(
    await rider.request("PUT", "/rider/duty", { onDuty: true }),
    403,
    "rider_not_verified",
  );
});

test("a new name returns a rider to pending and off duty", async (t) => {
  const { rider } = await startScenario(t);
  const { verificationStatus, onDuty } = await rider.patch("/rider", {
    name: "Another Name",
  });
  assert.deepEqual(
    { verificationStatus, onDuty },
    { verificationStatus: "pending", onDuty: false },
  );
});

test("a new network returns a rider to pending", async (t) => {
  const { server, rider } = await startScenario(t);
  assert.equal(
    (await rider.patch("/rider", { networkId: server.networkB.id })).verified,
    false,
  );
});

test("a new plate keeps the verification", async (t) => {
  const { rider } = await startScenario(t);
  assert.equal(
    (await rider.patch("/rider", { name: rider.name, plate: "CP 5678" }))
      .verified,
    true,
  );
});

test("a refused rider who corrects a detail is pending again", async (t) => {
  const scenario = await startScenario(t);
  decideVerification(scenario, "refused");
  assert.equal(
    (await scenario.rider.patch("/rider", { plate: "CP 5678" }))
      .verificationStatus,
    "pending",
  );
});

test("a new name does not end a suspension", async (t) => {
  const scenario = await startScenario(t);
  decideVerification(scenario, "suspended");
  assert.equal(
    (await scenario.rider.patch("/rider", { name: "Another Name" }))
      .verificationStatus,
    "suspended",
  );
});

test("a suspended rider can deliver the bag that they hold", async (t) => {
  const scenario = await startScenario(t);
  const order = await createPickedUpOrder(scenario);
  decideVerification(scenario, "suspended");
  assert.equal(
    (await scenario.rider.sendScan(order, "delivery")).body.status,
    "delivered",
  );
});

test("signing out of the last phone ends duty", async (t) => {
  const { server, rider } = await startScenario(t);
  await rider.post("/sign-out");
  assert.equal(server.services.riders.findRider(rider.id).onDuty, 0);
});

test("leaving a network and returning does not end its suspension", async (t) => {
  const scenario = await startScenario(t);
  const { server, rider } = scenario;
  decideVerification(scenario, "suspended");
  await rider.patch("/rider", { networkId: server.networkB.id });
  assert.equal(
    (await rider.patch("/rider", { networkId: server.networkA.id }))
      .verificationStatus,
    "suspended",
  );
});

test("a rider who loses verification stays on duty exactly until the bag is delivered", async (t) => {
  const scenario = await startScenario(t);
  const { rider } = scenario;
  const order = await createPickedUpOrder(scenario);
  assert.equal(
    (await rider.patch("/rider", { name: "Another Name" })).onDuty,
    true,
  );
  await rider.sendScan(order, "delivery");
  assert.equal((await rider.get("/me")).rider.onDuty, false);
});
