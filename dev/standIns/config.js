import { config as appConfig } from "../../src/device/config.js";

export const config = {
  ...appConfig,
  // The browser tests pass `api`, and `npm run dev` sets the variable.
  apiUrl:
    new URLSearchParams(window.location.search).get("api") ??
    process.env.EXPO_PUBLIC_DEV_SERVER_URL ??
    appConfig.apiUrl,
};
