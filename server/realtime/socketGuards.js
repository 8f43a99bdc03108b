import { CLOSE_CODES, dropSocket } from "./socketProtocol.js";

/** Drops the oldest socket when the set is full, so that idle sockets cannot lock new clients out. */
export const addToBoundedSet = (sockets, socket, maxSize) => {
  sockets.add(socket);
  if (sockets.size <= maxSize) return;
  const [oldestSocket] = sockets;
  sockets.delete(oldestSocket);
  dropSocket(oldestSocket, CLOSE_CODES.limitExceeded);
};

/** Closes sockets that stay unauthenticated, stop answering or send too many messages. */
export const createSocketGuards = ({ clock, limits }) => {
  const unauthenticatedSockets = new Set();

  const startAuthTimeout = (socket) => {
    addToBoundedSet(
      unauthenticatedSockets,
      socket,
      limits.maxUnauthenticatedSockets,
    );
    const timer = clock.setTimeout(() => {
      if (unauthenticatedSockets.has(socket))
        dropSocket(socket, CLOSE_CODES.authTimeout);
    }, limits.socketAuthTimeoutMs);
    socket.once("close", () => {
      clock.clearTimeout(timer);
      unauthenticatedSockets.delete(socket);
    });
  };

  /** Each socket has its own timer: one pass over thousands of sockets would stall requests. */
  const startHeartbeat = (socket) => {
    let isAwaitingPong = false;
    let messageCount = 0;
    const countMessage = () => {
      messageCount += 1;
      if (messageCount > limits.maxSocketMessagesPerHeartbeat)
        dropSocket(socket, CLOSE_CODES.limitExceeded);
    };
    const timer = clock.setInterval(() => {
      if (isAwaitingPong) socket.terminate();
      else socket.ping();
      isAwaitingPong = true;
      messageCount = 0;
    }, limits.socketHeartbeatIntervalMs);
    for (const eventName of ["message", "ping", "pong"])
      socket.on(eventName, countMessage);
    socket.on("pong", () => (isAwaitingPong = false));
    socket.once("close", () => clock.clearInterval(timer));
  };

  return {
    guardSocket(socket) {
      startAuthTimeout(socket);
      startHeartbeat(socket);
    },
    markAuthenticated: (socket) => unauthenticatedSockets.delete(socket),
  };
};
