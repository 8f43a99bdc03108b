import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import { openRiderApp, startWithJob } from "../support/browser/openRiderApp.js";
import {
  getVisibleText,
  pressButton,
  waitForNoText,
  waitForText,
} from "../support/browser/pageActions.js";
import { openScanner, scanBag } from "../support/browser/riderActions.js";
import { openPhone } from "../support/phone.js";
import { createAssignedOrder } from "../support/testOrders.js";
import { startScenario } from "../support/testServer.js";

/** Resolves to the page of the center's phone, showing Order Detail. */
const openCenterOrder = async (t, { server, center }, order) => {
  const { page, waitForSocket } = await openPhone(t, {
    server,
    token: center.token,
  });
  await page
    .getByRole("button", { name: `#${order.number}` })
    .first()
    .click();
  await waitForSocket();
  return page;
};

const waitForTimelineStep = (page, name) =>
  page.getByRole("listitem", { name }).waitFor();

test("acceptance check 5: the rider accepts an offer and the center sees their name and estimate", async (t) => {
  const scenario = await startScenario(t);
  const { page } = await openRiderApp(t, scenario);
  const centerPage = await openCenterOrder(
    t,
    scenario,
    await scenario.center.createOrder(),
  );

  await pressButton(page, "Accept");

  await waitForText(page, "Next stop");
  await waitForTimelineStep(centerPage, "Assigned: Today");
  await centerPage.getByRole("button", { name: "Call Test Rider" }).waitFor();
  await centerPage
    .getByText(/Reaches you in \d+ min/)
    .filter({ visible: true })
    .waitFor();
});

test("acceptance check 6: another order's QR shows the mismatch and changes no status", async (t) => {
  const { order, phone, page, ...scenario } = await startWithJob(t);
  const otherOrder = await createAssignedOrder(scenario);
  const centerPage = await openCenterOrder(t, scenario, order);

  await openScanner(page, order, "pickup");
  await phone.showQrVideo(otherOrder.batch.code);

  await waitForText(page, "This batch does not belong to this job");
  await centerPage.getByText("Scan refused").waitFor();
  assert.equal((await scenario.center.getOrder(order)).status, "assigned");
  assert.equal((await scenario.center.getOrder(otherOrder)).status, "assigned");
});

test("acceptance check 7: two scans of the real QR pick up and deliver, each with a custody event and a push", async (t) => {
  const { server, center, order, phone, page } = await startWithJob(t);
  const centerPage = await openCenterOrder(t, { server, center }, order);

  await openScanner(page, order, "pickup");
  await phone.showQrVideo(order.batch.code);
  await waitForTimelineStep(centerPage, "Picked up: Today");
  await phone.moveTo(server.hospital);
  await pressButton(page, "Scan at hospital");
  await waitForTimelineStep(centerPage, "Delivered: Today");

  await waitForText(page, "Delivered to the hospital");
  const { custody } = await center.getOrder(order);
  assert.deepEqual(
    custody.map(({ kind }) => kind),
    ["created", "picked_up", "delivered"],
  );
  const centerUserId = (await center.get("/me")).id;
  const centerPushes = server.sent.pushes.filter(
    ({ userId }) => userId === centerUserId,
  );
  assert.deepEqual(
    centerPushes.map(({ title }) => title),
    ["Rider assigned", "Picked up", "Delivered"],
  );
});

test("acceptance check 8: a pickup scanned offline syncs with its original time", async (t) => {
  const { server, center, order, phone, page } = await startWithJob(t);
  const centerPage = await openCenterOrder(t, { server, center }, order);
  const advanceFixedClocks = async (minutes) => {
    await server.clock.advance(minutes * MINUTE_MS);
    await page.clock.setFixedTime(server.clock.now());
  };

  await phone.setControls({ offline: true });
  await advanceFixedClocks(5);
  const scannedAt = server.clock.getIsoTime();
  await scanBag(phone, order, "pickup");
  await waitForText(page, "Offline — scans saved");
  await advanceFixedClocks(20);
  assert.equal((await center.getOrder(order)).status, "assigned");
  await phone.setControls({ offline: false });

  await waitForTimelineStep(centerPage, "Picked up: Today, 10:05");
  assert.equal((await center.getOrder(order)).pickedUpAt, scannedAt);
});

test("a scrolled job shows its pickup confirmation after the scan", async (t) => {
  const { order, phone, page } = await startWithJob(t);
  await pressButton(page, "Open next stop");
  await getVisibleText(page, "Mark as failed").scrollIntoViewIfNeeded();

  await pressButton(page, "Scan at pickup");
  await phone.showCode(order.batch.code);
  await waitForNoText(page, "Type the code");

  const { y } = await getVisibleText(page, /Bag picked up at/).boundingBox();
  assert.ok(y > 0, `The confirmation is above the viewport, at y = ${y}`);
});
