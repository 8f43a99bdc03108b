import assert from "node:assert/strict";
import { test } from "node:test";
import { openCenterHome, openOrderDetail } from "../support/centerScreens.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
} from "../support/testOrders.js";
import { recordLabReceipt } from "../support/testReceipts.js";
import { startScenario } from "../support/testServer.js";

test("an order is cancelled before pickup, after a confirmation", async (t) => {
  const scenario = await startScenario(t);
  const order = await scenario.center.createOrder();
  const app = await openOrderDetail(t, scenario, order);

  await app.pressButton("Cancel order");
  await app.pressButton("Yes, cancel it");

  await app.getText("Order cancelled").waitFor();
  assert.equal((await scenario.center.getOrder(order)).status, "cancelled");
});

test("acceptance check 9: Cancel is unavailable once the order is picked up", async (t) => {
  const scenario = await startScenario(t);
  const order = await createAssignedOrder(scenario);
  const app = await openOrderDetail(t, scenario, order);
  await app.getButton("Cancel order").waitFor();

  await scenario.rider.sendScan(order, "pickup");

  await app.getText("An order cannot be cancelled after pickup.").waitFor();
  assert.equal(await app.getButton("Cancel order").count(), 0);
});

test("acceptance check 12: a delivery is rated once, and the rider's average reflects it", async (t) => {
  const scenario = await startScenario(t);
  const order = await createDeliveredOrder(scenario);
  const app = await openOrderDetail(t, scenario, order);

  await app.page.getByRole("radio", { name: "4 stars" }).click();
  await app.pressButton("Submit rating");

  await app.getText("You rated this delivery 4 out of 5").waitFor();
  await app.getText("4.0 from 1 rating").waitFor();
  assert.equal(
    await app.page.getByRole("radio", { name: "2 stars" }).isDisabled(),
    true,
  );
  const secondAttempt = await scenario.center.request(
    "POST",
    `/orders/${order.id}/rating`,
    { rating: 2 },
  );
  assert.equal(secondAttempt.body.error.code, "already_rated");
});

test("a rating that cannot be sent shows the failure and keeps the chosen stars", async (t) => {
  const scenario = await startScenario(t);
  const app = await openOrderDetail(
    t,
    scenario,
    await createDeliveredOrder(scenario),
  );
  await app.setControls({ offline: true });

  await app.page.getByRole("radio", { name: "5 stars" }).click();
  await app.pressButton("Submit rating");

  await app.page.getByRole("alert").getByText("No connection").waitFor();
  assert.equal(
    await app.page.getByRole("radio", { name: "5 stars" }).isChecked(),
    true,
  );
});

test("an unaccounted bag stays on Home until its return is recorded", async (t) => {
  const scenario = await startScenario(t);
  const order = await createPickedUpOrder(scenario);
  await scenario.rider.post(`/orders/${order.id}/fail`, {
    reason: "Flat tyre",
  });
  const app = await openCenterHome(t, scenario);

  await app.getOrderCard(order).getByText("Bag unaccounted for").click();
  await app.pressButton("Record return");
  await app.getField("Note (optional)").fill("Seal intact");
  await app.pressButton("Yes, the bag is back");
  await app.page
    .getByRole("list", { name: "Activity" })
    .getByText("Seal intact")
    .waitFor();
  await app.pressButton("Back");

  await app.getText("No active pickups").waitFor();
  assert.equal(await app.getOrderCard(order).count(), 0);
});

test("the lab receipt shows who received the bag and what was rejected", async (t) => {
  const scenario = await startScenario(t);
  const order = await createDeliveredOrder(scenario, {
    lines: [
      { type: "blood", quantity: 3 },
      { type: "urine", quantity: 1 },
    ],
  });
  const app = await openOrderDetail(t, scenario, order);

  const receiptLines = [
    {
      outcome: "rejected",
      receivedCount: 2,
      rejectedCount: 2,
      reason: "clotted",
    },
    { outcome: "accepted_with_note", note: "Lid was loose" },
  ];
  recordLabReceipt(scenario.server, order, receiptLines, "Test Desk");

  await app.getText("2 samples rejected by the lab").waitFor();
  await app.getText("Received by Test Desk").waitFor();
  await app.getText("2 of 3 received").waitFor();
  await app.getText("1 rejected: Clotted; 1 rejected: Missing").waitFor();
  await app.getText("Lid was loose").waitFor();
});
