import errors from "@labpalam/rules/locales/ta/errors.json" with { type: "json" };
import validation from "@labpalam/rules/locales/ta/validation.json" with { type: "json" };
import common from "./ta/common.json" with { type: "json" };
import history from "./ta/history.json" with { type: "json" };
import networks from "./ta/networks.json" with { type: "json" };
import notifications from "./ta/notifications.json" with { type: "json" };
import orders from "./ta/orders.json" with { type: "json" };
import profile from "./ta/profile.json" with { type: "json" };
import registration from "./ta/registration.json" with { type: "json" };
import reports from "./ta/reports.json" with { type: "json" };
import rider from "./ta/rider.json" with { type: "json" };
import scanner from "./ta/scanner.json" with { type: "json" };
import signIn from "./ta/signIn.json" with { type: "json" };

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
