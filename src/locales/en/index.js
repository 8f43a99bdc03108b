import errors from "@labpalam/rules/locales/en/errors.json" with { type: "json" };
import validation from "@labpalam/rules/locales/en/validation.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import history from "./history.json" with { type: "json" };
import networks from "./networks.json" with { type: "json" };
import notifications from "./notifications.json" with { type: "json" };
import orders from "./orders.json" with { type: "json" };
import profile from "./profile.json" with { type: "json" };
import registration from "./registration.json" with { type: "json" };
import reports from "./reports.json" with { type: "json" };
import rider from "./rider.json" with { type: "json" };
import scanner from "./scanner.json" with { type: "json" };
import signIn from "./signIn.json" with { type: "json" };

export default {
  common,
  errors,
  history,
  networks,
  notifications,
  orders,
  profile,
  registration,
  reports,
  rider,
  scanner,
  signIn,
  validation,
};
