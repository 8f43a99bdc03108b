import { DEFAULT_PAGE_SIZE } from "@labpalam/rules";
import { useQuery } from "@tanstack/react-query";
import { listOrders } from "../../services/orderService.js";
import { queryClient } from "../../services/queryClient.js";
import { useRealtimeEvent } from "../common/useRealtimeEvent.js";

const RECENT_ORDERS_KEY = ["orders", "recent"];

const prependNewOrder = (order) => {
  const orders = queryClient.getQueryData(RECENT_ORDERS_KEY);
  const isNewest = orders?.every(({ number }) => number < order.number);
  if (isNewest)
    queryClient.setQueryData(
      RECENT_ORDERS_KEY,
      [order, ...orders].slice(0, DEFAULT_PAGE_SIZE),
    );
};

/** The center's newest orders, as templates for new ones. Their statuses are not kept current. */
export const useRecentOrders = () => {
  useRealtimeEvent("order.updated", prependNewOrder);

  return useQuery({
    queryKey: RECENT_ORDERS_KEY,
    queryFn: async () => (await listOrders()).items,
  });
};
