import assert from "node:assert/strict";
import { test } from "node:test";
import { SECOND_MS } from "@labpalam/rules";
import { createCoordinator } from "../../support/portalClient.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { recordLabReceipt } from "../../support/testReceipts.js";
import { createUnaccountedOrder } from "../../support/unaccountedOrder.js";

const ACCEPTED = [{ outcome: "accepted" }];
const ONE_LEAKED = [
  { outcome: "rejected", rejectedCount: 1, reason: "leaked" },
];

const getLatestNotificationKind = async (center) =>
  (await center.get("/notifications")).items[0].kind;

test("the center sees who received what and when", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createDeliveredOrder,
  );

  recordLabReceipt(server, order, ONE_LEAKED, "Test Desk");

  assert.deepEqual((await center.getOrder(order)).receipt, {
    receivedBy: "Test Desk",
    at: server.clock.getIsoTime(),
    lines: [
      {
        ...ONE_LEAKED[0],
        lineId: order.lines[0].id,
        receivedCount: 2,
        note: null,
      },
    ],
  });
});

for (const createOrder of [
  createAssignedOrder,
  createPickedUpOrder,
  createDeliveredOrder,
]) {
  test(`a receipt after ${createOrder.name} changes neither status nor slaMet`, async (t) => {
    const { server, center, order } = await startWithOrder(t, createOrder);

    recordLabReceipt(server, order, ONE_LEAKED);

    const { status, slaMet, rejectedCount } = await center.getOrder(order);
    assert.deepEqual(
      [status, slaMet, rejectedCount],
      [order.status, order.slaMet, 1],
    );
  });
}

test("a full acceptance notifies the center", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createDeliveredOrder,
  );

  recordLabReceipt(server, order, ACCEPTED);

  assert.equal(await getLatestNotificationKind(center), "received");
});

test("a rejection alerts the center in the app and by e-mail", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createDeliveredOrder,
  );

  recordLabReceipt(server, order, ONE_LEAKED);
  await server.clock.advance(SECOND_MS);

  assert.equal(await getLatestNotificationKind(center), "sample_rejected");
  assert.deepEqual(
    server.sent.mails.map(({ to, subject }) => [to, subject]),
    [[center.login, "Sample rejected"]],
  );
});

test("a bag is received only once", async (t) => {
  const { server, order } = await startWithOrder(t, createDeliveredOrder);
  recordLabReceipt(server, order, ACCEPTED);

  assert.throws(() => recordLabReceipt(server, order, ONE_LEAKED), {
    code: "already_received",
  });
});

test("an order with no rider cannot be received", async (t) => {
  const { server, order } = await startWithOrder(t, ({ center }) =>
    center.createOrder(),
  );

  assert.throws(() => recordLabReceipt(server, order, ACCEPTED), {
    code: "bag_not_expected",
  });
});

test("a receipt settles an unaccounted bag", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createUnaccountedOrder,
  );

  recordLabReceipt(server, order, ACCEPTED);

  const { status, unaccounted, bagOutcome } = await center.getOrder(order);
  assert.deepEqual(
    [status, unaccounted, bagOutcome],
    ["failed", false, "received"],
  );
});

test("a bag recorded as lost can still be received", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createUnaccountedOrder,
  );
  await createCoordinator(server).post(`/board/orders/${order.id}/settle`, {
    outcome: "lost",
    note: "Not found",
  });

  recordLabReceipt(server, order, ACCEPTED);

  const { activity, bagOutcome } = await center.getOrder(order);
  assert.deepEqual(
    activity.map((entry) => entry.kind),
    ["failed", "bag_lost", "lab_received"],
  );
  assert.equal(bagOutcome, "received");
});
