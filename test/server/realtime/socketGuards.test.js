import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { GUARD_LIMITS } from "../../../server/guardLimits.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";
import { connectSocket, openSocket } from "../../support/testSocket.js";
import { signIn } from "../../support/testUsers.js";

const ABNORMAL_CLOSURE = 1006;

const startWithLimits = async (t, limits) => {
  const socketClock = createTestClock();
  const server = await startTestServer(t, {
    socketClock,
    limits: { ...GUARD_LIMITS, ...limits },
  });
  return { server, socketClock, user: signIn(server) };
};

const waitForCloseCode = async (socket) => (await once(socket, "close"))[0];

test("an oversized message closes the socket", async (t) => {
  const { server } = await startWithLimits(t);
  const socket = await openSocket(server);
  socket.send("x".repeat(GUARD_LIMITS.maxSocketMessageBytes + 1));
  assert.equal(await waitForCloseCode(socket), 1009);
});

test("a socket that does not authenticate in time is closed", async (t) => {
  const { server, socketClock } = await startWithLimits(t);
  const socket = await openSocket(server);
  socketClock.jump(GUARD_LIMITS.socketAuthTimeoutMs);
  assert.equal(await waitForCloseCode(socket), 4408);
});

test("at the limit of unauthenticated sockets, the oldest makes room for a new client", async (t) => {
  const { server, user } = await startWithLimits(t, {
    maxUnauthenticatedSockets: 1,
  });
  const closeCode = waitForCloseCode(await openSocket(server));
  await connectSocket(server, user);
  assert.equal(await closeCode, 4429);
});

test("at an account's socket limit, a new socket replaces the oldest", async (t) => {
  const { server, user } = await startWithLimits(t, {
    maxSocketsPerAccount: 1,
  });
  const oldestCloseCode = waitForCloseCode(
    (await connectSocket(server, user)).socket,
  );
  const newestCloseCode = waitForCloseCode(
    (await connectSocket(server, user)).socket,
  );
  assert.equal(await oldestCloseCode, 4429);
  await user.post("/sign-out");
  assert.equal(await newestCloseCode, 4401);
});

test("a socket that sends too many messages is closed", async (t) => {
  const { server, user } = await startWithLimits(t, {
    maxSocketMessagesPerHeartbeat: 2,
  });
  const { socket } = await connectSocket(server, user);
  socket.ping();
  socket.ping();
  assert.equal(await waitForCloseCode(socket), 4429);
});

test("a socket that answers heartbeats stays open", async (t) => {
  const { server, socketClock, user } = await startWithLimits(t);
  const { socket, listEvents } = await connectSocket(server, user);
  for (let heartbeatIndex = 0; heartbeatIndex < 3; heartbeatIndex++) {
    socketClock.jump(GUARD_LIMITS.socketHeartbeatIntervalMs);
    await once(socket, "ping");
    await listEvents();
  }
  assert.equal(socket.readyState, socket.OPEN);
});

test("a socket that misses a heartbeat is dropped", async (t) => {
  const { server, socketClock, user } = await startWithLimits(t);
  const { socket } = await connectSocket(server, user);
  const closeCode = waitForCloseCode(socket);
  socket.pause();
  await socketClock.advance(2 * GUARD_LIMITS.socketHeartbeatIntervalMs);
  socket.resume();
  assert.equal(await closeCode, ABNORMAL_CLOSURE);
});

test("a socket that falls too far behind is dropped", async (t) => {
  const { server, user } = await startWithLimits(t);
  const { socket } = await connectSocket(server, user);
  const { id: userId } = await user.get("/me");
  const { runTransaction, events } = server.services;
  const notification = {
    body: "x".repeat(GUARD_LIMITS.maxSocketBufferedBytes),
  };
  // The client shares this thread, so it reads nothing while these overflow the kernel's buffers.
  runTransaction(() => {
    for (let index = 0; index < 40; index++)
      events.emit("notification.created", { userId, notification });
  });
  assert.equal(await waitForCloseCode(socket), ABNORMAL_CLOSURE);
});
