export const prepareTrackingQueries = (database) => ({
  findRider: database.prepare(`
    SELECT id, number, userId, networkId, vehicle, verified, onDuty, lastLat AS lat, lastLng AS lng, lastFixAt AS at, lastFixDeviceAt AS deviceAt
    FROM riders WHERE id = ?`),
  listJobs: database.prepare(`
    SELECT orders.id, number, etaMinutes, estimatedAt, centers.ownerUserId AS centerUserId
    FROM orders INDEXED BY openOrdersByRider JOIN centers ON centers.id = orders.centerId
    WHERE isOpen AND isTracked AND riderId = ? ORDER BY orders.createdAt`),
  updatePosition: database.prepare(
    "UPDATE riders SET lastLat = ?, lastLng = ?, lastFixAt = ?, lastFixDeviceAt = ? WHERE number = ?",
  ),
  insertPing: database.prepare(`
    INSERT OR IGNORE INTO locationPings (at, riderNumber, orderNumber, latMicrodegrees, lngMicrodegrees)
    VALUES (?, ?, ?, round(? * 1e6), round(? * 1e6))`),
});
