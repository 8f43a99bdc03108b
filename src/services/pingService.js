import { PING_INTERVAL_MS, hasPosition } from "@labpalam/rules";
import { device } from "../device/index.js";
import { createOfferUpdater } from "../stores/offerStore.js";
import {
  restoreSession,
  updateAccount,
  useSessionStore,
} from "../stores/sessionStore.js";
import { useTrackingStore } from "../stores/trackingStore.js";
import { refreshAccount } from "./accountService.js";
import { ApiError } from "./apiError.js";
import { stopTracking } from "./dutyService.js";
import { reconcileJobs } from "./jobWatcher.js";
import { restoreLanguage } from "./languageService.js";
import { getFixAgeMs } from "./locationFix.js";
import { postPing } from "./riderService.js";
import { getScanQueue } from "./scanService.js";
import { getServerNow } from "./serverClock.js";

// Without a tolerance, a fix that arrives slightly early would double the interval.
const PING_TOLERANCE_MS = 500;

let isProcessPrepared = false;

const getAccount = () => useSessionStore.getState().account;

const isOnDuty = () => getAccount()?.rider?.onDuty === true;

const isPingDue = () => {
  const { lastAttemptAt } = useTrackingStore.getState();
  // The absolute value keeps pings going when the phone's clock is set back.
  return (
    lastAttemptAt === null ||
    Math.abs(Date.now() - lastAttemptAt) >= PING_INTERVAL_MS - PING_TOLERANCE_MS
  );
};

/** The system can start a process for the task alone, with no language or server clock loaded. */
const prepareProcess = async () => {
  await restoreLanguage();
  await refreshAccount();
  isProcessPrepared = true;
};

/** The server reads a fix's age as `sentAt - at`, so both are put on the phone's clock. */
const createPing = (fix) => {
  const now = Date.now();
  return {
    sentAt: new Date(now).toISOString(),
    fixes: [{ ...fix, at: new Date(now - getFixAgeMs(fix)).toISOString() }],
  };
};

const sendPing = async (fix) => {
  const account = getAccount();
  const updateOffer = createOfferUpdater();
  const { offer, onDuty, jobIds } = await postPing(createPing(fix));
  // The rider went off duty while the ping was in flight.
  if (!isOnDuty()) return;
  if (!onDuty) {
    // A changed account may be on duty again. The next ping's reply settles it.
    if (getAccount() !== account) return;
    await updateAccount({ rider: { ...account.rider, onDuty } });
    await stopTracking();
    return;
  }
  useTrackingStore.setState({ lastSentAt: getServerNow() });
  // The queue's retry timer is unreliable in the background, so each ping replays it too.
  await Promise.all([
    updateOffer(offer),
    reconcileJobs(account.id, jobIds),
    getScanQueue(account.id).replayEntries(),
  ]);
};

const processFixes = async (fixes) => {
  await restoreSession();
  if (!isOnDuty()) {
    await stopTracking();
    return;
  }
  const latestFix = fixes.filter(hasPosition).at(-1);
  if (!latestFix || !isPingDue()) return;
  useTrackingStore.setState({ lastAttemptAt: Date.now() });
  if (!isProcessPrepared) await prepareProcess();
  await sendPing(latestFix);
};

/**
 * The location task's handler. It may run with no React tree, and never rejects.
 *
 * @param {import("../device/index.js").LocationFix[]} fixes Oldest first.
 */
export const handleLocationFixes = async (fixes) => {
  try {
    await processFixes(fixes);
  } catch (error) {
    // A failed ping is not retried, because the next fix supersedes it.
    if (!(error instanceof ApiError)) device.crashReports.captureError(error);
  }
};
