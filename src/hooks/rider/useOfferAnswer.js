import { useMutation } from "@tanstack/react-query";
import { saveJob } from "../../services/jobCache.js";
import { acceptOffer, declineOffer } from "../../services/riderService.js";
import { closeOffer } from "../../stores/offerStore.js";
import { showToast } from "../../stores/toastStore.js";
import { useAccount } from "../session/useAccount.js";

/** A mutation whose variable is "accept" or "decline". A failed request leaves the offer open. */
export const useOfferAnswer = (offerId) => {
  const userId = useAccount().id;

  return useMutation({
    mutationFn: async (answer) => {
      if (answer === "accept")
        await saveJob(userId, await acceptOffer(offerId));
      else await declineOffer(offerId);
    },
    onSuccess: () => closeOffer(offerId),
    onError: (error) => {
      if (error.code !== "offer_expired") return;
      showToast({ tone: "amber", icon: "time-outline", title: error.message });
      closeOffer(offerId);
    },
  });
};
