import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { getOffer } from "../../services/riderService.js";
import {
  closeOffer,
  createOfferUpdater,
  openOffer,
  useOfferStore,
} from "../../stores/offerStore.js";
import { useIsAppActive } from "../common/useIsAppActive.js";
import { useRealtimeEvent } from "../common/useRealtimeEvent.js";
import { useAccount } from "../session/useAccount.js";

const refreshOffer = async () => {
  const updateOffer = createOfferUpdater();
  const { offer } = await getOffer();
  await updateOffer(offer);
  return offer;
};

/** Keeps the offer store current in the foreground. Each ping's reply also updates it. */
export const useOfferSync = () => {
  const { onDuty } = useAccount().rider;
  const offer = useOfferStore((state) => state.offer);
  const isAppActive = useIsAppActive();

  // Runs again on each reconnect and each return to the foreground.
  useQuery({
    queryKey: ["offer"],
    queryFn: refreshOffer,
    enabled: onDuty,
    refetchOnWindowFocus: "always",
  });
  useRealtimeEvent("offer.new", openOffer);
  useRealtimeEvent("offer.expired", ({ id }) => closeOffer(id));
  // The offer was accepted, and the reply was lost or went to another phone.
  useRealtimeEvent("order.updated", (job) => {
    if (job.id === offer?.orderId) closeOffer(offer.id);
  });

  // With no signal, no event reports the expiry. Timers pause in the background, so this restarts.
  useEffect(() => {
    if (!offer || !isAppActive) return undefined;
    const timer = setTimeout(
      () => closeOffer(offer.id),
      offer.expiresAt - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [offer, isAppActive]);
};
