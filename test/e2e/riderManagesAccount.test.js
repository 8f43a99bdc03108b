import assert from "node:assert/strict";
import { test } from "node:test";
import {
  openRiderApp,
  startWithQueuedPickup,
} from "../support/browser/openRiderApp.js";
import {
  fillFields,
  getVisibleText,
  openTab,
  pressButton,
  waitForText,
} from "../support/browser/pageActions.js";
import { startScenario } from "../support/testServer.js";
import { createRider, readSignInCode } from "../support/testUsers.js";

const signInThroughScreens = async (page, server, { login }) => {
  await fillFields(page, { "Mobile number or e-mail": login });
  await pressButton(page, "Send code");
  await waitForText(page, "Enter your code");
  await fillFields(page, { "Sign-in code": readSignInCode(server, login) });
};

test("a secure store that throws at launch gives sign-in, and queued scans are kept", async (t) => {
  const { server, center, rider, order, phone, page } =
    await startWithQueuedPickup(t);

  await phone.setControls({ tokenStoreFails: true });
  await phone.restartApp();
  await waitForText(page, "Sign in or register");
  // The app reports the failure. Left in `errors`, the report would fail this test.
  assert.match(phone.errors.pop(), /keychain is unavailable/);
  await phone.setControls({ offline: false, tokenStoreFails: false });
  await Promise.all([
    page.waitForResponse("**/scans"),
    signInThroughScreens(page, server, rider),
  ]);

  assert.equal((await center.getOrder(order)).status, "picked_up");
});

test("the next rider on a phone neither sees nor sends the previous rider's scans", async (t) => {
  const { server, rider, order, phone, page } = await startWithQueuedPickup(t);
  const nextRider = await createRider(server, { name: "Next Rider" });
  await rider.post("/sign-out");
  await phone.setControls({ offline: false });
  await waitForText(page, "You were signed out. Sign in again to continue.");
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));

  await signInThroughScreens(page, server, nextRider);
  await waitForText(page, "Waiting for pickups");
  await phone.waitForSocket();

  assert.equal(
    await getVisibleText(page, new RegExp(`#${order.number}`)).count(),
    0,
  );
  assert.deepEqual(
    requestedUrls.filter((url) => url.includes(order.id)),
    [],
  );
});

test("signing out with an unsent scan warns, and the scan is sent after the next sign-in", async (t) => {
  const { server, center, rider, order, phone, page } =
    await startWithQueuedPickup(t);
  await openTab(page, "Profile");

  await pressButton(page, "Sign out");
  await waitForText(page.getByRole("dialog"), /1 scan has not been sent/);
  await pressButton(page.getByRole("dialog"), "Sign out");
  await waitForText(page, "Sign in or register");
  await phone.setControls({ offline: false });
  await Promise.all([
    page.waitForResponse("**/scans"),
    signInThroughScreens(page, server, rider),
  ]);

  assert.equal((await center.getOrder(order)).status, "picked_up");
});

test("a verified rider is warned that a new name needs verification again", async (t) => {
  const { page } = await openRiderApp(t, await startScenario(t));
  await openTab(page, "Profile");
  await pressButton(page, "Edit details");

  await fillFields(page, { "Full name": "Renamed Rider" });
  await pressButton(page, "Save");
  await pressButton(
    page.getByRole("dialog", { name: "Go back to pending verification?" }),
    "Save anyway",
  );

  await waitForText(page, "Pending verification");
});
