import {
  endSession,
  updateAccount,
  useSessionStore,
} from "../stores/sessionStore.js";
import { apiClient } from "./apiClient.js";
import { syncServerClock } from "./serverClock.js";

export const ACCOUNT_KEY = ["account"];

/** Fetches the account into the session store. */
export async function refreshAccount() {
  const sessionAtRequest = useSessionStore.getState();
  const { serverTime, ...account } = await apiClient.get("/me");
  syncServerClock(serverTime);

  // The reply may predate a change saved while it was in flight, such as going on duty.
  if (useSessionStore.getState() !== sessionAtRequest) return refreshAccount();

  await updateAccount(account);
  return account;
}

export async function updatePreferences(preferences) {
  const { language, notificationSettings } = await apiClient.patch(
    "/me",
    preferences,
  );
  await updateAccount({ language, notificationSettings });
}

async function registerRole(role, values) {
  try {
    await updateAccount({
      role,
      [role]: await apiClient.post(`/${role}`, values),
    });
  } catch (error) {
    if (error.code !== "already_registered") throw error;
    // An earlier attempt succeeded although its reply was lost.
    await refreshAccount();
  }
}

export function registerCenter(values) {
  return registerRole("center", values);
}

export function registerRider(values) {
  return registerRole("rider", values);
}

export async function updateCenter(values) {
  await updateAccount({ center: await apiClient.patch("/center", values) });
}

export async function updateRider(values) {
  await updateAccount({ rider: await apiClient.patch("/rider", values) });
}

export async function deleteAccount() {
  await apiClient.delete("/me");
  await endSession("deleted");
}
