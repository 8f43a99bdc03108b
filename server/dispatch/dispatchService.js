import { MINUTE_MS } from "@labpalam/rules";
import { prepareDispatchQueries } from "./dispatchQueries.js";
import { createRiderSearch } from "./riderSearch.js";

const NO_RIDER_ALERT_DELAY_MS = 10 * MINUTE_MS;
const QUEUE_START = { priorityRank: -1, createdAt: 0, number: 0 };

/** Matches waiting orders with riders. All its state is in the database, so a restart loses none. */
export const createDispatchService = ({
  database,
  clock,
  runTransaction,
  events,
  networks,
  notifications,
  offers,
  orders,
  riders,
}) => {
  const queries = prepareDispatchQueries(database);
  const riderSearch = createRiderSearch({ database, clock });

  /** Offers the network's waiting orders, most urgent and then oldest first, until riders or orders run out. */
  const dispatchNetwork = (networkId) => {
    const findNextOrder = (position) =>
      riderSearch.hasEligibleRider(networkId)
        ? queries.findNextUnoffered.get(position)
        : undefined;
    const firstOrder = findNextOrder({ networkId, ...QUEUE_START });
    if (!firstOrder) return;
    runTransaction(() => {
      for (let order = firstOrder; order; order = findNextOrder(order)) {
        const riderId = riderSearch.findNextRiderId(order);
        if (riderId) offers.createOffer(order.id, riderId);
      }
    });
  };

  const sendNoRiderAlerts = () => {
    const orderIds = queries.listUnalertedOrderIds.all(
      clock.now() - NO_RIDER_ALERT_DELAY_MS,
    );
    if (orderIds.length === 0) return;
    runTransaction(() => {
      for (const orderId of orderIds) {
        const order = orders.saveOrder(orders.findOrder(orderId), {
          noRiderAlertAt: clock.now(),
        });
        notifications.notifyUser(order.centerUserId, "no_rider", order);
      }
    });
  };

  /** Handles what only time changes: offer expiry, due retries and the no-rider alert. */
  const processDeadlines = () => {
    offers.expireOverdueOffers();
    // The operator's commands run in another process, so their suspensions emit no event here.
    offers.withdrawIneligibleOffers();
    for (const network of networks.listNetworks()) dispatchNetwork(network.id);
    sendNoRiderAlerts();
  };

  for (const eventName of [
    "order.created",
    "offer.accepted",
    "offer.released",
    "rider.located",
  ]) {
    events.on(eventName, ({ networkId }) => dispatchNetwork(networkId));
  }
  events.on("order.transitioned", ({ orderId, status }) => {
    if (status === "cancelled") offers.withdrawOrderOffer(orderId);
  });
  events.on("rider.changed", ({ riderId }) => {
    offers.withdrawIneligibleOffers();
    dispatchNetwork(riders.findRider(riderId).networkId);
  });
  events.on("rider.deleted", offers.withdrawIneligibleOffers);

  return { processDeadlines };
};
