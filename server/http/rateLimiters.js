import { SECOND_MS } from "@labpalam/rules";
import { rateLimit } from "express-rate-limit";
import { Refusal } from "../Refusal.js";

const refuseRequest = (request, response, next) => {
  const remainingMs = request.rateLimit.resetTime - Date.now();
  response.set("Retry-After", Math.max(1, Math.ceil(remainingMs / SECOND_MS)));
  next(new Refusal("rate_limited"));
};

const SHARED_OPTIONS = {
  handler: refuseRequest,
  // Quota headers on every ping would cost riders mobile data.
  legacyHeaders: false,
  // These checks print to the console, outside the log, when a client sends a forwarding header.
  validate: false,
};

/** `quota` is `{limit, windowMs}`. */
export const createAddressLimiter = (quota) =>
  rateLimit({ ...SHARED_OPTIONS, ...quota });

/** Mount after authentication. All of an account's tokens share the quota. */
export const createAccountLimiter = (quota) =>
  rateLimit({
    ...SHARED_OPTIONS,
    ...quota,
    keyGenerator: (request) => request.user.id,
  });
