import express from "express";
import helmet from "helmet";
import { Refusal } from "../Refusal.js";
import { createApiRouter } from "./apiRouter.js";
import { createErrorHandler } from "./errorHandler.js";

export const createApp = ({
  routes,
  services,
  logger,
  middleware,
  trustProxy,
}) => {
  const app = express();
  app.set("trust proxy", trustProxy);
  app.set("etag", false);
  for (const handler of middleware) app.use(handler);
  app.use(helmet());
  app.get("/health", (_request, response) => response.json({ status: "ok" }));
  app.use("/api", createApiRouter(routes, services.sessions));
  app.use(() => {
    throw new Refusal("not_found");
  });
  app.use(createErrorHandler(logger));
  return app;
};
