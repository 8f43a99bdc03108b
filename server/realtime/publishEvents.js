import { toIsoTime } from "../clock.js";

const serializePosition = ({ job, fix, estimate }) => ({
  orderId: job.id,
  lat: fix.lat,
  lng: fix.lng,
  at: toIsoTime(fix.at),
  etaMinutes: (estimate ?? job).etaMinutes,
});

const serializeExpectedTimes = (estimate) => ({
  expectedPickupAt: toIsoTime(estimate.expectedPickupAt),
  expectedDeliveryAt: toIsoTime(estimate.expectedDeliveryAt),
});

const serializeEstimate = (estimate) => ({
  ...serializeExpectedTimes(estimate),
  routePolyline: estimate.routePolyline,
  routeApproximate: Boolean(estimate.routeApproximate),
});

/** Turns after-commit events into socket events, each sent only to the users who may see it. */
export const publishEvents = (
  { events, orders, riders },
  { sendEvent, closeSessionSockets },
) => {
  const findRiderUserId = (riderId) => riders.findRider(riderId)?.userId;

  events.on("order.changed", ({ orderId }) => {
    const order = orders.findOrder(orderId);
    sendEvent(order.centerUserId, "order.updated", () =>
      orders.getDetail(order, "center"),
    );
    sendEvent(order.riderUserId, "order.updated", () =>
      orders.getDetail(order, "rider"),
    );
  });

  events.on("job.positioned", (update) => {
    const { riderUserId, job, estimate } = update;
    sendEvent(job.centerUserId, "rider.position", () => ({
      ...serializePosition(update),
      estimate: estimate && serializeEstimate(estimate),
    }));
    // The rider needs the times to order the stops. Repeating the polyline would waste mobile data.
    if (estimate)
      sendEvent(riderUserId, "rider.position", () => ({
        ...serializePosition(update),
        estimate: serializeExpectedTimes(estimate),
      }));
  });

  events.on("offer.created", ({ riderId, offer }) =>
    sendEvent(findRiderUserId(riderId), "offer.new", () => offer),
  );

  events.on("offer.released", ({ offer }) =>
    sendEvent(findRiderUserId(offer.riderId), "offer.expired", () => ({
      id: offer.id,
      orderId: offer.orderId,
    })),
  );

  events.on("notification.created", ({ userId, notification }) =>
    sendEvent(userId, "notification.new", () => notification),
  );

  for (const eventName of ["center.changed", "rider.changed"]) {
    events.on(eventName, ({ userId }) =>
      sendEvent(userId, "account.updated", () => ({})),
    );
  }

  events.on("session.revoked", closeSessionSockets);
};
