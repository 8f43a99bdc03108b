import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { ADD_NETWORK_ARGUMENTS } from "../../support/sandboxData.js";
import { createSandbox } from "../../support/serverProcess.js";

for (const [command, options] of [
  ["hospitals import", ["--network", "Network A"]],
  ["areas import", ["--network", "Network A"]],
  ["roads import", []],
  ["backup", []],
  ["restore", []],
]) {
  test(`${command} resolves a relative path against the directory in which npm was run`, async (t) => {
    const sandbox = createSandbox(t);
    // It does not exist, so each command fails and names the path that it tried.
    const workingDirectory = path.join(sandbox.directory, "missing");
    await sandbox.assertAdminSucceeds(ADD_NETWORK_ARGUMENTS);

    const { stderr } = await sandbox.runAdmin(
      [...command.split(" "), "file", ...options],
      { INIT_CWD: workingDirectory },
    );

    assert.ok(stderr.includes(path.join(workingDirectory, "file")), stderr);
  });
}
