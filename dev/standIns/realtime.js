import { subscribeToDisconnect } from "./network.js";
import { useStandInStore } from "./standInStore.js";

const ABNORMAL_CLOSURE = 1006;
const openSockets = new Set();

const createUnreachableSocket = () => {
  const socket = { send() {}, close() {} };
  queueMicrotask(() => socket.onclose?.({ code: ABNORMAL_CLOSURE }));
  return socket;
};

export const realtime = {
  openSocket(url) {
    if (useStandInStore.getState().offline) return createUnreachableSocket();

    const socket = new WebSocket(url);
    const unsubscribe = subscribeToDisconnect(() => socket.close());
    // The first message is the server's "ready": only then do events reach this socket.
    socket.addEventListener(
      "message",
      () => {
        openSockets.add(socket);
        useStandInStore.setState({ openSocketCount: openSockets.size });
      },
      { once: true },
    );
    socket.addEventListener("close", () => {
      unsubscribe();
      openSockets.delete(socket);
      useStandInStore.setState({ openSocketCount: openSockets.size });
    });
    return socket;
  },
};

/** Delivers `event`, a `{type, data}` object, to the app as if the server had sent it. */
export const emitRealtimeEvent = (event) => {
  for (const socket of openSockets)
    socket.onmessage?.({ data: JSON.stringify(event) });
};
