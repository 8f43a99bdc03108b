import { existsSync, renameSync } from "node:fs";
import Database from "better-sqlite3";
import { lockDataDirectory } from "../dataDirectory.js";
import { getDatabasePath } from "../db/connection.js";
import { getDataDirectory, resolveFileArgument } from "./commandContext.js";
import { copyDatabase } from "./databaseCopy.js";

const DATABASE_FILE_SUFFIXES = ["", "-wal", "-shm"];

const assertFileExists = (filePath) => {
  if (!existsSync(filePath)) throw new Error(`${filePath} does not exist.`);
};

/** Detects connections that do not hold the server's lock, such as another operator command's. */
const isDatabaseInUse = (databasePath) => {
  const database = new Database(databasePath, { timeout: 0 });
  try {
    database.pragma("locking_mode = EXCLUSIVE");
    database.exec("BEGIN EXCLUSIVE");
    return false;
  } catch (error) {
    // Any other error means a damaged file, which is what a restore is for.
    return error.code === "SQLITE_BUSY";
  } finally {
    database.close();
  }
};

/** A write-ahead log left behind would be replayed into the restored database. */
const moveDatabaseFiles = (sourcePath, targetPath) => {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    if (existsSync(sourcePath + suffix))
      renameSync(sourcePath + suffix, targetPath + suffix);
  }
};

const createBackup = async (backupPath) => {
  const databasePath = getDatabasePath(getDataDirectory());
  assertFileExists(databasePath);
  if (existsSync(backupPath))
    throw new Error(`${backupPath} already exists. Choose a new file name.`);
  await copyDatabase(databasePath, backupPath);
  console.log(`Wrote and verified ${backupPath}.`);
};

const restoreBackup = async (backupPath) => {
  assertFileExists(backupPath);
  const dataDirectory = getDataDirectory();
  const databasePath = getDatabasePath(dataDirectory);
  const replacedPath = `${databasePath}.replaced-${new Date().toISOString().replaceAll(":", "")}`;
  const releaseLock = lockDataDirectory(dataDirectory);
  await copyDatabase(backupPath, databasePath, {
    beforeRename: () => {
      if (existsSync(databasePath) && isDatabaseInUse(databasePath))
        throw new Error("the database is in use by another process");
      moveDatabaseFiles(databasePath, replacedPath);
    },
  }).finally(releaseLock);
  console.log(
    `Restored ${backupPath}. Start the server with the SERVER_SECRET that it was made under.`,
  );
  if (existsSync(replacedPath))
    console.log(`The previous database is kept as ${replacedPath}.`);
};

export const registerBackupCommands = (program) => {
  program
    .command("backup")
    .description(
      "write a verified copy of the database, even while the server runs",
    )
    .argument("<file>", "a new file", resolveFileArgument)
    .action(createBackup);
  program
    .command("restore")
    .description("replace the database with a backup; stop the server first")
    .argument("<file>", "a file that backup wrote", resolveFileArgument)
    .action(restoreBackup);
};
