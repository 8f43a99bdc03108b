import { LIMITS } from "@labpalam/rules";
import { apiClient } from "./apiClient.js";

export const getOrder = (orderId) => apiClient.get(`/orders/${orderId}`);

/** Resolves to one page, `{items, nextCursor}`. `params` takes q, status, from, to, cursor and limit. */
export const listOrders = (params) => apiClient.get("/orders", { params });

/** Resolves to every live or unaccounted order, newest first. */
export const listOpenOrders = async () => {
  const orders = [];
  let cursor = null;
  do {
    const page = await listOrders({
      status: "open",
      limit: LIMITS.maxPageSize,
      cursor,
    });
    orders.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return orders;
};

export const createOrder = (order) => apiClient.post("/orders", order);

export const cancelOrder = (orderId) =>
  apiClient.post(`/orders/${orderId}/cancel`);

export const confirmHandover = (orderId) =>
  apiClient.post(`/orders/${orderId}/handover`);

export const rateOrder = (orderId, rating) =>
  apiClient.post(`/orders/${orderId}/rating`, { rating });

export const recordBagReturn = (orderId, note) =>
  apiClient.post(`/orders/${orderId}/return`, { note });
