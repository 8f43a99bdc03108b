import { randomBytes } from "node:crypto";
import { setTimeout as waitInRealTime } from "node:timers/promises";
import cors from "cors";
import express from "express";
import pino from "pino";
import { systemClock } from "../../server/clock.js";
import { createServer } from "../../server/createServer.js";
import { openDatabase } from "../../server/db/connection.js";
import { seedDemoData } from "./demo/seedDemoData.js";
import { describeMessage } from "./describeMessage.js";
import { createDevRoutes } from "./devRoutes.js";
import { createRecordingSenders } from "./recordingSenders.js";
import { createRiderSimulator } from "./riderSimulator.js";

const LOOPBACK_HOST = "127.0.0.1";
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * Starts the real server on an in-memory database of demo data, with recording senders and /dev.
 *
 * @param {object} options
 * @param {number} options.port
 * @param {{roadMap: object, basemap: object}} options.roads From loadDevRoads.
 * @param {(message: object) => void} [options.onMessage] Receives each result of describeMessage.
 * @param {typeof systemClock} [options.clock]
 * @param {(durationMs: number) => Promise<void>} [options.waitForDuration] Paces the demo riders on `clock`.
 */
export const startDevServer = async ({
  port,
  roads,
  onMessage,
  clock = systemClock,
  waitForDuration = waitInRealTime,
}) => {
  const dependencies = {
    database: openDatabase(":memory:"),
    clock,
    secret: randomBytes(32).toString("hex"),
    logger: pino({ level: "warn" }),
    roadMap: roads.roadMap,
  };
  seedDemoData(dependencies);

  const messages = [];
  const { sent, ...senders } = createRecordingSenders((channel, message) => {
    messages.push({
      id: messages.length,
      at: clock.now(),
      ...describeMessage(services, channel, message),
    });
    onMessage?.(messages.at(-1));
  });
  // Its routes are added below, because they need the server's services and address.
  const devRouter = express.Router();
  const { services, listen, close } = createServer({
    ...dependencies,
    ...senders,
    socketClock: systemClock,
    middleware: [cors({ origin: LOOPBACK_ORIGIN, maxAge: 600 }), devRouter],
  });

  const url = `http://localhost:${await listen(port, LOOPBACK_HOST)}`;
  const server = { url, services, sent, clock, waitForDuration };
  const simulator = createRiderSimulator(server);
  devRouter.use(
    "/dev",
    createDevRoutes(server, { basemap: roads.basemap, messages, simulator }),
  );
  return { ...server, simulator, close };
};
