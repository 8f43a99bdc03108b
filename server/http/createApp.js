import compression from "compression";
import express from "express";
import { getSchemaVersion } from "../db/migrate.js";
import { createPortalRouter } from "../portal/portalRouter.js";
import { Refusal } from "../Refusal.js";
import { createApiRouter } from "./apiRouter.js";
import { createErrorLogger, sendJsonError } from "./errorHandler.js";
import { createRequestLogger } from "./requestLogger.js";

/** Each header adds mobile data to every ping, so only the portal sets the browser security headers. */
const setDefaultHeaders = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("X-Content-Type-Options", "nosniff");
  next();
};

export const createApp = ({
  routes,
  services,
  logger,
  middleware,
  trustProxy,
  limits,
}) => {
  const app = express();
  const logRequest = createRequestLogger(logger);
  app.set("trust proxy", trustProxy);
  app.disable("etag");
  app.disable("x-powered-by");
  app.use(...middleware, setDefaultHeaders);
  app.use(
    "/api",
    logRequest,
    createApiRouter({ routes, sessions: services.sessions, limits }),
  );
  app.use(
    "/portal",
    logRequest,
    compression(),
    createPortalRouter(services, limits),
  );
  app.get("/health", (_request, response) =>
    response.json({
      status: "ok",
      schemaVersion: getSchemaVersion(services.database),
    }),
  );
  app.use(() => {
    throw new Refusal("not_found");
  });
  app.use(createErrorLogger(logger), sendJsonError);
  return app;
};
