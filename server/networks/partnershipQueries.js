export const preparePartnershipQueries = (database) => ({
  find: database.prepare(
    "SELECT * FROM partnerships WHERE centerId = ? AND networkId = ?",
  ),
  listApproved: database.prepare(`
    SELECT partnerships.centerId, partnerships.networkId, centers.ownerUserId, centers.lat, centers.lng
    FROM partnerships JOIN centers ON centers.id = partnerships.centerId
    WHERE partnerships.status = 'approved' AND (centerId = @centerId OR networkId = @networkId)`),
  listCandidatePolygons: database
    .prepare(
      `
      SELECT polygon FROM serviceAreas
      WHERE networkId = @networkId AND @lng BETWEEN west AND east AND @lat BETWEEN south AND north`,
    )
    .pluck(),
  upsert: database.prepare(`
    INSERT INTO partnerships (id, centerId, networkId, status, reason, decidedAt)
    VALUES (@id, @centerId, @networkId, @status, @reason, @now)
    ON CONFLICT (centerId, networkId) DO UPDATE SET status = excluded.status, reason = excluded.reason, decidedAt = excluded.decidedAt`),
});
