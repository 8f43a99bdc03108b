import { MINUTE_MS } from "@labpalam/rules";

const URGENT_SILENCE_LIMIT_MS = 5 * MINUTE_MS;
const SILENCE_LIMIT_MS = 15 * MINUTE_MS;

/** Detects riders who hold a bag and have stopped sending positions. */
export const createSilenceService = ({
  database,
  clock,
  runTransaction,
  networks,
  notifications,
  orders,
}) => {
  const selectSilentOrders = database.prepare(`
    SELECT orders.id AS orderId, silenceAlertAt, max(lastFixAt, pickedUpAt) AS lastHeardAt
    FROM orders INDEXED BY openOrdersByNetwork JOIN riders ON riders.id = orders.riderId
    WHERE isOpen AND orders.networkId = @networkId AND status = 'picked_up' AND receivedAt IS NULL
      AND @now - lastHeardAt >= iif(priority = 'urgent', ${URGENT_SILENCE_LIMIT_MS}, ${SILENCE_LIMIT_MS})
    ORDER BY priorityRank, lastHeardAt`);

  /** Returns `{orderId, lastHeardAt, silenceAlertAt}` for each of the network's silent orders. */
  const listSilentOrders = (networkId) =>
    selectSilentOrders.all({ networkId, now: clock.now() });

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
