import { getFieldErrors } from "@labpalam/rules";
import { ZodError } from "zod";
import { GUARD_LIMITS } from "../guardLimits.js";
import { Refusal } from "../Refusal.js";
import { getTranslator } from "../translations.js";
import { getRequestLanguage } from "./requestLanguage.js";

// Every other code is a violated rule or invalid input: 422.
const STATUS_BY_CODE = {
  unauthenticated: 401,
  forbidden: 403,
  rider_not_verified: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  code_not_sent: 503,
};

const getErrorCode = (error) => {
  if (error instanceof Refusal) return error.code;
  if (error instanceof ZodError) return "invalid_input";
  // Express and its body parser set `status` on errors that the client caused.
  if (error.status === 413) return "too_large";
  return error.status >= 400 && error.status < 500
    ? "malformed_request"
    : "internal_error";
};

/** Converts any thrown value to `{status, code, message, fields?, details?}`, translated with `t`. */
export const describeError = (error, t) => {
  const code = getErrorCode(error);
  const { field, details } = error instanceof Refusal ? error : {};
  const message = t(`errors:${code}`, { ...details });
  const fields =
    error instanceof ZodError
      ? getFieldErrors(
          { issues: error.issues.slice(0, GUARD_LIMITS.maxFieldErrors) },
          t,
        )
      : field && { [field]: message };
  return {
    status: STATUS_BY_CODE[code] ?? 422,
    code,
    message,
    fields,
    details,
  };
};

/** Logs a server fault, gives the request's log line its error code, and passes the error on. */
export const createErrorLogger =
  (logger) => (error, _request, response, next) => {
    const code = getErrorCode(error);
    response.locals.errorCode = code;
    if (code === "internal_error")
      logger.error({ err: error }, "Request failed");
    next(error);
  };

export const sendJsonError = (error, request, response, _next) => {
  const { status, ...description } = describeError(
    error,
    getTranslator(getRequestLanguage(request)),
  );
  // A truncated stream must not look complete to the client.
  if (response.headersSent) response.destroy();
  else response.status(status).json({ error: description });
};
