import assert from "node:assert/strict";
import { test } from "node:test";
import { verifyCustody } from "../../../server/admin/custody/verifyCustody.js";
import { editDatabase } from "../../support/editDatabase.js";
import { createCoordinator } from "../../support/portalClient.js";
import { TEST_SECRET } from "../../support/testData.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
} from "../../support/testOrders.js";
import { recordLabReceipt } from "../../support/testReceipts.js";
import { startScenario } from "../../support/testServer.js";
import { createUnaccountedOrder } from "../../support/unaccountedOrder.js";

const LINES = [
  { type: "blood", quantity: 2 },
  { type: "urine", quantity: 1 },
];
const IN_ORDER = "orderId = (SELECT id FROM orders WHERE number = 1002)";
const IN_BATCH = `batchId = (SELECT id FROM batches WHERE ${IN_ORDER})`;

const updateEntry = (assignment, sequence = 2) =>
  `UPDATE custodyEvents SET ${assignment} WHERE ${IN_BATCH} AND sequence = ${sequence};`;
const deleteEntries = (condition) =>
  `DELETE FROM custodyEvents WHERE ${IN_BATCH} AND ${condition};`;
const updateOrder = (assignment) =>
  `UPDATE orders SET ${assignment} WHERE number = 1002;`;
const updateFirstLine = (assignment) =>
  `UPDATE sampleLines SET ${assignment} WHERE ${IN_ORDER} AND lineIndex = 0;`;
const deleteOrders = (condition) => `
  DELETE FROM orders WHERE ${condition};
  DELETE FROM batches WHERE orderId NOT IN (SELECT id FROM orders);
  DELETE FROM custodyEvents WHERE batchId NOT IN (SELECT id FROM batches);`;

const listFindings = ({ database }) => {
  const findings = [];
  verifyCustody({ database, secret: TEST_SECRET }, ({ subject, problems }) =>
    findings.push(`${subject}: ${problems}`),
  );
  return findings;
};

/** Orders 1001 to 1003, each with the entries created, picked_up, delivered and lab_received. */
const startWithReceivedOrders = async (t) => {
  const scenario = await startScenario(t);
  for (let orderCount = 0; orderCount < 3; orderCount++) {
    recordLabReceipt(
      scenario.server,
      await createDeliveredOrder(scenario, { lines: LINES }),
      [
        { outcome: "rejected", rejectedCount: 1, reason: "leaked" },
        { outcome: "accepted" },
      ],
    );
  }
  return scenario.server;
};

test("untouched orders in every state have no findings", async (t) => {
  const scenario = await startScenario(t);
  const { server, center, rider } = scenario;
  await center.post(
    `/orders/${(await createAssignedOrder(scenario)).id}/handover`,
  );
  await rider.sendScan(await createPickedUpOrder(scenario), "delivery", {
    code: "WRONG",
  });
  await createDeliveredOrder(scenario, { tripMinutes: 200 });
  await createUnaccountedOrder(scenario);
  await rider.sendScan(await createUnaccountedOrder(scenario), "delivery");
  await center.post(
    `/orders/${(await createUnaccountedOrder(scenario)).id}/return`,
  );
  recordLabReceipt(server, await createUnaccountedOrder(scenario), [
    { outcome: "accepted" },
  ]);
  const lostOrder = await createUnaccountedOrder(scenario);
  await createCoordinator(server).post(`/board/orders/${lostOrder.id}/settle`, {
    outcome: "lost",
    note: "Not found",
  });
  await rider.sendScan(lostOrder, "delivery");
  const cancelledOrder = await createAssignedOrder(scenario);
  await center.post(`/orders/${cancelledOrder.id}/cancel`);
  await rider.sendScan(cancelledOrder, "pickup");
  await center.createOrder();

  assert.deepEqual(listFindings(server), []);
});

