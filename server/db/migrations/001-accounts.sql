-- In every table, times are epoch milliseconds and booleans are 0 or 1.

-- A deleted account keeps its row, without logins, because custody records refer to it.
CREATE TABLE userAccounts (
  id TEXT PRIMARY KEY,
  authId TEXT UNIQUE,
  role TEXT CHECK (role IN ('center', 'rider')),
  phone TEXT,
  email TEXT,
  language TEXT NOT NULL,
  notificationSettings TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(notificationSettings)),
  createdAt INTEGER NOT NULL,
  deletedAt INTEGER,
  CHECK ((authId IS NULL) = (deletedAt IS NOT NULL))
) STRICT, WITHOUT ROWID;

CREATE TABLE signInCodes (
  id INTEGER PRIMARY KEY,
  loginHash TEXT NOT NULL,
  codeHash TEXT NOT NULL,
  attemptCount INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  usedAt INTEGER
) STRICT;
CREATE INDEX signInCodesByLogin ON signInCodes (loginHash);

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES userAccounts,
  lastUsedAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessionsByUser ON sessions (userId);

CREATE TABLE centers (
  id TEXT PRIMARY KEY,
  ownerUserId TEXT NOT NULL UNIQUE REFERENCES userAccounts,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('collection_center', 'lab')),
  contactName TEXT,
  contactPhone TEXT,
  address TEXT NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  locationConsentAt INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE riders (
  -- A compact key for locationPings.
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL UNIQUE REFERENCES userAccounts,
  name TEXT NOT NULL,
  phone TEXT,
  vehicle TEXT NOT NULL CHECK (vehicle IN ('motorbike', 'three_wheeler', 'car', 'van')),
  plate TEXT NOT NULL,
  networkId TEXT NOT NULL REFERENCES hospitalNetworks,
  verificationStatus TEXT NOT NULL DEFAULT 'pending'
    CHECK (verificationStatus IN ('pending', 'verified', 'refused', 'suspended')),
  verified INTEGER AS (verificationStatus = 'verified'),
  verificationReason TEXT,
  verificationBy TEXT,
  verificationAt INTEGER,
  trainedOn TEXT,
  onDuty INTEGER NOT NULL DEFAULT 0 CHECK (onDuty IN (0, 1)),
  lastLat REAL,
  lastLng REAL,
  lastFixAt INTEGER,
  -- lastFixAt by the phone's clock, to detect requests that arrive out of order.
  lastFixDeviceAt INTEGER,
  -- Maintained by the triggers on offers, so that a partial index can hold the available riders.
  liveOfferId TEXT,
  available INTEGER AS (onDuty AND verified AND liveOfferId IS NULL),
  ratingAvg REAL NOT NULL DEFAULT 0,
  ratingCount INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL
) STRICT;

-- Every decision ever made about a rider. The one in force is also on the riders row.
CREATE TABLE riderVerifications (
  number INTEGER PRIMARY KEY,
  riderId TEXT NOT NULL REFERENCES riders (id),
  networkId TEXT NOT NULL REFERENCES hospitalNetworks,
  verificationStatus TEXT NOT NULL CHECK (verificationStatus IN ('verified', 'refused', 'suspended')),
  verificationReason TEXT,
  verificationBy TEXT NOT NULL,
  verificationAt INTEGER NOT NULL,
  trainedOn TEXT
) STRICT;
CREATE INDEX riderVerificationsByRider ON riderVerifications (riderId, networkId);
