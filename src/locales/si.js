import errors from "@labpalam/rules/locales/si/errors.json" with { type: "json" };
import validation from "@labpalam/rules/locales/si/validation.json" with { type: "json" };
import common from "./si/common.json" with { type: "json" };
import history from "./si/history.json" with { type: "json" };
import networks from "./si/networks.json" with { type: "json" };
import notifications from "./si/notifications.json" with { type: "json" };
import orders from "./si/orders.json" with { type: "json" };
import profile from "./si/profile.json" with { type: "json" };
import registration from "./si/registration.json" with { type: "json" };
import reports from "./si/reports.json" with { type: "json" };
import rider from "./si/rider.json" with { type: "json" };
import scanner from "./si/scanner.json" with { type: "json" };
import signIn from "./si/signIn.json" with { type: "json" };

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
