import {
  endSession,
  startSession,
  useSessionStore,
} from "../stores/sessionStore.js";
import { apiClient } from "./apiClient.js";

export function getSignInMethods() {
  return apiClient.get("/sign-in/methods");
}

export function requestSignInCode({ login }) {
  return apiClient.post("/sign-in/code", { login });
}

export async function signIn({ login, code }) {
  const { token } = await apiClient.post("/sign-in", { login, code });
  await startSession(token);
}

/** Works offline too: the phone then discards the token, which expires unused on the server. */
export async function signOut() {
  const { token } = useSessionStore.getState();
  await Promise.allSettled([
    endSession("signed_out"),
    apiClient.post("/sign-out", undefined, { token }),
  ]);
}
