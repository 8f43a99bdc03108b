import helmet from "helmet";
import { Refusal } from "../../Refusal.js";

const SAFE_METHODS = ["GET", "HEAD"];

export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    // Helmet's defaults allow inline styles, and their upgrade-insecure-requests breaks plain HTTP.
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'"],
      imgSrc: ["'self'"],
      connectSrc: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // Under Helmet's default of no-referrer, browsers send "Origin: null" with a form post.
  referrerPolicy: { policy: "same-origin" },
});

/** Browsers send Sec-Fetch-Site only to HTTPS and loopback. Elsewhere, Origin must match Host. */
const isSameOrigin = (request) => {
  const fetchSite = request.get("Sec-Fetch-Site");
  if (fetchSite) return fetchSite === "same-origin";
  return request.get("Origin") === `${request.protocol}://${request.host}`;
};

/** CSRF protection. It also covers sign-in and sibling subdomains, which a SameSite cookie does not. */
export const requireSameOrigin = (request, _response, next) => {
  if (!SAFE_METHODS.includes(request.method) && !isSameOrigin(request))
    throw new Refusal("forbidden");
  next();
};
