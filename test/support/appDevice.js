import { WebSocket } from "ws";
import { installDevice } from "../../src/device/index.js";
import { refreshAccount } from "../../src/services/accountService.js";
import {
  endSession,
  restoreSession,
  startSession,
} from "../../src/stores/sessionStore.js";

export const createMemoryStorage = () => {
  const storedValues = new Map();
  return {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => storedValues.set(key, value),
    removeItem: async (key) => storedValues.delete(key),
  };
};

/** Installs the device modules that the app's services need in Node. Returns each socket opened. */
export const installNodeDevice = (server) => {
  const sockets = [];
  const storage = createMemoryStorage();
  installDevice({
    config: { apiUrl: server.url },
    storage,
    tokenStore: {
      getToken: () => storage.getItem("token"),
      setToken: (token) => storage.setItem("token", token),
      removeToken: () => storage.removeItem("token"),
    },
    realtime: {
      openSocket: (url) => {
        sockets.push(new WebSocket(url));
        return sockets.at(-1);
      },
    },
  });
  return { sockets };
};

/** Signs the app's services in as `user` until the test ends. */
export const startAppSession = async (testContext, user) => {
  await restoreSession();
  await startSession(user.token);
  testContext.after(() => endSession("signed_out"));
  return refreshAccount();
};
