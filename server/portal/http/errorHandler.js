import { describeError } from "../../http/errorHandler.js";
import { t } from "../translator.js";
import { isHtmxRequest, renderView } from "./renderView.js";

/** An htmx request gets plain text, which the page shows without replacing any of its content. */
export const sendPortalError = (error, request, response, _next) => {
  const { status, message } = describeError(error, t);
  response.status(status);
  if (isHtmxRequest(request)) response.type("text").send(message);
  else if (status === 401) response.redirect(303, "/portal/sign-in");
  else renderView(response, "error", { message });
};
