import { randomUUID } from "node:crypto";
import { createPickedUpOrder } from "./testOrders.js";
import {
  CENTER_DETAILS,
  createDraft,
  HOSPITAL_POINT,
  RIDER_DETAILS,
} from "./testData.js";
import { startScenario } from "./testServer.js";

export const getRouteKey = ({ method, path }) =>
  `${method.toUpperCase()} ${path}`;

const createValidBodies = ({ server, order }) => {
  const now = server.clock.getIsoTime();
  const riderDetails = { ...RIDER_DETAILS, networkId: server.networkA.id };
  const queuedAction = {
    requestId: "request-1",
    at: now,
    sentAt: now,
    ...HOSPITAL_POINT,
  };
  const line = {
    type: "other",
    otherLabel: "CSF",
    quantity: 1,
    tempSensitive: true,
    handling: "Upright",
    barcodes: [],
  };
  return {
    "POST /sign-in/code": { login: `${randomUUID()}@example.com` },
    "POST /sign-in": { login: "unknown@example.com", code: "123456" },
    "PATCH /me": { language: "si", notificationSettings: { assigned: false } },
    "PUT /me/device-token": { token: "install-1", platform: "android" },
    "POST /center": CENTER_DETAILS,
    "PATCH /center": CENTER_DETAILS,
    "POST /rider": riderDetails,
    "PATCH /rider": riderDetails,
    "PUT /rider/duty": { onDuty: true },
    "POST /rider/pings": {
      sentAt: now,
      fixes: [{ ...HOSPITAL_POINT, at: now, accuracy: 5 }],
    },
    "POST /orders": createDraft(server.hospital.id, {
      pickupNote: "Side door",
      lines: [line],
    }),
    "POST /orders/:id/scans": {
      ...queuedAction,
      step: "delivery",
      code: order.batch.code,
      typed: true,
    },
    "POST /orders/:id/fail": { ...queuedAction, reason: "Flat tyre" },
    "POST /orders/:id/rating": { rating: 4 },
    "POST /orders/:id/return": { note: "Back in the fridge" },
    "POST /notifications/read": { ids: ["notification-1"] },
  };
};

/**
 * A scenario whose rider holds one picked-up `order` and one live `offer`.
 * `createValidRequest(route)` returns a `{method, path, id, query, body}` that is aimed at them.
 */
export const startRouteScenario = async (testContext) => {
  const scenario = await startScenario(testContext);
  const order = await createPickedUpOrder(scenario);
  await scenario.center.createOrder();
  const offer = await scenario.rider.getOffer();
  const idByCollection = {
    orders: order.id,
    offers: offer.id,
    networks: scenario.server.networkA.id,
  };

  const createValidRequest = (route) => ({
    method: route.method.toUpperCase(),
    path: route.path,
    id: idByCollection[route.path.split("/")[1]],
    query: route.query && { period: "week" },
    body: createValidBodies({ ...scenario, order })[getRouteKey(route)],
  });
  return { ...scenario, order, offer, createValidRequest };
};

export const sendRouteRequest = (client, { method, path, id, query, body }) =>
  client.request(
    method,
    `${path.replace(":id", id)}?${new URLSearchParams(query)}`,
    body,
  );
