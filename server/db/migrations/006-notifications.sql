CREATE TABLE deviceTokens (
  token TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL REFERENCES userAccounts,
  platform TEXT NOT NULL,
  sessionTokenHash TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE
) STRICT;

CREATE TABLE notifications (
  number INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL,
  userId TEXT NOT NULL REFERENCES userAccounts,
  orderId TEXT NOT NULL REFERENCES orders (id),
  kind TEXT NOT NULL,
  -- Interpolation values. The text is rendered in the reader's language.
  textValues TEXT NOT NULL CHECK (json_valid(textValues)),
  createdAt INTEGER NOT NULL,
  readAt INTEGER
) STRICT;
CREATE INDEX notificationsByUser ON notifications (userId);
CREATE INDEX unreadNotificationsByUser ON notifications (userId, id) WHERE readAt IS NULL;

-- The outbox. A row is deleted once its sender has accepted the message.
CREATE TABLE notificationDeliveries (
  notificationNumber INTEGER NOT NULL REFERENCES notifications ON DELETE CASCADE,
  channel TEXT NOT NULL CHECK (channel IN ('push', 'email', 'sms')),
  attemptCount INTEGER NOT NULL DEFAULT 0,
  nextAttemptAt INTEGER NOT NULL,
  PRIMARY KEY (notificationNumber, channel)
) STRICT, WITHOUT ROWID;
CREATE INDEX notificationDeliveriesByDueTime ON notificationDeliveries (channel, nextAttemptAt);
