import { WebSocketServer } from "ws";
import { addToBoundedSet, createSocketGuards } from "./socketGuards.js";
import {
  CLOSE_CODES,
  dropSocket,
  parseMessage,
  SOCKET_PATH,
} from "./socketProtocol.js";

/** Authenticates WebSockets and sends events to all sockets of a user. */
export const createSocketServer = ({
  httpServer,
  clock,
  logger,
  sessions,
  limits,
}) => {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: limits.maxSocketMessageBytes,
  });
  const guards = createSocketGuards({ clock, limits });
  const socketsByUserId = new Map();

  const sendMessage = (socket, message) => {
    if (socket.bufferedAmount > limits.maxSocketBufferedBytes)
      socket.terminate();
    else socket.send(JSON.stringify(message));
  };

  const authenticateSocket = (socket, token) => {
    const user = sessions.authenticateToken(token);
    if (!user) return socket.close(CLOSE_CODES.badToken, "Invalid token");
    socket.user = user;
    guards.markAuthenticated(socket);
    const userSockets = socketsByUserId.get(user.id) ?? new Set();
    socketsByUserId.set(user.id, userSockets);
    addToBoundedSet(userSockets, socket, limits.maxSocketsPerAccount);
    socket.once("close", () => {
      if (userSockets.delete(socket) && userSockets.size === 0)
        socketsByUserId.delete(user.id);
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
    guards.guardSocket(socket);
    // ws closes the socket itself after a protocol error.
    socket.on("error", (error) =>
      logger.debug({ errorCode: error.code }, "Socket protocol error"),
    );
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
    webSocketServer.close();
    for (const socket of webSocketServer.clients)
      dropSocket(socket, CLOSE_CODES.serverStopping);
  };

  return { sendEvent, closeSessionSockets, close };
};
