import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "../locales/en.js";
import si from "../locales/si.js";
import ta from "../locales/ta.js";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, si, ta },
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  // React renders strings as text. Code that builds HTML escapes the result itself.
  interpolation: { escapeValue: false },
});
