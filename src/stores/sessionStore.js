import { create } from "zustand";
import { device } from "../device/index.js";

const ACCOUNT_STORAGE_KEY = "account";

/**
 * `account` is the last reply of GET /me, persisted so that a cold start with no signal opens the
 * role's screens. `endReason` is "signed_out", "expired" or "deleted" once a session has ended.
 */
export const useSessionStore = create(() => ({
  token: null,
  account: null,
  endReason: null,
}));

const signOutListeners = new Set();
let restoration;

// A failed read leaves the user signed out, and a failed write leaves the session in memory.
const reportStorageError = (error) => {
  device.crashReports.captureError(error);
};

const loadStoredSession = async () => {
  const token = await device.tokenStore.getToken();
  if (!token) return;
  const account = JSON.parse(await device.storage.getItem(ACCOUNT_STORAGE_KEY));
  useSessionStore.setState({ token, account });
};

/** Loads the stored session on the first call. Never rejects. */
export const restoreSession = () => {
  restoration ??= loadStoredSession().catch(reportStorageError);
  return restoration;
};

export const startSession = async (token) => {
  // Removed first, so that a previous user's account is never stored beside this token.
  await device.storage.removeItem(ACCOUNT_STORAGE_KEY);
  await device.tokenStore.setToken(token).catch(reportStorageError);
  useSessionStore.setState({ token, account: null, endReason: null });
};

/** Merges `changes` into the account. A reply that arrives after sign-out is ignored. */
export const updateAccount = async (changes) => {
  const session = useSessionStore.getState();
  if (!session.token) return;
  const account = { ...session.account, ...changes };
  useSessionStore.setState({ account });
  await device.storage
    .setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(account))
    .catch(reportStorageError);
};

export const endSession = async (reason) => {
  const { token, account } = useSessionStore.getState();
  if (!token) return;
  useSessionStore.setState({ token: null, account: null, endReason: reason });
  await Promise.all([
    device.tokenStore.removeToken(),
    device.storage.removeItem(ACCOUNT_STORAGE_KEY),
    ...Array.from(signOutListeners, (listener) =>
      listener({ userId: account?.id, reason }),
    ),
  ]).catch(reportStorageError);
};

/** Calls `listener({userId, reason})` when a session ends. Returns the unsubscribe function. */
export const addSignOutListener = (listener) => {
  signOutListeners.add(listener);
  return () => {
    signOutListeners.delete(listener);
  };
};
