import { mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";

/** Also makes every file that this process creates readable by its owner only. */
export const prepareDataDirectory = (dataDirectory) => {
  process.umask(0o077);
  try {
    mkdirSync(dataDirectory, { recursive: true });
  } catch (error) {
    throw new Error(`Cannot create DATA_DIR: ${error.message}`, {
      cause: error,
    });
  }
};

/**
 * Takes the lock that a running server or a restore holds, and returns the function that releases it.
 * The lock is an SQLite file lock, so the operating system releases it if the process is killed.
 */
export const lockDataDirectory = (dataDirectory) => {
  let lock;
  try {
    lock = new Database(path.join(dataDirectory, "server.lock"), {
      timeout: 0,
    });
    lock.pragma("journal_mode = MEMORY");
    lock.exec("BEGIN EXCLUSIVE");
  } catch (error) {
    lock?.close();
    const problem =
      error.code === "SQLITE_BUSY"
        ? "is in use by a running server or restore. Stop it first."
        : `is not writable: ${error.message}`;
    throw new Error(`DATA_DIR ${dataDirectory} ${problem}`, { cause: error });
  }
  return () => lock.close();
};
