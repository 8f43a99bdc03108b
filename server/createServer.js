import { once } from "node:events";
import { createRoutes } from "./createRoutes.js";
import { createServices } from "./createServices.js";
import { GUARD_LIMITS } from "./guardLimits.js";
import { createApp } from "./http/createApp.js";
import { closeHttpServer, createHttpServer } from "./http/httpServer.js";
import { createOpenApiRoute } from "./http/openApi.js";
import { publishEvents } from "./realtime/publishEvents.js";
import { createSocketServer } from "./realtime/socketServer.js";
import { startScheduledJobs } from "./scheduledJobs.js";

/**
 * Builds the server from what its entry point passes in. The caller owns and closes `database`.
 *
 * @param {object} dependencies
 * @param {import("better-sqlite3").Database} dependencies.database
 * @param {typeof import("./clock.js").systemClock} dependencies.clock
 * @param {typeof import("./clock.js").systemClock} [dependencies.socketClock] Times socket
 *   authentication and heartbeats, so that `clock` can be moved without dropping connections.
 * @param {string} dependencies.secret Keys the sign-in codes and the custody ledger.
 * @param {import("pino").Logger} dependencies.logger
 * @param {import("./notifications/channels.js").Mailer} dependencies.mailer
 * @param {import("./notifications/channels.js").SmsSender | null} dependencies.smsSender
 * @param {import("./notifications/channels.js").NotificationSender | null} dependencies.notificationSender
 * @param {object | null} dependencies.roadMap
 * @param {import("express").Handler[]} [dependencies.middleware] Mounted before every route.
 * @param {boolean | number | string} [dependencies.trustProxy] Express's "trust proxy" setting.
 * @param {typeof GUARD_LIMITS} [dependencies.limits]
 */
export const createServer = (dependencies) => {
  const {
    clock,
    socketClock = clock,
    logger,
    middleware = [],
    trustProxy = false,
    limits = GUARD_LIMITS,
  } = dependencies;
  const services = createServices(dependencies);
  const apiRoutes = createRoutes(services);
  const routes = [...apiRoutes, createOpenApiRoute(apiRoutes)];
  const httpServer = createHttpServer(
    createApp({ routes, services, logger, middleware, trustProxy, limits }),
    limits,
  );
  const socketServer = createSocketServer({
    httpServer,
    clock: socketClock,
    logger,
    sessions: services.sessions,
    limits,
  });
  publishEvents(services, socketServer);
  const stopScheduledJobs = startScheduledJobs(services);

  /** Resolves to the bound port. */
  const listen = async (port, host) => {
    await once(httpServer.listen(port, host), "listening");
    return httpServer.address().port;
  };

  /** Requests in flight get `gracePeriodMs` to finish. */
  const close = async ({ gracePeriodMs = 0 } = {}) => {
    stopScheduledJobs();
    services.outbox.stopSending();
    socketServer.close();
    await closeHttpServer(httpServer, gracePeriodMs);
  };

  return { services, routes, listen, close };
};
