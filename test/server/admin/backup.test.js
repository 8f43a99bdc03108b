import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { assertStoredOnce } from "../../support/faults/durability.js";
import { startWorkload } from "../../support/faults/workload.js";
import {
  ADD_NETWORK_ARGUMENTS,
  runWithSandboxServices,
  startServerWithTeams,
} from "../../support/sandboxData.js";
import { createSandbox } from "../../support/serverProcess.js";

const listNetworkNames = (sandbox) =>
  runWithSandboxServices(sandbox, ({ networks }) =>
    networks.listNetworks().map(({ name }) => name),
  );

/** The backup holds Network A, and the database then gains Network B. */
const createBackedUpSandbox = async (t) => {
  const sandbox = createSandbox(t);
  const backupPath = path.join(sandbox.directory, "backup.db");
  await sandbox.assertAdminSucceeds(ADD_NETWORK_ARGUMENTS);
  await sandbox.assertAdminSucceeds(["backup", backupPath]);
  await runWithSandboxServices(sandbox, ({ networks }) =>
    networks.addNetwork({
      name: "Network B",
      slaMinutesRoutine: 60,
      slaMinutesUrgent: 30,
    }),
  );
  return { sandbox, backupPath };
};

test("a backup taken under load restores whole in another DATA_DIR", async (t) => {
  const sandbox = createSandbox(t);
  const backupPath = path.join(sandbox.directory, "backup.db");
  const { teams } = await startServerWithTeams(sandbox, { teamCount: 4 });
  const workload = startWorkload(teams);
  await workload.waitForReplies(100);
  const acknowledgedBeforeBackup = structuredClone(workload.acknowledged);
  await sandbox.assertAdminSucceeds(["backup", backupPath]);
  await workload.drain();

  const otherSandbox = createSandbox(t);
  await otherSandbox.assertAdminSucceeds(["restore", backupPath]);
  await otherSandbox.startServer();
  await assertStoredOnce(otherSandbox, acknowledgedBeforeBackup);
});

test("backup refuses a DATA_DIR that has no database", (t) =>
  createSandbox(t).assertAdminRefuses(
    ["backup", "backup.db"],
    /labpalam\.db does not exist/,
  ));

test("restore keeps the database that it replaces", async (t) => {
  const { sandbox, backupPath } = await createBackedUpSandbox(t);
  const output = await sandbox.assertAdminSucceeds(["restore", backupPath]);
  const replacedPath = output.match(/kept as (.+)\.$/m)[1];
  assert.deepEqual(await listNetworkNames(sandbox), ["Network A"]);
  assert.deepEqual(await listNetworkNames({ databasePath: replacedPath }), [
    "Network A",
    "Network B",
  ]);
});

test("restore replaces a database that is no longer readable", async (t) => {
  const { sandbox, backupPath } = await createBackedUpSandbox(t);
  writeFileSync(sandbox.databasePath, "damaged".repeat(1000));
  await sandbox.assertAdminSucceeds(["restore", backupPath]);
  assert.deepEqual(await listNetworkNames(sandbox), ["Network A"]);
});

test("a refusal changes nothing in DATA_DIR", async (t) => {
  const { sandbox, backupPath } = await createBackedUpSandbox(t);
  const backupBytes = readFileSync(backupPath);
  const assertRestoreRefused = (bytes, messagePattern) =>
    sandbox.assertAdminRefuses(
      ["restore", sandbox.writeFile("candidate.db", bytes)],
      messagePattern,
    );

  await t.test("backup onto an existing file", () =>
    sandbox.assertAdminRefuses(
      ["backup", sandbox.databasePath],
      /already exists/,
    ),
  );

  await t.test("restore of an empty file", () =>
    assertRestoreRefused("", /not a LabPalam database/),
  );

  await t.test("restore of a truncated backup", () =>
    assertRestoreRefused(
      backupBytes.subarray(0, backupBytes.length / 2),
      /malformed/,
    ),
  );

  await t.test("restore of a backup whose table and index disagree", () => {
    const damagedBytes = Buffer.from(backupBytes);
    damagedBytes.write("X", damagedBytes.indexOf("Network A"));
    return assertRestoreRefused(damagedBytes, /corrupt/);
  });

  await t.test("restore of a backup from a newer release", () => {
    const database = new Database(backupBytes);
    database.pragma("user_version = 999");
    return assertRestoreRefused(database.serialize(), /newer release/);
  });

  await t.test("restore while another process has the database open", () =>
    runWithSandboxServices(sandbox, () =>
      assertRestoreRefused(backupBytes, /in use by another process/),
    ),
  );

  await t.test("restore while the server runs", async () => {
    const server = await sandbox.startServer();
    await assertRestoreRefused(backupBytes, /in use by a running server/);
    await server.stop();
  });

  assert.deepEqual(await listNetworkNames(sandbox), ["Network A", "Network B"]);
  assert.deepEqual(readdirSync(sandbox.dataDirectory), [
    "labpalam.db",
    "server.lock",
  ]);
});
