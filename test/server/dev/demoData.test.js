import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@labpalam/rules";
import { verifyCustody } from "../../../server/admin/custody/verifyCustody.js";
import { startTestDevServer } from "../../support/testDevServer.js";

const listDistinct = (items, key) =>
  [...new Set(items.map((item) => item[key]))].sort();

for (const [description, startTime] of [
  ["Monday 00:00", "2027-01-04T00:00:00+05:30"],
  ["Monday 00:05", "2027-01-04T00:05:00+05:30"],
  ["Sunday 23:59", "2027-01-10T23:59:00+05:30"],
]) {
  test(`on ${description}, the Kandy lab has three deliveries this week, two within SLA`, async (t) => {
    const server = await startTestDevServer(t, { startTime });
    const lab = await server.signIn("lab@example.com");

    const { total, delivered, slaMetCount, averagePickupMinutes } =
      await lab.get("/reports?period=week");

    assert.deepEqual(
      { total, delivered, slaMetCount, averagePickupMinutes },
      { total: 3, delivered: 3, slaMetCount: 2, averagePickupMinutes: 20 },
    );
  });
}

test("the demo data", async (t) => {
  const server = await startTestDevServer(t);
  const { services, clock } = server;
  const center = await server.signIn("center@example.com");
  const { items: orders } = await center.get("/orders?limit=100");

  await t.test("has a ledger that verifies for every order", () => {
    const { batchCount } = verifyCustody(services, (finding) =>
      assert.fail(JSON.stringify(finding)),
    );
    assert.equal(batchCount, orders.length + 3);
  });

  await t.test("spans a month and ends before the start time", () => {
    const times = orders
      .flatMap((order) => [
        order.createdAt,
        order.deliveredAt,
        order.receivedAt,
      ])
      .filter(Boolean)
      .map(Date.parse);
    assert.ok(Math.min(...times) < clock.now() - 29 * DAY_MS);
    assert.ok(Math.max(...times) < clock.now());
  });

  await t.test("has each finished status and no live order", () => {
    assert.deepEqual(listDistinct(orders, "status"), [
      "cancelled",
      "delivered",
      "failed",
    ]);
  });

  await t.test("has a late delivery", () => {
    assert.ok(orders.some((order) => order.slaMet === false));
  });

  await t.test("has a rejected sample", () => {
    assert.ok(orders.some((order) => order.rejectedCount > 0));
  });

  await t.test("leaves only the latest delivery unrated", () => {
    const unratedOrders = orders.filter(
      (order) => order.status === "delivered" && order.rating === null,
    );
    assert.deepEqual(unratedOrders, [orders[0]]);
  });

  await t.test(
    "leaves only the latest order's notifications unread",
    async () => {
      const { items, unreadCount } = await center.get("/notifications");
      assert.equal(
        unreadCount,
        items.filter(({ orderId }) => orderId === orders[0].id).length,
      );
    },
  );

  await t.test("has no rider on duty", () => {
    assert.deepEqual(listDistinct(services.riders.listRiders(), "onDuty"), [0]);
  });

  await t.test("has one unverified rider", () => {
    const unverifiedRiders = services.riders
      .listRiders()
      .filter((rider) => !rider.verified);
    assert.deepEqual(listDistinct(unverifiedRiders, "login"), [
      "pending@example.com",
    ]);
  });
});
