import {
  endSession,
  updateAccount,
  useSessionStore,
} from "../stores/sessionStore.js";
import { apiClient } from "./apiClient.js";
import { syncServerClock } from "./serverClock.js";

export const ACCOUNT_KEY = ["account"];

/** Fetches the account into the session store. */
export const refreshAccount = async () => {
  const sessionAtRequest = useSessionStore.getState();
  const { serverTime, ...account } = await apiClient.get("/me");
  syncServerClock(serverTime);

  // The reply may predate a change saved while it was in flight, such as going on duty.
  if (useSessionStore.getState() !== sessionAtRequest) return refreshAccount();

  await updateAccount(account);
  return account;
};

export const updatePreferences = async (preferences) => {
  const { language, notificationSettings } = await apiClient.patch(
    "/me",
    preferences,
  );
  await updateAccount({ language, notificationSettings });
};

const registerRole = async (role, values) => {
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
};

export const registerCenter = (values) => registerRole("center", values);

export const registerRider = (values) => registerRole("rider", values);

export const updateCenter = async (values) => {
  await updateAccount({ center: await apiClient.patch("/center", values) });
};

export const updateRider = async (values) => {
  await updateAccount({ rider: await apiClient.patch("/rider", values) });
};

export const deleteAccount = async () => {
  await apiClient.delete("/me");
  await endSession("deleted");
};
