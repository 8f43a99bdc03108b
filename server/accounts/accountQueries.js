const ERASURE_STATEMENTS = [
  "UPDATE userAccounts SET authId = NULL, phone = NULL, email = NULL, deletedAt = @now WHERE id = @userId",
  "UPDATE centers SET contactName = NULL, contactPhone = NULL WHERE ownerUserId = @userId",
  "DELETE FROM partnerships WHERE centerId IN (SELECT id FROM centers WHERE ownerUserId = @userId)",
  "DELETE FROM notifications WHERE userId = @userId",
  `INSERT INTO pingErasures (riderNumber, startAt, endAt)
    SELECT number, 0, lastFixAt FROM riders WHERE userId = @userId AND lastFixAt IS NOT NULL`,
  `UPDATE riders SET phone = NULL, onDuty = 0, lastLat = NULL, lastLng = NULL, lastFixAt = NULL, lastFixDeviceAt = NULL
    WHERE userId = @userId`,
];

export const prepareAccountQueries = (database) => ({
  findById: database.prepare(
    "SELECT id, role, phone, email, language, notificationSettings FROM userAccounts WHERE id = ?",
  ),
  upsertByLogin: database
    .prepare(
      `
      INSERT INTO userAccounts (id, authId, phone, email, language, createdAt)
      VALUES (@id, @login, @phone, @email, @language, @now)
      ON CONFLICT (authId) DO UPDATE SET language = excluded.language
      RETURNING id`,
    )
    .pluck(),
  assignRole: database.prepare(
    "UPDATE userAccounts SET role = @role WHERE id = @id AND role IS NULL AND deletedAt IS NULL",
  ),
  updatePreferences: database.prepare(`
    UPDATE userAccounts
    SET language = coalesce(@language, language), notificationSettings = json_patch(notificationSettings, @notificationSettings)
    WHERE id = @id`),
  hasOpenOrders: database
    .prepare(
      `
      SELECT EXISTS (SELECT 1 FROM orders WHERE isOpen AND centerId = @centerId)
        OR EXISTS (SELECT 1 FROM orders WHERE isOpen AND riderId = @riderId)`,
    )
    .pluck(),
  erasures: ERASURE_STATEMENTS.map((sql) => database.prepare(sql)),
});
