import errors from "@labpalam/rules/locales/en/errors.json" with { type: "json" };
import validation from "@labpalam/rules/locales/en/validation.json" with { type: "json" };
import common from "./en/common.json" with { type: "json" };
import history from "./en/history.json" with { type: "json" };
import networks from "./en/networks.json" with { type: "json" };
import notifications from "./en/notifications.json" with { type: "json" };
import orders from "./en/orders.json" with { type: "json" };
import profile from "./en/profile.json" with { type: "json" };
import registration from "./en/registration.json" with { type: "json" };
import reports from "./en/reports.json" with { type: "json" };
import rider from "./en/rider.json" with { type: "json" };
import scanner from "./en/scanner.json" with { type: "json" };
import signIn from "./en/signIn.json" with { type: "json" };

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
