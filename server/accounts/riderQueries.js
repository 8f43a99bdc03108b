const SELECT_RIDERS = `
  SELECT riders.*, userAccounts.authId AS login, hospitalNetworks.name AS networkName
  FROM riders
  JOIN userAccounts ON userAccounts.id = riders.userId AND userAccounts.deletedAt IS NULL
  JOIN hospitalNetworks ON hospitalNetworks.id = riders.networkId`;

const VERIFICATION_COLUMNS =
  "verificationStatus, verificationReason, verificationBy, verificationAt, trainedOn";

export const prepareRiderQueries = (database) => ({
  findById: database.prepare(`${SELECT_RIDERS} WHERE riders.id = ?`),
  findByLogin: database.prepare(
    `${SELECT_RIDERS} WHERE userAccounts.authId = ?`,
  ),
  list: database.prepare(
    `${SELECT_RIDERS} WHERE @networkId IS NULL OR riders.networkId = @networkId ORDER BY riders.name COLLATE NOCASE`,
  ),
  hasNetwork: database
    .prepare("SELECT 1 FROM hospitalNetworks WHERE id = ?")
    .pluck(),
  hasTrackedJob: database
    .prepare("SELECT 1 FROM orders WHERE isOpen AND isTracked AND riderId = ?")
    .pluck(),
  insert: database.prepare(`
    INSERT INTO riders (id, userId, name, phone, vehicle, plate, networkId, createdAt)
    VALUES (@id, @userId, @name, @phone, @vehicle, @plate, @networkId, @now)`),
  update: database.prepare(`
    UPDATE riders SET name = @name, phone = @phone, vehicle = @vehicle, plate = @plate, networkId = @networkId,
      verificationStatus = @verificationStatus, verificationReason = @verificationReason, verificationBy = @verificationBy,
      verificationAt = @verificationAt, trainedOn = @trainedOn, onDuty = @onDuty
    WHERE id = @id`),
  archiveVerification: database.prepare(`
    INSERT INTO riderVerifications (riderId, networkId, ${VERIFICATION_COLUMNS})
    SELECT id, networkId, ${VERIFICATION_COLUMNS} FROM riders WHERE id = ?`),
  findLastVerification: database.prepare(`
    SELECT ${VERIFICATION_COLUMNS} FROM riderVerifications
    WHERE riderId = ? AND networkId = ? ORDER BY number DESC LIMIT 1`),
  recomputeRating: database.prepare(`
    UPDATE riders SET (ratingAvg, ratingCount) = (SELECT avg(rating), count(rating) FROM orders WHERE riderId = riders.id)
    WHERE id = ?`),
});
