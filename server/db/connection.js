import path from "node:path";
import Database from "better-sqlite3";
import { assertSupportedSchema, migrateDatabase } from "./migrate.js";

const PAGE_CACHE_KIB = 64 * 1024;
// Pings rewrite the same pages, so fewer checkpoints than the default of one per 1,000 copy much less.
const CHECKPOINT_INTERVAL_PAGES = 8000;

export const getDatabasePath = (dataDirectory) =>
  path.join(dataDirectory, "labpalam.db");

/**
 * Opens or creates the database at `filePath` and migrates it.
 * `assertUsable(database)` runs before anything is written, and can throw to refuse the file.
 */
export const openDatabase = (filePath, { assertUsable } = {}) => {
  const database = new Database(filePath);
  try {
    assertSupportedSchema(database);
    assertUsable?.(database);
    database.pragma("journal_mode = WAL");
    // better-sqlite3 defaults to NORMAL under WAL, which can lose acknowledged commits on power loss.
    database.pragma("synchronous = FULL");
    // Otherwise a deleted account's login stays readable in freed pages.
    database.pragma("secure_delete = ON");
    database.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
    database.pragma(`wal_autocheckpoint = ${CHECKPOINT_INTERVAL_PAGES}`);
    migrateDatabase(database);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
};
