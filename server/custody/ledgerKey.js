import { getSchemaVersion } from "../db/migrate.js";
import { createLedgerHasher } from "./ledgerHasher.js";

/** Throws if the database's ledger is chained under another secret. Writes nothing. */
export const assertLedgerKey = (database, secret) => {
  if (getSchemaVersion(database) === 0) return;
  const storedFingerprint = database
    .prepare("SELECT fingerprint FROM ledgerKey")
    .pluck()
    .get();
  if (
    storedFingerprint !== undefined &&
    storedFingerprint !== createLedgerHasher(secret).keyFingerprint
  ) {
    throw new Error(
      "SERVER_SECRET is not the key that this database's custody ledger was written with. Set the original SERVER_SECRET.",
    );
  }
};

/** Binds a new database to `secret`, or checks the binding of an existing one. */
export const bindLedgerKey = (database, secret) => {
  assertLedgerKey(database, secret);
  database
    .prepare("INSERT OR IGNORE INTO ledgerKey (id, fingerprint) VALUES (1, ?)")
    .run(createLedgerHasher(secret).keyFingerprint);
};
