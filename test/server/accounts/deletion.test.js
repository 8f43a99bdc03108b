import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefusal } from "../../support/assertRefusal.js";
import { countRows } from "../../support/countRows.js";
import {
  createDeliveredOrder,
  createPickedUpOrder,
} from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";
import { createRider, signIn } from "../../support/testUsers.js";

test("a center with a live order cannot be deleted", async (t) => {
  const { center } = await startScenario(t);
  await center.createOrder();
  assertRefusal(
    await center.request("DELETE", "/me"),
    422,
    "account_has_open_orders",
  );
});

test("a rider with an unaccounted bag cannot be deleted", async (t) => {
  const scenario = await startScenario(t);
  const order = await createPickedUpOrder(scenario);
  await scenario.rider.post(`/orders/${order.id}/fail`, {
    reason: "Flat tyre",
  });
  assertRefusal(
    await scenario.rider.request("DELETE", "/me"),
    422,
    "account_has_open_orders",
  );
});

test("deletion leaves no login or contact in the database's pages", async (t) => {
  const scenario = await startScenario(t);
  const { server, center, rider } = scenario;
  await createDeliveredOrder(scenario);
  await center.delete("/me");
  await rider.delete("/me");
  const databaseBytes = server.database.serialize();
  const personalValues = [
    center.login,
    center.contactName,
    center.contactPhone,
    rider.login,
    rider.phone,
  ];
  assert.deepEqual(
    personalValues.filter((value) => databaseBytes.includes(value)),
    [],
  );
});

test("deletion revokes the tokens of every phone", async (t) => {
  const { server, center } = await startScenario(t);
  const secondPhone = signIn(server, center.login);
  await center.delete("/me");
  assert.equal((await secondPhone.request("GET", "/me")).status, 401);
});

test("deletion erases that rider's pings and no others", async (t) => {
  const { server, rider } = await startScenario(t);
  await createRider(server);
  await rider.delete("/me");
  assert.equal(countRows(server, "locationPings"), 1);
});

test("the custody log outlives the rider's account", async (t) => {
  const scenario = await startScenario(t);
  const order = await createDeliveredOrder(scenario);
  await scenario.rider.delete("/me");
  assert.deepEqual(
    (await scenario.center.getOrder(order)).custody,
    order.custody,
  );
});

test("a deleted login signs in to a new, empty account", async (t) => {
  const { server, center } = await startScenario(t);
  await center.delete("/me");
  assert.equal((await signIn(server, center.login).get("/me")).role, null);
});

test("deleting a rider passes their live offer on", async (t) => {
  const { server, center, rider } = await startScenario(t);
  const order = await center.createOrder();
  const otherRider = await createRider(server);
  await rider.delete("/me");
  assert.equal((await otherRider.getOffer()).orderId, order.id);
});
