import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@labpalam/rules";
import {
  openCenterHome,
  openOrderForm,
  submitOrderForm,
} from "../support/centerScreens.js";
import { decodeQr } from "../support/phone.js";
import { createDeliveredOrder } from "../support/testOrders.js";
import { startScenario, startTestServer } from "../support/testServer.js";
import { createCenter } from "../support/testUsers.js";

const QUANTITY_ERROR = "Enter a whole number from 1 to 99";

const summarizeLines = ({ lines }) =>
  lines.map(({ type, quantity, tempSensitive }) => [
    type,
    quantity,
    tempSensitive,
  ]);

const assertQuantityRefused = async (app, center, quantityText) => {
  await app.getField("Quantity").fill(quantityText);
  await app.pressButton("Request pickup");

  await app
    .getSampleLine(1)
    .getByRole("alert")
    .getByText(QUANTITY_ERROR)
    .waitFor();
  assert.deepEqual((await center.get("/orders")).items, []);
};

test("acceptance check 3: a Blood line with quantity 0 shows a field error and saves nothing", async (t) => {
  const scenario = await startScenario(t);
  const app = await openOrderForm(t, scenario);

  await assertQuantityRefused(app, scenario.center, "0");
});

test("a negative, fractional or too large quantity shows the same field error", async (t) => {
  const scenario = await startScenario(t);
  const app = await openOrderForm(t, scenario);

  for (const quantityText of ["-1", "1.5", "100", ""]) {
    await assertQuantityRefused(app, scenario.center, quantityText);
    await app.getField("Quantity").fill("1");
    await app.getText(QUANTITY_ERROR).waitFor({ state: "detached" });
  }
});

test("acceptance check 4: an urgent order of 2 Blood and 1 Tissue opens as requested, with 3 samples and a QR code", async (t) => {
  const scenario = await startScenario(t);
  const app = await openOrderForm(t, scenario);

  await app.page.getByRole("radio", { name: "Urgent" }).click();
  await app.pressButton("Increase quantity");
  await app.pressButton("Add another sample");
  await app.getSampleLine(2).getByRole("radio", { name: "Tissue" }).click();
  await app
    .getSampleLine(2)
    .getByRole("switch", { name: "Temperature-sensitive" })
    .click();
  const [order] = await submitOrderForm(app, scenario.center);

  assert.equal(order.priority, "urgent");
  assert.deepEqual(summarizeLines(order), [
    ["blood", 2, false],
    ["tissue", 1, true],
  ]);
  await app.page
    .getByRole("listitem", { name: "Requested: Today, 10:00" })
    .waitFor();
  await app.getText("3 samples").waitFor();
  assert.equal(
    await decodeQr(
      await app.page.getByRole("img", { name: "QR code" }).screenshot(),
    ),
    order.batch.code,
  );
});

test("the Other type needs a name", async (t) => {
  const scenario = await startScenario(t);
  const app = await openOrderForm(t, scenario);

  await app.page.getByRole("radio", { name: "Other" }).click();
  await app.pressButton("Request pickup");
  await app.getText("Name the sample in 1 to 40 characters").waitFor();
  await app.getField("Sample name").fill("Sputum");
  const [order] = await submitOrderForm(app, scenario.center);

  assert.equal(order.lines[0].otherLabel, "Sputum");
});

test("removing a line keeps the values of the next one", async (t) => {
  const scenario = await startScenario(t);
  const app = await openOrderForm(t, scenario);
  await app.pressButton("Add another sample");
  await app.getSampleLine(2).getByRole("radio", { name: "Urine" }).click();
  await app.getSampleLine(2).getByRole("button", { name: "Add note" }).click();
  await app.getField("Handling notes").fill("Keep upright");

  await app.pressButton("Remove sample 1");
  await app.pressButton("Increase quantity");
  const [order] = await submitOrderForm(app, scenario.center);

  assert.deepEqual(summarizeLines(order), [["urine", 2, false]]);
  assert.equal(order.lines[0].handling, "Keep upright");
});

