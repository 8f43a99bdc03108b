export const prepareNotificationQueries = (database) => ({
  findRecipient: database.prepare(
    "SELECT authId AS login, language, notificationSettings FROM userAccounts WHERE id = ? AND deletedAt IS NULL",
  ),
  insert: database.prepare(`
    INSERT INTO notifications (id, userId, orderId, kind, textValues, createdAt, readAt)
    VALUES (@id, @userId, @orderId, @kind, @textValues, @createdAt, @readAt)`),
  listPage: database.prepare(
    "SELECT * FROM notifications WHERE userId = @userId AND number < @cursor ORDER BY number DESC LIMIT +@limit",
  ),
  countUnread: database
    .prepare(
      "SELECT count(*) FROM notifications WHERE userId = ? AND readAt IS NULL",
    )
    .pluck(),
  markRead: database.prepare(`
    UPDATE notifications SET readAt = @now
    WHERE userId = @userId AND readAt IS NULL AND (@ids IS NULL OR id IN (SELECT value FROM json_each(@ids)))`),
  saveDeviceToken: database.prepare(`
    INSERT OR REPLACE INTO deviceTokens (token, userId, platform, sessionTokenHash)
    VALUES (@token, @userId, @platform, @sessionTokenHash)`),
});
