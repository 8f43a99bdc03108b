import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, PING_INTERVAL_MS, SECOND_MS } from "@labpalam/rules";
import { device } from "../../src/device/index.js";
import { handleLocationFixes } from "../../src/services/pingService.js";
import { useSessionStore } from "../../src/stores/sessionStore.js";
import { countRows } from "../support/countRows.js";
import { createFix, startRiderDevice } from "../support/riderDevice.js";
import { CENTER_POINT, moveNorth } from "../support/testData.js";
import { createAssignedOrder } from "../support/testOrders.js";
import { startScenario } from "../support/testServer.js";

const startFixture = async (t, deviceOptions) => {
  const scenario = await startScenario(t);
  const phone = await startRiderDevice(t, scenario, deviceOptions);
  const reportFixAfter = async (durationMs, overrides) => {
    await phone.advanceTime(durationMs);
    await handleLocationFixes([createFix(overrides)]);
  };
  const getServerRider = async () => (await scenario.rider.get("/me")).rider;
  // The scenario sent one ping of its own.
  const countPings = () => countRows(scenario.server, "locationPings") - 1;
  return { ...scenario, ...phone, reportFixAfter, getServerRider, countPings };
};

test("60 fixes in a minute give 6 pings", async (t) => {
  const { reportFixAfter, countPings } = await startFixture(t);

  for (let second = 0; second < 60; second += 1)
    await reportFixAfter(SECOND_MS, moveNorth(CENTER_POINT, second * 10));

  assert.equal(countPings(), 6);
});

test("a rider parked for five minutes pings 6 times a minute and still gets an offer", async (t) => {
  const { center, notifications, reportFixAfter, countPings } =
    await startFixture(t);

  for (let second = 0; second < 300; second += 1)
    await reportFixAfter(SECOND_MS);
  assert.equal(countPings(), 30);
  await center.createOrder();
  await reportFixAfter(SECOND_MS);

  assert.equal(notifications[0].title, "New pickup");
});

test("a fix that arrives slightly early is sent", async (t) => {
  const { reportFixAfter, countPings } = await startFixture(t);

  await reportFixAfter(SECOND_MS);
  await reportFixAfter(PING_INTERVAL_MS - 200);

  assert.equal(countPings(), 2);
});

test("pings continue after the phone's clock is set back", async (t) => {
  const { server, reportFixAfter, getServerRider } = await startFixture(t, {
    clockErrorMs: HOUR_MS,
  });
  await reportFixAfter(SECOND_MS);

  t.mock.timers.setTime(server.clock.now());
  await reportFixAfter(PING_INTERVAL_MS);

  assert.equal((await getServerRider()).lastFixAt, server.clock.getIsoTime());
});

for (const clockErrorMs of [HOUR_MS, -HOUR_MS]) {
  for (const clockName of ["GPS", "phone"]) {
    test(`a fix timed by the ${clockName} clock keeps its age when the phone is ${clockErrorMs} ms out`, async (t) => {
      const { server, advanceTime, getServerRider } = await startFixture(t, {
        clockErrorMs,
      });
      await advanceTime(PING_INTERVAL_MS);
      const clockNow = clockName === "GPS" ? server.clock.now() : Date.now();

      await handleLocationFixes([
        createFix({ at: new Date(clockNow - 3000).toISOString() }),
      ]);

      assert.equal(
        (await getServerRider()).lastFixAt,
        server.clock.getIsoTime(-3000),
      );
    });
  }
}

test("a null-island fix does not delay the good fix after it", async (t) => {
  const { reportFixAfter, countPings } = await startFixture(t);

  await reportFixAfter(SECOND_MS, { lat: 0, lng: 0 });
  await reportFixAfter(SECOND_MS);

  assert.equal(countPings(), 1);
});

test("pings resume after the server was unreachable", async (t) => {
  const { server, reportFixAfter, countPings } = await startFixture(t);
  await server.stop();
  await reportFixAfter(PING_INTERVAL_MS);

  await server.restart();
  await reportFixAfter(PING_INTERVAL_MS);

  assert.equal(countPings(), 1);
});

test("an off-duty reply takes the phone off duty and stops location updates", async (t) => {
  const { rider, reportFixAfter } = await startFixture(t);
  await rider.put("/rider/duty", { onDuty: false });

  await reportFixAfter(PING_INTERVAL_MS);

  assert.equal(useSessionStore.getState().account.rider.onDuty, false);
  assert.equal(device.location.stopUpdates.mock.callCount(), 1);
});

test("an offer carried by several replies rings once", async (t) => {
  const { center, notifications, reportFixAfter } = await startFixture(t);
  await center.createOrder({ priority: "urgent" });

  await reportFixAfter(PING_INTERVAL_MS);
  await reportFixAfter(PING_INTERVAL_MS);

  assert.deepEqual(
    notifications.map(({ title }) => title),
    ["New urgent pickup"],
  );
});

test("a cancelled job rings once from the replies alone", async (t) => {
  const { center, rider, notifications, reportFixAfter } =
    await startFixture(t);
  const order = await createAssignedOrder({ center, rider });
  await reportFixAfter(PING_INTERVAL_MS);

  await center.post(`/orders/${order.id}/cancel`);
  await reportFixAfter(PING_INTERVAL_MS);
  await reportFixAfter(PING_INTERVAL_MS);

  assert.deepEqual(
    notifications.map(({ title }) => title),
    [`Order #${order.number} was cancelled`],
  );
});

test("a job that the rider marked as failed does not ring", async (t) => {
  const { center, rider, notifications, reportFixAfter } =
    await startFixture(t);
  const order = await createAssignedOrder({ center, rider });
  await reportFixAfter(PING_INTERVAL_MS);

  await rider.post(`/orders/${order.id}/fail`, { reason: "Flat tyre" });
  await reportFixAfter(PING_INTERVAL_MS);

  assert.deepEqual(notifications, []);
});
