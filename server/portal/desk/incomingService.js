import { DAY_MS } from "@labpalam/rules";
import { PAGE_SIZE } from "../listQuery.js";
import { getOrderRow } from "../orderRow.js";

// Bounds the list for a hospital that starts using the desk late. An older bag can still be scanned.
const ARRIVED_WINDOW_MS = 7 * DAY_MS;

export const createIncomingService = ({ database, clock, orders }) => {
  const queries = {
    arrived: database.prepare(`
      SELECT id FROM orders INDEXED BY ordersAwaitingReceipt
      WHERE receivedAt IS NULL AND 'delivered' IN (status, bagStatus) AND hospitalId = @hospitalId
        AND reportAt > @now - ${ARRIVED_WINDOW_MS}
      ORDER BY priorityRank, reportAt DESC`),
    expected: database.prepare(`
      SELECT id FROM orders INDEXED BY openOrdersByNetwork
      WHERE isOpen AND networkId = @networkId AND hospitalId = @hospitalId AND receivedAt IS NULL
      ORDER BY priorityRank, expectedDeliveryAt NULLS LAST, number`),
  };

  /** The hospital's bags that have no receipt, urgent first: those that arrived, then those expected. */
  const getIncomingBags = ({ networkId, hospitalId }) => {
    const now = clock.now();
    const groups = Object.entries(queries).map(([name, query]) => {
      const items = query.all({ networkId, hospitalId, now });
      return {
        name,
        totalCount: items.length,
        rows: items
          .slice(0, PAGE_SIZE)
          .map(({ id }) => getOrderRow(orders, id)),
      };
    });
    return { now, groups };
  };

  return { getIncomingBags };
};