for (const [description, sql, expectedProblem] of [
  ["a changed entry time", updateEntry("at = at - 1"), /entry 2 .* changed/],
  ["a changed actor", updateEntry("actorName = 'Other'"), /entry 2 .* changed/],
  ["a changed position", updateEntry("lat = 7"), /entry 2 .* changed/],
  [
    "a changed receipt",
    updateEntry("details = replace(details, 'leaked', 'clotted')", 4),
    /entry 4 .* changed/,
  ],
  [
    "entry details that are not JSON",
    updateEntry("details = '{'"),
    /entry 2 .* changed/,
  ],
  [
    "two swapped entries",
    updateEntry("sequence = 9", 2) +
      updateEntry("sequence = 2", 3) +
      updateEntry("sequence = 3", 9),
    /reordered/,
  ],
  ["a removed first entry", deleteEntries("sequence = 1"), /before entry 2/],
  ["a removed middle entry", deleteEntries("sequence = 2"), /before entry 3/],
  [
    "a removed last entry with the order edited to match",
    deleteEntries("sequence = 4") +
      updateOrder("receivedAt = NULL, rejectedCount = 0"),
    /seal/,
  ],
  ["the removal of all entries", deleteEntries("TRUE"), /all its entries/],
  [
    "a forged entry",
    `INSERT INTO custodyEvents SELECT 'forged', batchId, 5, 'bag_lost', actorUserId, actorName,
    lat, lng, at, recordedAt, NULL, '{}', hash FROM custodyEvents WHERE ${IN_BATCH} AND sequence = 4`,
    /entry 5 .* added/,
  ],
  ["a changed quantity", updateFirstLine("quantity = 9"), /sample lines/],
  [
    "a changed barcode list",
    updateFirstLine(`barcodes = '["X"]'`),
    /sample lines/,
  ],
  [
    "barcodes that are not JSON",
    updateFirstLine("barcodes = '['"),
    /sample lines/,
  ],
  ["reordered sample lines", updateFirstLine("lineIndex = 5"), /sample lines/],
  [
    "a removed sample line",
    `DELETE FROM sampleLines WHERE ${IN_ORDER} AND lineIndex = 1`,
    /sample lines/,
  ],
  [
    "a changed deadline",
    updateOrder("deadlineAt = deadlineAt + 1"),
    /order details/,
  ],
  [
    "a changed batch code",
    `UPDATE batches SET code = 'AAAAAAAAAAAA' WHERE ${IN_ORDER}`,
    /order details/,
  ],
  [
    "an unknown hospital",
    updateOrder("hospitalId = 'unknown'"),
    /does not exist/,
  ],
  [
    "a changed status",
    updateOrder("status = 'picked_up'"),
    /status is "picked_up"/,
  ],
  [
    "a changed delivery time",
    updateOrder("deliveredAt = deliveredAt - 1"),
    /deliveredAt/,
  ],
  ["a changed slaMet", updateOrder("slaMet = 0"), /slaMet/],
  [
    "a cleared rejectedCount",
    updateOrder("rejectedCount = 0"),
    /rejectedCount/,
  ],
  ["a changed rider", updateOrder("riderId = 'other'"), /riderUserId/],
  [
    "a removed batch",
    `${deleteEntries("TRUE")} DELETE FROM batches WHERE ${IN_ORDER}`,
    /batch row/,
  ],
  [
    "a removed order",
    deleteOrders("number = 1002"),
    /removed from the database/,
  ],
]) {
  test(`verification reports ${description}, and only for that order`, async (t) => {
    const server = await startWithReceivedOrders(t);

    editDatabase(server.database, sql);

    const findings = listFindings(server);
    assert.equal(findings.length, 1);
    assert.match(findings[0], /^Order #1002/);
    assert.match(findings[0], expectedProblem);
  });
}

for (const [condition, expectedSubject] of [
  ["number = 1001", "Order #1001"],
  ["number = 1003", "Order #1003"],
  ["TRUE", "Orders #1001 to #1003"],
]) {
  test(`verification reports the removal of ${expectedSubject}`, async (t) => {
    const server = await startWithReceivedOrders(t);

    editDatabase(server.database, deleteOrders(condition));

    assert.deepEqual(listFindings(server), [
      `${expectedSubject}: removed from the database`,
    ]);
  });
}

test("verification reports a batch whose order and order number were removed", async (t) => {
  const server = await startWithReceivedOrders(t);

  editDatabase(
    server.database,
    "DELETE FROM orders WHERE number = 1003; DELETE FROM sqlite_sequence",
  );

  assert.match(listFindings(server).join(), /^Batch .* belongs to no order$/);
});

test("a later genuine entry does not conceal a removed one", async (t) => {
  const scenario = await startScenario(t);
  const order = await createPickedUpOrder(scenario);
  await scenario.rider.sendScan(order, "delivery", { code: "WRONG" });
  editDatabase(
    scenario.server.database,
    "DELETE FROM custodyEvents WHERE kind = 'scan_refused'",
  );

  await scenario.rider.sendScan(order, "delivery");

  assert.match(listFindings(scenario.server).join(), /seal/);
});

test("verification reports a dropped trigger", async (t) => {
  const { server } = await startScenario(t);

  server.database.exec("DROP TRIGGER custodyEventsRefuseDelete");

  assert.match(
    listFindings(server).join(),
    /^Trigger custodyEventsRefuseDelete/,
  );
});

for (const sql of [
  "UPDATE custodyEvents SET at = 0",
  "DELETE FROM custodyEvents",
  "REPLACE INTO custodyEvents SELECT * FROM custodyEvents",
]) {
  test(`the database refuses ${sql}`, async (t) => {
    const server = await startWithReceivedOrders(t);

    assert.throws(() => server.database.exec(sql), /append-only/);
  });
}
