import { createLogger } from "./logger.js";
import { loadSettings } from "./settings.js";
import { startServer } from "./startServer.js";

const logger = createLogger(process.stdout);

// Node's own report would print every property of the error, which can hold a user's input.
process.on("uncaughtException", (error) => {
  logger.fatal({ err: error }, "Uncaught exception");
  process.exit(1);
});

// The listeners stay, so that a repeated signal (npm forwards its own) does not cut the shutdown short.
const stopSignal = new Promise((resolve) => {
  process.on("SIGTERM", resolve);
  process.on("SIGINT", resolve);
});

let stopServer;
try {
  stopServer = await startServer(loadSettings(), logger);
} catch (error) {
  console.error(`LabPalam cannot start. ${error.message}`);
  process.exit(1);
}

logger.info({ signal: await stopSignal }, "Stopping");
await stopServer();
logger.info("Stopped");
// A sender may still hold a connection open. Its unsent alerts are in the database.
process.exit(0);
