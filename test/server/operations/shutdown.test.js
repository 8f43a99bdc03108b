import assert from "node:assert/strict";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { test } from "node:test";
import { createSandbox } from "../../support/serverProcess.js";
import { startSmtpServer } from "../../support/testGateways.js";
import { openSocket } from "../../support/testSocket.js";

test("a request in flight at SIGTERM is finished, even if the signal is repeated", async (t) => {
  const smtpServer = await startSmtpServer(t, {
    async beforeReply() {
      server.stop();
      await server.waitForLogEntry("Stopping");
      server.stop();
    },
  });
  const server = await createSandbox(t).startServer({
    SMTP_URL: smtpServer.url,
  });
  const response = await fetch(`${server.url}/api/sign-in/code`, {
    method: "POST",
    headers: { "Content-Type": "application/json", Connection: "keep-alive" },
    body: JSON.stringify({ login: "desk@example.com" }),
  });
  assert.equal(response.status, 204);
  assert.equal((await server.exited).exitCode, 0);
});

test("sockets are told that the server is going away", async (t) => {
  const server = await createSandbox(t).startServer();
  const socket = await openSocket(server);
  server.stop();
  const [closeCode] = await once(socket, "close");
  assert.equal(closeCode, 1001);
});

test("SIGINT leaves the database checkpointed into one file", async (t) => {
  const sandbox = createSandbox(t);
  const server = await sandbox.startServer();
  assert.equal((await server.stop("SIGINT")).exitCode, 0);
  assert.equal(existsSync(`${sandbox.databasePath}-wal`), false);
});
