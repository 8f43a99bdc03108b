import { SECOND_MS } from "@labpalam/rules";
import { create as createAxiosClient } from "axios";
import { device } from "../device/index.js";
import {
  reportServerReachable,
  reportServerUnreachable,
} from "../stores/connectivityStore.js";
import {
  endSession,
  restoreSession,
  useSessionStore,
} from "../stores/sessionStore.js";
import { ApiError, createApiError } from "./apiError.js";
import { i18n } from "./i18n.js";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
// A reverse proxy answers with these statuses while the server behind it is down.
const GATEWAY_STATUSES = [502, 504];

/**
 * An axios instance that resolves to the response body and rejects with an ApiError.
 * It takes two more request options:
 * - `asUserId` rejects with code "wrong_user", and sends nothing, unless that user is signed in.
 * - `token` replaces the session's token.
 *
 * A reply that arrives after its session has ended also rejects with "wrong_user", so that no
 * caller stores one user's data for the next.
 */
export const apiClient = createAxiosClient({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

const createWrongUserError = () =>
  new ApiError({
    code: "wrong_user",
    message: i18n.t("errors:unauthenticated"),
  });

const isCurrentSession = (config) =>
  config.token === useSessionStore.getState().token;

const prepareRequest = async (config) => {
  // The location task sends requests before any screen has restored the session.
  await restoreSession();
  const { token, account } = useSessionStore.getState();
  if (config.asUserId && config.asUserId !== account?.id)
    throw createWrongUserError();

  config.baseURL = `${device.config.apiUrl}/api`;
  config.token ??= token;
  config.headers["Accept-Language"] = i18n.language;
  if (config.token) config.headers.Authorization = `Bearer ${config.token}`;
  return config;
};

const handleResponse = (response) => {
  reportServerReachable();
  if (!isCurrentSession(response.config)) throw createWrongUserError();
  return response.data;
};

const handleFailure = async (error) => {
  if (!error.isAxiosError) throw error;

  const apiError = createApiError(error);
  if (apiError.status === null || GATEWAY_STATUSES.includes(apiError.status))
    reportServerUnreachable();
  else reportServerReachable();

  // A late 401 for a previous token must not end the current session.
  if (apiError.status === 401 && isCurrentSession(error.config))
    await endSession("expired");
  throw apiError;
};

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(handleResponse, handleFailure);
