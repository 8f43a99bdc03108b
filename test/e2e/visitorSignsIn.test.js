import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import {
  fillFields,
  getField,
  pressButton,
  waitForText,
} from "../support/browser/pageActions.js";
import { advanceClocks, openPhone } from "../support/phone.js";
import { startTestServer } from "../support/testServer.js";
import { createCenter, readSignInCode } from "../support/testUsers.js";

const LOGIN = "+94771234567";

const openSignIn = async (t, { serverOptions, ...phoneOptions } = {}) => {
  const server = await startTestServer(t, serverOptions);
  const phone = await openPhone(t, { server, ...phoneOptions });
  return { server, phone, page: phone.page };
};

const requestCode = async (page, login) => {
  await fillFields(page, { "Mobile number or e-mail": login });
  await pressButton(page, "Send code");
  await getField(page, "Sign-in code").waitFor();
};

for (const spelling of ["077 123 4567", "+94771234567", "94 77 123 4567"]) {
  test(`signing in as ${spelling} opens the account of that number`, async (t) => {
    const { server, page } = await openSignIn(t);
    const center = await createCenter(server, { login: LOGIN });

    await requestCode(page, spelling);
    await fillFields(page, { "Sign-in code": readSignInCode(server, LOGIN) });

    await page.getByRole("heading", { name: center.name }).waitFor();
  });
}

test("an invalid login gets a field error and no code", async (t) => {
  const { server, phone, page } = await openSignIn(t);

  await fillFields(page, { "Mobile number or e-mail": "077 123" });
  await pressButton(page, "Send code");

  await waitForText(
    page,
    "Enter a Sri Lankan mobile number or an e-mail address",
  );
  assert.deepEqual(server.sent.smsMessages, []);
  assert.deepEqual(await phone.findAccessibilityViolations(), []);
});

test("a wrong code is explained and cleared for another try", async (t) => {
  const { server, phone, page } = await openSignIn(t);
  await requestCode(page, LOGIN);
  const wrongCode =
    readSignInCode(server, LOGIN) === "000000" ? "111111" : "000000";

  await fillFields(page, { "Sign-in code": wrongCode });

  await waitForText(page, "That code is wrong or has expired");
  assert.equal(await getField(page, "Sign-in code").inputValue(), "");
  assert.deepEqual(await phone.findAccessibilityViolations(), []);
});

test("a new code can be requested after the countdown", async (t) => {
  const { server, phone, page } = await openSignIn(t);
  await requestCode(page, LOGIN);
  await waitForText(page, /^You can ask for a new code in \d+ s$/);

  await advanceClocks(server, [phone], MINUTE_MS);
  await pressButton(page, "Send a new code");

  await waitForText(page, "New code sent");
  assert.equal(server.sent.smsMessages.length, 2);
});

test("a server with no SMS gateway asks for an e-mail address only", async (t) => {
  const { page } = await openSignIn(t, { serverOptions: { smsSender: null } });

  await fillFields(page, { "E-mail": LOGIN });
  await pressButton(page, "Send code");

  await waitForText(page, "Enter an e-mail address");
});

test("a chosen language replaces the phone's, also after a restart", async (t) => {
  const { phone, page } = await openSignIn(t, { language: "si" });
  await waitForText(page, "කේතය එවන්න");

  await page.getByRole("radio", { name: "தமிழ்" }).click();
  await phone.restartApp();

  await waitForText(page, "குறியீட்டை அனுப்பு");
});
