import { useQuery } from "@tanstack/react-query";
import { fetchOpenOrders, ORDER_KEYS } from "../../services/orderCache.js";

export const useOpenOrders = (queryOptions) =>
  useQuery({
    queryKey: ORDER_KEYS.open,
    queryFn: fetchOpenOrders,
    ...queryOptions,
  });
