import { isSlaMet } from "@labpalam/rules";
import { countRejected } from "../../orders/receiptService.js";

// In both lists, the first kind that the ledger has decides.
const STATUS_KINDS = ["delivered", "failed", "cancelled", "picked_up"];
const BAG_STATUS_BY_KIND = [
  ["bag_delivered", "delivered"],
  ["bag_returned", "returned"],
  ["lab_received", "received"],
  ["bag_lost", "lost"],
];
const RIDER_KINDS = ["picked_up", "delivered", "scan_refused", "bag_delivered"];

const provesDeparture = ({ kind, details }) =>
  kind === "picked_up" ||
  (details.step === "pickup" && details.reason === "order_closed");

/** Returns the values that an order record must have, given its ledger `entries`. */
const getExpectedColumns = (order, entries) => {
  const findEntry = (...kinds) =>
    entries.find((entry) => kinds.includes(entry.kind));
  const getTime = (...kinds) => findEntry(...kinds)?.at ?? null;
  const deliveredAt = getTime("delivered");
  const closedAt = getTime("cancelled", "failed");
  const hasDepartedBag = closedAt !== null && entries.some(provesDeparture);
  const [, bagStatus = "unaccounted"] =
    BAG_STATUS_BY_KIND.find(([kind]) => findEntry(kind)) ?? [];
  const riderEntry = findEntry(...RIDER_KINDS);
  // An assignment has no entry, so the ledger cannot distinguish these two statuses.
  const initialStatus = order.riderId === null ? "requested" : "assigned";
  return {
    status: STATUS_KINDS.find((kind) => findEntry(kind)) ?? initialStatus,
    pickedUpAt: getTime("picked_up"),
    deliveredAt,
    closedAt,
    slaMet: deliveredAt && Number(isSlaMet(deliveredAt, order.deadlineAt)),
    handoverAt: getTime("handover_confirmed"),
    receivedAt: getTime("lab_received"),
    rejectedCount: countRejected(
      findEntry("lab_received")?.details.lines ?? [],
    ),
    failureReason: findEntry("failed")?.details.reason ?? null,
    bagStatus: hasDepartedBag ? bagStatus : null,
    ...(riderEntry && {
      riderUserId: riderEntry.actorUserId,
      riderName: riderEntry.actorName,
    }),
  };
};

/** Returns a problem for each column of `order` that disagrees with its authentic `entries`. */
export const checkOrder = (order, entries) =>
  Object.entries(getExpectedColumns(order, entries))
    .filter(([column, expectedValue]) => order[column] !== expectedValue)
    .map(
      ([column, expectedValue]) =>
        `the order's ${column} is ${JSON.stringify(order[column])} but the ledger gives ${JSON.stringify(expectedValue)}`,
    );
