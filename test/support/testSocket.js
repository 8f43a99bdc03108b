import { once } from "node:events";
import WebSocket from "ws";

export const openSocket = async (server) => {
  const socket = new WebSocket(
    `${server.url.replace("http", "ws")}/api/realtime`,
  );
  await once(socket, "open");
  return socket;
};

/** Opens an authenticated socket that records its events. */
export const connectSocket = async (server, { token }) => {
  const socket = await openSocket(server);
  const messages = [];
  socket.on("message", (data) => messages.push(JSON.parse(data)));

  const exchangeMessage = async (message, replyType) => {
    const startIndex = messages.length;
    socket.send(JSON.stringify(message));
    while (!messages.slice(startIndex).some(({ type }) => type === replyType))
      await once(socket, "message");
  };

  /** Resolves to every event sent so far. The socket is ordered, so a pong proves that none is in flight. */
  const listEvents = async () => {
    await exchangeMessage({ type: "ping" }, "pong");
    return messages.filter((message) => "data" in message);
  };

  const listEventData = async (eventType) =>
    (await listEvents())
      .filter(({ type }) => type === eventType)
      .map(({ data }) => data);

  await exchangeMessage({ type: "auth", token }, "ready");
  return { socket, listEvents, listEventData };
};
