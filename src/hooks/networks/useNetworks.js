import { useQuery } from "@tanstack/react-query";
import { listNetworks, NETWORK_KEYS } from "../../services/networkService.js";

export const useNetworks = () =>
  useQuery({
    queryKey: NETWORK_KEYS.list,
    queryFn: () => listNetworks(),
  });
