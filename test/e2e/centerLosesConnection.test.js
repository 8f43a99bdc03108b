import assert from "node:assert/strict";
import { test } from "node:test";
import { SECOND_MS } from "@labpalam/rules";
import { openCenterApp } from "../support/browser/openCenterApp.js";
import {
  getVisibleText,
  openTab,
  pressButton,
  waitForNoText,
  waitForText,
} from "../support/browser/pageActions.js";

const OFFLINE_BANNER = "You are offline";
const UNREACHABLE_BANNER = "Cannot reach LabPalam right now";

for (const internetReachable of [null, false]) {
  test(`no banner shows when reachability is ${internetReachable} and the server answers`, async (t) => {
    const { page } = await openCenterApp(t, {
      controls: { internetReachable },
    });

    await openTab(page, "Networks");
    await waitForText(page, "Network A");

    assert.equal(await getVisibleText(page, /offline|Cannot reach/).count(), 0);
  });
}

test("the unreachable banner comes and goes with the server", async (t) => {
  const { server, page } = await openCenterApp(t);

  await server.stop();
  await waitForText(page, UNREACHABLE_BANNER);
  await server.restart();

  await waitForNoText(page, UNREACHABLE_BANNER);
});

test("an order made while the socket was down appears after reconnection", async (t) => {
  const { center, phone, page } = await openCenterApp(t);
  await waitForText(page, /^No active pickups/);
  await phone.setControls({ offline: true });
  await waitForText(page, OFFLINE_BANNER);

  const order = await center.createOrder();
  await phone.setControls({ offline: false });

  await waitForText(page, new RegExp(`#${order.number}`));
});

test("a cold start with no signal opens the center's screens", async (t) => {
  const { center, phone, page } = await openCenterApp(t);

  await phone.setControls({ offline: true });
  await phone.restartApp();

  await page.getByRole("heading", { name: center.name }).waitFor();
  await waitForText(page, OFFLINE_BANNER);
});

test("a slow call shows a spinner, times out after 15 s and loads on Retry", async (t) => {
  const { page } = await openCenterApp(t);
  await openTab(page, "Networks");
  await page.route("**/api/networks/*", () => {});
  await pressButton(page, /Covers your center$/);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();

  // XMLHttpRequest times out on the browser's own clock, which a test cannot advance.
  await getVisibleText(page, /took too long to answer/).waitFor({
    timeout: 40 * SECOND_MS,
  });
  await page.unrouteAll();
  await pressButton(page, "Retry");

  await waitForText(page, "Your pin is inside this area");
});
