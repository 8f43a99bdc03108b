import { readdirSync, readFileSync } from "node:fs";

const MIGRATIONS_DIRECTORY = new URL("./migrations/", import.meta.url);

const migrations = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".sql"))
  .sort()
  .map((fileName) => ({
    version: parseInt(fileName, 10),
    url: new URL(fileName, MIGRATIONS_DIRECTORY),
  }));

const LATEST_SCHEMA_VERSION = migrations.at(-1).version;

export const getSchemaVersion = (database) =>
  database.pragma("user_version", { simple: true });

export const assertSupportedSchema = (database) => {
  const schemaVersion = getSchemaVersion(database);
  if (schemaVersion > LATEST_SCHEMA_VERSION) {
    throw new Error(
      `${database.name} has schema version ${schemaVersion}, from a newer release. This release supports up to version ${LATEST_SCHEMA_VERSION}.`,
    );
  }
};

/** Applies all pending migrations in one transaction. */
export const migrateDatabase = (database) => {
  if (getSchemaVersion(database) === LATEST_SCHEMA_VERSION) return;
  const applyMigrations = database.transaction(() => {
    // Read again under the write lock: another process may have migrated first.
    for (const { version, url } of migrations) {
      if (version <= getSchemaVersion(database)) continue;
      database.exec(readFileSync(url, "utf8"));
      database.pragma(`user_version = ${version}`);
    }
  });
  applyMigrations.immediate();
};
