export const prepareOutboxQueries = (database) => ({
  insert: database.prepare(
    "INSERT INTO notificationDeliveries (notificationNumber, channel, nextAttemptAt) VALUES (?, ?, ?)",
  ),
  listDue: database.prepare(`
    SELECT notifications.*, deliveries.channel, deliveries.attemptCount, userAccounts.authId AS login, userAccounts.language
    FROM notificationDeliveries AS deliveries
    JOIN notifications ON notifications.number = deliveries.notificationNumber
    JOIN userAccounts ON userAccounts.id = notifications.userId
    WHERE deliveries.channel = @channel AND deliveries.nextAttemptAt <= @now
    ORDER BY deliveries.nextAttemptAt, deliveries.notificationNumber LIMIT +@limit`),
  reschedule: database.prepare(`
    UPDATE notificationDeliveries SET attemptCount = attemptCount + 1, nextAttemptAt = @nextAttemptAt
    WHERE notificationNumber = @number AND channel = @channel`),
  delete: database.prepare(
    "DELETE FROM notificationDeliveries WHERE notificationNumber = @number AND channel = @channel",
  ),
});
