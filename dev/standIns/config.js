import { config as appConfig } from "../../src/device/config.js";

export const config = {
  ...appConfig,
  apiUrl:
    new URLSearchParams(window.location.search).get("api") ?? appConfig.apiUrl,
};
