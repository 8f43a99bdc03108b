CREATE TABLE offers (
  id TEXT PRIMARY KEY,
  orderId TEXT NOT NULL REFERENCES orders (id),
  riderId TEXT NOT NULL REFERENCES riders (id),
  status TEXT NOT NULL DEFAULT 'live' CHECK (status IN ('live', 'accepted', 'declined', 'expired', 'withdrawn')),
  expiresAt INTEGER NOT NULL,
  -- The earliest time at which this rider can be offered this order again.
  retryAt INTEGER
) STRICT;
CREATE INDEX offersByOrder ON offers (orderId, riderId, retryAt);
CREATE UNIQUE INDEX liveOfferByOrder ON offers (orderId) WHERE status = 'live';
CREATE UNIQUE INDEX liveOfferByRider ON offers (riderId) WHERE status = 'live';
CREATE INDEX liveOffersByExpiry ON offers (expiresAt) WHERE status = 'live';

CREATE TRIGGER offersReserveRider AFTER INSERT ON offers
BEGIN
  UPDATE riders SET liveOfferId = NEW.id WHERE id = NEW.riderId;
END;

CREATE TRIGGER offersReleaseRider AFTER UPDATE OF status ON offers
BEGIN
  UPDATE riders SET liveOfferId = NULL WHERE id = NEW.riderId AND liveOfferId = NEW.id;
END;

CREATE INDEX availableRidersByPosition ON riders (networkId, lastLat, lastLng, lastFixAt) WHERE available;
CREATE INDEX availableRidersByFixTime ON riders (networkId, lastFixAt) WHERE available;
CREATE INDEX ordersAwaitingNoRiderAlert ON orders (createdAt) WHERE status = 'requested' AND noRiderAlertAt IS NULL;

-- Integer columns keyed by time keep rows small, inserts sequential and purges cheap.
-- There are no foreign keys: checking them would add two index lookups to each ping.
CREATE TABLE locationPings (
  at INTEGER NOT NULL,
  riderNumber INTEGER NOT NULL,
  orderNumber INTEGER,
  latMicrodegrees INTEGER NOT NULL,
  lngMicrodegrees INTEGER NOT NULL,
  PRIMARY KEY (at, riderNumber)
) STRICT, WITHOUT ROWID;

-- The time range of locationPings that may still hold a deleted rider's pings.
CREATE TABLE pingErasures (
  riderNumber INTEGER PRIMARY KEY REFERENCES riders,
  startAt INTEGER NOT NULL,
  endAt INTEGER NOT NULL
) STRICT;
