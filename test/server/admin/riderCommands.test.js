import assert from "node:assert/strict";
import { mkdirSync } from "node:fs";
import { test } from "node:test";
import { createSandbox } from "../../support/serverProcess.js";
import { startScenario } from "../../support/testServer.js";
import { createRider } from "../../support/testUsers.js";

/** The commands run as child processes, on the database of an in-process server. */
const startSandboxScenario = async (t) => {
  const sandbox = createSandbox(t);
  mkdirSync(sandbox.dataDirectory);
  return {
    sandbox,
    ...(await startScenario(t, { databasePath: sandbox.databasePath })),
  };
};

test("rider list shows each rider's id, login and status", async (t) => {
  const { sandbox, rider } = await startSandboxScenario(t);
  const output = await sandbox.assertAdminSucceeds(["rider", "list"]);
  assert.ok(output.includes(`${rider.id}  ${rider.login}  verified`), output);
});

test("rider verify records who decided and the training date", async (t) => {
  const { sandbox, server } = await startSandboxScenario(t);
  const { id, login } = await createRider(server, { verified: false });
  await sandbox.assertAdminSucceeds([
    "rider",
    "verify",
    login.toUpperCase(),
    "--by",
    "Test Coordinator",
    "--trained",
    "2024-03-01",
  ]);
  const rider = server.services.riders.findRider(id);
  assert.deepEqual(
    [rider.verificationStatus, rider.verificationBy, rider.trainedOn],
    ["verified", "Test Coordinator", "2024-03-01"],
  );
});

test("rider suspend hides the rider's live offer at once", async (t) => {
  const { sandbox, center, rider } = await startSandboxScenario(t);
  await center.createOrder();
  await sandbox.assertAdminSucceeds(["rider", "suspend", rider.id]);
  assert.equal(await rider.getOffer(), null);
});

for (const [description, options, messagePattern] of [
  ["an unknown login", [], /No rider has the login or id/],
  ["an ambiguous training date", ["--trained", "01/02/2024"], /YYYY-MM-DD/],
  ["a future training date", ["--trained", "2999-01-01"], /in the future/],
]) {
  test(`rider verify refuses ${description}`, (t) =>
    createSandbox(t).assertAdminRefuses(
      ["rider", "verify", "rider@example.com", ...options],
      messagePattern,
    ));
}
