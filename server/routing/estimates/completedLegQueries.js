const IN_GROUP =
  "vehicle = :vehicle AND timeBand = :timeBand AND approximate = :approximate";

export const prepareCompletedLegQueries = (database) => ({
  insertLeg: database.prepare(`
      INSERT INTO completedLegs (vehicle, timeBand, approximate, baselineSeconds, actualSeconds, finishedAt)
      VALUES (:vehicle, :timeBand, :approximate, :baselineSeconds, :actualSeconds, :finishedAt)`),
  deleteOldestLegs: database.prepare(`
      DELETE FROM completedLegs WHERE id IN (
        SELECT id FROM completedLegs WHERE ${IN_GROUP}
        ORDER BY finishedAt DESC, id DESC LIMIT -1 OFFSET :retainedCount)`),
  listSortedRatios: database
    .prepare(
      `SELECT actualSeconds / baselineSeconds AS ratio FROM completedLegs WHERE ${IN_GROUP} ORDER BY ratio`,
    )
    .pluck(),
});
