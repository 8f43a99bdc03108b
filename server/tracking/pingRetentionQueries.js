export const preparePingRetentionQueries = (database) => ({
  purgeChunk: database.prepare(
    "DELETE FROM locationPings WHERE at < ? ORDER BY at LIMIT +?",
  ),
  // The scan in progress finishes first. Erasures requested meanwhile share the next one.
  findErasureStart: database
    .prepare("SELECT max(startAt) FROM pingErasures")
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
    "UPDATE pingErasures SET startAt = @endAt + 1 WHERE startAt = @startAt",
  ),
  deleteFinishedErasures: database.prepare(
    "DELETE FROM pingErasures WHERE startAt > endAt",
  ),
});
