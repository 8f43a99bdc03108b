import assert from "node:assert/strict";
import { MINUTE_MS } from "@labpalam/rules";
import { startScenario } from "./testServer.js";

// Each function drives a new order through the public API and resolves to the center's view of it.
// `rider` must be the only eligible rider, or the nearest.

const scanAfterMinutes = async (
  { server, center, rider },
  order,
  step,
  minutes,
) => {
  server.clock.jump(minutes * MINUTE_MS);
  assert.equal((await rider.sendScan(order, step)).status, 200);
  return center.getOrder(order);
};

export const createAssignedOrder = async (
  { center, rider },
  draftOverrides,
) => {
  await rider.sendPing(center);
  const order = await center.createOrder(draftOverrides);
  await rider.acceptOffer();
  return center.getOrder(order);
};

/** The clock moves by `pickupMinutes` before the pickup scan. */
export const createPickedUpOrder = async (
  scenario,
  { pickupMinutes = 0, ...draftOverrides } = {},
) =>
  scanAfterMinutes(
    scenario,
    await createAssignedOrder(scenario, draftOverrides),
    "pickup",
    pickupMinutes,
  );

/** The clock moves by `tripMinutes` between the two scans. */
export const createDeliveredOrder = async (
  scenario,
  { tripMinutes = 0, ...options } = {},
) =>
  scanAfterMinutes(
    scenario,
    await createPickedUpOrder(scenario, options),
    "delivery",
    tripMinutes,
  );

/** Starts a scenario, and adds the `order` that `createOrder(scenario)` produces. */
export const startWithOrder = async (testContext, createOrder) => {
  const scenario = await startScenario(testContext);
  return { ...scenario, order: await createOrder(scenario) };
};
