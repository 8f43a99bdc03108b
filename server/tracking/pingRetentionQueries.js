export const preparePingRetentionQueries = (database) => ({
  purgeChunk: database.prepare(
    "DELETE FROM locationPings WHERE at < ? ORDER BY at LIMIT +?",
  ),
  // Erasures share one scan, which runs from their earliest remaining time.
  findErasureStart: database
    .prepare("SELECT min(startAt) FROM pingErasures")
    .pluck(),
  findChunkEnd: database
    .prepare(
      "SELECT at FROM locationPings WHERE at >= ? ORDER BY at LIMIT 1 OFFSET ?",
    )
    .pluck(),
  eraseChunk: database.prepare(`
    DELETE FROM locationPings
    WHERE at BETWEEN @startAt AND @endAt AND riderNumber IN (SELECT riderNumber FROM pingErasures)`),
  advanceErasures: database.prepare(
    "UPDATE pingErasures SET startAt = max(startAt, @endAt + 1)",
  ),
  deleteFinishedErasures: database.prepare(
    "DELETE FROM pingErasures WHERE startAt > endAt",
  ),
});
