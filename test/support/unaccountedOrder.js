import { createPickedUpOrder } from "./testOrders.js";

/** Resolves to the center's view of an order that its rider failed after pickup. */
export const createUnaccountedOrder = async (scenario) => {
  const order = await createPickedUpOrder(scenario);
  await scenario.rider.post(`/orders/${order.id}/fail`, {
    reason: "Flat tyre",
  });
  return scenario.center.getOrder(order);
};
