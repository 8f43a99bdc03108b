import { getFieldErrors } from "@labpalam/rules";
import { Refusal } from "../Refusal.js";
import { getTranslator } from "../translations.js";

const t = getTranslator("en");

/** Maps a ZodError from the shared schemas to `{path: English message}`. */
export const getValidationMessages = (zodError) => getFieldErrors(zodError, t);

export const getErrorMessage = (error) =>
  error instanceof Refusal
    ? t(`errors:${error.code}`, { ...error.details })
    : error.message;
