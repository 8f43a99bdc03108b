import { LANGUAGES } from "@labpalam/rules";
import { device } from "../device/index.js";
import { i18n } from "./i18n.js";

const LANGUAGE_KEY = "language";

/** Applies the language that the user chose, or else the phone's first supported language. */
export const restoreLanguage = async () => {
  const savedLanguage = await device.storage.getItem(LANGUAGE_KEY);
  const preferredLanguages = [savedLanguage, ...device.config.languageCodes];
  await i18n.changeLanguage(
    preferredLanguages.find((language) => LANGUAGES.includes(language)) ?? "en",
  );
};

export const saveLanguage = async (language) => {
  await i18n.changeLanguage(language);
  await device.storage.setItem(LANGUAGE_KEY, language);
};
