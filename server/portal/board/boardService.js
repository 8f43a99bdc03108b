import { normalizeSearchText } from "../../orders/searchText.js";
import { getPageRange } from "../listQuery.js";
import { getOrderRow } from "../orderRow.js";
import { prepareBoardQueries } from "./boardQueries.js";

/** The exceptions by severity, then every live order. */
export const BOARD_SECTIONS = [
  "unaccounted",
  "silent",
  "noRider",
  "late",
  "live",
];
const OVERVIEW_ROW_COUNT = 5;

export const createBoardService = ({ database, clock, orders, silence }) => {
  const queries = prepareBoardQueries(database);

  const listSectionItems = (sectionName, filter) =>
    sectionName === "silent"
      ? silence.listSilentOrders(filter.networkId)
      : queries[sectionName].all(filter);

  /**
   * Returns every section's count. Without `query.section`, each also has its first rows. With it,
   * only that section has rows, one page of them. `query.q` filters the live section.
   */
  const getBoard = (networkId, query) => {
    const now = clock.now();
    const filter = { networkId, now, searchText: normalizeSearchText(query.q) };
    const sections = BOARD_SECTIONS.map((name) => {
      const items = listSectionItems(name, filter);
      const range = query.section
        ? getPageRange(query.page, items.length)
        : getPageRange(1, items.length, OVERVIEW_ROW_COUNT);
      const isShown = !query.section || query.section === name;
      const shownItems = isShown
        ? items.slice(range.offset, range.offset + range.limit)
        : [];
      const rows = shownItems.map(({ orderId, lastHeardAt }) => ({
        ...getOrderRow(orders, orderId),
        lastHeardAt,
      }));
      return { name, range, rows };
    });
    return { now, sections };
  };

  return { getBoard };
};
