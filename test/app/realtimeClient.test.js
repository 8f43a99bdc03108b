import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import {
  connectRealtime,
  getReconnectDelay,
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  RESPONSE_TIMEOUT_MS,
} from "../../src/services/realtimeClient.js";
import { installNodeDevice } from "../support/appDevice.js";
import { startTestServer } from "../support/testServer.js";
import { createCenter } from "../support/testUsers.js";

const FIRST_RECONNECT_WINDOW_MS = 2000;

const startRealtimeScenario = async (t) => {
  const server = await startTestServer(t);
  const center = await createCenter(server);
  t.mock.timers.enable({ apis: ["setTimeout"] });
  return { server, center, ...installNodeDevice(server) };
};

/** `waitForEvent` takes a message type or "disconnect", and resolves to `[data]`. */
const connectClient = (t, token) => {
  const emitter = new EventEmitter();
  const connection = connectRealtime({
    token,
    onMessage: ({ type, data }) => emitter.emit(type, data),
    onDisconnect: () => emitter.emit("disconnect"),
  });
  t.after(connection.close);
  return { ...connection, waitForEvent: (type) => once(emitter, type) };
};

const connectReadyClient = async (t, token) => {
  const client = connectClient(t, token);
  await client.waitForEvent("ready");
  return client;
};

const restartServer = async (server, clients) => {
  await Promise.all([
    ...clients.map((client) => client.waitForEvent("disconnect")),
    server.restart(),
  ]);
};

test("the client authenticates and receives its user's events", async (t) => {
  const { center } = await startRealtimeScenario(t);
  const client = await connectReadyClient(t, center.token);

  const [[updatedOrder], order] = await Promise.all([
    client.waitForEvent("order.updated"),
    center.createOrder(),
  ]);

  assert.equal(updatedOrder.id, order.id);
});

test("heartbeats keep one socket open through five silent minutes", async (t) => {
  const { center, sockets } = await startRealtimeScenario(t);
  const client = await connectReadyClient(t, center.token);

  for (
    let elapsedMs = 0;
    elapsedMs < 5 * MINUTE_MS;
    elapsedMs += HEARTBEAT_INTERVAL_MS
  ) {
    t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
    await client.waitForEvent("pong");
  }

  assert.equal(sockets.length, 1);
});

test("a socket that drops with no close frame is replaced", async (t) => {
  const { center, sockets } = await startRealtimeScenario(t);
  const client = await connectReadyClient(t, center.token);
  sockets[0].pause();
  t.after(() => sockets[0].terminate());

  t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  t.mock.timers.tick(RESPONSE_TIMEOUT_MS);
  t.mock.timers.tick(FIRST_RECONNECT_WINDOW_MS);
  await client.waitForEvent("ready");

  assert.equal(sockets.length, 2);
});

test("checkConnection reconnects without waiting for the backoff", async (t) => {
  const { server, center, sockets } = await startRealtimeScenario(t);
  const client = await connectReadyClient(t, center.token);
  await restartServer(server, [client]);

  client.checkConnection();
  await client.waitForEvent("ready");

  assert.equal(sockets.length, 2);
});

test("a closed client does not reconnect", async (t) => {
  const { server, center, sockets } = await startRealtimeScenario(t);
  const client = await connectReadyClient(t, center.token);
  await restartServer(server, [client]);

  client.close();
  t.mock.timers.tick(5 * MINUTE_MS);

  assert.equal(sockets.length, 1);
});

test("the reconnect delay doubles up to its maximum", (t) => {
  t.mock.method(Math, "random", () => 1);

  assert.deepEqual([0, 1, 2, 5000].map(getReconnectDelay), [
    2000,
    4000,
    8000,
    MAX_RECONNECT_DELAY_MS,
  ]);
});

test("500 clients all return after a server restart, spread over time", async (t) => {
  const { server, center, sockets } = await startRealtimeScenario(t);
  const clients = await Promise.all(
    Array.from({ length: 500 }, () => connectReadyClient(t, center.token)),
  );
  await restartServer(server, clients);

  const stepMs = 100;
  const reconnectCounts = Array.from(
    { length: FIRST_RECONNECT_WINDOW_MS / stepMs },
    () => {
      const previousCount = sockets.length;
      t.mock.timers.tick(stepMs);
      return sockets.length - previousCount;
    },
  );
  await Promise.all(clients.map((client) => client.waitForEvent("ready")));

  assert.equal(sockets.length, 1000);
  assert.ok(
    Math.max(...reconnectCounts) < 100,
    `Reconnects per ${stepMs} ms: ${reconnectCounts}`,
  );
});
