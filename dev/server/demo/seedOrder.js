import { randomUUID } from "node:crypto";
import { MINUTE_MS, orderSchema, SECOND_MS } from "@labpalam/rules";
import {
  getHospitalPoint,
  getPickupPoint,
} from "../../../server/orders/orderRecord.js";

const ACCEPT_DELAY_MS = 25 * SECOND_MS;
const RECEIPT_DELAY_MS = 6 * MINUTE_MS;
const FAILURE_REASON = "Flat tyre on the way to the center";
const REJECTED_LINE = {
  outcome: "rejected",
  rejectedCount: 1,
  reason: "leaked",
};

/** The rider is on duty only for this offer, so the dispatcher has no other choice. */
const createAssignedOrder = (services, plan, { center, rider, hospital }) => {
  const { clock, offers, orderCreation, riders, runTransaction, tracking } =
    services;
  clock.setTime(plan.createdAt);
  riders.setDuty(rider.id, true);
  const ping = {
    sentAt: clock.now(),
    fixes: [{ lat: center.lat, lng: center.lng, at: clock.now() }],
  };
  runTransaction(() => tracking.applyPing(rider.id, ping, clock.now()));
  const draft = orderSchema.parse({
    ...plan.draft,
    requestId: randomUUID(),
    hospitalId: hospital.id,
  });
  const order = orderCreation.createOrder(center.id, draft);

  clock.setTime(plan.createdAt + ACCEPT_DELAY_MS);
  offers.acceptOffer(rider.id, offers.findLiveOffer(rider.id).id);
  riders.setDuty(rider.id, false);
  return order;
};

/**
 * Takes one order through the real services, moving `services.clock` to the time of each step.
 *
 * @param {import("./orderPlans.js").OrderPlan} plan
 * @param {{center: object, rider: object, hospital: object}} records `hospital` has a `deskMember`.
 */
export const seedOrder = (services, plan, records) => {
  const {
    centerActions,
    clock,
    orders,
    receipts,
    riderActions,
    routing,
    runTransaction,
  } = services;
  const order = createAssignedOrder(services, plan, records);
  const from = getPickupPoint(order);
  const to = getHospitalPoint(order);
  const applyAction = (action, body) =>
    runTransaction(() =>
      action(orders.findOrder(order.id), { requestId: randomUUID(), ...body }),
    );
  const scanBatch = (step, position) =>
    applyAction(riderActions.recordScan, {
      step,
      code: order.batchCode,
      typed: false,
      ...position,
    });

  clock.setTime(plan.createdAt + plan.pickupMinutes * MINUTE_MS);
  if (plan.outcome === "cancelled")
    return applyAction(centerActions.cancelOrder);
  if (plan.outcome === "failed")
    return applyAction(riderActions.failJob, { reason: FAILURE_REASON });
  scanBatch("pickup", from);

  const tripMs = plan.tripMinutes
    ? plan.tripMinutes * MINUTE_MS
    : routing.findRoute({ from, to, vehicle: plan.rider.vehicle }).seconds *
      SECOND_MS;
  clock.setTime(clock.now() + tripMs);
  scanBatch("delivery", to);
  if (plan.rating)
    applyAction(centerActions.rateOrder, { rating: plan.rating });
  if (plan.outcome === "delivered") return;

  clock.setTime(clock.now() + RECEIPT_DELAY_MS);
  const lines = plan.draft.lines.map(() => ({ outcome: "accepted" }));
  if (plan.outcome === "rejected") lines[0] = REJECTED_LINE;
  receipts.recordReceipt(records.hospital.deskMember, order.batchCode, {
    lines,
  });
};
