import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";

const { extra, version } = Constants.expoConfig;

/** @type {import("./index.js").Config} */
export const config = {
  apiUrl: extra.apiUrl,
  platform: Platform.OS,
  appVersion: version,
  languageCodes: getLocales().map(({ languageCode }) => languageCode),
};
export const hasMapsKey = extra.hasMapsKey[Platform.OS];
export const sentryDsn = extra.sentryDsn;
