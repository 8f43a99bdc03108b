import { DEFAULT_PAGE_SIZE } from "@labpalam/rules";
import { useQuery } from "@tanstack/react-query";
import { listOrders } from "../services/orderService.js";
import { queryClient } from "../services/queryClient.js";

const RECENT_ORDERS_KEY = ["orders", "recent"];

/** The center's newest orders, as templates for new ones. Their statuses are not kept current. */
export function useRecentOrders() {
  return useQuery({
    queryKey: RECENT_ORDERS_KEY,
    queryFn: async () => (await listOrders()).items,
  });
}

/** Prepends `order` to the cached list when it is newer than every order there. */
export function addRecentOrder(order) {
  const orders = queryClient.getQueryData(RECENT_ORDERS_KEY);
  if (!orders?.every(({ number }) => number < order.number)) return;
  queryClient.setQueryData(
    RECENT_ORDERS_KEY,
    [order, ...orders].slice(0, DEFAULT_PAGE_SIZE),
  );
}
