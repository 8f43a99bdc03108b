import { createAccountRoutes } from "./accounts/accountRoutes.js";
import { createSignInRoutes } from "./accounts/signInRoutes.js";
import { createOfferRoutes } from "./dispatch/offerRoutes.js";
import { createNetworkRoutes } from "./networks/networkRoutes.js";
import { createNotificationRoutes } from "./notifications/notificationRoutes.js";
import { createOrderRoutes } from "./orders/orderRoutes.js";
import { createReportRoutes } from "./reports/reportRoutes.js";
import { createTrackingRoutes } from "./tracking/trackingRoutes.js";

/** Every route under /api. Express matches in order, so pings, the most frequent call, come first. */
export const createRoutes = (services) => [
  ...createTrackingRoutes(services),
  ...createOfferRoutes(services),
  ...createOrderRoutes(services),
  ...createSignInRoutes(services),
  ...createAccountRoutes(services),
  ...createNetworkRoutes(services),
  ...createNotificationRoutes(services),
  ...createReportRoutes(services),
];
