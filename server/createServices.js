import { createAccountService } from "./accounts/accountService.js";
import { createCenterService } from "./accounts/centerService.js";
import { createRiderService } from "./accounts/riderService.js";
import { createSessionService } from "./accounts/sessionService.js";
import { createSignInCodeService } from "./accounts/signInCodeService.js";
import { createLedgerService } from "./custody/ledgerService.js";
import { createTransactions } from "./db/transactions.js";
import { createDispatchService } from "./dispatch/dispatchService.js";
import { createOfferService } from "./dispatch/offerService.js";
import { createNetworkService } from "./networks/networkService.js";
import { createPartnershipService } from "./networks/partnershipService.js";
import { createChannels } from "./notifications/channels.js";
import { createNotificationService } from "./notifications/notificationService.js";
import { createOutboxService } from "./notifications/outboxService.js";
import { createCenterActionService } from "./orders/centerActionService.js";
import { createCreationService } from "./orders/creationService.js";
import { createHistoryService } from "./orders/historyService.js";
import { createLifecycleService } from "./orders/lifecycleService.js";
import { createOrderService } from "./orders/orderService.js";
import { createReceiptService } from "./orders/receiptService.js";
import { createRiderActionService } from "./orders/riderActionService.js";
import { createStaffService } from "./portal/staff/staffService.js";
import { createReportService } from "./reports/reportService.js";
import { createRoutingService } from "./routing/routingService.js";
import { createEstimateService } from "./tracking/estimateService.js";
import { createPingRetentionService } from "./tracking/pingRetentionService.js";
import { createSilenceService } from "./tracking/silenceService.js";
import { createTrackingService } from "./tracking/trackingService.js";

// Each factory destructures what it needs from the dependencies and the services created before it.

/** The services that need only `{database, clock, logger}`. The operator's commands use them too. */
export const createDirectoryServices = (dependencies) => {
  const services = { ...dependencies, ...createTransactions(dependencies) };
  services.partnerships = createPartnershipService(services);
  services.networks = createNetworkService(services);
  services.sessions = createSessionService(services);
  services.accounts = createAccountService(services);
  services.centers = createCenterService(services);
  services.riders = createRiderService(services);
  services.staff = createStaffService(services);
  return services;
};

export const createServices = (dependencies) => {
  const services = createDirectoryServices(dependencies);
  services.ledger = createLedgerService(services);
  services.routing = createRoutingService(services);
  services.channels = createChannels(services);
  services.signInCodes = createSignInCodeService(services);
  services.outbox = createOutboxService(services);
  services.notifications = createNotificationService(services);

  services.orders = createOrderService(services);
  services.lifecycle = createLifecycleService(services);
  services.orderCreation = createCreationService(services);
  services.centerActions = createCenterActionService(services);
  services.riderActions = createRiderActionService(services);
  services.receipts = createReceiptService(services);
  services.history = createHistoryService(services);

  services.offers = createOfferService(services);
  services.dispatch = createDispatchService(services);
  services.estimates = createEstimateService(services);
  services.tracking = createTrackingService(services);
  services.silence = createSilenceService(services);
  services.pingRetention = createPingRetentionService(services);
  services.reports = createReportService(services);
  return services;
};
