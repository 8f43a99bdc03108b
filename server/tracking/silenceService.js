import { prepareSilenceQueries } from "./silenceQueries.js";

/** Detects riders who hold a bag and have stopped sending positions. */
export const createSilenceService = ({
  database,
  clock,
  runTransaction,
  networks,
  notifications,
  orders,
}) => {
  const queries = prepareSilenceQueries(database);

  /** Returns `{orderId, lastHeardAt, silenceAlertAt}` for each of the network's silent orders. */
  const listSilentOrders = (networkId) =>
    queries.listSilentOrders.all({ networkId, now: clock.now() });

  /** Alerts the center once for each period of silence. */
  const sendSilenceAlerts = () => {
    const unalertedOrders = networks
      .listNetworks()
      .flatMap((network) => listSilentOrders(network.id))
      .filter(
        ({ silenceAlertAt, lastHeardAt }) =>
          silenceAlertAt === null || silenceAlertAt <= lastHeardAt,
      );
    if (unalertedOrders.length === 0) return;
    runTransaction(() => {
      for (const { orderId } of unalertedOrders) {
        const order = orders.saveOrder(orders.findOrder(orderId), {
          silenceAlertAt: clock.now(),
        });
        notifications.notifyUser(order.centerUserId, "rider_silent", order);
      }
    });
  };

  return { listSilentOrders, sendSilenceAlerts };
};
