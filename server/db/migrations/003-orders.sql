CREATE TABLE orders (
  -- AUTOINCREMENT leaves no gaps, so a removed order is detectable.
  number INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  revision INTEGER NOT NULL DEFAULT 0,
  requestId TEXT NOT NULL,
  requestHash TEXT NOT NULL,
  centerId TEXT NOT NULL REFERENCES centers,
  hospitalId TEXT NOT NULL REFERENCES hospitals,
  networkId TEXT NOT NULL REFERENCES hospitalNetworks,
  riderId TEXT REFERENCES riders (id),
  -- The rider's name and plate at assignment.
  riderName TEXT,
  riderPlate TEXT,
  priority TEXT NOT NULL CHECK (priority IN ('routine', 'priority', 'urgent')),
  status TEXT NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'assigned', 'picked_up', 'delivered', 'cancelled', 'failed')),
  pickupNote TEXT NOT NULL,
  pickupAddress TEXT NOT NULL,
  pickupLat REAL NOT NULL,
  pickupLng REAL NOT NULL,
  createdAt INTEGER NOT NULL,
  deadlineAt INTEGER NOT NULL,
  assignedAt INTEGER,
  pickedUpAt INTEGER,
  deliveredAt INTEGER,
  -- When the order was cancelled or failed.
  closedAt INTEGER,
  handoverAt INTEGER,
  receivedAt INTEGER,
  noRiderAlertAt INTEGER,
  silenceAlertAt INTEGER,
  etaMinutes INTEGER,
  routePolyline TEXT,
  routeApproximate INTEGER CHECK (routeApproximate IN (0, 1)),
  expectedPickupAt INTEGER,
  expectedDeliveryAt INTEGER,
  estimatedAt INTEGER,
  slaMet INTEGER CHECK (slaMet IS (deliveredAt <= deadlineAt)),
  rating INTEGER CHECK (rating IS NULL OR (rating BETWEEN 1 AND 5 AND status = 'delivered')),
  failureReason TEXT CHECK ((failureReason IS NOT NULL) = (status = 'failed')),
  -- Set only for a cancelled or failed order whose bag left the center.
  bagStatus TEXT CHECK (bagStatus IN ('unaccounted', 'delivered', 'returned', 'received', 'lost')),
  rejectedCount INTEGER NOT NULL DEFAULT 0,
  searchText TEXT NOT NULL DEFAULT '',
  isOpen INTEGER AS (status IN ('requested', 'assigned', 'picked_up') OR bagStatus IS 'unaccounted'),
  isTracked INTEGER AS (status IN ('assigned', 'picked_up')),
  priorityRank INTEGER AS (CASE priority WHEN 'urgent' THEN 0 WHEN 'priority' THEN 1 ELSE 2 END),
  -- Decides the report period: deliveredAt once delivered, otherwise createdAt.
  reportAt INTEGER NOT NULL CHECK (reportAt = coalesce(deliveredAt, createdAt)),
  CHECK ((deliveredAt IS NOT NULL) = (status = 'delivered')),
  CHECK ((closedAt IS NOT NULL) = (status IN ('cancelled', 'failed'))),
  CHECK (bagStatus IS NULL OR closedAt IS NOT NULL),
  CHECK (status = 'cancelled' OR (riderId IS NULL) = (status = 'requested')),
  UNIQUE (requestId, centerId)
) STRICT;

-- Order numbers start at 1001.
INSERT INTO sqlite_sequence (name, seq) VALUES ('orders', 1000);

-- These two cover the history and report queries, which therefore read no table rows.
CREATE INDEX ordersForHistory ON orders (centerId, createdAt, number, status, searchText);
CREATE INDEX ordersForReports ON orders
  (centerId, reportAt, number, status, riderId, createdAt, pickedUpAt, slaMet, rating, receivedAt, rejectedCount);

CREATE INDEX ordersByRider ON orders (riderId, createdAt, number, deliveredAt, slaMet, rating) WHERE riderId IS NOT NULL;
CREATE INDEX openOrdersByCenter ON orders (centerId, createdAt) WHERE isOpen;
CREATE INDEX openOrdersByRider ON orders (riderId, createdAt) WHERE isOpen;
CREATE INDEX openOrdersByNetwork ON orders (networkId, status, priorityRank, createdAt) WHERE isOpen;

CREATE TABLE sampleLines (
  id TEXT NOT NULL,
  orderId TEXT NOT NULL REFERENCES orders (id),
  lineIndex INTEGER NOT NULL CHECK (lineIndex BETWEEN 0 AND 19),
  type TEXT NOT NULL CHECK (type IN ('blood', 'urine', 'tissue', 'swab', 'stool', 'other')),
  otherLabel TEXT CHECK (length(otherLabel) BETWEEN 1 AND 40),
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 99),
  tempSensitive INTEGER NOT NULL CHECK (tempSensitive IN (0, 1)),
  handling TEXT CHECK (length(handling) <= 200),
  barcodes TEXT NOT NULL CHECK (json_array_length(barcodes) <= quantity),
  CHECK ((otherLabel IS NOT NULL) = (type = 'other')),
  PRIMARY KEY (orderId, lineIndex)
) STRICT, WITHOUT ROWID;

CREATE TABLE batches (
  id TEXT NOT NULL UNIQUE,
  orderId TEXT PRIMARY KEY REFERENCES orders (id),
  code TEXT NOT NULL UNIQUE CHECK (length(code) = 12),
  -- A keyed hash of the last ledger entry's hash, so that removing the last entries is detectable.
  ledgerSeal TEXT,
  createdAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
