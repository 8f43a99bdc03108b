import { canTransition, isSlaMet } from "@labpalam/rules";
import { Refusal } from "../Refusal.js";
import { appendSearchTerms } from "./searchText.js";

const getStatusChanges = (order, status, at) => {
  if (status === "assigned") return { assignedAt: at };
  if (status === "picked_up") return { pickedUpAt: at };
  if (status === "delivered")
    return { deliveredAt: at, slaMet: Number(isSlaMet(at, order.deadlineAt)) };
  return { closedAt: at };
};

/** Each function takes an order record read in the current transaction, and returns the new record. */
export const createLifecycleService = ({
  clock,
  events,
  ledger,
  notifications,
  orders,
}) => {
  const notifyTransition = (order) => {
    if (order.status !== "cancelled")
      notifications.notifyUser(order.centerUserId, order.status, order);
    else if (order.riderId)
      notifications.notifyUser(order.riderUserId, "job_cancelled", order);
  };

  /**
   * The only function that changes an order's status. It checks the transition, then writes the
   * order with any further `changes`, its ledger `entry` and its notification.
   */
  const transitionOrder = (order, status, { entry, changes }) => {
    if (!canTransition(order.status, status)) {
      throw new Refusal(
        order.status === "picked_up" ? "already_picked_up" : "order_closed",
      );
    }
    const at = entry?.at ?? clock.now();
    // Emitted before order.changed, so that the new estimate exists when sockets are sent the order.
    events.emit("order.transitioned", { orderId: order.id, status });
    const savedOrder = orders.saveOrder(order, {
      status,
      ...getStatusChanges(order, status, at),
      ...changes,
    });
    if (entry)
      ledger.appendEntry(order.batchId, { ...entry, kind: status, at });
    notifyTransition(savedOrder);
    return savedOrder;
  };

  const assignRider = (order, rider) =>
    transitionOrder(order, "assigned", {
      changes: {
        riderId: rider.id,
        riderName: rider.name,
        riderPlate: rider.plate,
        searchText: appendSearchTerms(order.searchText, [rider.name]),
      },
    });

  /** Records that the bag of a cancelled or failed order left its center. */
  const flagDepartedBag = (order) => {
    if (order.receivedAt !== null)
      return orders.saveOrder(order, { bagStatus: "received" });
    notifications.notifyUser(order.centerUserId, "unaccounted", order);
    notifications.notifyUser(order.riderUserId, "unaccounted", order);
    return orders.saveOrder(order, { bagStatus: "unaccounted" });
  };

  /** `outcome` is "delivered", "returned" or "lost". */
  const settleBag = (order, outcome, entry) => {
    if (order.bagStatus === outcome) return order;
    const isRecovered = order.bagStatus === "lost" && outcome === "delivered";
    if (order.bagStatus !== "unaccounted" && !isRecovered)
      throw new Refusal("bag_not_unaccounted");
    ledger.appendEntry(order.batchId, { ...entry, kind: `bag_${outcome}` });
    return orders.saveOrder(order, { bagStatus: outcome });
  };

  const failOrder = (order, reason, entry) => {
    const failedOrder = transitionOrder(order, "failed", {
      entry: { ...entry, details: { ...entry.details, reason } },
      changes: { failureReason: reason },
    });
    if (entry.actor.id !== order.riderUserId)
      notifications.notifyUser(order.riderUserId, "job_failed", order);
    return order.status === "picked_up"
      ? flagDepartedBag(failedOrder)
      : failedOrder;
  };

  return {
    transitionOrder,
    assignRider,
    flagDepartedBag,
    settleBag,
    failOrder,
  };
};
