import { createStore } from "zustand/vanilla";

export const RETRY_DELAY_MS = 15_000;

const REFUSAL_STATUSES = [403, 404, 413, 422];

// Only the API's own verdict is final. A proxy's error page has the code "internal_error".
const isRefusal = ({ status, code }) =>
  REFUSAL_STATUSES.includes(status) && code !== "internal_error";

/**
 * @typedef {object} QueueEntry
 * @property {string} requestId Lets the server recognise a repeated request.
 * @property {string} orderId
 * @property {number} orderNumber
 * @property {"pickup" | "delivery" | "failure"} action
 * @property {object} payload The request's fields, with the action's own time and position.
 * @property {boolean} [isAuditOnly] The phone refused this scan and told the rider. It is sent for
 *   the order's activity log, and the server's refusal is not shown again.
 * @property {{code: string, details?: object}} [refusal] The server's refusal. The entry is not
 *   sent again, and stays until the rider dismisses it.
 */

/**
 * A durable queue of one rider's scans and failure reports, sent in order per job.
 *
 * @param {object} options
 * @param {import("../device/index.js").Storage} options.storage
 * @param {string} options.storageKey
 * @param {(entry: QueueEntry) => Promise<void>} options.sendEntry Rejects with an ApiError.
 * @param {(entry: QueueEntry, error: Error) => Promise<void>} options.onRefusal
 */
export const createScanQueue = ({
  storage,
  storageKey,
  sendEntry,
  onRefusal,
}) => {
  const store = createStore(() => ({ entries: [] }));
  let lastUpdate = Promise.resolve();
  let lastReplay = Promise.resolve();
  let isReplayWaiting = false;
  let retryTimer;

  // Updates run one at a time, so that none overwrites another. The store changes after the write,
  // so that the screens show only what would survive a restart.
  const updateEntries = (transform) => {
    const update = lastUpdate.then(async () => {
      const savedEntries = JSON.parse(await storage.getItem(storageKey)) ?? [];
      const entries = transform(savedEntries);
      if (entries !== savedEntries)
        await storage.setItem(storageKey, JSON.stringify(entries));
      store.setState({ entries });
      return entries;
    });
    lastUpdate = Promise.allSettled([update]);
    return update;
  };

  const loadEntries = () => updateEntries((entries) => entries);

  const removeEntry = (requestId) =>
    updateEntries((entries) =>
      entries.filter((entry) => entry.requestId !== requestId),
    );

  const markRefused = (requestId, { code, details }) =>
    updateEntries((entries) =>
      entries.map((entry) =>
        entry.requestId === requestId
          ? { ...entry, refusal: { code, details } }
          : entry,
      ),
    );

  /** Resolves to false when `entry` must be sent again. */
  const settleEntry = async (entry) => {
    try {
      await sendEntry(entry);
    } catch (error) {
      if (!isRefusal(error)) return false;
      if (!entry.isAuditOnly) {
        await markRefused(entry.requestId, error);
        await onRefusal(entry, error);
        return true;
      }
    }
    await removeEntry(entry.requestId);
    return true;
  };

  /** Resolves to false when any entry must be sent again. */
  const settleEntries = async () => {
    const blockedOrderIds = new Set();
    for (const entry of await loadEntries()) {
      if (entry.refusal || blockedOrderIds.has(entry.orderId)) continue;
      if (!(await settleEntry(entry))) blockedOrderIds.add(entry.orderId);
    }
    return blockedOrderIds.size === 0;
  };

  /** Sends every unsent entry, after any replay in progress. Never rejects. */
  const replayEntries = () => {
    if (isReplayWaiting) return lastReplay;
    isReplayWaiting = true;
    lastReplay = lastReplay.then(async () => {
      isReplayWaiting = false;
      clearTimeout(retryTimer);
      // A storage error leaves the saved entries as they were, so it is retried like a timeout.
      const isSettled = await settleEntries().catch(() => false);
      if (!isSettled) retryTimer = setTimeout(replayEntries, RETRY_DELAY_MS);
    });
    return lastReplay;
  };

  /** Resolves once `entry` is in storage, without waiting for the server. */
  const addEntry = async (entry) => {
    await updateEntries((entries) => [...entries, entry]);
    replayEntries();
  };

  return { store, loadEntries, addEntry, removeEntry, replayEntries };
};
