import { focusManager, onlineManager } from "@tanstack/react-query";
import { reportServerReachable } from "../stores/connectivityStore.js";
import { storePosition } from "../stores/positionStore.js";
import { ACCOUNT_KEY } from "./accountService.js";
import { NETWORK_KEYS } from "./networkService.js";
import { storeOrder } from "./orderCache.js";
import { queryClient } from "./queryClient.js";
import { connectRealtime } from "./realtimeClient.js";
import { emitRealtimeEvent } from "./realtimeEvents.js";

const CACHE_UPDATERS = {
  ready: () => queryClient.invalidateQueries(),
  "order.updated": storeOrder,
  "rider.position": storePosition,
  "account.updated": () => {
    queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    queryClient.invalidateQueries({ queryKey: NETWORK_KEYS.all });
  },
};

const handleMessage = (message) => {
  reportServerReachable();
  CACHE_UPDATERS[message.type]?.(message.data);
  emitRealtimeEvent(message);
};

// One request tells a revoked token (401 signs out) from an outage (the banner) from a mere drop.
const probeServer = () => {
  queryClient.invalidateQueries(
    { queryKey: ACCOUNT_KEY },
    { cancelRefetch: false },
  );
};

/** Keeps the caches current for the session of `token`. Returns the function that stops it. */
export const startRealtimeSync = (token) => {
  const connection = connectRealtime({
    token,
    onMessage: handleMessage,
    onDisconnect: probeServer,
  });
  const checkWhenActive = (isActive) =>
    isActive && connection.checkConnection();
  const unsubscribeFocus = focusManager.subscribe(checkWhenActive);
  const unsubscribeOnline = onlineManager.subscribe(checkWhenActive);

  return () => {
    unsubscribeFocus();
    unsubscribeOnline();
    connection.close();
  };
};
