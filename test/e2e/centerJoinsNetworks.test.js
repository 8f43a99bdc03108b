import assert from "node:assert/strict";
import { test } from "node:test";
import { openCenterApp } from "../support/browser/openCenterApp.js";
import {
  fillFields,
  openTab,
  pressButton,
  waitForText,
} from "../support/browser/pageActions.js";

const KANDY_PIN = { Latitude: "7.29", Longitude: "80.63" };

const findNetworkCard = async (page, name) => {
  await openTab(page, "Networks");
  return page.getByRole("group", { name });
};

test("acceptance check 2: a center outside Network B's area is rejected", async (t) => {
  const { phone, page } = await openCenterApp(t);
  const networkCard = await findNetworkCard(page, "Network B");

  await pressButton(networkCard, "Join");

  await waitForText(networkCard, "Rejected");
  await waitForText(networkCard, "Outside service area");
  assert.deepEqual(await phone.findAccessibilityViolations(), []);
});

test("a network's detail shows its area, its hospitals and whether the pin is inside", async (t) => {
  const { phone, page } = await openCenterApp(t);

  await pressButton(
    await findNetworkCard(page, "Network A"),
    /^Map and hospitals/,
  );

  for (const text of [
    "Your pin is inside this area",
    "Harbour General Hospital",
    "Main",
    "Regional",
  ])
    await waitForText(page, text);
  const map = page.getByRole("group", { name: "Coverage map" });
  await map.locator(".map-polygon").waitFor();
  assert.equal(await map.locator("[data-marker=hospital]").count(), 2);
  assert.equal(await map.locator("[data-marker=center]").count(), 1);
  assert.deepEqual(await phone.findAccessibilityViolations(), []);
});

test("moving the pin out of an approved area warns before anything is saved", async (t) => {
  const { center, page } = await openCenterApp(t);
  await openTab(page, "Profile");
  await pressButton(page, "Edit details");

  await fillFields(page, KANDY_PIN);
  await pressButton(page, "Save");

  await waitForText(
    page.getByRole("dialog"),
    /you lose your approval from Network A/,
  );
  assert.equal((await center.get("/me")).center.lat, center.lat);
});

test("a rejected center updates its pin, requests again and is approved", async (t) => {
  const { page } = await openCenterApp(t);
  const networkCard = await findNetworkCard(page, "Network B");
  await pressButton(networkCard, "Join");

  await pressButton(networkCard, "Update address");
  await fillFields(page, KANDY_PIN);
  await pressButton(page, "Save");
  await pressButton(page, "Save anyway");
  await waitForText(networkCard, /^Your pin is now inside the service area/);
  await pressButton(networkCard, "Request again");

  await waitForText(networkCard, "Approved");
});
