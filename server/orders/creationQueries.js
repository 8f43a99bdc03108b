export const prepareCreationQueries = (database) => ({
  findByRequestId: database.prepare(
    "SELECT id, requestHash FROM orders WHERE requestId = ? AND centerId = ?",
  ),
  findLiveBarcode: database.prepare(`
    SELECT tube.value AS barcode, orders.number AS orderNumber
    FROM orders INDEXED BY openOrdersByCenter
    JOIN sampleLines ON sampleLines.orderId = orders.id
    JOIN json_each(sampleLines.barcodes) AS tube
    WHERE orders.centerId = @centerId AND orders.isOpen AND orders.closedAt IS NULL
      AND tube.value IN (SELECT value FROM json_each(@barcodes))`),
  insertOrder: database.prepare(`
    INSERT INTO orders (id, requestId, requestHash, centerId, hospitalId, networkId, priority,
      pickupNote, pickupAddress, pickupLat, pickupLng, createdAt, deadlineAt, reportAt)
    SELECT @id, @requestId, @requestHash, id, @hospitalId, @networkId, @priority,
      @pickupNote, address, lat, lng, @createdAt, @deadlineAt, @createdAt
    FROM centers WHERE id = @centerId`),
  insertLine: database.prepare(`
    INSERT INTO sampleLines (id, orderId, lineIndex, type, otherLabel, quantity, tempSensitive, handling, barcodes)
    VALUES (@id, @orderId, @lineIndex, @type, @otherLabel, @quantity, @tempSensitive, @handling, @barcodes)`),
  insertBatch: database.prepare(
    "INSERT INTO batches (id, orderId, code, createdAt) VALUES (@id, @orderId, @code, @createdAt)",
  ),
});
