import assert from "node:assert/strict";
import { test } from "node:test";
import { openOrderForm, submitOrderForm } from "../support/centerScreens.js";
import { createAssignedOrder } from "../support/testOrders.js";
import { startScenario } from "../support/testServer.js";

const UNSENT_DRAFT_TEXT = "You have a draft that has not been sent";

const startWithOrderForm = async (t) => {
  const scenario = await startScenario(t);
  return { ...scenario, app: await openOrderForm(t, scenario) };
};

/** The server creates the order, and the app sees a network failure. */
const submitAndLoseReply = async (app) => {
  await app.page.route("**/api/orders", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch();
    return route.abort();
  });
  await app.pressButton("Request pickup");
  await app.getButton("Retry").waitFor();
  await app.page.unroute("**/api/orders");
};

const assertNoDraft = async (app) => {
  await app.getButton("New order").waitFor();
  assert.equal(await app.getText(UNSENT_DRAFT_TEXT).count(), 0);
};

test("a double tap on submit creates one order", async (t) => {
  const { app, center } = await startWithOrderForm(t);

  await app.getButton("Request pickup").evaluate((button) => {
    button.click();
    button.click();
  });

  await app.getText("Custody log").waitFor();
  assert.equal((await center.get("/orders")).items.length, 1);
});

test("Retry after a lost reply creates no second order", async (t) => {
  const { app, center } = await startWithOrderForm(t);
  await submitAndLoseReply(app);

  const orders = await submitOrderForm(app, center, "Retry");

  assert.equal(orders.length, 1);
});

test("resending after a lost reply and a restart creates no second order", async (t) => {
  const { app, center } = await startWithOrderForm(t);
  await submitAndLoseReply(app);

  await app.restartApp();
  await app.pressButton("New order");
  const orders = await submitOrderForm(app, center);

  assert.equal(orders.length, 1);
});

test("a draft edited after a lost reply shows the order that went through, and can be sent separately", async (t) => {
  const { app, center } = await startWithOrderForm(t);
  await submitAndLoseReply(app);
  await app.getField("Quantity").fill("7");

  await submitOrderForm(app, center, "Retry");
  await app.getText("This draft was already sent").waitFor();
  await app.getText("1 sample").waitFor();
  await app.pressButton("Back");
  await app.pressButton("New order");
  const orders = await submitOrderForm(app, center);

  assert.deepEqual(
    orders.map((order) => order.sampleCount),
    [7, 1],
  );
});

test("resending a draft whose order has since ended says that no new order was made", async (t) => {
  const { app, center } = await startWithOrderForm(t);
  await submitAndLoseReply(app);
  const {
    items: [order],
  } = await center.get("/orders");
  await center.post(`/orders/${order.id}/cancel`);

  await app.pressButton("Retry");

  await app.getText("This draft was already sent").waitFor();
});

test("an offline submit is explained, and the draft survives a restart without sending itself", async (t) => {
  const { app, center, server } = await startWithOrderForm(t);
  await app.getField("Pickup note (optional)").fill("පැති දොරෙන් එන්න");
  await app.setControls({ offline: true });
  await app.pressButton("Request pickup");
  await app.getButton("Retry").waitFor();
  await app.getText(/^Orders cannot be created offline/).waitFor();

  await app.restartApp();
  await app.pressButton("New order");
  await app.getText(server.hospital.name).waitFor();
  await app.setControls({ offline: false });
  await app.waitForSocket();
  assert.deepEqual((await center.get("/orders")).items, []);
  const [order] = await submitOrderForm(app, center);

  assert.equal(order.pickupNote, "පැති දොරෙන් එන්න");
});

test("an added line is part of the stored draft", async (t) => {
  const { app } = await startWithOrderForm(t);
  await app.pressButton("Add another sample");
  await app.getSampleLine(2).waitFor();

  await app.restartApp();
  await app.pressButton("New order");

  await app.getSampleLine(2).waitFor();
});

test("a sent draft is cleared", async (t) => {
  const { app, center } = await startWithOrderForm(t);

  await submitOrderForm(app, center);
  await app.pressButton("Back");

  await assertNoDraft(app);
});

test("a draft is discarded after a confirmation", async (t) => {
  const { app } = await startWithOrderForm(t);

  await app.pressButton("Discard draft");
  await app.pressButton("Discard");

  await assertNoDraft(app);
});

test("repeating an order asks before it replaces a draft", async (t) => {
  const { app, center } = await startWithOrderForm(t);
  await center.createOrder({ lines: [{ type: "stool", quantity: 9 }] });
  await app.pressButton("Back");
  await app.getText(UNSENT_DRAFT_TEXT).waitFor();

  await app.pressButton("Repeat this order");
  await app.pressButton("Replace draft");

  assert.equal(await app.getField("Quantity").inputValue(), "9");
});

test("repeating an order closes the form of the draft that it replaces", async (t) => {
  const { app, ...scenario } = await startWithOrderForm(t);
  await app.pressButton("Scan tubes");
  await createAssignedOrder(scenario);
  await app.pressButton(/^Rider assigned/);

  await app.pressButton("Repeat this order");
  await app.pressButton("Replace draft");
  await app.getButton("Request pickup").waitFor();
  await app.pressButton("Back");

  await assertNoDraft(app);
});
