export const prepareSignInCodeQueries = (database) => ({
  insert: database.prepare(
    "INSERT INTO signInCodes (loginHash, codeHash, createdAt) VALUES (?, ?, ?)",
  ),
  countSince: database
    .prepare(
      "SELECT count(*) FROM signInCodes WHERE loginHash = ? AND createdAt > ?",
    )
    .pluck(),
  findLatest: database.prepare(
    "SELECT * FROM signInCodes WHERE loginHash = ? ORDER BY id DESC LIMIT 1",
  ),
  recordAttempt: database.prepare(
    "UPDATE signInCodes SET attemptCount = attemptCount + 1, usedAt = @usedAt WHERE id = @id",
  ),
  deleteUnattempted: database.prepare(
    "DELETE FROM signInCodes WHERE loginHash = ? AND codeHash = ? AND attemptCount = 0",
  ),
  deleteBefore: database.prepare("DELETE FROM signInCodes WHERE createdAt < ?"),
});
