export const prepareLedgerQueries = (database) => ({
  list: database.prepare(
    "SELECT * FROM custodyEvents WHERE batchId = ? ORDER BY sequence",
  ),
  findByKind: database.prepare(
    "SELECT * FROM custodyEvents WHERE batchId = ? AND kind = ?",
  ),
  findLast: database.prepare(
    "SELECT sequence, hash FROM custodyEvents WHERE batchId = ? ORDER BY sequence DESC LIMIT 1",
  ),
  insert: database.prepare(`
    INSERT INTO custodyEvents (id, batchId, sequence, kind, actorUserId, actorName, lat, lng, at, recordedAt, requestId, details, hash)
    VALUES (@id, @batchId, @sequence, @kind, @actorUserId, @actorName, @lat, @lng, @at, @recordedAt, @requestId, @details, @hash)`),
  // A seal that is already broken stays broken, so that a later entry cannot conceal a removal.
  advanceSeal: database.prepare(
    "UPDATE batches SET ledgerSeal = @seal WHERE id = @batchId AND ledgerSeal IS @previousSeal",
  ),
});
