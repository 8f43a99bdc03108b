import { device } from "../device/index.js";
import { addSignOutListener, useSessionStore } from "../stores/sessionStore.js";
import { ORDER_KEYS, storeOrder } from "./orderCache.js";
import { queryClient } from "./queryClient.js";

// A rider's open jobs are copied to storage, so that they open after a cold start with no signal.
const getStorageKey = (userId) => `jobs:${userId}`;

// A reply or a storage read can finish after another user has signed in.
const isSignedIn = (userId) =>
  useSessionStore.getState().account?.id === userId;

const getCachedJobs = () => queryClient.getQueryData(ORDER_KEYS.open);

/** Fills an empty query cache from storage, and resolves to the open jobs. */
export const restoreJobs = async (userId) => {
  if (!getCachedJobs()) {
    const savedJobs = JSON.parse(
      await device.storage.getItem(getStorageKey(userId)),
    );
    if (savedJobs && isSignedIn(userId) && !getCachedJobs()) {
      queryClient.setQueryData(ORDER_KEYS.open, savedJobs, { updatedAt: 0 });
    }
  }
  return getCachedJobs() ?? [];
};

export const persistJobs = async (userId) => {
  const jobs = getCachedJobs();
  if (jobs && isSignedIn(userId))
    await device.storage.setItem(getStorageKey(userId), JSON.stringify(jobs));
};

/** Writes `job` to the query cache and to storage. Needs no React tree. */
export const saveJob = async (userId, job) => {
  await restoreJobs(userId);
  if (isSignedIn(userId)) storeOrder(job);
  await persistJobs(userId);
};

addSignOutListener(({ userId }) =>
  device.storage.removeItem(getStorageKey(userId)),
);
