import { createApiClient } from "../../dev/server/apiClient.js";

/** Asks for a sign-in code, and resolves to `{status, headers, body}`. */
export const requestCode = (server, login, headers) =>
  createApiClient(server.url).request(
    "POST",
    "/sign-in/code",
    { login },
    headers,
  );
