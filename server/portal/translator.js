import { createRequire } from "node:module";
import { createInstance } from "i18next";

const require = createRequire(import.meta.url);

export const t = await createInstance().init({
  lng: "en",
  defaultNS: "portal",
  resources: {
    en: {
      portal: require("./locales/en.json"),
      errors: require("@labpalam/rules/locales/en/errors.json"),
      validation: require("@labpalam/rules/locales/en/validation.json"),
    },
  },
  // Eta escapes the results.
  interpolation: { escapeValue: false },
});
