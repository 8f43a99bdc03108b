import { DAY_MS } from "@labpalam/rules";
import { PAGE_SIZE } from "../listQuery.js";
import { getOrderRow } from "../orderRow.js";
import { prepareIncomingQueries } from "./incomingQueries.js";

// Bounds the list for a hospital that starts using the desk late. An older bag can still be scanned.
const ARRIVED_WINDOW_MS = 7 * DAY_MS;

export const createIncomingService = ({ database, clock, orders }) => {
  const queries = prepareIncomingQueries(database);

  /** The hospital's bags that have no receipt, urgent first: those that arrived, then those expected. */
  const getIncomingBags = ({ networkId, hospitalId }) => {
    const now = clock.now();
    const groups = Object.entries(queries).map(([name, query]) => {
      const items = query.all({
        networkId,
        hospitalId,
        arrivedAfter: now - ARRIVED_WINDOW_MS,
      });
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
