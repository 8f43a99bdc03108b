import { LIMITS } from "@labpalam/rules";
import { i18n } from "../services/i18n.js";

const SERVER_ERROR_TYPE = "server";

/** A schema error's `message` is a `validation` key. A server error's is already translated. */
export const translateFieldError = (fieldError) => {
  if (!fieldError?.message) return undefined;
  if (fieldError.type === SERVER_ERROR_TYPE) return fieldError.message;
  return i18n.t(`validation:${fieldError.message}`, LIMITS);
};

/** True when `error` has field errors and each of them names a value of `form`. */
export const isShownOnFields = (form, error) => {
  const paths = Object.keys(error?.fields ?? {});
  return (
    paths.length > 0 &&
    paths.every((path) => form.getValues(path) !== undefined)
  );
};

export const setServerErrors = (form, error) => {
  Object.entries(error.fields ?? {}).forEach(([path, message], index) => {
    form.setError(
      path,
      { type: SERVER_ERROR_TYPE, message },
      { shouldFocus: index === 0 },
    );
  });
};
