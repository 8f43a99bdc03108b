import { createApiClient } from "./apiClient.js";
import { readSignInCode } from "./recordingSenders.js";

/** Signs in as a user does: requests a code, reads it from the recorded message and redeems it. */
export const signInWithCode = async (server, login) => {
  const client = createApiClient(server.url);
  await client.post("/sign-in/code", { login });
  const code = readSignInCode(server, login);
  const { token } = await client.post("/sign-in", { login, code });
  return token;
};
