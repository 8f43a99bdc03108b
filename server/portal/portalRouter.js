import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import cookieParser from "cookie-parser";
import express from "express";
import { createErrorLogger } from "../http/errorHandler.js";
import { Refusal } from "../Refusal.js";
import { createBoardRouter } from "./board/boardRouter.js";
import { createDeskRouter } from "./desk/deskRouter.js";
import { sendPortalError } from "./http/errorHandler.js";
import { parseForm } from "./http/forms.js";
import { requireSameOrigin, setSecurityHeaders } from "./http/security.js";
import { createAuthenticator, requireRole } from "./http/session.js";
import { createRiderRouter } from "./riders/riderRouter.js";
import { createSignInRouter } from "./signIn/signInRouter.js";

const PUBLIC_DIRECTORY = fileURLToPath(new URL("./public/", import.meta.url));
const HTMX_PATH = createRequire(import.meta.url).resolve(
  "htmx.org/dist/htmx.min.js",
);
const HOME_PATHS = { coordinator: "/portal/board", desk: "/portal/desk" };

// Replaces the app's default of no-store, so that browsers keep an asset and revalidate it.
const allowCaching = (_request, response, next) => {
  response.set("Cache-Control", "no-cache");
  next();
};

// Without `dotfiles`, sendFile refuses an installation below a dot-directory.
const sendHtmx = (_request, response) =>
  response.sendFile(HTMX_PATH, { dotfiles: "allow" });

const redirectHome = (request, response) =>
  response.redirect(HOME_PATHS[request.staffMember?.role] ?? "/portal/sign-in");

/** The hospital portal. Mount it at /portal. */
export const createPortalRouter = (services, limits) =>
  express
    .Router()
    .use(setSecurityHeaders)
    .use("/assets", allowCaching, express.static(PUBLIC_DIRECTORY))
    .get("/assets/htmx.js", sendHtmx)
    .use(requireSameOrigin, cookieParser(), parseForm)
    .use(createAuthenticator(services.staff))
    .get("/", redirectHome)
    .use(createSignInRouter(services, limits))
    .use("/board", requireRole("coordinator"), createBoardRouter(services))
    .use("/riders", requireRole("coordinator"), createRiderRouter(services))
    .use("/desk", requireRole("desk"), createDeskRouter(services))
    .use(() => {
      throw new Refusal("not_found");
    })
    .use(createErrorLogger(services.logger), sendPortalError);
