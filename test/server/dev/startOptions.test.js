import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { readStartOptions } from "../../../dev/startOptions.js";

test("a port in use is refused, naming the option that changes it", async (t) => {
  const listener = net.createServer().listen(0, "127.0.0.1");
  t.after(() => listener.close());
  await once(listener, "listening");
  const { port } = listener.address();

  await assert.rejects(
    readStartOptions(["--port", String(port)]),
    new RegExp(`Port ${port} is in use.*--port`),
  );
});

test("a port that is not a number is refused", async () => {
  await assert.rejects(
    readStartOptions(["--port", "http"]),
    /--port must be an integer/,
  );
});
