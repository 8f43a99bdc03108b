import compression from "compression";
import express from "express";
import { Refusal } from "../Refusal.js";
import { createAccountLimiter, createAddressLimiter } from "./rateLimiters.js";
import { getRequestLanguage } from "./requestLanguage.js";
import { logFailuresOnly } from "./requestLogger.js";

/**
 * @typedef {object} Route
 * @property {"get"|"post"|"put"|"patch"|"delete"} method
 * @property {string} path Relative to /api.
 * @property {string} summary
 * @property {"public"|"signedIn"|"registered"|"center"|"rider"} access
 * @property {import("zod").ZodType} [body]
 * @property {import("zod").ZodType} [query]
 * @property {boolean} [isHighFrequency] Its replies are not compressed, and only its failures are logged.
 * @property {(input: {user, params, body, query, language, response}) => unknown} handle Returns
 *   the JSON reply, or undefined for 204. A streaming route writes to `response` itself.
 */

const hasAccess = (user, access) =>
  access === "signedIn" ||
  access === user.role ||
  (access === "registered" && user.role !== null);

const createAuthorizer = (access, sessions) => (request, _response, next) => {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  request.user = token && sessions.authenticateToken(token);
  if (!request.user) throw new Refusal("unauthenticated");
  if (!hasAccess(request.user, access)) throw new Refusal("forbidden");
  next();
};

const omitEmptyValues = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));

const createHandler = (route) => async (request, response) => {
  const reply = await route.handle({
    user: request.user,
    params: request.params,
    body: route.body?.parse(request.body ?? {}),
    query: route.query?.parse(omitEmptyValues(request.query)),
    // A getter, so that only the routes that use it pay for parsing the header.
    get language() {
      return getRequestLanguage(request);
    },
    response,
  });
  if (response.headersSent) return;
  if (reply === undefined) response.status(204).end();
  else response.json(reply);
};

/** @param {{routes: Route[], sessions, limits}} options */
export const createApiRouter = ({ routes, sessions, limits }) => {
  const router = express.Router();
  const compressReply = compression();
  const parseJsonBody = express.json({ limit: limits.maxBodyBytes });
  const limitByAccount = createAccountLimiter(limits.requestsPerAccount);
  // The token is checked after the body arrives, so that a slow request cannot outlive its session.
  const createMiddleware = (access) =>
    access === "public"
      ? [createAddressLimiter(limits.publicRequestsPerAddress), parseJsonBody]
      : [parseJsonBody, createAuthorizer(access, sessions), limitByAccount];

  for (const route of routes) {
    router[route.method](
      route.path,
      route.isHighFrequency ? logFailuresOnly : compressReply,
      createMiddleware(route.access),
      createHandler(route),
    );
  }
  return router;
};
