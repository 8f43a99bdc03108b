import { isOpenOrder } from "@labpalam/rules";
import { removeSupersededPosition } from "../stores/positionStore.js";
import { getOrder, listOpenOrders } from "./orderService.js";
import { queryClient } from "./queryClient.js";

const DETAIL_KEY_PREFIX = ["orders", "detail"];

export const ORDER_KEYS = {
  open: ["orders", "open"],
  history: ["orders", "history"],
  detail: (orderId) => [...DETAIL_KEY_PREFIX, orderId],
};

const selectLatestRevision = (cachedOrder, order) =>
  cachedOrder?.revision > order.revision ? cachedOrder : order;

const mergeOpenOrder = (openOrders, order) => {
  const latestOrder = selectLatestRevision(
    openOrders.find(({ id }) => id === order.id),
    order,
  );
  return [latestOrder, ...openOrders.filter(({ id }) => id !== order.id)]
    .filter(isOpenOrder)
    .sort((first, second) => second.number - first.number);
};

const replaceHistoryRow = (history, order) => {
  const pages = history.pages.map((page) => ({
    ...page,
    items: page.items.map((row) =>
      row.id === order.id ? selectLatestRevision(row, order) : row,
    ),
  }));
  return { ...history, pages };
};

/** Writes an order from a mutation reply or an `order.updated` event to each query that holds it. */
export const storeOrder = (order) => {
  const detailKey = ORDER_KEYS.detail(order.id);
  if (
    selectLatestRevision(queryClient.getQueryData(detailKey), order) !== order
  )
    return;

  removeSupersededPosition(order);
  queryClient.setQueryData(detailKey, order);
  queryClient.setQueryData(
    ORDER_KEYS.open,
    (openOrders) => openOrders && mergeOpenOrder(openOrders, order),
  );
  queryClient.setQueriesData(
    { queryKey: ORDER_KEYS.history },
    (history) => history && replaceHistoryRow(history, order),
  );
  // Only the server knows whether the order now matches a history filter.
  queryClient.invalidateQueries({
    queryKey: ORDER_KEYS.history,
    refetchType: "none",
  });
};

/** Returns the order's latest row in a cached list. A row has no custody, activity or receipt. */
export const findListedOrder = (orderId) => {
  const openOrders = queryClient.getQueryData(ORDER_KEYS.open) ?? [];
  const historyRows = queryClient
    .getQueriesData({ queryKey: ORDER_KEYS.history })
    .flatMap(([, history]) => history?.pages ?? [])
    .flatMap((page) => page.items);
  return [...openOrders, ...historyRows]
    .filter(({ id }) => id === orderId)
    .reduce(selectLatestRevision, undefined);
};

/** Fetches an order, keeping a later revision that arrived while the request was in flight. */
export const fetchOrder = async (orderId) => {
  const order = await getOrder(orderId);
  removeSupersededPosition(order);
  return selectLatestRevision(
    queryClient.getQueryData(ORDER_KEYS.detail(orderId)),
    order,
  );
};

/** Fetches the open orders, then reapplies updates that arrived while the request was in flight. */
export const fetchOpenOrders = async () => {
  const requestedAt = Date.now();
  const openOrders = await listOpenOrders();
  openOrders.forEach(removeSupersededPosition);
  return queryClient
    .getQueriesData({
      queryKey: DETAIL_KEY_PREFIX,
      predicate: (query) => query.state.dataUpdatedAt >= requestedAt,
    })
    .reduce(
      (mergedOrders, [, order]) => mergeOpenOrder(mergedOrders, order),
      openOrders,
    );
};
