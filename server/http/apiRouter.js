import express from "express";
import { Refusal } from "../Refusal.js";
import { getRequestLanguage } from "./requestLanguage.js";

const MAX_BODY_SIZE = "256kb";

/**
 * @typedef {object} Route
 * @property {"get"|"post"|"put"|"patch"|"delete"} method
 * @property {string} path Relative to /api.
 * @property {string} summary
 * @property {"public"|"signedIn"|"registered"|"center"|"rider"} access
 * @property {import("zod").ZodType} [body]
 * @property {import("zod").ZodType} [query]
 * @property {(input: {user, params, body, query, language, response}) => unknown} handle Returns
 *   the JSON reply, or undefined for 204. A streaming route writes to `response` itself.
 */

const hasAccess = (user, access) =>
  access === "signedIn" ||
  access === user.role ||
  (access === "registered" && user.role !== null);

const createAuthorizer = (access, sessions) => (request, _response, next) => {
  if (access === "public") return next();
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  request.user = token && sessions.authenticate(token);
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
    language: getRequestLanguage(request),
    response,
  });
  if (response.headersSent) return;
  if (reply === undefined) response.status(204).end();
  else response.json(reply);
};

/** @param {Route[]} routes */
export const createApiRouter = (routes, sessions) => {
  const router = express.Router();
  const parseJsonBody = express.json({ limit: MAX_BODY_SIZE });
  for (const route of routes) {
    router[route.method](
      route.path,
      createAuthorizer(route.access, sessions),
      parseJsonBody,
      createHandler(route),
    );
  }
  return router;
};
