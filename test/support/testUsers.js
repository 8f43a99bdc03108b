import { randomUUID } from "node:crypto";
import { createApiClient } from "../../dev/server/apiClient.js";
import {
  CENTER_DETAILS,
  CENTER_POINT,
  createDraft,
  RIDER_DETAILS,
} from "./testData.js";

const createLogin = (role) => `${role}-${randomUUID()}@example.com`;

export { readSignInCode } from "../../dev/server/recordingSenders.js";

/** Returns an API client with a new session for a normalised `login`. */
export const signIn = (server, login = createLogin("user")) => {
  const token = server.services.accounts.signIn({ login, language: "en" });
  return { ...createApiClient(server.url, token), login };
};

/** Returns a client for a new center, which has joined Network A unless `joined` is false. */
export const createCenter = async (
  server,
  { login = createLogin("center"), joined = true, ...details } = {},
) => {
  const client = signIn(server, login);
  const center = await client.post("/center", {
    ...CENTER_DETAILS,
    ...details,
  });
  if (joined) await client.post(`/networks/${server.networkA.id}/join`);
  return {
    ...center,
    ...client,
    createOrder: (overrides) =>
      client.post("/orders", createDraft(server.hospital.id, overrides)),
    getOrder: (order) => client.get(`/orders/${order.id}`),
  };
};

const createRiderActions = (server, client) => {
  const sendPing = ({ lat, lng }) => {
    const now = server.clock.getIsoTime();
    return client.post("/rider/pings", {
      sentAt: now,
      fixes: [{ lat, lng, at: now }],
    });
  };

  /** Scans the center's view of `order` at the step's location. Resolves to `{status, body}`. */
  const sendScan = (order, step, overrides) => {
    const { lat, lng } = step === "pickup" ? order.center : order.hospital;
    const now = server.clock.getIsoTime();
    const scan = {
      requestId: randomUUID(),
      step,
      code: order.batch.code,
      at: now,
      sentAt: now,
      lat,
      lng,
      ...overrides,
    };
    return client.request("POST", `/orders/${order.id}/scans`, scan);
  };

  const getOffer = async () => (await client.get("/rider/offer")).offer;
  const acceptOffer = async () =>
    client.post(`/offers/${(await getOffer()).id}/accept`);

  return { sendPing, sendScan, getOffer, acceptOffer };
};

/** Returns a client for a new rider: by default verified by Network A and on duty at the center. */
export const createRider = async (server, options = {}) => {
  const {
    login = createLogin("rider"),
    verified = true,
    onDuty = verified,
    position = CENTER_POINT,
    ...details
  } = options;
  const client = signIn(server, login);
  const rider = await client.post("/rider", {
    ...RIDER_DETAILS,
    networkId: server.networkA.id,
    ...details,
  });
  const actions = createRiderActions(server, client);
  if (verified) {
    server.services.riders.decideVerification(rider.id, {
      status: "verified",
      decidedBy: "Coordinator",
      trainedOn: "2026-12-01",
    });
  }
  if (onDuty) {
    await client.put("/rider/duty", { onDuty: true });
    await actions.sendPing(position);
  }
  return { ...rider, ...client, ...actions };
};
