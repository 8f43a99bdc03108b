import { Refusal } from "../../Refusal.js";

export const SESSION_COOKIE_NAME = "portalSession";

const getCookieOptions = (request) => ({
  httpOnly: true,
  sameSite: "lax",
  path: "/portal",
  // Origin gives the browser's scheme even when a TLS proxy is missing from TRUST_PROXY.
  secure: request.secure || request.get("Origin")?.startsWith("https:"),
});

// cookie-parser returns an object for a value that starts with "j:".
export const getSessionToken = (request) => {
  const token = request.cookies[SESSION_COOKIE_NAME];
  return typeof token === "string" ? token : "";
};

export const setSessionCookie = (request, response, token) =>
  response.cookie(SESSION_COOKIE_NAME, token, getCookieOptions(request));

export const clearSessionCookie = (request, response) =>
  response.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(request));

/** Sets `request.staffMember`, which is undefined without a valid session. */
export const createAuthenticator = (staff) => (request, _response, next) => {
  request.staffMember = staff.authenticateToken(getSessionToken(request));
  next();
};

export const requireRole = (role) => (request, _response, next) => {
  if (!request.staffMember) throw new Refusal("unauthenticated");
  if (request.staffMember.role !== role) throw new Refusal("forbidden");
  next();
};
