import { randomUUID } from "node:crypto";
import { createLedgerHasher } from "./ledgerHasher.js";
import { bindLedgerKey } from "./ledgerKey.js";
import { prepareLedgerQueries } from "./ledgerQueries.js";

/** Entries of these kinds are the custody log. All other entries are activity. */
export const CUSTODY_KINDS = ["created", "picked_up", "delivered", "cancelled"];

/**
 * @typedef {object} LedgerEntry
 * @property {string} kind
 * @property {{id: string, name: string}} actor
 * @property {number} [at] When it happened, in epoch milliseconds. Defaults to now.
 * @property {{lat: number, lng: number} | null} [position]
 * @property {string} [requestId]
 * @property {object} [details]
 */

const parseRow = (row) => ({ ...row, details: JSON.parse(row.details) });

export const createLedgerService = ({ database, clock, secret }) => {
  bindLedgerKey(database, secret);
  const queries = prepareLedgerQueries(database);
  const hasher = createLedgerHasher(secret);

  /** Call inside the transaction that makes the change which `entry` records. */
  const appendEntry = (
    batchId,
    { kind, actor, at = clock.now(), position, requestId = null, details = {} },
  ) => {
    const previousRow = queries.findLast.get(batchId);
    const row = {
      id: randomUUID(),
      batchId,
      sequence: (previousRow?.sequence ?? 0) + 1,
      kind,
      actorUserId: actor.id,
      actorName: actor.name,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      at,
      recordedAt: clock.now(),
      requestId,
      details: JSON.stringify(details),
    };
    const hash = hasher.hashEntry(row, previousRow?.hash ?? null);
    queries.insert.run({ ...row, hash });
    queries.advanceSeal.run({
      batchId,
      seal: hasher.hashSeal(hash),
      previousSeal: previousRow ? hasher.hashSeal(previousRow.hash) : null,
    });
  };

  /** Appends a batch's first entry, which binds the chain to `contents`. */
  const openLedger = (batchId, contents, entry) =>
    appendEntry(batchId, {
      ...entry,
      kind: "created",
      details: { contentsHash: hasher.hashContents(contents) },
    });

  const listEntries = (batchId) => queries.list.all(batchId).map(parseRow);

  const findEntry = (batchId, kind) => {
    const row = queries.findByKind.get(batchId, kind);
    return row && parseRow(row);
  };

  return { openLedger, appendEntry, listEntries, findEntry };
};
