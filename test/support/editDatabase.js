/** Runs `sql` as someone with the file could: with constraints off, and triggers dropped and then restored. */
export const editDatabase = (database, sql) => {
  const triggers = database
    .prepare("SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'")
    .all();
  database.exec(
    "PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON",
  );
  for (const trigger of triggers) database.exec(`DROP TRIGGER ${trigger.name}`);
  database.exec(sql);
  for (const trigger of triggers) database.exec(trigger.sql);
  database.exec(
    "PRAGMA foreign_keys = ON; PRAGMA ignore_check_constraints = OFF",
  );
};
