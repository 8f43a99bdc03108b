// sessionStorage makes each browser tab a separate phone, and survives a reload.
import { useStandInStore } from "./standInStore.js";
import { TOKEN_KEY } from "./storageKeys.js";

export const storage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const openKeychain = () => {
  if (useStandInStore.getState().tokenStoreFails)
    throw new Error("The keychain is unavailable");
  return storage;
};

export const tokenStore = {
  getToken: async () => openKeychain().getItem(TOKEN_KEY),
  setToken: async (token) => openKeychain().setItem(TOKEN_KEY, token),
  removeToken: async () => openKeychain().removeItem(TOKEN_KEY),
};
