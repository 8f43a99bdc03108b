import { createKeyedHasher } from "../hashes.js";

/** The ledger's keyed hashes. Stored ledgers depend on these exact inputs: changing one needs a migration. */
export const createLedgerHasher = (secret) => {
  const computeHash = createKeyedHasher(secret, "custody ledger");
  return {
    keyFingerprint: computeHash("fingerprint"),
    hashContents: (contents) => computeHash("contents", contents),
    hashSeal: (lastEntryHash) => computeHash("seal", lastEntryHash),
    /** `row` is a custodyEvents row. `previousHash` is null for a batch's first entry. */
    hashEntry: (row, previousHash) =>
      computeHash(
        "entry",
        previousHash,
        row.id,
        row.batchId,
        row.sequence,
        row.kind,
        row.actorUserId,
        row.actorName,
        row.lat,
        row.lng,
        row.at,
        row.recordedAt,
        row.requestId,
        row.details,
      ),
  };
};
