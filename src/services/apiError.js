import { i18n } from "./i18n.js";

/** The rejection of every apiClient call. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message, fields, details }) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.fields = fields ?? {};
    this.details = details ?? {};
  }

  get isRetryable() {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

/** Converts an axios rejection to an ApiError whose `message` is in the user's language. */
export const createApiError = ({ response, code }) => {
  if (response?.data?.error?.code)
    return new ApiError({ ...response.data.error, status: response.status });
  if (response) {
    return new ApiError({
      status: response.status,
      code: "internal_error",
      message: i18n.t("errors:internal_error"),
    });
  }
  return code === "ETIMEDOUT"
    ? new ApiError({
        code: "timeout",
        message: i18n.t("common:failures.timeout"),
      })
    : new ApiError({
        code: "unreachable",
        message: i18n.t("common:failures.unreachable"),
      });
};

/** Returns text for the user. Only an ApiError's own `message` is translated. */
export const getErrorMessage = (error) =>
  error instanceof ApiError
    ? error.message
    : i18n.t("common:failures.unexpected");
