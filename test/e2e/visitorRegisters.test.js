import assert from "node:assert/strict";
import { test } from "node:test";
import { isInSriLanka, SECOND_MS } from "@labpalam/rules";
import {
  fillFields,
  getField,
  openTab,
  pressButton,
  waitForText,
} from "../support/browser/pageActions.js";
import { openPhone } from "../support/phone.js";
import { CENTER_POINT } from "../support/testData.js";
import { startTestServer } from "../support/testServer.js";
import { signIn } from "../support/testUsers.js";

const CENTER_NAME = "Sunrise Lab";

const openRegistration = async (t, roleName, controls) => {
  const server = await startTestServer(t);
  const user = signIn(server);
  const phone = await openPhone(t, {
    server,
    token: user.token,
    position: CENTER_POINT,
    controls,
  });
  await pressButton(phone.page, new RegExp(`^${roleName} `));
  return { server, user, phone, page: phone.page };
};

const fillCenterDetails = async (page) => {
  await fillFields(page, {
    "Center name": CENTER_NAME,
    "Contact name": "Test Contact",
    "Contact phone": "011 234 5678",
    Address: "120 Galle Road, Colombo 03",
  });
  await page.getByRole("checkbox", { name: "I accept location use" }).click();
};

const saveCenter = async (page, buttonName = "Save") => {
  await pressButton(page, buttonName);
  await page.getByRole("heading", { name: CENTER_NAME }).waitFor();
};

test("acceptance check 1: a new center inside Network A's area joins and is approved", async (t) => {
  const { page } = await openRegistration(t, "Center");
  await fillCenterDetails(page);
  await pressButton(page, "Use my position");
  await page.locator("[data-marker=pin]").waitFor();
  await saveCenter(page);

  await openTab(page, "Networks");
  const networkCard = page.getByRole("group", { name: "Network A" });
  await waitForText(networkCard, "Not joined");
  await pressButton(networkCard, "Join");

  await waitForText(networkCard, "Approved");
});

test("a center is not saved without a pin and consent", async (t) => {
  const { user, phone, page } = await openRegistration(t, "Center");

  await pressButton(page, "Save");

  await waitForText(page, "Place the pin on the map");
  await waitForText(page, "Accept location use to continue");
  assert.equal((await user.get("/me")).center, null);
  assert.deepEqual(await phone.findAccessibilityViolations(), []);
});

test("with location denied, a tap on the map places the pin", async (t) => {
  const { user, page } = await openRegistration(t, "Center", {
    locationPermission: "denied",
  });
  await fillCenterDetails(page);
  await pressButton(page, "Use my position");
  await waitForText(page, /^Precise location access is off/);

  await page.getByRole("group", { name: "Tap to place your pin" }).click();
  await page.locator("[data-marker=pin]").waitFor();
  await saveCenter(page);

  assert.ok(isInSriLanka((await user.get("/me")).center));
});

test("a position request that never returns ends with a message", async (t) => {
  const { page } = await openRegistration(t, "Center", { locationHangs: true });
  await pressButton(page, "Use my position");
  await page
    .getByRole("button", { name: "Use my position", disabled: true })
    .waitFor();

  await page.clock.fastForward(15 * SECOND_MS);

  await waitForText(page, /^Your position could not be found/);
});

test("with no map, typed coordinates place the pin", async (t) => {
  const { user, page } = await openRegistration(t, "Center", {
    mapAvailable: false,
  });
  await fillCenterDetails(page);

  await fillFields(page, { Latitude: "6.9271", Longitude: "79.8612" });
  await saveCenter(page);

  const { center } = await user.get("/me");
  assert.deepEqual([center.lat, center.lng], [6.9271, 79.8612]);
});

test("a failed save keeps the form and succeeds on Retry", async (t) => {
  const { server, page } = await openRegistration(t, "Center");
  await fillCenterDetails(page);
  await fillFields(page, { Latitude: "6.9271, 79.8612" });
  await server.stop();

  await pressButton(page, "Save");
  await waitForText(page, "No connection. Check your signal and try again.");
  await server.restart();

  await saveCenter(page, "Retry");
});

test("leaving a form with typed text asks first", async (t) => {
  const { page } = await openRegistration(t, "Center");
  await fillFields(page, { "Center name": CENTER_NAME });

  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");
  assert.equal(await getField(page, "Center name").inputValue(), CENTER_NAME);

  await pressButton(page, "Back");
  await pressButton(page, "Discard");
  await waitForText(page, "How will you use LabPalam?");
});

test("a new rider awaits verification by the chosen network", async (t) => {
  const { user, phone, page } = await openRegistration(t, "Rider");
  await fillFields(page, {
    "Full name": "නිමල් පෙරේරා",
    Phone: "071 234 5678",
    "Number plate": "WP AAB-1234",
  });
  await page.getByRole("radio", { name: "Three-wheeler" }).click();
  await page.getByRole("radio", { name: "Network B" }).click();
  assert.deepEqual(await phone.findAccessibilityViolations(), []);

  await pressButton(page, "Save");

  await waitForText(page, "Awaiting hospital verification");
  const { rider } = await user.get("/me");
  assert.deepEqual(
    [rider.name, rider.vehicle, rider.networkName],
    ["නිමල් පෙරේරා", "three_wheeler", "Network B"],
  );
});
