import { useQuery } from "@tanstack/react-query";
import { fetchOrder, ORDER_KEYS } from "../../services/orderCache.js";

export function useOrder(orderId, queryOptions) {
  return useQuery({
    queryKey: ORDER_KEYS.detail(orderId),
    queryFn: () => fetchOrder(orderId),
    ...queryOptions,
  });
}
