export const prepareEstimateQueries = (database) => ({
  findJob: database.prepare(`
    SELECT orders.id, status, priority, deadlineAt, pickupLat, pickupLng, hospitals.lat AS hospitalLat, hospitals.lng AS hospitalLng
    FROM orders JOIN hospitals ON hospitals.id = orders.hospitalId
    WHERE number = ?`),
  saveEstimate: database.prepare(`
    UPDATE orders SET etaMinutes = @etaMinutes, routePolyline = @routePolyline, routeApproximate = @routeApproximate,
      expectedPickupAt = @expectedPickupAt, expectedDeliveryAt = @expectedDeliveryAt, estimatedAt = @estimatedAt
    WHERE id = @orderId`),
  hasIntermediateStop: database
    .prepare(
      `
      SELECT 1 FROM orders INDEXED BY ordersByRider
      WHERE riderId = @riderId AND createdAt > @createdAfter AND id != @id AND (
        (centerId != @centerId AND pickedUpAt BETWEEN @pickedUpAt AND @deliveredAt)
        OR (hospitalId != @hospitalId AND deliveredAt BETWEEN @pickedUpAt AND @deliveredAt))`,
    )
    .pluck(),
});
