import assert from "node:assert/strict";
import { PassThrough, Writable } from "node:stream";
import { test } from "node:test";
import { createLogger } from "../../../server/logger.js";

const MEBIBYTE = 1024 * 1024;

test("an error is logged without the properties that a library attached", () => {
  const stream = new PassThrough();
  const error = Object.assign(new Error("Failed"), {
    code: "E_TEST",
    body: "desk@example.com",
  });
  createLogger(stream).error({ err: error }, "Request failed");
  assert.deepEqual(JSON.parse(stream.read()).err, {
    type: "Error",
    code: "E_TEST",
    stack: error.stack,
  });
});

test("a failed log write is not an uncaught exception", () => {
  const stream = new PassThrough();
  createLogger(stream);
  assert.doesNotThrow(() => stream.emit("error", new Error("ENOSPC")));
});

test("lines are dropped once a stalled reader is too far behind", () => {
  const stalledStream = new Writable({ write() {} });
  const logger = createLogger(stalledStream);
  for (let index = 0; index < 5; index++) logger.info("x".repeat(MEBIBYTE));
  assert.ok(stalledStream.writableLength < 2 * MEBIBYTE);
});
