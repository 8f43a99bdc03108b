CREATE TABLE hospitalNetworks (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE COLLATE NOCASE,
  slaMinutesRoutine INTEGER NOT NULL CHECK (slaMinutesRoutine > 0),
  slaMinutesUrgent INTEGER NOT NULL CHECK (slaMinutesUrgent > 0)
) STRICT;

CREATE TABLE hospitals (
  id TEXT PRIMARY KEY,
  networkId TEXT NOT NULL REFERENCES hospitalNetworks,
  name TEXT NOT NULL COLLATE NOCASE,
  tier TEXT NOT NULL CHECK (tier IN ('main', 'regional')),
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  address TEXT NOT NULL,
  UNIQUE (networkId, name)
) STRICT;

CREATE TABLE serviceAreas (
  id TEXT PRIMARY KEY,
  networkId TEXT NOT NULL REFERENCES hospitalNetworks,
  -- The bounding box spares parsing polygons that cannot contain a point.
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL,
  -- Simplified for drawing on phones. Containment uses polygon.
  displayPolygon TEXT NOT NULL CHECK (json_valid(displayPolygon)),
  polygon TEXT NOT NULL CHECK (json_valid(polygon))
) STRICT;
CREATE INDEX serviceAreasByNetwork ON serviceAreas (networkId);

CREATE TABLE partnerships (
  id TEXT PRIMARY KEY,
  centerId TEXT NOT NULL REFERENCES centers,
  networkId TEXT NOT NULL REFERENCES hospitalNetworks,
  status TEXT NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  reason TEXT CHECK ((reason IS NOT NULL) = (status = 'rejected')),
  decidedAt INTEGER,
  UNIQUE (centerId, networkId)
) STRICT;
