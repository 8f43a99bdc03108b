import { useQuery } from "@tanstack/react-query";
import { fetchOpenOrders, ORDER_KEYS } from "../../services/orderCache.js";

export function useOpenOrders(queryOptions) {
  return useQuery({
    queryKey: ORDER_KEYS.open,
    queryFn: fetchOpenOrders,
    ...queryOptions,
  });
}
