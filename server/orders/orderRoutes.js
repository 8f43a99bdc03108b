import {
  bagReturnSchema,
  failureSchema,
  orderListSchema,
  orderSchema,
  ratingSchema,
  scanSchema,
} from "@labpalam/rules";

export const createOrderRoutes = ({
  runTransaction,
  centerActions,
  history,
  orderCreation,
  orders,
  riderActions,
}) => {
  const getDetail = (user, orderId) =>
    orders.getDetail(orders.getOwnOrder(user, orderId), user.role);

  /** Runs `action(order, body)` in a transaction. A Refusal that it returns is thrown after the commit. */
  const createActionHandler =
    (action) =>
    ({ user, params, body }) => {
      const refusal = runTransaction(() =>
        action(orders.getOwnOrder(user, params.id), body),
      );
      if (refusal) throw refusal;
      return getDetail(user, params.id);
    };

  return [
    {
      method: "post",
      path: "/orders",
      summary:
        "Create an order and its batch. Repeating a requestId returns the same order",
      access: "center",
      body: orderSchema,
      handle: ({ user, body }) =>
        getDetail(user, orderCreation.createOrder(user.centerId, body).id),
    },
    {
      method: "get",
      path: "/orders",
      summary:
        "List and search the center's orders or the rider's jobs, newest first",
      access: "registered",
      query: orderListSchema,
      handle: ({ user, query }) => history.listOrders(user, query),
    },
    {
      method: "get",
      path: "/orders/:id",
      summary: "Get an order with its custody log, activity and lab receipt",
      access: "registered",
      handle: ({ user, params }) => getDetail(user, params.id),
    },
    {
      method: "post",
      path: "/orders/:id/cancel",
      summary: "Cancel an order before pickup",
      access: "center",
      handle: createActionHandler(centerActions.cancelOrder),
    },
    {
      method: "post",
      path: "/orders/:id/handover",
      summary: "Record that the center handed the bag to the rider",
      access: "center",
      handle: createActionHandler(centerActions.confirmHandover),
    },
    {
      method: "post",
      path: "/orders/:id/rating",
      summary: "Rate a delivered order, once",
      access: "center",
      body: ratingSchema,
      handle: createActionHandler(centerActions.rateOrder),
    },
    {
      method: "post",
      path: "/orders/:id/return",
      summary: "Record that an unaccounted bag came back to the center",
      access: "center",
      body: bagReturnSchema,
      handle: createActionHandler(centerActions.recordBagReturn),
    },
    {
      method: "post",
      path: "/orders/:id/scans",
      summary: "Record a pickup or delivery scan. A replay changes nothing",
      access: "rider",
      body: scanSchema,
      handle: createActionHandler(riderActions.recordScan),
    },
    {
      method: "post",
      path: "/orders/:id/fail",
      summary: "Mark a job as failed, with a reason",
      access: "rider",
      body: failureSchema,
      handle: createActionHandler(riderActions.failJob),
    },
  ];
};
