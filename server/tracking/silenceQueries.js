import { MINUTE_MS } from "@labpalam/rules";

const URGENT_SILENCE_LIMIT_MS = 5 * MINUTE_MS;
const SILENCE_LIMIT_MS = 15 * MINUTE_MS;

export const prepareSilenceQueries = (database) => ({
  listSilentOrders: database.prepare(`
    SELECT orders.id AS orderId, silenceAlertAt, max(lastFixAt, pickedUpAt) AS lastHeardAt
    FROM orders INDEXED BY openOrdersByNetwork JOIN riders ON riders.id = orders.riderId
    WHERE isOpen AND orders.networkId = @networkId AND status = 'picked_up' AND receivedAt IS NULL
      AND @now - lastHeardAt >= iif(priority = 'urgent', ${URGENT_SILENCE_LIMIT_MS}, ${SILENCE_LIMIT_MS})
    ORDER BY priorityRank, lastHeardAt`),
});
