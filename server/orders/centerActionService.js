import { Refusal } from "../Refusal.js";
import { getCenterActor } from "./orderRecord.js";

/** What a center can do to its order. Each function takes a record read in the current transaction. */
export const createCenterActionService = ({
  clock,
  ledger,
  lifecycle,
  orders,
  riders,
}) => ({
  cancelOrder(order) {
    if (order.status === "cancelled") return;
    lifecycle.transitionOrder(order, "cancelled", {
      entry: { actor: getCenterActor(order) },
    });
  },

  confirmHandover(order) {
    if (order.handoverAt !== null) return;
    if (!order.isTracked)
      throw new Refusal(
        order.status === "requested" ? "no_rider_assigned" : "order_closed",
      );
    const { handoverAt } = orders.saveOrder(order, { handoverAt: clock.now() });
    ledger.appendEntry(order.batchId, {
      kind: "handover_confirmed",
      actor: getCenterActor(order),
      at: handoverAt,
    });
  },

  rateOrder(order, { rating }) {
    if (order.status !== "delivered") throw new Refusal("not_delivered");
    if (order.rating !== null) throw new Refusal("already_rated");
    orders.saveOrder(order, { rating });
    riders.recomputeRating(order.riderId);
  },

  recordBagReturn(order, { note }) {
    lifecycle.settleBag(order, "returned", {
      actor: getCenterActor(order),
      details: { note: note || null },
    });
  },
});
