import assert from "node:assert/strict";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import http from "node:http";
import { test } from "node:test";
import { createApiClient } from "../../../dev/server/apiClient.js";
import {
  getRouteKey,
  sendRouteRequest,
  startRouteScenario,
} from "../../support/routeRequests.js";
import { CENTER_POINT, moveNorth } from "../../support/testData.js";
import { createPickedUpOrder } from "../../support/testOrders.js";
import { startScenario, startTestServer } from "../../support/testServer.js";
import { connectSocket, openSocket } from "../../support/testSocket.js";
import { createCenter, createRider, signIn } from "../../support/testUsers.js";

// Columns: nobody, the order's center signed out, a user with no role, another center, another rider, a pending rider.
const EXPECTED_STATUSES = {
  "GET /openapi.json": [200, 200, 200, 200, 200, 200],
  "GET /sign-in/methods": [200, 200, 200, 200, 200, 200],
  "POST /sign-in/code": [204, 204, 204, 204, 204, 204],
  "POST /sign-in": [422, 422, 422, 422, 422, 422],
  "POST /sign-out": [401, 401, 204, 204, 204, 204],
  "GET /me": [401, 401, 200, 200, 200, 200],
  "PATCH /me": [401, 401, 200, 200, 200, 200],
  "DELETE /me": [401, 401, 204, 204, 204, 204],
  "PUT /me/device-token": [401, 401, 204, 204, 204, 204],
  "POST /center": [401, 401, 200, 422, 422, 422],
  "PATCH /center": [401, 401, 403, 200, 403, 403],
  "POST /rider": [401, 401, 200, 422, 422, 422],
  "PATCH /rider": [401, 401, 403, 403, 200, 200],
  "PUT /rider/duty": [401, 401, 403, 403, 200, 403],
  "POST /rider/pings": [401, 401, 403, 403, 200, 200],
  "GET /rider/offer": [401, 401, 403, 403, 200, 200],
  "GET /rider/stats": [401, 401, 403, 403, 200, 200],
  "POST /offers/:id/accept": [401, 401, 403, 403, 404, 404],
  "POST /offers/:id/decline": [401, 401, 403, 403, 404, 404],
  "GET /networks": [401, 401, 200, 200, 200, 200],
  "GET /networks/:id": [401, 401, 200, 200, 200, 200],
  "POST /networks/:id/join": [401, 401, 403, 200, 403, 403],
  "POST /orders": [401, 401, 403, 200, 403, 403],
  "GET /orders": [401, 401, 403, 200, 200, 200],
  "GET /orders/:id": [401, 401, 403, 404, 404, 404],
  "POST /orders/:id/cancel": [401, 401, 403, 404, 403, 403],
  "POST /orders/:id/handover": [401, 401, 403, 404, 403, 403],
  "POST /orders/:id/rating": [401, 401, 403, 404, 403, 403],
  "POST /orders/:id/return": [401, 401, 403, 404, 403, 403],
  "POST /orders/:id/scans": [401, 401, 403, 403, 404, 404],
  "POST /orders/:id/fail": [401, 401, 403, 403, 404, 404],
  "GET /notifications": [401, 401, 403, 200, 200, 200],
  "POST /notifications/read": [401, 401, 403, 200, 200, 200],
  "GET /reports": [401, 401, 403, 200, 403, 403],
  "GET /reports/export": [401, 401, 403, 200, 403, 403],
};

const EXPECTED_RECIPIENTS = {
  "account.updated": ["center", "rider"],
  "notification.new": ["center"],
  "offer.expired": ["rider"],
  "offer.new": ["rider"],
  "order.updated": ["center", "rider"],
  "rider.position": ["center", "rider"],
};

const createOutsiders = async ({ server, center }) => {
  const signedOutUser = signIn(server, center.login);
  await signedOutUser.post("/sign-out");
  return {
    nobody: createApiClient(server.url),
    signedOutUser,
    userWithoutRole: signIn(server),
    otherCenter: await createCenter(server),
    otherRider: await createRider(server, {
      position: moveNorth(CENTER_POINT, 3000),
    }),
    pendingRider: await createRider(server, { verified: false }),
  };
};

