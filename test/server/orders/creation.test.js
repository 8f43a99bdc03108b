import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import {
  assertFieldError,
  assertRefusal,
} from "../../support/assertRefusal.js";
import { countRows } from "../../support/countRows.js";
import { createDraft } from "../../support/testData.js";
import { startScenario } from "../../support/testServer.js";
import { createCenter } from "../../support/testUsers.js";

const BLOOD_LINE = { type: "blood", quantity: 2 };
const createLines = (lineOverrides) => ({
  lines: [{ ...BLOOD_LINE, ...lineOverrides }],
});
const submitDraft = ({ server, center }, overrides) =>
  center.request("POST", "/orders", createDraft(server.hospital.id, overrides));

test("a new order is requested, counts its samples and has a batch code", async (t) => {
  const { center } = await startScenario(t);
  const order = await center.createOrder({
    lines: [BLOOD_LINE, { type: "tissue", quantity: 1, tempSensitive: true }],
  });
  assert.deepEqual(
    [order.status, order.sampleCount, order.tempSensitive],
    ["requested", 3, true],
  );
  assert.match(order.batch.code, /^[0-9A-HJKMNP-TV-Z]{12}$/);
});

for (const [priority, slaMinutes] of [
  ["routine", 120],
  ["priority", 120],
  ["urgent", 45],
]) {
  test(`the deadline of a ${priority} order is ${slaMinutes} minutes after its creation`, async (t) => {
    const { center } = await startScenario(t);
    const order = await center.createOrder({ priority });
    assert.equal(
      Date.parse(order.deadlineAt) - Date.parse(order.createdAt),
      slaMinutes * MINUTE_MS,
    );
  });
}

for (const [description, overrides, path, messagePattern] of [
  ...[-1, 0, 1.5, 100, "2"].map((quantity) => [
    `quantity ${JSON.stringify(quantity)}`,
    createLines({ quantity }),
    "lines.0.quantity",
    /whole number from 1 to 99/,
  ]),
  ["no lines", { lines: [] }, "lines", /1 to 20/],
  ["21 lines", { lines: Array(21).fill(BLOOD_LINE) }, "lines", /1 to 20/],
  [
    "an Other line with a blank label",
    createLines({ type: "other", otherLabel: " " }),
    "lines.0.otherLabel",
    /1 to 40/,
  ],
  [
    "a 41-character label",
    createLines({ type: "other", otherLabel: "x".repeat(41) }),
    "lines.0.otherLabel",
    /1 to 40/,
  ],
  [
    "a 201-character handling note",
    createLines({ handling: "x".repeat(201) }),
    "lines.0.handling",
    /at most 200/,
  ],
  [
    "more barcodes than tubes",
    createLines({ barcodes: ["A", "B", "C"] }),
    "lines.0.quantity",
    /barcodes/,
  ],
  [
    "one tube listed twice",
    createLines({ barcodes: ["t-1", "T-1"] }),
    "lines.0.barcodes",
    /Tube T-1 is already in this order/,
  ],
  [
    "an unknown hospital",
    { hospitalId: "none" },
    "hospitalId",
    /approved networks/,
  ],
]) {
  test(`an order with ${description} gets a field error and is not saved`, async (t) => {
    const scenario = await startScenario(t);
    assertFieldError(
      await submitDraft(scenario, overrides),
      path,
      messagePattern,
    );
    assert.equal(countRows(scenario.server, "orders"), 0);
  });
}

test("an order at every limit is accepted, with lengths counted in code points", async (t) => {
  const { center } = await startScenario(t);
  const line = {
    type: "other",
    otherLabel: ` ${"🧪".repeat(40)} `,
    quantity: 99,
    handling: "🧊".repeat(200),
  };
  assert.equal(
    (await center.createOrder({ lines: Array(20).fill(line) })).sampleCount,
    1980,
  );
});

test("stored text keeps its zero-width joiners", async (t) => {
  const { center } = await startScenario(t);
  const pickupNote = "ශ්\u200dරී ලංකා";
  assert.equal(
    (await center.createOrder({ pickupNote })).pickupNote,
    pickupNote,
  );
});

test("a hospital of a network that rejected the center is refused", async (t) => {
  const scenario = await startScenario(t);
  const { networkB } = scenario.server;
  await scenario.center.post(`/networks/${networkB.id}/join`);
  assertRefusal(
    await submitDraft(scenario, { hospitalId: networkB.hospitals[0].id }),
    422,
    "hospital_not_approved",
  );
});

test("a draft sent twice at once creates one order and one batch", async (t) => {
  const { server, center } = await startScenario(t);
  const [first, second] = await Promise.all([
    center.createOrder({ requestId: "draft" }),
    center.createOrder({ requestId: "draft" }),
  ]);
  assert.equal(first.id, second.id);
  assert.equal(countRows(server, "batches"), 1);
});

test("a requestId reused with other content is refused and names the first order", async (t) => {
  const scenario = await startScenario(t);
  const order = await scenario.center.createOrder({ requestId: "draft" });
  const response = await submitDraft(scenario, {
    requestId: "draft",
    priority: "urgent",
  });
  assertRefusal(response, 422, "request_id_reused");
  assert.equal(response.body.error.details.orderId, order.id);
});

test("two centers can use the same requestId and tube barcode", async (t) => {
  const { server, center } = await startScenario(t);
  const draft = { requestId: "draft", ...createLines({ barcodes: ["T-1"] }) };
  const otherCenter = await createCenter(server);
  assert.notEqual(
    (await center.createOrder(draft)).id,
    (await otherCenter.createOrder(draft)).id,
  );
});

test("a tube in another live order is refused by name", async (t) => {
  const scenario = await startScenario(t);
  await scenario.center.createOrder(createLines({ barcodes: ["T-1"] }));
  const response = await submitDraft(scenario, {
    lines: [BLOOD_LINE, { ...BLOOD_LINE, barcodes: ["T-1"] }],
  });
  assertFieldError(
    response,
    "lines.1.barcodes",
    /Tube T-1 is already in order #1001/,
  );
});

test("a cancelled order's tube can be sent again", async (t) => {
  const scenario = await startScenario(t);
  const order = await scenario.center.createOrder(
    createLines({ barcodes: ["T-1"] }),
  );
  await scenario.center.post(`/orders/${order.id}/cancel`);
  assert.equal(
    (await submitDraft(scenario, createLines({ barcodes: ["T-1"] }))).status,
    200,
  );
});

test("an order keeps its pickup address and pin when the center moves", async (t) => {
  const { center } = await startScenario(t);
  const order = await center.createOrder();
  await center.patch("/center", {
    address: "9 New Road",
    lat: 6.95,
    lng: 79.9,
  });
  assert.deepEqual((await center.getOrder(order)).center, order.center);
});
