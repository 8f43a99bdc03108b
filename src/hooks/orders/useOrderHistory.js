import { useIsFocused } from "@react-navigation/native";
import { ORDER_KEYS } from "../../services/orderCache.js";
import { listOrders } from "../../services/orderService.js";
import { usePagedQuery } from "../common/usePagedQuery.js";

/** `filters` is `{q, status, from, to}`; a null value does not filter. */
export const useOrderHistory = (filters) => {
  const isFocused = useIsFocused();

  return usePagedQuery({
    queryKey: [...ORDER_KEYS.history, filters],
    fetchPage: (cursor) => listOrders({ ...filters, cursor }),
    // A refetch requests every loaded page, so only an order event or a reconnect makes it stale.
    staleTime: Infinity,
    enabled: isFocused,
  });
};
