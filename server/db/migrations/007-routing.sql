-- Recent pickup-to-delivery legs, from which arrival estimates learn. No positions are stored.
CREATE TABLE completedLegs (
  id INTEGER PRIMARY KEY,
  vehicle TEXT NOT NULL,
  timeBand TEXT NOT NULL,
  approximate INTEGER NOT NULL CHECK (approximate IN (0, 1)),
  baselineSeconds REAL NOT NULL CHECK (baselineSeconds > 0),
  actualSeconds REAL NOT NULL CHECK (actualSeconds > 0),
  finishedAt INTEGER NOT NULL
) STRICT;

CREATE INDEX completedLegsByGroup ON completedLegs (vehicle, timeBand, approximate, finishedAt);
