import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { getDatabasePath } from "../../server/db/connection.js";
import { TEST_SECRET } from "./testData.js";

const SERVER_DIRECTORY = fileURLToPath(
  new URL("../../server/", import.meta.url),
);

/** `exited` resolves to `{exitCode, stdout, stderr}`. */
const spawnScript = (scriptPath, commandArguments, options) => {
  const child = spawn(
    process.execPath,
    [path.join(SERVER_DIRECTORY, scriptPath), ...commandArguments],
    options,
  );
  const output = { stdout: "", stderr: "" };
  for (const streamName of Object.keys(output))
    child[streamName]
      .setEncoding("utf8")
      .on("data", (text) => (output[streamName] += text));
  const exited = once(child, "close").then(([exitCode]) => ({
    exitCode,
    ...output,
  }));

  const stop = (signal = "SIGTERM") => {
    child.kill(signal);
    return exited;
  };

  const listLogEntries = () =>
    output.stdout
      .split("\n")
      .slice(0, -1)
      .map((line) => JSON.parse(line));

  const waitForLogEntry = async (message) => {
    const findEntry = () =>
      listLogEntries().find((entry) => entry.msg === message);
    while (!findEntry()) {
      const { stderr } = await Promise.race([
        once(child.stdout, "data"),
        exited,
      ]);
      assert.equal(
        stderr,
        undefined,
        `The process exited before it logged "${message}": ${stderr}`,
      );
    }
    return findEntry();
  };

  return { exited, stop, listLogEntries, waitForLogEntry };
};

/**
 * A temporary directory in which the real server and operator commands run as child processes.
 * `testContext.after` ends them and removes it. `settings` override environment variables.
 */
export const createSandbox = (testContext, settings) => {
  const directory = mkdtempSync(path.join(tmpdir(), "labpalam-"));
  const dataDirectory = path.join(directory, "data");
  const scripts = [];
  testContext.after(async () => {
    await Promise.all(scripts.map((script) => script.stop("SIGKILL")));
    rmSync(directory, { recursive: true });
  });

  const startScript = (scriptPath, commandArguments, overrides) => {
    const script = spawnScript(scriptPath, commandArguments, {
      cwd: directory,
      env: {
        PORT: 0,
        DATA_DIR: dataDirectory,
        SERVER_SECRET: TEST_SECRET,
        // Never contacted. A test that sends mail passes the URL of its own SMTP server.
        SMTP_URL: "smtp://127.0.0.1:1",
        MAIL_FROM: "LabPalam <no-reply@example.com>",
        ...settings,
        ...overrides,
      },
    });
    scripts.push(script);
    return script;
  };

  /** Resolves to `{exitCode, stdout, stderr}`. */
  const runAdmin = (commandArguments, overrides) =>
    startScript("admin/index.js", commandArguments, overrides).exited;

  const spawnServer = (overrides) => startScript("index.js", [], overrides);

  return {
    directory,
    dataDirectory,
    databasePath: getDatabasePath(dataDirectory),
    runAdmin,
    spawnServer,

    /** Resolves to the command's standard output. */
    async assertAdminSucceeds(commandArguments, overrides) {
      const { exitCode, stdout, stderr } = await runAdmin(
        commandArguments,
        overrides,
      );
      assert.equal(exitCode, 0, stdout + stderr);
      return stdout;
    },

    async assertAdminRefuses(commandArguments, messagePattern) {
      const { exitCode, stderr } = await runAdmin(commandArguments);
      assert.match(stderr, messagePattern);
      assert.equal(exitCode, 1);
    },

    async startServer(overrides) {
      const script = spawnServer(overrides);
      const { port } = await script.waitForLogEntry("Listening");
      return { ...script, port, url: `http://127.0.0.1:${port}` };
    },

    /** Returns the file's path. */
    writeFile(fileName, content) {
      const filePath = path.join(directory, fileName);
      writeFileSync(filePath, content);
      return filePath;
    },
  };
};
