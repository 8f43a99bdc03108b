import { SECOND_MS } from "@labpalam/rules";
import { device } from "../device/index.js";

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
export const RESPONSE_TIMEOUT_MS = 15 * SECOND_MS;
export const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const FIRST_RECONNECT_DELAY_MS = 2 * SECOND_MS;

/** Exponential backoff with full jitter, so that phones do not all return to a server at once. */
export const getReconnectDelay = (failureCount) =>
  Math.random() *
  Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );

/**
 * Keeps one authenticated WebSocket open until `close` is called.
 *
 * @param {object} options
 * @param {string} options.token
 * @param {(message: {type: string, data?: object}) => void} options.onMessage Receives events,
 *   "pong", and "ready" after each connection. Events are not replayed, so refetch on "ready".
 * @param {() => void} options.onDisconnect Called after each lost connection or failed attempt.
 * @returns {{checkConnection: () => void, close: () => void}} `checkConnection` skips the current
 *   backoff or heartbeat delay.
 */
export const connectRealtime = ({ token, onMessage, onDisconnect }) => {
  const url = `${device.config.apiUrl.replace(/^http/, "ws")}/api/realtime`;
  let socket = null;
  let isReady = false;
  let failureCount = 0;
  // One timer serves the reconnect delay, the heartbeat and the response timeout in turn.
  let timer;

  const restartTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const sendHeartbeat = () => {
    restartTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
    socket.send(JSON.stringify({ type: "ping" }));
  };

  const handleMessage = (event) => {
    isReady = true;
    failureCount = 0;
    restartTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    onMessage(JSON.parse(event.data));
  };

  const handleDisconnect = () => {
    closeSocket();
    restartTimer(openSocket, getReconnectDelay(failureCount));
    failureCount += 1;
    onDisconnect();
  };

  const openSocket = () => {
    restartTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
    socket = device.realtime.openSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleDisconnect;
    // A close event follows every error event.
    socket.onerror = () => {};
  };

  const closeSocket = () => {
    clearTimeout(timer);
    if (!socket) return;
    // A dead peer never completes the closing handshake, so nothing waits for the close event.
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
    isReady = false;
  };

  const checkConnection = () => {
    if (!socket) openSocket();
    else if (isReady) sendHeartbeat();
  };

  openSocket();
  return { checkConnection, close: closeSocket };
};
