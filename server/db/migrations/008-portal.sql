-- A removed member keeps the row, because ledger entries refer to it.
CREATE TABLE staffMembers (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL,
  name TEXT NOT NULL,
  networkId TEXT NOT NULL REFERENCES hospitalNetworks,
  hospitalId TEXT REFERENCES hospitals,
  role TEXT AS (iif(hospitalId IS NULL, 'coordinator', 'desk')),
  createdAt INTEGER NOT NULL,
  removedAt INTEGER
) STRICT;
CREATE UNIQUE INDEX activeStaffByEmail ON staffMembers (email) WHERE removedAt IS NULL;

-- Separate from sessions, so that a token of the app or of the portal is unknown to the other.
CREATE TABLE staffSessions (
  tokenHash TEXT PRIMARY KEY,
  staffId TEXT NOT NULL REFERENCES staffMembers,
  expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX ridersByVerification ON riders (networkId, verificationStatus, name COLLATE NOCASE, phone, plate)
  WHERE phone IS NOT NULL;

CREATE INDEX ordersAwaitingReceipt ON orders (hospitalId, reportAt)
  WHERE receivedAt IS NULL AND 'delivered' IN (status, bagStatus);
