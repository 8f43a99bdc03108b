import assert from "node:assert/strict";
import { runWithSandboxServices } from "../sandboxData.js";
import { CENTER_POINT } from "../testData.js";

const selectScannedOrders = (kind) => `
  SELECT batches.orderId FROM custodyEvents
  JOIN batches ON batches.id = custodyEvents.batchId
  JOIN notifications ON notifications.orderId = batches.orderId AND notifications.kind = custodyEvents.kind
  WHERE custodyEvents.kind = '${kind}'`;

// For each list that a workload records. A scan must have one ledger entry and one notification.
const STORED_KEY_QUERIES = {
  orderIds:
    "SELECT orders.id FROM orders JOIN batches ON batches.orderId = orders.id",
  pickedUpOrderIds: selectScannedOrders("picked_up"),
  deliveredOrderIds: selectScannedOrders("delivered"),
  pings: `SELECT latMicrodegrees || ',' || lngMicrodegrees FROM locationPings
    WHERE lngMicrodegrees > round(${CENTER_POINT.lng} * 1e6)`,
};

/** Asserts that the sandbox's database is intact, and holds each write in `acknowledged` exactly once. */
export const assertStoredOnce = async (sandbox, acknowledged) => {
  await runWithSandboxServices(sandbox, ({ database }) => {
    assert.equal(database.pragma("integrity_check", { simple: true }), "ok");
    assert.deepEqual(database.pragma("foreign_key_check"), []);
    for (const [listName, sql] of Object.entries(STORED_KEY_QUERIES)) {
      const storedKeys = database.prepare(sql).pluck().all();
      const distinctKeys = new Set(storedKeys);
      const lostKeys = acknowledged[listName].filter(
        (key) => !distinctKeys.has(key),
      );
      assert.notEqual(
        acknowledged[listName].length,
        0,
        `The workload acknowledged no ${listName}`,
      );
      assert.deepEqual({ listName, lostKeys }, { listName, lostKeys: [] });
      assert.equal(
        storedKeys.length,
        distinctKeys.size,
        `Some ${listName} are stored twice`,
      );
    }
  });
  await sandbox.assertAdminSucceeds(["custody", "verify"]);
};
