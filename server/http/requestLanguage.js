import { LANGUAGES } from "@labpalam/rules";

export const getRequestLanguage = (request) =>
  request.acceptsLanguages(...LANGUAGES) || "en";
