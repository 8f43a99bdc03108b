import assert from "node:assert/strict";
import { existsSync, readFileSync, statSync } from "node:fs";
import { test } from "node:test";
import {
  ADD_NETWORK_ARGUMENTS,
  runWithSandboxServices,
} from "../../support/sandboxData.js";
import { createSandbox } from "../../support/serverProcess.js";
import { TEST_SECRET } from "../../support/testData.js";

const assertStartRefused = async (sandbox, settings, messagePattern) => {
  const { exitCode, stderr } = await sandbox.spawnServer(settings).exited;
  assert.match(stderr, messagePattern);
  assert.equal(exitCode, 1);
};

const assertHealthy = async (server) => {
  const response = await fetch(`${server.url}/health`);
  assert.equal((await response.json()).status, "ok");
};

test("invalid settings stop the server before it creates DATA_DIR", async (t) => {
  const sandbox = createSandbox(t);
  await assertStartRefused(
    sandbox,
    { SERVER_SECRET: "short", MAIL_FROM: "" },
    /SERVER_SECRET must.*\n.*MAIL_FROM is not set/,
  );
  assert.equal(existsSync(sandbox.dataDirectory), false);
});

test("a setting that is not in the environment is read from .env", async (t) => {
  const sandbox = createSandbox(t, { SERVER_SECRET: undefined });
  sandbox.writeFile(".env", `SERVER_SECRET=${TEST_SECRET}\nPORT=invalid\n`);
  await assertHealthy(await sandbox.startServer());
});

test("only its owner can read the database", async (t) => {
  const sandbox = createSandbox(t);
  await sandbox.startServer();
  assert.equal(statSync(sandbox.databasePath).mode & 0o777, 0o600);
});

test("a different SERVER_SECRET is refused, and the database is untouched", async (t) => {
  const sandbox = createSandbox(t);
  await (await sandbox.startServer()).stop();
  const originalBytes = readFileSync(sandbox.databasePath);
  await assertStartRefused(
    sandbox,
    { SERVER_SECRET: `another-${TEST_SECRET}` },
    /SERVER_SECRET is not the key/,
  );
  assert.ok(readFileSync(sandbox.databasePath).equals(originalBytes));
});

test("a database from a newer release is refused untouched", async (t) => {
  const sandbox = createSandbox(t);
  await sandbox.assertAdminSucceeds(ADD_NETWORK_ARGUMENTS);
  await runWithSandboxServices(sandbox, ({ database }) =>
    database.pragma("user_version = 999"),
  );
  const originalBytes = readFileSync(sandbox.databasePath);
  await assertStartRefused(sandbox, {}, /version 999, from a newer release/);
  assert.ok(readFileSync(sandbox.databasePath).equals(originalBytes));
});

test("a second server on the same DATA_DIR is refused", async (t) => {
  const sandbox = createSandbox(t);
  const server = await sandbox.startServer();
  await assertStartRefused(sandbox, {}, /DATA_DIR .* is in use/);
  await assertHealthy(server);
});

test("a PORT in use is refused by name", async (t) => {
  const { port } = await createSandbox(t).startServer();
  await assertStartRefused(
    createSandbox(t),
    { PORT: port },
    /PORT \d+: listen EADDRINUSE/,
  );
});

test("a corrupt road map is logged, and the server starts without it", async (t) => {
  const sandbox = createSandbox(t);
  await sandbox.assertAdminSucceeds(ADD_NETWORK_ARGUMENTS);
  sandbox.writeFile("data/roads.map", "truncated");
  const server = await sandbox.startServer();
  const [errorEntry, listeningEntry] = server.listLogEntries();
  assert.match(errorEntry.err.stack, /roads import/);
  assert.equal(listeningEntry.hasRoadMap, false);
});
