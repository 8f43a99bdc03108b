import assert from "node:assert/strict";
import { test } from "node:test";
import { openCenterApp } from "../support/browser/openCenterApp.js";
import {
  openTab,
  pressButton,
  waitForNoText,
  waitForText,
} from "../support/browser/pageActions.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
} from "../support/testOrders.js";

const waitForOrderDetail = (page, order) =>
  page.getByRole("heading", { name: `Order #${order.number}` }).waitFor();

const waitForReply = (page, method, path) =>
  page.waitForResponse(
    (response) =>
      response.request().method() === method && response.url().endsWith(path),
  );

test("a notification arrives as a banner that opens its order", async (t) => {
  const app = await openCenterApp(t);

  const order = await createAssignedOrder(app);
  await pressButton(app.page.getByRole("status"), /^Rider assigned/);

  await waitForOrderDetail(app.page, order);
});

test("opening a listed notification shows its order and lowers the unread count", async (t) => {
  const { phone, page, ...scenario } = await openCenterApp(t);
  const order = await createDeliveredOrder(scenario);
  await phone.restartApp();

  await pressButton(page, "Notifications, 3 unread");
  await pressButton(page, /^Picked up/);

  await waitForOrderDetail(page, order);
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await page.getByRole("button", { name: "Notifications, 2 unread" }).waitFor();
});

test("all notifications can be marked as read at once", async (t) => {
  const { phone, page, ...scenario } = await openCenterApp(t);
  await pressButton(page, "Notifications");
  await waitForText(page, "No notifications yet");
  await createDeliveredOrder(scenario);
  await waitForText(page, "New");
  assert.deepEqual(await phone.findAccessibilityViolations(), []);

  await pressButton(page, "Mark all as read");

  await waitForNoText(page, "New");
  assert.equal((await scenario.center.get("/notifications")).unreadCount, 0);
});

test("a status that is switched off raises no unread notification", async (t) => {
  const { phone, page, ...scenario } = await openCenterApp(t);
  await openTab(page, "Profile");
  await pressButton(page, /^Notification settings/);

  await Promise.all([
    waitForReply(page, "PATCH", "/me"),
    page.getByRole("switch", { name: "Samples are picked up" }).click(),
  ]);
  assert.deepEqual(await phone.findAccessibilityViolations(), []);
  await createDeliveredOrder(scenario);

  const { items } = await scenario.center.get("/notifications");
  const unreadItems = items.filter(({ readAt }) => readAt === null);
  assert.deepEqual(
    unreadItems.map(({ kind }) => kind),
    ["delivered", "assigned"],
  );
});

test("the phone registers the same device token at each launch", async (t) => {
  const { phone, page } = await openCenterApp(t);
  const readRegisteredToken = async () => {
    const [response] = await Promise.all([
      waitForReply(page, "PUT", "/me/device-token"),
      phone.restartApp(),
    ]);
    return response.request().postDataJSON().token;
  };

  const firstToken = await readRegisteredToken();

  assert.match(firstToken, /^[\da-f-]{36}$/);
  assert.equal(await readRegisteredToken(), firstToken);
});
