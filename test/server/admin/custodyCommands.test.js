import assert from "node:assert/strict";
import { mkdirSync } from "node:fs";
import { test } from "node:test";
import { verifyCustody } from "../../../server/admin/custody/verifyCustody.js";
import { openDatabase } from "../../../server/db/connection.js";
import { editDatabase } from "../../support/editDatabase.js";
import { createSandbox } from "../../support/serverProcess.js";
import { TEST_SECRET } from "../../support/testData.js";
import { createDeliveredOrder } from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";

const VERIFY_COMMAND = ["custody", "verify"];
const FIRST_ORDER_EDIT = "UPDATE orders SET pickedUpAt = 0 WHERE number = 1001";

/** A running server whose database file holds the delivered orders 1001 and 1002. */
const startWithDatabaseFile = async (t) => {
  const sandbox = createSandbox(t);
  mkdirSync(sandbox.dataDirectory);
  const scenario = await startScenario(t, {
    databasePath: sandbox.databasePath,
  });
  await createDeliveredOrder(scenario);
  await createDeliveredOrder(scenario);
  return { sandbox, server: scenario.server };
};

test("custody verify passes an untouched database while the server runs", async (t) => {
  const { sandbox } = await startWithDatabaseFile(t);

  assert.equal(
    await sandbox.assertAdminSucceeds(VERIFY_COMMAND),
    "Batches checked: 2. Findings: 0.\n",
  );
});

test("custody verify works before the server's first start", async (t) => {
  assert.match(
    await createSandbox(t).assertAdminSucceeds(VERIFY_COMMAND),
    /Batches checked: 0/,
  );
});

test("custody verify names the edited batch and exits with 1", async (t) => {
  const { sandbox, server } = await startWithDatabaseFile(t);
  editDatabase(server.database, FIRST_ORDER_EDIT);

  const { exitCode, stdout } = await sandbox.runAdmin(VERIFY_COMMAND);

  assert.match(
    stdout,
    /^Order #1001 \(batch .+pickedUpAt.+\nBatches checked: 2. Findings: 1/,
  );
  assert.equal(exitCode, 1);
});

test("custody verify with the wrong key says so and blames no batch", async (t) => {
  const { sandbox } = await startWithDatabaseFile(t);

  const { exitCode, stdout, stderr } = await sandbox.runAdmin(VERIFY_COMMAND, {
    SERVER_SECRET: `another-${TEST_SECRET}`,
  });

  assert.match(stderr, /SERVER_SECRET is not the key/);
  assert.deepEqual([exitCode, stdout], [1, ""]);
});

test("verification neither blocks nor sees a write made after it started", async (t) => {
  const { sandbox, server } = await startWithDatabaseFile(t);
  editDatabase(server.database, FIRST_ORDER_EDIT);
  const database = openDatabase(sandbox.databasePath);
  t.after(() => database.close());

  const totals = verifyCustody({ database, secret: TEST_SECRET }, () =>
    editDatabase(server.database, "DELETE FROM orders WHERE number = 1002"),
  );

  assert.deepEqual(totals, { batchCount: 2, findingCount: 1 });
});
