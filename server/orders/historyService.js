import { getPeriodRange } from "@labpalam/rules";
import { takePage } from "../db/pagination.js";
import { prepareHistoryQueries } from "./historyQueries.js";
import { normalizeSearchText } from "./searchText.js";

const formatCursor = ({ createdAt, number }) => `${createdAt}-${number}`;

/** Returns the exclusive upper bound of a page, as a (createdAt, number) key. */
const getUpperBound = (cursor, toDate) => {
  const endAt = toDate
    ? getPeriodRange("day", toDate).endAt
    : Number.MAX_SAFE_INTEGER;
  const [cursorAt, cursorNumber] = cursor?.split("-").map(Number) ?? [];
  return cursorAt < endAt
    ? { cursorAt, cursorNumber }
    : { cursorAt: endAt, cursorNumber: 0 };
};

export const createHistoryService = ({ database, orders }) => {
  const queries = prepareHistoryQueries(database);

  const listOrders = (
    user,
    { q = "", status = null, from, to, cursor, limit },
  ) => {
    // A rider must not be able to test guesses at a batch code by searching.
    const batchOrder =
      user.role === "center" ? orders.findOrderByBatchCode(q) : undefined;
    const statement =
      status === "open" ? queries[user.role].listOpen : queries[user.role].list;
    const keys = statement.all({
      ownerId: user.centerId ?? user.riderId,
      status,
      startAt: from ? getPeriodRange("day", from).startAt : 0,
      ...getUpperBound(cursor, to),
      searchText: normalizeSearchText(q),
      batchOrderNumber: batchOrder?.number ?? null,
      limit: limit + 1,
    });
    const { rows, nextCursor } = takePage(keys, limit, formatCursor);
    return {
      items: rows.map(({ number }) =>
        orders.getSummary(orders.findOrderByNumber(number), user.role),
      ),
      nextCursor,
    };
  };

  return { listOrders };
};
