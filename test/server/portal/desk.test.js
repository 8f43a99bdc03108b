import assert from "node:assert/strict";
import { test } from "node:test";
import { formatBatchCode, LIMITS } from "@labpalam/rules";
import { listTubes } from "../../../server/portal/desk/receiptForm.js";
import {
  createCoordinator,
  createDesk,
  getReceiptFields,
  listOrderNumbers,
} from "../../support/portalClient.js";
import {
  createDeliveredOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";

const listIncoming = async (desk) =>
  listOrderNumbers((await desk.get("/desk")).text, "incoming");

for (const [groupName, createOrder] of [
  ["expected", createPickedUpOrder],
  ["delivered", createDeliveredOrder],
]) {
  test(`${groupName} bags are listed urgent first`, async (t) => {
    const scenario = await startScenario(t);
    for (const priority of ["routine", "urgent", "priority"])
      await createOrder(scenario, { priority });

    assert.deepEqual(
      await listIncoming(createDesk(scenario.server)),
      [1002, 1003, 1001],
    );
  });
}

test("a bag on the way shows its estimate in Colombo time", async (t) => {
  const { server } = await startWithOrder(t, createPickedUpOrder);

  assert.match(
    (await createDesk(server).get("/desk")).text,
    /10:\d\d.*in \d+ min/s,
  );
});

test("no list contains a batch code", async (t) => {
  const { server, order } = await startWithOrder(t, createPickedUpOrder);

  for (const { text } of [
    await createDesk(server).getPage("/desk"),
    await createCoordinator(server).getPage("/board"),
  ]) {
    assert.ok(text.includes(`#${order.number}`));
    assert.ok(!text.replaceAll("-", "").includes(order.batch.code));
  }
});

test("a typed code ignores case and hyphens", async (t) => {
  const { server, order } = await startWithOrder(t, createDeliveredOrder);

  const { text } = await createDesk(server).post("/desk/scan", {
    code: formatBatchCode(order.batch.code).toLowerCase(),
  });

  assert.match(text, /Order #1001/);
});

test("an order's number does not open its bag", async (t) => {
  const { server, order } = await startWithOrder(t, createDeliveredOrder);

  assert.equal(
    (await createDesk(server).post("/desk/scan", { code: order.number }))
      .status,
    422,
  );
});

for (const [receivedCount, expectedError] of [
  ["1", /Fewer arrived than were sent/],
  ["", /Enter a whole number/],
]) {
  test(`accepting a count of "${receivedCount}" out of 2 saves nothing`, async (t) => {
    const { server, center, order } = await startWithOrder(
      t,
      createDeliveredOrder,
    );

    const { text } = await createDesk(server).post("/desk/receipt", {
      ...getReceiptFields(order),
      "lines.0.receivedCount": receivedCount,
    });

    assert.match(text, expectedError);
    assert.equal((await center.getOrder(order)).receipt, null);
  });
}

test("the largest order can be received with every tube scanned", async (t) => {
  const scenario = await startScenario(t);
  const lines = Array.from({ length: LIMITS.maxLines }, (_line, lineIndex) => ({
    type: "blood",
    quantity: LIMITS.maxQuantity,
    barcodes: Array.from(
      { length: LIMITS.maxQuantity },
      (_tube, tubeIndex) => `T${lineIndex}-${tubeIndex}`,
    ),
  }));
  const order = await createDeliveredOrder(scenario, { lines });
  const tubeFields = listTubes(lines).map(({ fieldName }) => [
    fieldName,
    "scanned",
  ]);

  await createDesk(scenario.server).post("/desk/receipt", {
    ...getReceiptFields(order),
    ...Object.fromEntries(tubeFields),
  });

  const { activity } = await scenario.center.getOrder(order);
  assert.deepEqual(
    activity[0].details.scannedBarcodes,
    lines.flatMap((line) => line.barcodes),
  );
});
