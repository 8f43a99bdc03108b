import assert from "node:assert/strict";
import { test } from "node:test";
import { countRows } from "../../support/countRows.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario, startTestServer } from "../../support/testServer.js";
import { createCenter, createRider } from "../../support/testUsers.js";

const DEVICE = { token: "install-id", platform: "android" };

const listKinds = async (client) =>
  (await client.get("/notifications")).items.map(({ kind }) => kind);

const failAssignedOrder = async (scenario) => {
  const order = await createAssignedOrder(scenario);
  await scenario.rider.post(`/orders/${order.id}/fail`, {
    reason: "The blood tubes leaked",
  });
};

test("each status change is pushed to the center", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createDeliveredOrder,
  );
  assert.deepEqual(
    server.sent.pushes.map(({ userId, title, orderId }) => [
      userId,
      title,
      orderId,
    ]),
    ["Rider assigned", "Picked up", "Delivered"].map((title) => [
      center.ownerUserId,
      title,
      order.id,
    ]),
  );
});

test("with no NotificationSender, notifications are still listed", async (t) => {
  const scenario = await startScenario(t, { notificationSender: null });
  await createDeliveredOrder(scenario);
  assert.deepEqual(await listKinds(scenario.center), [
    "delivered",
    "picked_up",
    "assigned",
  ]);
});

test("the rider is told of a cancelled job", async (t) => {
  const { center, rider, order } = await startWithOrder(t, createAssignedOrder);
  await center.post(`/orders/${order.id}/cancel`);
  assert.deepEqual(await listKinds(rider), ["job_cancelled"]);
});

test("a status that is switched off is neither pushed nor counted as unread", async (t) => {
  const scenario = await startScenario(t);
  await scenario.center.patch("/me", {
    notificationSettings: { assigned: false },
  });
  await createPickedUpOrder(scenario);
  assert.deepEqual(
    scenario.server.sent.pushes.map(({ title }) => title),
    ["Picked up"],
  );
  assert.equal((await scenario.center.get("/notifications")).unreadCount, 1);
});

test("a failure alert cannot be switched off, and is also mailed", async (t) => {
  const scenario = await startScenario(t);
  await scenario.center.patch("/me", {
    notificationSettings: { failed: false },
  });
  await failAssignedOrder(scenario);
  assert.deepEqual(
    scenario.server.sent.mails.map(({ to, subject }) => [to, subject]),
    [[scenario.center.login, "Order failed"]],
  );
});

test("an alert goes by SMS to a phone login", async (t) => {
  const server = await startTestServer(t);
  await failAssignedOrder({
    center: await createCenter(server, { login: "+94771234567" }),
    rider: await createRider(server),
  });
  assert.deepEqual(
    server.sent.smsMessages.map(({ to }) => to),
    ["+94771234567"],
  );
});

test("no message repeats sample details, even from a failure's reason", async (t) => {
  const scenario = await startScenario(t);
  await failAssignedOrder(scenario);
  assert.doesNotMatch(JSON.stringify(scenario.server.sent), /blood/i);
});

test("a push is in the account's language", async (t) => {
  const scenario = await startScenario(t);
  await scenario.center.patch("/me", { language: "si" });
  await createAssignedOrder(scenario);
  assert.match(scenario.server.sent.pushes[0].title, /\p{Script=Sinhala}/u);
});

test("reading one notification lowers the unread count by one", async (t) => {
  const { center } = await startWithOrder(t, createDeliveredOrder);
  const { items } = await center.get("/notifications");
  assert.deepEqual(
    await center.post("/notifications/read", { ids: [items[0].id] }),
    { unreadCount: 2 },
  );
});

test("the list is paged", async (t) => {
  const { center } = await startWithOrder(t, createDeliveredOrder);
  const { nextCursor } = await center.get("/notifications?limit=2");
  const lastPage = await center.get(
    `/notifications?limit=2&cursor=${nextCursor}`,
  );
  assert.deepEqual(
    [lastPage.items.map(({ kind }) => kind), lastPage.nextCursor],
    [["assigned"], null],
  );
});

test("a device token is registered with the NotificationSender", async (t) => {
  const { server, center } = await startScenario(t);
  await center.put("/me/device-token", DEVICE);
  assert.deepEqual(server.sent.deviceTokens, [
    { ...DEVICE, userId: center.ownerUserId },
  ]);
});

test("sign-out clears the device token", async (t) => {
  const { server, center } = await startScenario(t);
  await center.put("/me/device-token", DEVICE);
  await center.post("/sign-out");
  assert.equal(countRows(server, "deviceTokens"), 0);
});

test("a push is not repeated while its result cannot be written", async (t) => {
  const scenario = await startScenario(t);
  const { database, clock, services, loggedErrors } = scenario.server;
  const { mock } = t.mock.method(
    services.notificationSender,
    "send",
    async () => database.pragma("query_only = ON"),
  );
  await createAssignedOrder(scenario);
  await clock.advance(10_000);
  assert.equal(mock.callCount(), 1);
  assert.match(loggedErrors.splice(0).join(), /readonly/);
});
