export const prepareOfferQueries = (database) => ({
  find: database.prepare("SELECT * FROM offers WHERE id = ? AND riderId = ?"),
  findLiveByRider: database.prepare(
    "SELECT * FROM offers WHERE riderId = ? AND status = 'live'",
  ),
  findLiveByOrder: database.prepare(
    "SELECT * FROM offers WHERE orderId = ? AND status = 'live'",
  ),
  listOverdue: database.prepare(
    "SELECT * FROM offers WHERE status = 'live' AND expiresAt <= ?",
  ),
  listHeldByIneligibleRiders: database.prepare(`
    SELECT offers.* FROM offers INDEXED BY liveOfferByRider CROSS JOIN riders ON riders.id = offers.riderId
    WHERE status = 'live' AND NOT (onDuty AND verified)`),
  insert: database.prepare(
    "INSERT INTO offers (id, orderId, riderId, expiresAt) VALUES (@id, @orderId, @riderId, @expiresAt)",
  ),
  close: database.prepare(
    "UPDATE offers SET status = @status, retryAt = @retryAt WHERE id = @id",
  ),
});
