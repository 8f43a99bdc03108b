import assert from "node:assert/strict";
import { test } from "node:test";
import { createPortalClient } from "../../support/portalClient.js";
import { createSandbox } from "../../support/serverProcess.js";

test("a refused portal request is logged with its error code", async (t) => {
  const server = await createSandbox(t).startServer();
  await createPortalClient(server).get("/board");
  const { errorCode } = await server.waitForLogEntry("Request");
  assert.equal(errorCode, "unauthenticated");
});
