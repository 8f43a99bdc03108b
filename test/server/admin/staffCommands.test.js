import assert from "node:assert/strict";
import { mkdirSync } from "node:fs";
import { test } from "node:test";
import { createCoordinator } from "../../support/portalClient.js";
import { createSandbox } from "../../support/serverProcess.js";
import { startTestServer } from "../../support/testServer.js";

const ADD_COMMAND = [
  "staff",
  "add",
  "Member@Example.com",
  "--network",
  "Network A",
];

const startWithSandbox = async (t) => {
  const sandbox = createSandbox(t);
  mkdirSync(sandbox.dataDirectory);
  return {
    sandbox,
    server: await startTestServer(t, { databasePath: sandbox.databasePath }),
  };
};

test("staff add without --hospital adds a coordinator", async (t) => {
  const { sandbox, server } = await startWithSandbox(t);

  await sandbox.assertAdminSucceeds(ADD_COMMAND);

  assert.equal(
    server.services.staff.findMember("member@example.com").role,
    "coordinator",
  );
});

test("staff list shows a member added with --hospital as desk staff", async (t) => {
  const { sandbox } = await startWithSandbox(t);

  await sandbox.assertAdminSucceeds([
    ...ADD_COMMAND,
    "--hospital",
    "harbour general hospital",
    "--name",
    "Test Desk",
  ]);

  assert.match(
    await sandbox.assertAdminSucceeds(["staff", "list"]),
    /member@example.com +desk +Network A +Harbour General Hospital +Test Desk/,
  );
});

for (const hospitalName of ["Hill Country Hospital", ""]) {
  test(`staff add refuses --hospital "${hospitalName}", which is not in the network`, async (t) => {
    const { sandbox } = await startWithSandbox(t);

    await sandbox.assertAdminRefuses(
      [...ADD_COMMAND, "--hospital", hospitalName],
      /has no hospital named/,
    );
  });
}

test("staff add refuses an existing member", async (t) => {
  const { sandbox, server } = await startWithSandbox(t);
  const { email } = createCoordinator(server);

  await sandbox.assertAdminRefuses(
    ["staff", "add", email, "--network", "Network B"],
    /already a coordinator of "Network A"/,
  );
});

test("staff remove ends a session, and adding the member again does not restore it", async (t) => {
  const { sandbox, server } = await startWithSandbox(t);
  const coordinator = createCoordinator(server);

  await sandbox.assertAdminSucceeds(["staff", "remove", coordinator.email]);
  server.services.staff.addMember(coordinator);

  assert.equal((await coordinator.get("/board")).status, 401);
});

test("staff remove refuses an unknown e-mail", async (t) => {
  await createSandbox(t).assertAdminRefuses(
    ["staff", "remove", "nobody@example.com"],
    /No staff member/,
  );
});
