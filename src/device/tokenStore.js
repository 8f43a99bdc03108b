import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "sessionToken";
// With the default, WHEN_UNLOCKED, the location task could not read the token on a locked iPhone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** @type {import("./index.js").TokenStore} */
export const tokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
