export const countRows = (server, tableName) =>
  server.database.prepare(`SELECT count(*) FROM ${tableName}`).pluck().get();
