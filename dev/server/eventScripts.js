import { randomUUID } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@labpalam/rules";
import { toIsoTime } from "../../server/clock.js";
import { serializeOffer } from "../../server/dispatch/serializeOffer.js";
import { getPickupPoint } from "../../server/orders/orderRecord.js";
import { samplePolyline } from "./samplePolyline.js";
import { getStartPosition } from "./simulatedRider.js";

// A script is a list of `{type, data, durationMs}`: a realtime event and the pause that follows it.

const POSITIONS_PER_LEG = 8;
const SCRIPTED_OFFER_MS = 8 * SECOND_MS;

const createStep = (type, data, durationMs = SECOND_MS) => ({
  type,
  data,
  durationMs,
});

/** An offer for the order record `order`, which then expires. */
export const createOfferScript = ({ clock, orders }, order) => {
  const { lat, lng } = getStartPosition(getPickupPoint(order));
  const now = clock.now();
  const offer = serializeOffer({
    offer: { id: randomUUID(), expiresAt: now + SCRIPTED_OFFER_MS },
    order,
    lines: orders.listLines(order.id),
    rider: { lastLat: lat, lastLng: lng },
    now,
  });
  return [
    createStep("offer.new", offer, SCRIPTED_OFFER_MS),
    createStep("offer.expired", { id: offer.id, orderId: order.id }),
  ];
};

/** Replays a delivered order. The last event is the stored order, so the app's cache ends correct. */
export const createDeliveryScript = ({ clock, orders, routing }, order) => {
  const deliveredOrder = orders.getDetail(order, "center");
  const { center, hospital, rider, custody } = deliveredOrder;
  const now = toIsoTime(clock.now());

  const listLegSteps = (trackedOrder, from, to) => {
    const route = routing.findRoute({ from, to, vehicle: rider.vehicle });
    const etaMinutes = Math.ceil((route.seconds * SECOND_MS) / MINUTE_MS);
    return [
      createStep("order.updated", {
        ...trackedOrder,
        etaMinutes,
        routePolyline: route.polyline,
        routeApproximate: route.approximate,
        rider: {
          ...rider,
          lastLat: from.lat,
          lastLng: from.lng,
          lastFixAt: now,
        },
      }),
      ...samplePolyline(route.polyline, POSITIONS_PER_LEG).map(
        (position, index, positions) =>
          createStep("rider.position", {
            orderId: order.id,
            ...position,
            at: now,
            etaMinutes: Math.ceil(etaMinutes * (1 - index / positions.length)),
          }),
      ),
    ];
  };

  const requestedOrder = {
    ...deliveredOrder,
    status: "requested",
    createdAt: now,
    deadlineAt: toIsoTime(clock.now() + order.deadlineAt - order.createdAt),
    assignedAt: null,
    pickedUpAt: null,
    deliveredAt: null,
    slaMet: null,
    receivedAt: null,
    receipt: null,
    rejectedCount: 0,
    activity: [],
    rider: null,
    custody: custody.slice(0, 1),
  };
  const assignedOrder = {
    ...requestedOrder,
    status: "assigned",
    assignedAt: now,
  };
  const pickedUpOrder = {
    ...assignedOrder,
    status: "picked_up",
    pickedUpAt: now,
    custody: custody.slice(0, 2),
  };
  return [
    createStep("order.updated", requestedOrder, 3 * SECOND_MS),
    ...listLegSteps(assignedOrder, getStartPosition(center), center),
    ...listLegSteps(pickedUpOrder, center, hospital),
    createStep("order.updated", deliveredOrder),
  ];
};
