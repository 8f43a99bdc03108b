import assert from "node:assert/strict";
import { test } from "node:test";
import { openCenterApp } from "../support/browser/openCenterApp.js";
import {
  fillFields,
  openTab,
  pressButton,
  waitForText,
} from "../support/browser/pageActions.js";

const openProfile = async (t) => {
  const app = await openCenterApp(t);
  await openTab(app.page, "Profile");
  return app;
};

const confirmAction = async (page, name) => {
  await pressButton(page, name);
  await pressButton(page.getByRole("dialog"), name);
};

test("edited details show on the profile", async (t) => {
  const { phone, page } = await openProfile(t);

  await pressButton(page, "Edit details");
  await fillFields(page, { "Contact phone": "0112999888" });
  await pressButton(page, "Save");

  await waitForText(page, "011 299 9888");
  assert.deepEqual(await phone.findAccessibilityViolations(), []);
});

test("a new language applies to the app and to the account's messages", async (t) => {
  const { center, page } = await openProfile(t);
  await pressButton(page, /^Language/);

  await Promise.all([
    page.waitForResponse((response) => response.request().method() === "PATCH"),
    page.getByRole("radio", { name: "සිංහල" }).click(),
  ]);

  await waitForText(page, "විස්තර වෙනස් කරන්න");
  assert.equal((await center.get("/me")).language, "si");
});

test("signing out revokes the token and survives a restart", async (t) => {
  const { center, phone, page } = await openProfile(t);

  await Promise.all([
    page.waitForResponse("**/sign-out"),
    confirmAction(page, "Sign out"),
  ]);
  await phone.restartApp();

  await waitForText(page, "Sign in or register");
  assert.equal((await center.request("GET", "/me")).status, 401);
});

test("a deleted account returns to sign-in", async (t) => {
  const { center, page } = await openProfile(t);

  await confirmAction(page, "Delete account");

  await waitForText(page, "Your account has been deleted.");
  assert.equal((await center.request("GET", "/me")).status, 401);
});

test("an account with a live order is not deleted", async (t) => {
  const { center, page } = await openProfile(t);
  await center.createOrder();

  await confirmAction(page, "Delete account");

  await waitForText(
    page.getByRole("dialog"),
    "Finish your live orders and settle any unaccounted bags first",
  );
});
