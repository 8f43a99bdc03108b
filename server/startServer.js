import { SECOND_MS } from "@labpalam/rules";
import { systemClock } from "./clock.js";
import { createServer } from "./createServer.js";
import { assertLedgerKey } from "./custody/ledgerKey.js";
import { lockDataDirectory, prepareDataDirectory } from "./dataDirectory.js";
import { getDatabasePath, openDatabase } from "./db/connection.js";
import { SEND_TIMEOUT_MS } from "./notifications/channels.js";
import { loadRoadMap } from "./routing/roadMapFile.js";
import { loadNotificationSender } from "./senders/notificationSender.js";
import { createSmsGateway } from "./senders/smsGateway.js";
import { createSmtpMailer } from "./senders/smtpMailer.js";

// The slowest request is one that waits for a sign-in code to be sent.
const SHUTDOWN_GRACE_PERIOD_MS = SEND_TIMEOUT_MS + 2 * SECOND_MS;

const createSenders = async ({
  SMTP_URL,
  MAIL_FROM,
  SMS_GATEWAY_URL,
  NOTIFICATION_SENDER,
}) => ({
  mailer: createSmtpMailer({ smtpUrl: SMTP_URL, from: MAIL_FROM }),
  smsSender: SMS_GATEWAY_URL ? createSmsGateway(SMS_GATEWAY_URL) : null,
  notificationSender: NOTIFICATION_SENDER
    ? await loadNotificationSender(NOTIFICATION_SENDER)
    : null,
});

/** A corrupt road map must not stop deliveries. */
const loadRoadMapOrNull = (dataDirectory, logger) => {
  try {
    return loadRoadMap(dataDirectory);
  } catch (error) {
    logger.error(
      { err: error },
      "Road map not loaded. Estimates are approximate",
    );
    return null;
  }
};

/** Starts the production server, and resolves to the function that stops it gracefully. */
export const startServer = async (settings, logger) => {
  const { HOST, PORT, DATA_DIR, SERVER_SECRET, TRUST_PROXY } = settings;
  const senders = await createSenders(settings);
  prepareDataDirectory(DATA_DIR);
  const releaseLock = lockDataDirectory(DATA_DIR);
  const database = openDatabase(getDatabasePath(DATA_DIR), {
    assertUsable: (connection) => assertLedgerKey(connection, SERVER_SECRET),
  });
  const roadMap = loadRoadMapOrNull(DATA_DIR, logger);
  const server = createServer({
    database,
    clock: systemClock,
    secret: SERVER_SECRET,
    logger,
    roadMap,
    trustProxy: TRUST_PROXY,
    ...senders,
  });
  const port = await server.listen(PORT, HOST).catch((error) => {
    throw new Error(
      `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.message}`,
      { cause: error },
    );
  });
  logger.info(
    {
      host: HOST,
      port,
      hasRoadMap: roadMap !== null,
      hasSmsGateway: senders.smsSender !== null,
      hasNotificationSender: senders.notificationSender !== null,
    },
    "Listening",
  );

  return async () => {
    await server.close({ gracePeriodMs: SHUTDOWN_GRACE_PERIOD_MS });
    database.close();
    releaseLock();
  };
};
