import { useQuery } from "@tanstack/react-query";
import { fetchOrder, ORDER_KEYS } from "../../services/orderCache.js";

export const useOrder = (orderId, queryOptions) =>
  useQuery({
    queryKey: ORDER_KEYS.detail(orderId),
    queryFn: () => fetchOrder(orderId),
    ...queryOptions,
  });
