import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@labpalam/rules";
import { createApiClient } from "../../../dev/server/apiClient.js";
import { SEND_TIMEOUT_MS } from "../../../server/notifications/channels.js";
import {
  assertFieldError,
  assertRefusal,
} from "../../support/assertRefusal.js";
import { requestCode } from "../../support/requestCode.js";
import { countRows } from "../../support/countRows.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
} from "../../support/testOrders.js";
import { startScenario, startTestServer } from "../../support/testServer.js";

const OUTAGES = {
  unresponsive: () => new Promise(() => {}),
  failing: () => Promise.reject(new Error("Service unavailable")),
  throwing: () => {
    throw new Error("Not configured");
  },
};

/** A sender whose calls behave like `outage` until `recover` is called. */
const createFaultySender = (outage) => {
  let isRecovered = false;
  const sender = Object.assign(new EventEmitter(), {
    attemptCount: 0,
    sentCount: 0,
    recover: () => (isRecovered = true),
    send() {
      sender.attemptCount += 1;
      sender.emit("attempt");
      if (!isRecovered) return outage();
      sender.sentCount += 1;
      return Promise.resolve();
    },
  });
  return sender;
};

/** Fails one order, which raises an alert for its center. */
const startWithAlert = async (t, senders) => {
  const scenario = await startScenario(t, senders);
  const order = await createAssignedOrder(scenario);
  await scenario.rider.post(`/orders/${order.id}/fail`, {
    reason: "Flat tyre",
  });
  return scenario.server;
};

for (const [outageName, outage] of Object.entries(OUTAGES)) {
  test(`an order is delivered while the push sender is ${outageName}`, async (t) => {
    const notificationSender = createFaultySender(outage);
    const order = await createDeliveredOrder(
      await startScenario(t, { notificationSender }),
    );
    assert.equal(order.status, "delivered");
    assert.equal(notificationSender.attemptCount, 3);
  });

  test(`an alert is mailed once after the ${outageName} mailer recovers`, async (t) => {
    const mailer = createFaultySender(outage);
    const server = await startWithAlert(t, { mailer });
    mailer.recover();
    await server.clock.advance(MINUTE_MS);
    assert.deepEqual([mailer.attemptCount, mailer.sentCount], [2, 1]);
  });

  test(`an alert that the ${outageName} mailer did not send survives a restart`, async (t) => {
    const mailer = createFaultySender(outage);
    const server = await startWithAlert(t, { mailer });
    await server.restart();
    mailer.recover();
    await server.clock.advance(MINUTE_MS);
    assert.equal(mailer.sentCount, 1);
  });

  test(`a user is told that the ${outageName} mailer did not send the code`, async (t) => {
    const mailer = createFaultySender(outage);
    const server = await startTestServer(t, { mailer });
    const pendingResponse = requestCode(server, "desk@example.com");
    await once(mailer, "attempt");
    await server.clock.advance(SEND_TIMEOUT_MS);
    assertRefusal(await pendingResponse, 503, "code_not_sent");
  });
}

test("an unresponsive push sender does not delay the mailed alert", async (t) => {
  const server = await startWithAlert(t, {
    notificationSender: createFaultySender(OUTAGES.unresponsive),
  });
  assert.equal(server.sent.mails.length, 1);
});

test("the delay between attempts doubles from 5 s", async (t) => {
  const mailer = createFaultySender(OUTAGES.failing);
  const { clock } = await startWithAlert(t, { mailer });
  const alertedAt = clock.now();
  const retryOffsetsMs = [];
  mailer.on("attempt", () => retryOffsetsMs.push(clock.now() - alertedAt));
  await clock.advance(MINUTE_MS);
  assert.deepEqual(retryOffsetsMs, [5000, 15000, 35000]);
});

test("an alert that still fails after a day is dropped", async (t) => {
  const server = await startWithAlert(t, {
    mailer: createFaultySender(OUTAGES.failing),
  });
  assert.equal(countRows(server, "notificationDeliveries"), 1);
  server.clock.jump(DAY_MS);
  await server.clock.advance(0);
  assert.equal(countRows(server, "notificationDeliveries"), 0);
});

test("with no SMS gateway, only e-mail sign-in is offered", async (t) => {
  const server = await startTestServer(t, { smsSender: null });
  assert.deepEqual(await createApiClient(server.url).get("/sign-in/methods"), {
    email: true,
    phone: false,
  });
  assertFieldError(await requestCode(server, "0771234567"), "login", /e-mail/);
});
