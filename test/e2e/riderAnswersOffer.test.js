import assert from "node:assert/strict";
import { test } from "node:test";
import { SECOND_MS } from "@labpalam/rules";
import { openRiderApp } from "../support/browser/openRiderApp.js";
import {
  getVisibleText,
  openTab,
  pressButton,
  waitForText,
} from "../support/browser/pageActions.js";
import { advanceClocks } from "../support/phone.js";
import { CENTER_POINT, moveNorth } from "../support/testData.js";
import { startScenario } from "../support/testServer.js";
import { createRider } from "../support/testUsers.js";

const startOfferScenario = async (t) => {
  const scenario = await startScenario(t);
  // With no fixes there are no ping replies, so only the socket and refetches carry the offer.
  const { phone, page } = await openRiderApp(t, scenario, {
    controls: { locationHangs: true },
  });
  const order = await scenario.center.createOrder();
  await waitForText(page, "New pickup");
  return { ...scenario, order, phone, page };
};

/** React Native for Web reads AppState from the document's visibility. */
const setVisibility = (page, value) =>
  page.evaluate((visibilityState) => {
    Object.defineProperty(document, "visibilityState", {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);

/** Only the server's clock moves, as for an app whose timers are suspended. */
const suspendApp = async ({ server, page }, seconds) => {
  await setVisibility(page, "hidden");
  await server.clock.advance(seconds * SECOND_MS);
  await setVisibility(page, "visible");
};

test("an offer rings and vibrates once", async (t) => {
  const { phone } = await startOfferScenario(t);

  const { notifications, haptics } = await phone.waitForState(
    (state) => state.haptics.length > 0,
  );

  assert.deepEqual(
    notifications.map(({ title }) => title),
    ["New pickup"],
  );
  assert.deepEqual(haptics, ["warning"]);
});

test("an app that returns 45 s after an offer shows 15 s left", async (t) => {
  const { server, page } = await startOfferScenario(t);
  await page.clock.setFixedTime(server.clock.now());

  await suspendApp({ server, page }, 45);

  await page.getByRole("timer", { name: "15 seconds left" }).waitFor();
});

test("an app that returns 61 s after an offer finds it passed to the next rider", async (t) => {
  const { server, order, page } = await startOfferScenario(t);
  const nextRider = await createRider(server, {
    position: moveNorth(CENTER_POINT, 500),
  });

  await suspendApp({ server, page }, 61);

  await waitForText(page, "Waiting for pickups");
  assert.equal((await nextRider.getOffer()).orderId, order.id);
});

test("an offer expires on the phone with no signal", async (t) => {
  const { server, phone, page } = await startOfferScenario(t);

  await phone.setControls({ offline: true });
  await advanceClocks(server, [phone], 61 * SECOND_MS);

  await waitForText(page, "Waiting for pickups");
});

test("declining closes the offer and its notification", async (t) => {
  const { rider, phone, page } = await startOfferScenario(t);

  await pressButton(page, "Decline");

  await phone.waitForState((state) => state.notifications[0].dismissed);
  assert.equal(await rider.getOffer(), null);
});

test("a cancellation just before the accept leaves the rider with no job", async (t) => {
  const { center, order, page } = await startOfferScenario(t);
  await page.route("**/accept", async (route) => {
    await center.post(`/orders/${order.id}/cancel`);
    await route.continue();
  });

  await pressButton(page, "Accept");

  await waitForText(page, "This pickup is no longer available");
  await waitForText(page, "Waiting for pickups");
});

test("a cancellation that overtakes the accept's reply leaves the rider with no job", async (t) => {
  const { center, order, phone, page } = await startOfferScenario(t);
  await page.route("**/accept", async (route) => {
    const response = await route.fetch();
    await center.post(`/orders/${order.id}/cancel`);
    await phone.waitForState((state) =>
      state.notifications.at(-1).title.endsWith("was cancelled"),
    );
    await route.fulfill({ response });
  });

  await Promise.all([
    page.waitForResponse("**/accept"),
    pressButton(page, "Accept"),
  ]);

  await waitForText(page, "Waiting for pickups");
  assert.equal(await getVisibleText(page, "Next stop").count(), 0);
});

test("an accept whose reply is lost still ends with the job and no offer", async (t) => {
  const { page } = await startOfferScenario(t);
  await page.route("**/accept", async (route) => {
    await route.fetch();
    await route.abort();
  });

  await pressButton(page, "Accept");

  await waitForText(page, "Open next stop");
});

test("the shortcut and the notification both lead from another tab to the offer", async (t) => {
  const { rider, phone, page } = await startOfferScenario(t);
  const acceptButton = page.getByRole("button", { name: "Accept" });

  await openTab(page, "Stats");
  await pressButton(page, /See new pickup/);
  await acceptButton.waitFor();

  await openTab(page, "Profile");
  await phone.tapNotification((await rider.getOffer()).id);
  await acceptButton.waitFor();
});
