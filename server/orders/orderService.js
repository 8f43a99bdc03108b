import { normalizeBatchCode } from "@labpalam/rules";
import { Refusal } from "../Refusal.js";
import { prepareOrderQueries } from "./orderQueries.js";
import { serializeLedger, serializeOrder } from "./serializeOrder.js";

const isVisibleTo = (user, order) =>
  order.centerUserId === user.id || order.riderUserId === user.id;

/** Reads and saves order records. Status changes go through the lifecycle service. */
export const createOrderService = ({ database, events, ledger }) => {
  const queries = prepareOrderQueries(database);

  const findOrder = (orderId) => queries.findById.get(orderId);
  const findOrderByNumber = (orderNumber) =>
    queries.findByNumber.get(orderNumber);
  const findOrderByBatchCode = (code) =>
    queries.findByBatchCode.get(normalizeBatchCode(code));

  /** Another user's order is refused exactly like a missing one. */
  const getOwnOrder = (user, orderId) => {
    const order = findOrder(orderId);
    if (!order || !isVisibleTo(user, order)) throw new Refusal("not_found");
    return order;
  };

  const listLines = (orderId) =>
    queries.listLines.all(orderId).map((line) => ({
      ...line,
      tempSensitive: Boolean(line.tempSensitive),
      barcodes: JSON.parse(line.barcodes),
    }));

  /** The API's order as `role` sees it, without its ledger. */
  const getSummary = (order, role) =>
    serializeOrder(order, listLines(order.id), role);

  const getDetail = (order, role) => ({
    ...getSummary(order, role),
    ...serializeLedger(ledger.listEntries(order.batchId)),
  });

  /** Applies `changes` to a record read in the current transaction, and returns the new record. */
  const saveOrder = (order, changes) => {
    if (queries.update.run({ ...order, ...changes }).changes === 0) {
      throw new Error(
        `Order ${order.number} changed after revision ${order.revision} was read`,
      );
    }
    // An estimate is for one status: etaMinutes is to the center before pickup and to the hospital after.
    if (changes.status) queries.clearEstimate.run(order.id);
    events.emit("order.changed", { orderId: order.id });
    return findOrder(order.id);
  };

  return {
    findOrder,
    findOrderByNumber,
    findOrderByBatchCode,
    getOwnOrder,
    listLines,
    getSummary,
    getDetail,
    saveOrder,
  };
};
