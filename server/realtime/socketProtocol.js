import { z } from "zod";

export const SOCKET_PATH = "/api/realtime";

export const CLOSE_CODES = {
  serverStopping: 1001,
  invalidMessage: 1008,
  serverFault: 1011,
  badToken: 4401,
  authTimeout: 4408,
  limitExceeded: 4429,
};

const messageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: z.string() }),
  z.object({ type: z.literal("ping") }),
]);

/** Returns a client's message, or null if it is invalid. */
export const parseMessage = (data) => {
  try {
    return messageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
};

/** Sends a close frame and frees the connection, without waiting for the client to answer. */
export const dropSocket = (socket, closeCode) => {
  socket.close(closeCode);
  socket.terminate();
};
