import { fileURLToPath } from "node:url";
import { Eta } from "eta";
import * as formatters from "../formatters.js";
import { t } from "../translator.js";

const eta = new Eta({
  views: fileURLToPath(new URL("../views/", import.meta.url)),
  cache: true,
  rmWhitespace: true,
  autoTrim: false,
});

export const isHtmxRequest = (request) => request.get("HX-Request") === "true";

export const renderView = (response, view, viewData) =>
  response.send(
    eta.render(view, {
      ...formatters,
      t,
      staffMember: response.req.staffMember,
      values: response.req.body,
      errors: {},
      ...viewData,
    }),
  );

/** Renders `<pageName>/page`, or only its self-updating `<pageName>/region` for an htmx request. */
export const renderLivePage = (response, pageName, viewData) =>
  renderView(
    response,
    `${pageName}/${isHtmxRequest(response.req) ? "region" : "page"}`,
    { pageName, ...viewData },
  );
