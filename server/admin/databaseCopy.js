import { closeSync, fsyncSync, openSync, renameSync, rmSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { assertSupportedSchema } from "../db/migrate.js";

const PAGES_PER_STEP = 1000;

const syncToDisk = (fileOrDirectoryPath) => {
  const descriptor = openSync(fileOrDirectoryPath, "r");
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
};

const assertLabPalamDatabase = (database) => {
  if (
    !database
      .prepare("SELECT 1 FROM sqlite_schema WHERE name = 'custodyEvents'")
      .get()
  )
    throw new Error("it is not a LabPalam database");
  assertSupportedSchema(database);
};

const copySnapshot = async (sourcePath, targetPath) => {
  const source = new Database(sourcePath, { readonly: true });
  try {
    // Outside a read transaction, each write by the server would restart the copy.
    source.exec("BEGIN");
    assertLabPalamDatabase(source);
    await source.backup(targetPath, {
      // One large flush at the end would stall the server's commits on the same disk.
      progress: () => {
        syncToDisk(targetPath);
        return PAGES_PER_STEP;
      },
    });
  } finally {
    source.close();
  }
};

const verifyCopy = (filePath) => {
  const database = new Database(filePath);
  try {
    // Out of WAL mode the copy is a single file, which can be read from read-only storage.
    database.pragma("journal_mode = DELETE");
    const result = database.pragma("integrity_check(1)", { simple: true });
    if (result !== "ok") throw new Error(`it is corrupt (${result})`);
  } finally {
    database.close();
  }
};

/**
 * Copies a consistent snapshot of a database, which may be in use. `targetPath` changes only once
 * the copy is complete and verified. `beforeRename` runs just before that.
 */
export const copyDatabase = async (
  sourcePath,
  targetPath,
  { beforeRename } = {},
) => {
  const temporaryPath = `${targetPath}.${process.pid}.tmp`;
  try {
    await copySnapshot(sourcePath, temporaryPath);
    verifyCopy(temporaryPath);
    syncToDisk(temporaryPath);
    beforeRename?.();
    renameSync(temporaryPath, targetPath);
    syncToDisk(path.dirname(targetPath));
  } catch (error) {
    throw new Error(
      `Cannot copy ${sourcePath} to ${targetPath}: ${error.message}`,
      { cause: error },
    );
  } finally {
    rmSync(temporaryPath, { force: true });
  }
};
