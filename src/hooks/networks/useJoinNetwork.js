import { useMutation } from "@tanstack/react-query";
import { joinNetwork, NETWORK_KEYS } from "../../services/networkService.js";
import { queryClient } from "../../services/queryClient.js";

export const useJoinNetwork = (networkId) =>
  useMutation({
    mutationFn: () => joinNetwork(networkId),
    onSuccess: ({ status, reason }) => {
      const applyDecision = (network) =>
        network?.id === networkId ? { ...network, status, reason } : network;
      queryClient.setQueryData(NETWORK_KEYS.list, (networks) =>
        networks?.map(applyDecision),
      );
      queryClient.setQueryData(NETWORK_KEYS.detail(networkId), applyDecision);
      // Replaces any fetch that started before the decision.
      queryClient.invalidateQueries({ queryKey: NETWORK_KEYS.all });
    },
  });
