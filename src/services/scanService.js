import { checkScan, matchesBatchCheck } from "@labpalam/rules";
import { device } from "../device/index.js";
import { addSignOutListener } from "../stores/sessionStore.js";
import { i18n } from "./i18n.js";
import { saveJob } from "./jobCache.js";
import { getActionPosition } from "./locationFix.js";
import { ORDER_KEYS } from "./orderCache.js";
import { queryClient } from "./queryClient.js";
import { postQueueEntry } from "./riderService.js";
import { createScanQueue } from "./scanQueue.js";

const queueByUserId = new Map();

const getStorageKey = (userId) => `scanQueue:${userId}`;

// The rider saw this entry succeed and may have pocketed the phone since.
const announceRefusal = async (
  { requestId, orderId, orderNumber, action },
  error,
) => {
  queryClient.invalidateQueries({ queryKey: ORDER_KEYS.open });
  await device.alerts.showNotification({
    id: requestId,
    title: i18n.t(`rider:queue.refused.${action}`, { number: orderNumber }),
    body: error.message,
    data: { orderId },
  });
};

/** Each user has a queue of their own, which outlives their session. */
export const getScanQueue = (userId) => {
  if (!queueByUserId.has(userId)) {
    const queue = createScanQueue({
      storage: device.storage,
      storageKey: getStorageKey(userId),
      // The job is saved before its entry is removed, so a restart never shows an earlier status.
      sendEntry: async (entry) =>
        saveJob(userId, await postQueueEntry(userId, entry)),
      onRefusal: announceRefusal,
    });
    queueByUserId.set(userId, queue);
  }
  return queueByUserId.get(userId);
};

const enqueueAction = (userId, job, fields) =>
  getScanQueue(userId).addEntry({
    requestId: device.createUuid(),
    orderId: job.id,
    orderNumber: job.number,
    ...fields,
  });

/**
 * Checks a scan on the phone and queues it. Rejects when it could not be saved.
 *
 * @returns {Promise<{code: string, details?: object} | null>} The refusal, or null for a valid scan.
 */
export const recordScan = async (userId, job, { step, code, typed }) => {
  const at = new Date().toISOString();
  // A wrong code is refused at once, with no wait for a fix.
  const position = matchesBatchCheck(code, job.batchCheck)
    ? await getActionPosition()
    : {};
  const payload = { step, code, typed, at, ...position };
  const refusal = checkScan(job, payload);
  await enqueueAction(userId, job, {
    action: step,
    payload,
    isAuditOnly: refusal !== null,
  });
  return refusal;
};

/** Queues a failure report. Rejects when it could not be saved. */
export const recordFailure = async (userId, job, reason) => {
  const at = new Date().toISOString();
  const position = await getActionPosition();
  await enqueueAction(userId, job, {
    action: "failure",
    payload: { reason, at, ...position },
  });
};

addSignOutListener(async ({ userId, reason }) => {
  if (reason === "deleted")
    await device.storage.removeItem(getStorageKey(userId));
});
