import {
  endSession,
  startSession,
  useSessionStore,
} from "../stores/sessionStore.js";
import { apiClient } from "./apiClient.js";

export const getSignInMethods = () => apiClient.get("/sign-in/methods");

export const requestSignInCode = ({ login }) =>
  apiClient.post("/sign-in/code", { login });

export const signIn = async ({ login, code }) => {
  const { token } = await apiClient.post("/sign-in", { login, code });
  await startSession(token);
};

/** Works offline too: the phone then discards the token, which expires unused on the server. */
export const signOut = async () => {
  const { token } = useSessionStore.getState();
  await Promise.allSettled([
    endSession("signed_out"),
    apiClient.post("/sign-out", undefined, { token }),
  ]);
};
