/** Selects order records: an `orders` row with its batch, center, hospital and rider. */
export const SELECT_ORDER_RECORDS = `
  SELECT orders.*, batches.id AS batchId, batches.code AS batchCode,
    centers.ownerUserId AS centerUserId, centers.name AS centerName,
    centers.contactName AS centerContactName, centers.contactPhone AS centerContactPhone,
    hospitals.name AS hospitalName, hospitals.tier AS hospitalTier, hospitals.address AS hospitalAddress,
    hospitals.lat AS hospitalLat, hospitals.lng AS hospitalLng,
    riders.userId AS riderUserId, riders.phone AS riderPhone,
    riders.vehicle AS riderVehicle, riders.ratingAvg AS riderRatingAvg, riders.ratingCount AS riderRatingCount,
    riders.lastLat AS riderLat, riders.lastLng AS riderLng, riders.lastFixAt AS riderFixAt
  FROM orders
  JOIN batches ON batches.orderId = orders.id
  JOIN centers ON centers.id = orders.centerId
  JOIN hospitals ON hospitals.id = orders.hospitalId
  LEFT JOIN riders ON riders.id = orders.riderId`;

export const prepareOrderQueries = (database) => ({
  findById: database.prepare(`${SELECT_ORDER_RECORDS} WHERE orders.id = ?`),
  findByNumber: database.prepare(
    `${SELECT_ORDER_RECORDS} WHERE orders.number = ?`,
  ),
  findByBatchCode: database.prepare(
    `${SELECT_ORDER_RECORDS} WHERE batches.code = ?`,
  ),
  listLines: database.prepare(`
    SELECT id, type, otherLabel, quantity, tempSensitive, handling, barcodes
    FROM sampleLines WHERE orderId = ? ORDER BY lineIndex`),
  update: database.prepare(`
    UPDATE orders SET revision = revision + 1, status = @status,
      riderId = @riderId, riderName = @riderName, riderPlate = @riderPlate,
      assignedAt = @assignedAt, pickedUpAt = @pickedUpAt, deliveredAt = @deliveredAt, closedAt = @closedAt,
      handoverAt = @handoverAt, receivedAt = @receivedAt, noRiderAlertAt = @noRiderAlertAt,
      silenceAlertAt = @silenceAlertAt, slaMet = @slaMet, rating = @rating, failureReason = @failureReason,
      bagStatus = @bagStatus, rejectedCount = @rejectedCount, searchText = @searchText,
      reportAt = coalesce(@deliveredAt, createdAt)
    WHERE id = @id AND revision = @revision`),
  clearEstimate: database.prepare(`
    UPDATE orders SET etaMinutes = NULL, routePolyline = NULL, routeApproximate = NULL,
      expectedPickupAt = NULL, expectedDeliveryAt = NULL, estimatedAt = NULL
    WHERE id = ?`),
});