test("the form offers no more lines than the limit", async (t) => {
  const scenario = await startScenario(t);
  await scenario.center.createOrder({
    lines: Array(LIMITS.maxLines - 1).fill({ type: "swab", quantity: 1 }),
  });
  const app = await openCenterHome(t, scenario);
  await app.pressButton("Repeat this order");

  await app.pressButton("Add another sample");

  await app.getText("An order holds up to 20 sample lines.").waitFor();
  assert.equal(await app.getButton("Add another sample").count(), 0);
});

test("only hospitals of approved networks are offered, nearest first", async (t) => {
  const app = await openOrderForm(t, await startScenario(t));

  await app.page.getByRole("button", { name: "Destination hospital" }).click();

  const hospitalNames = app.page
    .getByRole("dialog")
    .getByRole("radio")
    .getByText(/Hospital$/);
  await hospitalNames.first().waitFor();
  assert.deepEqual(await hospitalNames.allTextContents(), [
    "Harbour General Hospital",
    "Lakeside Regional Hospital",
  ]);
});

test("a center with no approved network is led to Networks", async (t) => {
  const server = await startTestServer(t);
  const app = await openCenterHome(t, {
    server,
    center: await createCenter(server, { joined: false }),
  });

  await app.pressButton("New order");
  await app.getText("No approved network yet").waitFor();
  await app.pressButton("See networks");

  await app.getText("Network A").waitFor();
});

test("a usual order is repeated in two taps from Home, without its tube barcodes", async (t) => {
  const scenario = await startScenario(t);
  const line = {
    type: "urine",
    quantity: 4,
    tempSensitive: true,
    barcodes: ["TUBE-1"],
  };
  await createDeliveredOrder(scenario, {
    priority: "priority",
    pickupNote: "Side door",
    lines: [line],
  });
  const app = await openCenterHome(t, scenario);

  await app.pressButton("Repeat this order");
  const [order] = await submitOrderForm(app, scenario.center);

  assert.deepEqual(
    [order.status, order.priority, order.pickupNote],
    ["requested", "priority", "Side door"],
  );
  assert.deepEqual(summarizeLines(order), [["urine", 4, true]]);
  assert.deepEqual(order.lines[0].barcodes, []);
});

test("scanned and typed tubes raise the quantity and are sent with the order", async (t) => {
  const scenario = await startScenario(t);
  const app = await openOrderForm(t, scenario);

  await app.pressButton("Scan tubes");
  await app.showCode("TUBE-1", 30);
  await app.showCode("TUBE-2", 30);
  await app.pressButton("Type the code");
  await app.getField("Tube barcode").fill("tube-3");
  await app.pressButton("Use this code");
  await app.pressButton("Done · 3 tubes");
  await app.pressButton("Remove tube TUBE-2");
  const [{ lines }] = await submitOrderForm(app, scenario.center);

  assert.equal(lines[0].quantity, 3);
  assert.deepEqual(lines[0].barcodes, ["TUBE-1", "TUBE-3"]);
});

test("the scanner refuses a tube of another live order by name", async (t) => {
  const scenario = await startScenario(t);
  const liveOrder = await scenario.center.createOrder({
    lines: [{ type: "blood", quantity: 1, barcodes: ["TUBE-1"] }],
  });
  const app = await openOrderForm(t, scenario);

  await app.pressButton("Scan tubes");
  await app.showCode("TUBE-1");

  await app
    .getText(`Tube TUBE-1 is already in order #${liveOrder.number}`)
    .waitFor();
  await app.getButton("Done · 0 tubes").waitFor();
});

test("a tube that another phone orders after it was scanned is refused on its line", async (t) => {
  const scenario = await startScenario(t);
  const app = await openOrderForm(t, scenario);
  await app.pressButton("Scan tubes");
  await app.showCode("TUBE-1");
  await app.pressButton("Done · 1 tube");
  const { number } = await scenario.center.createOrder({
    lines: [{ type: "swab", quantity: 1, barcodes: ["TUBE-1"] }],
  });

  await app.pressButton("Request pickup");

  await app
    .getSampleLine(1)
    .getByText(`Tube TUBE-1 is already in order #${number}`)
    .waitFor();
});
