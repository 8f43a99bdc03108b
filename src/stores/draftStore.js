import { create } from "zustand";
import { device } from "../device/index.js";
import { addSignOutListener, useSessionStore } from "./sessionStore.js";

const DRAFT_KEY = "orderDraft";

/** `draft` holds the order form's values from the first edit until the order is created. */
export const useDraftStore = create(() => ({ draft: null }));

const getUserId = () => useSessionStore.getState().account?.id;

// After a storage failure the draft still works from memory.
const reportStorageError = (error) => device.crashReports.captureError(error);

export const getDraft = () => useDraftStore.getState().draft;

export const saveDraft = async (draft) => {
  useDraftStore.setState({ draft });
  await device.storage
    .setItem(DRAFT_KEY, JSON.stringify({ userId: getUserId(), draft }))
    .catch(reportStorageError);
};

export const clearDraft = async () => {
  useDraftStore.setState({ draft: null });
  await device.storage.removeItem(DRAFT_KEY).catch(reportStorageError);
};

/** Ignores another user's draft, which remains when a session is lost without a sign-out. */
export const restoreDraft = async () => {
  const stored = await device.storage
    .getItem(DRAFT_KEY)
    .then(JSON.parse)
    .catch(reportStorageError);
  if (stored && stored.userId === getUserId())
    useDraftStore.setState({ draft: stored.draft });
};

addSignOutListener(clearDraft);
