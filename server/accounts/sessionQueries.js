export const prepareSessionQueries = (database) => ({
  insert: database.prepare(
    "INSERT INTO sessions (tokenHash, userId, lastUsedAt) VALUES (?, ?, ?)",
  ),
  findUser: database.prepare(`
    SELECT userAccounts.id, userAccounts.role, sessions.tokenHash, sessions.lastUsedAt,
      centers.id AS centerId, riders.id AS riderId
    FROM sessions
    JOIN userAccounts ON userAccounts.id = sessions.userId
    LEFT JOIN centers ON centers.ownerUserId = sessions.userId
    LEFT JOIN riders ON riders.userId = sessions.userId
    WHERE sessions.tokenHash = ? AND sessions.lastUsedAt > ?`),
  listTokenHashes: database
    .prepare("SELECT tokenHash FROM sessions WHERE userId = ?")
    .pluck(),
  listExpiredTokenHashes: database
    .prepare("SELECT tokenHash FROM sessions WHERE lastUsedAt <= ?")
    .pluck(),
  findDeviceToken: database
    .prepare("SELECT token FROM deviceTokens WHERE sessionTokenHash = ?")
    .pluck(),
  updateLastUsedAt: database.prepare(
    "UPDATE sessions SET lastUsedAt = ? WHERE tokenHash = ?",
  ),
  delete: database
    .prepare("DELETE FROM sessions WHERE tokenHash = ? RETURNING userId")
    .pluck(),
});
