import { createRequire } from "node:module";
import { LANGUAGES } from "@labpalam/rules";
import { createInstance } from "i18next";

const require = createRequire(import.meta.url);

const loadNamespaces = (language) => ({
  errors: require(`@labpalam/rules/locales/${language}/errors.json`),
  validation: require(`@labpalam/rules/locales/${language}/validation.json`),
  messages: require(`./locales/${language}/messages.json`),
});

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, loadNamespaces(language)]),
  ),
  fallbackLng: "en",
  // The results are plain text. Templates escape them where they become HTML.
  interpolation: { escapeValue: false },
});

export const getTranslator = (language) => i18n.getFixedT(language);
