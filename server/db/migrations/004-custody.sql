-- The ledger. The first four kinds are the custody log, and the rest are activity.
CREATE TABLE custodyEvents (
  id TEXT NOT NULL,
  batchId TEXT NOT NULL REFERENCES batches (id),
  sequence INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN (
    'created', 'picked_up', 'delivered', 'cancelled',
    'failed', 'handover_confirmed', 'scan_refused', 'lab_received',
    'bag_delivered', 'bag_returned', 'bag_lost'
  )),
  -- The id of a user account or of a hospital staff member.
  actorUserId TEXT NOT NULL,
  actorName TEXT NOT NULL,
  lat REAL,
  lng REAL,
  at INTEGER NOT NULL,
  recordedAt INTEGER NOT NULL,
  requestId TEXT,
  details TEXT NOT NULL CHECK (json_valid(details)),
  hash TEXT NOT NULL,
  PRIMARY KEY (batchId, sequence)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER custodyEventsRefuseUpdate BEFORE UPDATE ON custodyEvents
BEGIN
  SELECT RAISE(ABORT, 'custodyEvents is append-only');
END;

CREATE TRIGGER custodyEventsRefuseDelete BEFORE DELETE ON custodyEvents
BEGIN
  SELECT RAISE(ABORT, 'custodyEvents is append-only');
END;

-- INSERT OR REPLACE does not fire delete triggers. Only scan_refused can repeat within a batch.
CREATE TRIGGER custodyEventsRefuseDuplicate BEFORE INSERT ON custodyEvents
WHEN EXISTS (
  SELECT 1 FROM custodyEvents
  WHERE batchId = NEW.batchId AND (sequence >= NEW.sequence OR (kind = NEW.kind AND kind != 'scan_refused'))
)
BEGIN
  SELECT RAISE(ABORT, 'custodyEvents is append-only: duplicate sequence or kind');
END;

-- Identifies the key that chains this ledger, without revealing it.
CREATE TABLE ledgerKey (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  fingerprint TEXT NOT NULL
) STRICT;
