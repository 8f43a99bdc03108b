import { createReceiptSchema } from "@labpalam/rules";
import { Refusal } from "../Refusal.js";

// A bag that was recorded as lost can still reach the lab.
const UNLOCATED_BAG_STATUSES = ["unaccounted", "lost"];

export const countRejected = (receiptLines) =>
  receiptLines.reduce((total, line) => total + line.rejectedCount, 0);

/** The lab's receipt of a bag. The batch code is required as evidence that the desk holds the bag. */
export const createReceiptService = ({
  clock,
  runTransaction,
  ledger,
  notifications,
  orders,
}) => {
  /** Another hospital's bag is refused exactly like an unknown code. */
  const getReceivableOrder = (hospitalId, batchCode) => {
    const order = orders.findOrderByBatchCode(batchCode);
    if (!order || order.hospitalId !== hospitalId)
      throw new Refusal("unknown_bag");
    const details = { orderNumber: order.number };
    if (order.receivedAt !== null)
      throw new Refusal("already_received", { details });
    // No scan is required, because an offline rider's scans can arrive after the bag does.
    if (order.riderId === null || order.bagStatus === "returned")
      throw new Refusal("bag_not_expected", { details });
    return order;
  };

  /**
   * Records the receipt and notifies the center. Returns the new order record.
   *
   * @param {{id: string, name: string, hospitalId: string}} staffMember
   * @param {string} batchCode
   * @param {object} input Validated by createReceiptSchema.
   */
  const recordReceipt = (staffMember, batchCode, input) =>
    runTransaction(() => {
      const order = getReceivableOrder(staffMember.hospitalId, batchCode);
      const receipt = createReceiptSchema(orders.listLines(order.id)).parse(
        input,
      );
      const receivedOrder = orders.saveOrder(order, {
        receivedAt: clock.now(),
        rejectedCount: countRejected(receipt.lines),
        bagStatus: UNLOCATED_BAG_STATUSES.includes(order.bagStatus)
          ? "received"
          : order.bagStatus,
      });
      ledger.appendEntry(order.batchId, {
        kind: "lab_received",
        actor: staffMember,
        at: receivedOrder.receivedAt,
        details: receipt,
      });
      notifications.notifyUser(
        order.centerUserId,
        receivedOrder.rejectedCount > 0 ? "sample_rejected" : "received",
        receivedOrder,
      );
      return receivedOrder;
    });

  return { getReceivableOrder, recordReceipt };
};
