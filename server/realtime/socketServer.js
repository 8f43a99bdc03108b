import { MINUTE_MS, SECOND_MS } from "@labpalam/rules";
import { WebSocketServer } from "ws";
import { z } from "zod";

const MAX_MESSAGE_BYTES = 1024;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const AUTH_TIMEOUT_MS = 10 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
const CLOSE_CODES = {
  serverStopping: 1001,
  invalidMessage: 1008,
  serverFault: 1011,
  badToken: 4401,
  authTimeout: 4408,
};

const messageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: z.string() }),
  z.object({ type: z.literal("ping") }),
]);

const parseMessage = (data) => {
  try {
    return messageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
};

/** Authenticates WebSockets at /api/realtime and sends events to all sockets of a user. */
export const createSocketServer = ({ httpServer, clock, logger, sessions }) => {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: "/api/realtime",
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const socketsByUserId = new Map();

  const sendMessage = (socket, message) => {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(JSON.stringify(message));
  };

  const authenticateSocket = (socket, token) => {
    const user = sessions.authenticate(token);
    if (!user) return socket.close(CLOSE_CODES.badToken, "Invalid token");
    socket.user = user;
    const userSockets = socketsByUserId.get(user.id) ?? new Set();
    socketsByUserId.set(user.id, userSockets.add(socket));
    socket.once("close", () => {
      userSockets.delete(socket);
      if (userSockets.size === 0) socketsByUserId.delete(user.id);
    });
    sendMessage(socket, { type: "ready" });
  };

  const handleMessage = (socket, message) => {
    if (message?.type === "auth" && !socket.user)
      authenticateSocket(socket, message.token);
    else if (message?.type === "ping" && socket.user)
      sendMessage(socket, { type: "pong" });
    else
      socket.close(
        CLOSE_CODES.invalidMessage,
        "Expected an auth message, then only ping messages",
      );
  };

  const acceptSocket = (socket) => {
    const authTimer = clock.setTimeout(() => {
      if (!socket.user)
        socket.close(CLOSE_CODES.authTimeout, "No auth message in time");
    }, AUTH_TIMEOUT_MS);
    socket.once("close", () => clock.clearTimeout(authTimer));
    // ws closes the socket itself after a protocol error.
    socket.on("error", (error) =>
      logger.debug({ errorCode: error.code }, "Socket protocol error"),
    );
    socket.on("pong", () => (socket.isAwaitingPong = false));
    socket.on("message", (data) => {
      try {
        handleMessage(socket, parseMessage(data));
      } catch (error) {
        logger.error({ err: error }, "Socket message failed");
        socket.close(CLOSE_CODES.serverFault);
      }
    });
  };

  httpServer.on("upgrade", (request, connection, head) =>
    webSocketServer.handleUpgrade(request, connection, head, acceptSocket),
  );

  const heartbeatTimer = clock.setInterval(() => {
    for (const socket of webSocketServer.clients) {
      if (socket.isAwaitingPong) socket.terminate();
      else socket.ping();
      socket.isAwaitingPong = true;
    }
  }, HEARTBEAT_INTERVAL_MS);

  /** `getData` is called only if the user has a socket. */
  const sendEvent = (userId, type, getData) => {
    const userSockets = socketsByUserId.get(userId);
    if (!userSockets) return;
    const data = getData();
    for (const socket of userSockets) sendMessage(socket, { type, data });
  };

  const closeSessionSockets = ({ userId, tokenHash }) => {
    for (const socket of socketsByUserId.get(userId) ?? []) {
      if (socket.user.tokenHash === tokenHash)
        socket.close(CLOSE_CODES.badToken, "Signed out");
    }
  };

  const close = () => {
    clock.clearInterval(heartbeatTimer);
    webSocketServer.close();
    for (const socket of webSocketServer.clients) {
      socket.close(CLOSE_CODES.serverStopping);
      socket.terminate();
    }
  };

  return { sendEvent, closeSessionSockets, close };
};
