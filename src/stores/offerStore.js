import { SECOND_MS } from "@labpalam/rules";
import { create } from "zustand";
import { device } from "../device/index.js";
import { i18n } from "../services/i18n.js";
import { formatDistance } from "../utils/formatNumber.js";

/** `offer` is the server's offer plus `expiresAt`, in epoch milliseconds on the phone's clock. */
export const useOfferStore = create(() => ({ offer: null }));

// A reply that was in flight when an offer closed still carries it.
const closedOfferIds = new Set();

const getCurrentOfferId = () => useOfferStore.getState().offer?.id;

const announceOffer = async (offer) => {
  await device.alerts.showNotification({
    id: offer.id,
    title:
      offer.priority === "urgent"
        ? i18n.t("rider:offer.urgentTitle")
        : i18n.t("rider:offer.title"),
    body: i18n.t("rider:alerts.offer", {
      name: offer.centerName,
      distance: formatDistance(offer.pickupMeters),
    }),
    data: { offerId: offer.id },
  });
  // Vibrates also when notifications are denied.
  await device.alerts.playHaptic("warning");
};

/** Shows `offer` and rings. For the offer already shown, only corrects the countdown. */
export const openOffer = async (offer) => {
  if (closedOfferIds.has(offer.id)) return;
  const isNew = offer.id !== getCurrentOfferId();
  useOfferStore.setState({
    offer: { ...offer, expiresAt: Date.now() + offer.secondsLeft * SECOND_MS },
  });
  if (isNew) await announceOffer(offer);
};

export const closeOffer = async (offerId = getCurrentOfferId()) => {
  if (!offerId) return;
  closedOfferIds.add(offerId);
  if (offerId === getCurrentOfferId()) useOfferStore.setState({ offer: null });
  await device.alerts.dismissNotification(offerId);
};

/**
 * Call before a request whose reply carries the live offer or null, and pass that to the result.
 * A null closes only the offer shown now, not one that the socket delivers before the reply.
 */
export const createOfferUpdater = () => {
  const offerIdAtRequest = getCurrentOfferId();
  return async function updateOffer(offer) {
    if (offerIdAtRequest && offerIdAtRequest !== offer?.id)
      await closeOffer(offerIdAtRequest);
    if (offer) await openOffer(offer);
  };
};
