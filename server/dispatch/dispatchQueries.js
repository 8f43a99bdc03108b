export const prepareDispatchQueries = (database) => ({
  // Returns the waiting order with no live offer that follows the given queue position.
  findNextUnoffered: database.prepare(`
    SELECT id, networkId, pickupLat, pickupLng, priorityRank, createdAt, number
    FROM orders INDEXED BY openOrdersByNetwork
    WHERE isOpen AND networkId = @networkId AND status = 'requested'
      AND (priorityRank, createdAt, number) > (@priorityRank, @createdAt, @number)
      AND NOT EXISTS (SELECT 1 FROM offers WHERE orderId = orders.id AND offers.status = 'live')
    ORDER BY priorityRank, createdAt, number LIMIT 1`),
  listUnalertedOrderIds: database
    .prepare(
      "SELECT id FROM orders WHERE status = 'requested' AND noRiderAlertAt IS NULL AND createdAt <= ?",
    )
    .pluck(),
});
