import assert from "node:assert/strict";
import { test } from "node:test";
import { formatBatchCode, MINUTE_MS } from "@labpalam/rules";
import { FIX_TIMEOUT_MS } from "../../src/services/locationFix.js";
import { startWithJob } from "../support/browser/openRiderApp.js";
import {
  getField,
  pressButton,
  waitForNoText,
  waitForText,
} from "../support/browser/pageActions.js";
import { openScanner } from "../support/browser/riderActions.js";
import { advanceClocks } from "../support/phone.js";
import { HOSPITAL_POINT, moveNorth } from "../support/testData.js";
import {
  createAssignedOrder,
  createPickedUpOrder,
} from "../support/testOrders.js";

const WRONG_CODE = "000000000000";

const startScanner = async (t, step, options) => {
  const scenario = await startWithJob(
    t,
    step === "delivery"
      ? { createOrder: createPickedUpOrder, ...options }
      : options,
  );
  await openScanner(scenario.page, scenario.order, step);
  return scenario;
};

const waitForSyncedScan = async (page, confirmation) => {
  await waitForText(page, confirmation);
  await waitForNoText(page, /waiting to send/);
};

test("a code reported 30 times in a tick gives one request and one custody event", async (t) => {
  const { center, order, phone, page } = await startScanner(t, "pickup");
  const scanRequests = [];
  page.on(
    "request",
    (request) => request.url().endsWith("/scans") && scanRequests.push(request),
  );

  await phone.showCode(order.batch.code, 30);
  await waitForSyncedScan(page, /Bag picked up at/);

  assert.equal(scanRequests.length, 1);
  assert.deepEqual(
    (await center.getOrder(order)).custody.map(({ kind }) => kind),
    ["created", "picked_up"],
  );
});

test("a wrong code reported 30 times in a tick vibrates once, and the right code still works", async (t) => {
  const { order, phone, page } = await startScanner(t, "pickup");

  await phone.showCode(WRONG_CODE, 30);
  await waitForText(page, "This batch does not belong to this job");
  await phone.showCode(order.batch.code);
  await waitForText(page, /Bag picked up at/);

  assert.deepEqual((await phone.getState()).haptics, ["error", "success"]);
});

test("a wrong code that a slow camera decodes every few seconds is refused once", async (t) => {
  const { order, phone, page } = await startScanner(t, "pickup");
  await phone.showCode(WRONG_CODE);

  await page.clock.fastForward(5000);
  await phone.showCode(WRONG_CODE);
  await phone.showCode(order.batch.code);
  await waitForText(page, /Bag picked up at/);

  assert.deepEqual((await phone.getState()).haptics, ["error", "success"]);
});

test("the camera and torch run only while the scanner is in front", async (t) => {
  const { order, phone, page } = await startScanner(t, "pickup");
  await pressButton(page, "Turn torch on");
  await phone.waitForState((state) => state.torchOn);

  await phone.showCode(order.batch.code);
  await phone.waitForState((state) => !state.cameraActive && !state.torchOn);
  await pressButton(page, "Scan at hospital");

  await phone.waitForState((state) => state.cameraActive);
});

test("a denied camera opens typed entry, and the scan is recorded as typed", async (t) => {
  const controls = { cameraPermission: "undetermined", promptAnswer: "denied" };
  const { center, order, page } = await startScanner(t, "pickup", { controls });

  await getField(page, "Batch code").fill(
    formatBatchCode(order.batch.code).toLowerCase(),
  );
  await pressButton(page, "Use this code");
  await waitForSyncedScan(page, /Bag picked up at/);

  assert.equal(
    (await center.getOrder(order)).custody.at(-1).details.typed,
    true,
  );
});

test("a delivery scan too far away gives the distance, and Retry works at the hospital", async (t) => {
  const { order, phone, page } = await startScanner(t, "delivery", {
    position: moveNorth(HOSPITAL_POINT, 350),
  });

  await phone.showCode(order.batch.code);
  await waitForText(page, /You are 350 m from the hospital/);
  await phone.moveTo(HOSPITAL_POINT);
  await pressButton(page, "Retry");

  await waitForSyncedScan(page, "Delivered to the hospital");
});

test("a position request that never returns falls back to a recent fix and keeps the scan's time", async (t) => {
  const { server, center, order, phone, page } = await startScanner(
    t,
    "delivery",
    { controls: { locationHangs: true } },
  );
  await phone.setControls({
    lastKnownFix: { ...HOSPITAL_POINT, at: server.clock.getIsoTime() },
  });
  await server.clock.advance(5 * MINUTE_MS);
  await phone.waitForState((state) => state.cameraActive);
  await page.clock.pauseAt(server.clock.now());
  const scannedAt = server.clock.getIsoTime();

  await phone.showCode(order.batch.code);
  await advanceClocks(server, [phone], FIX_TIMEOUT_MS);
  await page.clock.resume();
  await waitForSyncedScan(page, "Delivered to the hospital");

  assert.equal((await center.getOrder(order)).deliveredAt, scannedAt);
});

test("a position request that never returns, with no recent fix, ends in a clear message", async (t) => {
  const { server, order, phone, page } = await startScanner(t, "delivery", {
    controls: { locationHangs: true },
  });

  await phone.showCode(order.batch.code);
  await waitForText(page, /Checking your position/);
  await advanceClocks(server, [phone], FIX_TIMEOUT_MS);

  await waitForText(page, /Your position is needed to deliver/);
});

test("a scan that cannot be saved shows an error and no success", async (t) => {
  const { center, order, phone, page } = await startScanner(t, "pickup");
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function rejectQueueWrites(key, value) {
      if (key.includes("scanQueue")) throw new Error("Storage is full");
      setItem.call(this, key, value);
    };
  });

  await phone.showCode(order.batch.code);

  await waitForText(page, /This scan was not saved/);
  assert.deepEqual((await phone.getState()).haptics, ["error"]);
  assert.equal((await center.getOrder(order)).status, "assigned");
});

test("a cancellation closes the pickup scanner", async (t) => {
  const { center, order, phone, page } = await startScanner(t, "pickup");
  await phone.waitForState((state) => state.cameraActive);

  await center.post(`/orders/${order.id}/cancel`);

  await waitForText(page, "Cancelled by the center");
  await phone.waitForState((state) => !state.cameraActive);
});

test("a scanner whose job ended behind another screen closes when it is uncovered", async (t) => {
  const scenario = await startScanner(t, "pickup");
  const { center, order, page } = scenario;
  const otherOrder = await createAssignedOrder(scenario);
  await center.post(`/orders/${otherOrder.id}/cancel`);
  await pressButton(page.getByRole("status"), /cancelled/i);
  await center.post(`/orders/${order.id}/cancel`);
  await pressButton(page.getByRole("status"), "Dismiss");

  await pressButton(page, "Back");

  await page.getByRole("heading", { name: `Order #${order.number}` }).waitFor();
});
