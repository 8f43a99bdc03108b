import { randomUUID } from "node:crypto";
import { MINUTE_MS, OFFER_DURATION_MS } from "@labpalam/rules";
import { Refusal } from "../Refusal.js";
import { prepareOfferQueries } from "./offerQueries.js";
import { serializeOffer } from "./serializeOffer.js";

const RETRY_DELAY_MS = {
  expired: MINUTE_MS,
  withdrawn: MINUTE_MS,
  declined: 3 * MINUTE_MS,
};

const canHoldOffer = (rider) => Boolean(rider?.onDuty && rider.verified);

export const createOfferService = ({
  database,
  clock,
  runTransaction,
  events,
  lifecycle,
  orders,
  riders,
}) => {
  const queries = prepareOfferQueries(database);

  const isAcceptable = (offer, order, rider) =>
    offer.status === "live" &&
    clock.now() < offer.expiresAt &&
    order.status === "requested" &&
    canHoldOffer(rider);

  const getOwnOffer = (riderId, offerId) => {
    const offer = queries.find.get(offerId, riderId);
    if (!offer) throw new Refusal("not_found");
    return offer;
  };

  /** Returns the rider's live offer as the API shows it, or null. */
  const findLiveOffer = (riderId) => {
    const offer = queries.findLiveByRider.get(riderId);
    if (!offer) return null;
    const order = orders.findOrder(offer.orderId);
    const rider = riders.findRider(riderId);
    if (!isAcceptable(offer, order, rider)) return null;
    return serializeOffer({
      offer,
      order,
      lines: orders.listLines(order.id),
      rider,
      now: clock.now(),
    });
  };

  const createOffer = (orderId, riderId) => {
    queries.insert.run({
      id: randomUUID(),
      orderId,
      riderId,
      expiresAt: clock.now() + OFFER_DURATION_MS,
    });
    events.emit("offer.created", { riderId, offer: findLiveOffer(riderId) });
  };

  /** Ends an offer that was not accepted. `status` is a key of RETRY_DELAY_MS. */
  const releaseOffer = (offer, status) =>
    runTransaction(() => {
      const endedAt = Math.min(clock.now(), offer.expiresAt);
      queries.close.run({
        id: offer.id,
        status,
        retryAt: endedAt + RETRY_DELAY_MS[status],
      });
      events.emit("offer.released", {
        offer,
        networkId: orders.findOrder(offer.orderId).networkId,
      });
    });

  /** Returns the order's id. The rider who accepted can repeat the call. */
  const acceptOffer = (riderId, offerId) =>
    runTransaction(() => {
      const offer = getOwnOffer(riderId, offerId);
      if (offer.status === "accepted") return offer.orderId;
      const order = orders.findOrder(offer.orderId);
      const rider = riders.findRider(riderId);
      if (!isAcceptable(offer, order, rider))
        throw new Refusal("offer_expired");
      queries.close.run({ id: offer.id, status: "accepted", retryAt: null });
      lifecycle.assignRider(order, rider);
      events.emit("offer.accepted", { networkId: order.networkId });
      return order.id;
    });

  const declineOffer = (riderId, offerId) => {
    const offer = getOwnOffer(riderId, offerId);
    if (offer.status === "accepted") throw new Refusal("offer_expired");
    if (offer.status === "live") releaseOffer(offer, "declined");
  };

  const expireOverdueOffers = () => {
    const overdueOffers = queries.listOverdue.all(clock.now());
    if (overdueOffers.length > 0)
      runTransaction(() =>
        overdueOffers.forEach((offer) => releaseOffer(offer, "expired")),
      );
  };

  const withdrawOrderOffer = (orderId) => {
    const offer = queries.findLiveByOrder.get(orderId);
    if (offer) releaseOffer(offer, "withdrawn");
  };

  const withdrawIneligibleOffers = () => {
    for (const offer of queries.listHeldByIneligibleRiders.all())
      releaseOffer(offer, "withdrawn");
  };

  return {
    findLiveOffer,
    createOffer,
    acceptOffer,
    declineOffer,
    expireOverdueOffers,
    withdrawOrderOffer,
    withdrawIneligibleOffers,
  };
};
