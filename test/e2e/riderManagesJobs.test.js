import assert from "node:assert/strict";
import { test } from "node:test";
import { openRiderApp, startWithJob } from "../support/browser/openRiderApp.js";
import {
  openTab,
  pressButton,
  waitForNoText,
  waitForText,
} from "../support/browser/pageActions.js";
import { openScanner } from "../support/browser/riderActions.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
  createPickedUpOrder,
} from "../support/testOrders.js";
import { startScenario } from "../support/testServer.js";

const URGENT_DRAFT = {
  priority: "urgent",
  pickupNote: "Use the side door",
  lines: [
    {
      type: "tissue",
      quantity: 1,
      tempSensitive: true,
      handling: "Keep upright",
    },
  ],
};

const startWithUnaccountedBag = async (t) => {
  const scenario = await startWithJob(t, { createOrder: createPickedUpOrder });
  await scenario.rider.post(`/orders/${scenario.order.id}/fail`, {
    reason: "Flat tyre",
  });
  await waitForText(scenario.page, "Bag unaccounted for");
  return scenario;
};

test("Home orders the run with the urgent job first", async (t) => {
  const {
    order: routineOrder,
    page,
    ...scenario
  } = await startWithJob(t, { createOrder: createPickedUpOrder });

  const urgentOrder = await createAssignedOrder(scenario, {
    priority: "urgent",
    hospitalId: scenario.server.networkA.hospitals[1].id,
  });
  await waitForText(page, "Then 2 more stops");

  const stops = page.getByRole("button", { name: /#\d+/ });
  const expectedStops = [
    ["Pick up", urgentOrder],
    ["Deliver", urgentOrder],
    ["Deliver", routineOrder],
  ];
  for (const [index, [step, { number }]] of expectedStops.entries()) {
    await stops
      .nth(index)
      .filter({ hasText: step })
      .filter({ hasText: `#${number}` })
      .waitFor();
  }
});

test("Job Detail shows the flags, notes, route and center contact", async (t) => {
  const { page } = await startWithJob(t, { draft: URGENT_DRAFT });

  await pressButton(page, "Open next stop");

  for (const text of [
    "Use the side door",
    "Urgent",
    "Temperature-sensitive",
    "Keep upright",
    /by 10:45/,
  ]) {
    await waitForText(page, text);
  }
  await page.locator("[data-marker=hospital]").waitFor();
  await page
    .getByRole("button", { name: /Call Front Desk.*011 234 5678/ })
    .waitFor();
});

test("Open in Maps passes the next stop to the phone's maps app", async (t) => {
  const { order, page } = await startWithJob(t, {
    createOrder: createPickedUpOrder,
  });
  await page.evaluate(() => {
    globalThis.open = (url) => (globalThis.openedUrl = url);
  });

  await pressButton(page, "Open next stop");
  await pressButton(page, "Open in Maps");

  const point = `${order.hospital.lat},${order.hospital.lng}`;
  assert.equal(
    await page.evaluate(() => globalThis.openedUrl),
    `geo:${point}?q=${point}`,
  );
});

test("marking a job failed needs a reason, and works offline", async (t) => {
  const { center, order, phone, page } = await startWithJob(t);
  await phone.setControls({ offline: true });
  await pressButton(page, "Open next stop");
  await pressButton(page, "Mark as failed");

  await pressButton(page, "End this job");
  await waitForText(page, "This is required");
  await page.getByRole("radio", { name: "Center closed" }).click();
  await pressButton(page, "End this job");
  await waitForText(page, /waiting to send/);
  await phone.setControls({ offline: false });
  await waitForNoText(page, /waiting to send/);

  const { status, failureReason } = await center.getOrder(order);
  assert.deepEqual(
    { status, failureReason },
    { status: "failed", failureReason: "Center closed" },
  );
});

test("an unaccounted bag is pinned until the center records its return", async (t) => {
  const { center, order, page } = await startWithUnaccountedBag(t);

  await center.post(`/orders/${order.id}/return`, {});

  await waitForText(page, "Waiting for pickups");
});

test("an unaccounted bag can still be scanned at the hospital", async (t) => {
  const { order, phone, page } = await startWithUnaccountedBag(t);

  await phone.moveTo(order.hospital);
  await openScanner(page, order, "delivery");
  await phone.showCode(order.batch.code);

  await waitForText(page, "The bag reached the hospital");
});

test("a cancelled job rings, and its notification opens the job", async (t) => {
  const { center, order, phone, page } = await startWithJob(t);

  await center.post(`/orders/${order.id}/cancel`);
  const { notifications } = await phone.waitForState(
    (state) => state.notifications.length > 0,
  );
  await phone.tapNotification(notifications[0].id);

  await waitForText(page, "Cancelled by the center");
});

test("stats show completed jobs and the rating, and a recent job opens", async (t) => {
  const scenario = await startScenario(t);
  const order = await createDeliveredOrder(scenario);
  await scenario.center.post(`/orders/${order.id}/rating`, { rating: 4 });
  const { page } = await openRiderApp(t, scenario);

  await openTab(page, "Stats");

  await page.getByRole("group", { name: "Completed jobs: 1" }).waitFor();
  await page.getByRole("group", { name: "Average rating: 4.0" }).waitFor();
  await pressButton(page, new RegExp(`#${order.number}`));
  await waitForText(page, "Delivered to the hospital");
});

test("stats that fail to load offer Retry, which leads to the empty state", async (t) => {
  const { page } = await openRiderApp(t, await startScenario(t));
  await page.route("**/rider/stats", (route) => route.fulfill({ status: 500 }));

  await openTab(page, "Stats");
  await waitForText(page, "Could not load this");
  await page.unrouteAll();
  await pressButton(page, "Retry");

  await waitForText(page, "No jobs yet");
});

test("axe finds nothing serious on the rider's screens", async (t) => {
  const { center, order, phone, page } = await startWithJob(t, {
    draft: URGENT_DRAFT,
  });
  const assertAccessible = async (text) => {
    await waitForText(page, text);
    assert.deepEqual(await phone.findAccessibilityViolations(), []);
  };

  await center.createOrder(URGENT_DRAFT);
  await assertAccessible("New pickup");
  await openTab(page, "Stats");
  await assertAccessible("Recent jobs");
  await openScanner(page, order, "pickup");
  await phone.showCode("000000000000");
  await assertAccessible("This batch does not belong to this job");
  await pressButton(page, "Type the code");
  await assertAccessible("Batch code");
  await pressButton(page, "Back");
  await assertAccessible("Open in Maps");
  await pressButton(page, "Mark as failed");
  await assertAccessible("Or choose one");
});