const readOwnersState = ({ center, rider, order }) =>
  Promise.all([
    center.getOrder(order),
    ...["/me", "/orders", "/notifications"].map((path) => center.get(path)),
    ...["/me", "/rider/offer"].map((path) => rider.get(path)),
  ]);

test("the walk covers every route", async (t) => {
  const { routes } = await startTestServer(t);
  assert.deepEqual(
    routes.map(getRouteKey).sort(),
    Object.keys(EXPECTED_STATUSES).sort(),
  );
});

for (const [routeKey, expectedStatuses] of Object.entries(EXPECTED_STATUSES)) {
  test(`${routeKey} neither shows nor changes another user's records`, async (t) => {
    const scenario = await startRouteScenario(t);
    const { server, center, rider, order, offer } = scenario;
    const route = server.routes.find(
      (candidate) => getRouteKey(candidate) === routeKey,
    );
    const privateValues = [
      center.id,
      center.login,
      rider.id,
      rider.login,
      order.id,
      order.batch.code,
      `\n${order.number},`,
      offer.id,
    ];
    const outsiders = await createOutsiders(scenario);
    const initialState = await readOwnersState(scenario);

    const statuses = [];
    for (const outsider of Object.values(outsiders)) {
      const { status, body } = await sendRouteRequest(
        outsider,
        scenario.createValidRequest(route),
      );
      const replyText = typeof body === "string" ? body : JSON.stringify(body);
      assert.deepEqual(
        privateValues.filter((value) => replyText.includes(value)),
        [],
      );
      statuses.push(status);
    }
    assert.deepEqual(statuses, expectedStatuses);
    assert.deepEqual(await readOwnersState(scenario), initialState);
  });
}

test("a request whose body arrives after sign-out is refused", async (t) => {
  const { server, center } = await startScenario(t);
  const request = http.request(`${server.url}/api/center`, {
    method: "PATCH",
    headers: {
      Authorization: `Bearer ${center.token}`,
      "Content-Type": "application/json",
      Expect: "100-continue",
    },
  });
  await once(request, "continue");
  await center.post("/sign-out");
  const [response] = await once(
    request.end(JSON.stringify({ contactName: "Night Desk" })),
    "response",
  );
  assert.equal(response.resume().statusCode, 401);
});

test("the walk covers every socket event", () => {
  const source = readFileSync(
    new URL("../../../server/realtime/publishEvents.js", import.meta.url),
    "utf8",
  );
  const eventTypes = Array.from(
    source.matchAll(/sendEvent\([^"]*"([^"]+)"/g),
    ([, type]) => type,
  );
  assert.deepEqual(
    new Set(eventTypes),
    new Set(Object.keys(EXPECTED_RECIPIENTS)),
  );
});

test("each socket event reaches only the users whom it concerns", async (t) => {
  const scenario = await startScenario(t);
  const { server, center, rider } = scenario;
  const { nobody, signedOutUser, ...signedInOutsiders } =
    await createOutsiders(scenario);
  const connections = [];
  for (const [userName, user] of Object.entries({
    center,
    rider,
    ...signedInOutsiders,
  }))
    connections.push({ userName, ...(await connectSocket(server, user)) });
  const anonymousSocket = await openSocket(server);
  const anonymousMessages = [];
  anonymousSocket.on("message", (data) => anonymousMessages.push(String(data)));

  await createPickedUpOrder(scenario);
  await center.post(`/orders/${(await center.createOrder()).id}/cancel`);
  await center.patch("/center", { contactName: "Night Desk" });
  await rider.put("/rider/duty", { onDuty: false });

  const recipients = {};
  for (const { userName, listEvents } of connections) {
    for (const type of new Set((await listEvents()).map((event) => event.type)))
      (recipients[type] ??= []).push(userName);
  }
  assert.deepEqual(recipients, EXPECTED_RECIPIENTS);

  anonymousSocket.send(
    JSON.stringify({ type: "auth", token: signedOutUser.token }),
  );
  const [closeCode] = await once(anonymousSocket, "close");
  assert.deepEqual(
    { closeCode, anonymousMessages },
    { closeCode: 4401, anonymousMessages: [] },
  );
});
