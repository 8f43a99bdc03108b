import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import { RETRY_DELAY_MS } from "../../src/services/scanQueue.js";
import {
  startWithJob,
  startWithQueuedPickup,
} from "../support/browser/openRiderApp.js";
import {
  pressButton,
  waitForNoText,
  waitForText,
} from "../support/browser/pageActions.js";
import { scanBag } from "../support/browser/riderActions.js";
import { createAssignedOrder } from "../support/testOrders.js";

const WAITING_TEXT = /waiting to send/;

/** Scans one minute later than the previous scan, and resolves to the custody event to expect. */
const scanNextMinute = async ({ server, phone }, order, step) => {
  await server.clock.advance(MINUTE_MS);
  await phone.page.clock.setFixedTime(server.clock.now());
  await scanBag(phone, order, step);
  const { lat, lng } = step === "pickup" ? order.center : order.hospital;
  return {
    kind: step === "pickup" ? "picked_up" : "delivered",
    at: server.clock.getIsoTime(),
    lat,
    lng,
  };
};

const listScanEvents = async (center, order) => {
  const { custody } = await center.getOrder(order);
  return custody
    .slice(1)
    .map(({ kind, at, lat, lng }) => ({ kind, at, lat, lng }));
};

test("a job is picked up and delivered wholly offline, with a restart in between", async (t) => {
  const { server, center, order, phone, page } = await startWithJob(t);
  await phone.setControls({ offline: true });

  const pickupEvent = await scanNextMinute({ server, phone }, order, "pickup");
  await phone.restartApp();
  const deliveryEvent = await scanNextMinute(
    { server, phone },
    order,
    "delivery",
  );
  await waitForText(page, /picked up at 10:01\s.*delivered at 10:02/);
  await phone.setControls({ offline: false });
  await waitForNoText(page, WAITING_TEXT);

  assert.deepEqual(await listScanEvents(center, order), [
    pickupEvent,
    deliveryEvent,
  ]);
});

test("a synced pickup is still shown as picked up after a restart with no signal", async (t) => {
  const { order, phone, page } = await startWithJob(t);
  await scanBag(phone, order, "pickup");
  await waitForNoText(page, WAITING_TEXT);

  await phone.setControls({ offline: true });
  await phone.restartApp();
  await pressButton(page, "Open next stop");

  await waitForText(page, "Scan at hospital");
});

test("a scan that times out while online survives a restart and is retried with no network event", async (t) => {
  const { center, order, phone, page } = await startWithJob(t);
  await page.route("**/scans", (route) => route.abort("timedout"));
  await scanBag(phone, order, "pickup");
  // With no fixes there are no pings, which would also replay the queue.
  await phone.setControls({ locationHangs: true });

  await phone.restartApp();
  await waitForText(page, WAITING_TEXT);
  await page.unrouteAll({ behavior: "wait" });
  await page.clock.fastForward(RETRY_DELAY_MS);
  await waitForNoText(page, WAITING_TEXT);

  assert.equal((await center.getOrder(order)).status, "picked_up");
});

test("scans of two jobs, and one added during the replay, each land once with their own time", async (t) => {
  const scenario = await startWithJob(t);
  const { center, phone, page, order: firstOrder } = scenario;
  const secondOrder = await createAssignedOrder(scenario);
  const thirdOrder = await createAssignedOrder(scenario);
  await waitForText(page, "Then 5 more stops");
  await phone.setControls({ offline: true });
  const firstPickup = await scanNextMinute(scenario, firstOrder, "pickup");
  const secondPickup = await scanNextMinute(scenario, secondOrder, "pickup");
  const firstDelivery = await scanNextMinute(scenario, firstOrder, "delivery");
  const secondDelivery = await scanNextMinute(
    scenario,
    secondOrder,
    "delivery",
  );

  let releaseReplay;
  const replayReleased = new Promise((resolve) => (releaseReplay = resolve));
  await page.route("**/scans", (route) =>
    replayReleased.then(() => route.continue()),
  );
  await Promise.all([
    page.waitForRequest("**/scans"),
    phone.setControls({ offline: false }),
  ]);
  const thirdPickup = await scanNextMinute(scenario, thirdOrder, "pickup");
  releaseReplay();
  await waitForNoText(page, WAITING_TEXT);

  assert.deepEqual(await listScanEvents(center, firstOrder), [
    firstPickup,
    firstDelivery,
  ]);
  assert.deepEqual(await listScanEvents(center, secondOrder), [
    secondPickup,
    secondDelivery,
  ]);
  assert.deepEqual(await listScanEvents(center, thirdOrder), [thirdPickup]);
});

test("a pickup that the server refuses stays visible until dismissed, and its bag is pinned", async (t) => {
  const { center, order, phone, page } = await startWithQueuedPickup(t);
  const refusalText = `The pickup scan of order #${order.number} was refused`;

  await center.post(`/orders/${order.id}/cancel`);
  await phone.setControls({ offline: false });
  await waitForText(page, refusalText);
  await phone.restartApp();
  await page
    .getByRole("alert")
    .filter({ hasText: refusalText })
    .getByRole("button", { name: "Dismiss" })
    .click();

  await waitForNoText(page, refusalText);
  await waitForText(page, "Bag unaccounted for");
});
