const SELECT_ACTIVE_STAFF = `
  SELECT staffMembers.*, hospitalNetworks.name AS networkName, hospitals.name AS hospitalName
  FROM staffMembers
  JOIN hospitalNetworks ON hospitalNetworks.id = staffMembers.networkId
  LEFT JOIN hospitals ON hospitals.id = staffMembers.hospitalId
  WHERE removedAt IS NULL`;

export const prepareStaffQueries = (database) => ({
  list: database.prepare(
    `${SELECT_ACTIVE_STAFF} ORDER BY networkName, hospitalName, email`,
  ),
  findByEmail: database.prepare(`${SELECT_ACTIVE_STAFF} AND email = ?`),
  findBySession: database.prepare(`${SELECT_ACTIVE_STAFF}
    AND staffMembers.id = (SELECT staffId FROM staffSessions WHERE tokenHash = ? AND expiresAt > ?)`),
  insert: database.prepare(`
    INSERT INTO staffMembers (id, email, name, networkId, hospitalId, createdAt)
    VALUES (@id, @email, @name, @networkId, @hospitalId, @now)`),
  markRemoved: database.prepare(
    "UPDATE staffMembers SET removedAt = ? WHERE email = ? AND removedAt IS NULL",
  ),
  insertSession: database.prepare(
    "INSERT INTO staffSessions (tokenHash, staffId, expiresAt) VALUES (?, ?, ?)",
  ),
  deleteSession: database.prepare(
    "DELETE FROM staffSessions WHERE tokenHash = ?",
  ),
  deleteExpiredSessions: database.prepare(
    "DELETE FROM staffSessions WHERE expiresAt <= ?",
  ),
});
