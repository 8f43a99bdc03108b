import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@labpalam/rules";
import { createApiClient } from "../../../dev/server/apiClient.js";
import {
  assertFieldError,
  assertRefusal,
} from "../../support/assertRefusal.js";
import { countRows } from "../../support/countRows.js";
import { requestCode } from "../../support/requestCode.js";
import { startTestServer } from "../../support/testServer.js";
import { readSignInCode, signIn } from "../../support/testUsers.js";

const EMAIL = "desk@example.com";

const submitCode = (server, login, code) =>
  createApiClient(server.url).request("POST", "/sign-in", { login, code });

const startSignIn = async (t) => {
  const server = await startTestServer(t);
  await requestCode(server, EMAIL);
  const code = readSignInCode(server, EMAIL);
  return { server, code, wrongCode: code === "000000" ? "000001" : "000000" };
};

test("a mailed code gives a token for a new account with no role", async (t) => {
  const { server, code } = await startSignIn(t);
  const { body } = await submitCode(server, EMAIL, code);
  const { email, role } = await createApiClient(server.url, body.token).get(
    "/me",
  );
  assert.deepEqual({ email, role }, { email: EMAIL, role: null });
});

test("the mail's subject holds the code", async (t) => {
  const { server, code } = await startSignIn(t);
  assert.ok(server.sent.mails[0].subject.includes(code));
});

test("the code is sent in the caller's language", async (t) => {
  const server = await startTestServer(t);
  await requestCode(server, EMAIL, { "Accept-Language": "ta" });
  assert.match(server.sent.mails[0].text, /\p{Script=Tamil}/u);
});

test("an e-mail login ignores case and outer spaces", async (t) => {
  const { server, code } = await startSignIn(t);
  assert.equal(
    (await submitCode(server, " Desk@Example.COM ", code)).status,
    200,
  );
});

test("every usual spelling of a phone number is one account", async (t) => {
  const server = await startTestServer(t);
  for (const login of [
    "077 123 4567",
    "+94771234567",
    "94 77 123 4567",
    "0094 77-123-4567",
    "+94 (0)77 1234567",
  ]) {
    await requestCode(server, login);
    assert.equal(
      (await submitCode(server, login, readSignInCode(server, "+94771234567")))
        .status,
      200,
    );
  }
  assert.equal(countRows(server, "userAccounts"), 1);
});

test("a landline is refused as a login", async (t) => {
  assertFieldError(
    await requestCode(await startTestServer(t), "011 234 5678"),
    "login",
    /mobile number/,
  );
});

test("a wrong code and an unknown login get the same reply", async (t) => {
  const { server, wrongCode } = await startSignIn(t);
  const knownLoginResponse = await submitCode(server, EMAIL, wrongCode);
  assertRefusal(knownLoginResponse, 422, "wrong_code");
  assert.deepEqual(
    (await submitCode(server, "nobody@example.com", wrongCode)).body,
    knownLoginResponse.body,
  );
});

test("a code works once", async (t) => {
  const { server, code } = await startSignIn(t);
  await submitCode(server, EMAIL, code);
  assertRefusal(await submitCode(server, EMAIL, code), 422, "wrong_code");
});

test("a code expires after 10 minutes", async (t) => {
  const { server, code } = await startSignIn(t);
  server.clock.jump(10 * MINUTE_MS);
  assertRefusal(await submitCode(server, EMAIL, code), 422, "wrong_code");
});

for (const [wrongAttemptCount, expectedStatus] of [
  [4, 200],
  [5, 422],
]) {
  test(`the correct code after ${wrongAttemptCount} wrong attempts gives ${expectedStatus}`, async (t) => {
    const { server, code, wrongCode } = await startSignIn(t);
    for (let attempt = 0; attempt < wrongAttemptCount; attempt++)
      await submitCode(server, EMAIL, wrongCode);
    assert.equal(
      (await submitCode(server, EMAIL, code)).status,
      expectedStatus,
    );
  });
}

test("the database does not hold the token", async (t) => {
  const server = await startTestServer(t);
  const { token } = signIn(server);
  assert.ok(!server.database.serialize().includes(token));
});

test("a token ends after 30 days unused", async (t) => {
  const server = await startTestServer(t);
  const user = signIn(server);
  server.clock.jump(30 * DAY_MS);
  assertRefusal(await user.request("GET", "/me"), 401, "unauthenticated");
});

test("using a token extends it", async (t) => {
  const server = await startTestServer(t);
  const user = signIn(server);
  server.clock.jump(29 * DAY_MS);
  await user.get("/me");
  server.clock.jump(29 * DAY_MS);
  assert.equal((await user.request("GET", "/me")).status, 200);
});

test("sign-out revokes that phone's token and no other", async (t) => {
  const server = await startTestServer(t);
  const [firstPhone, secondPhone] = [
    signIn(server, EMAIL),
    signIn(server, EMAIL),
  ];
  await firstPhone.post("/sign-out");
  assert.equal((await firstPhone.request("GET", "/me")).status, 401);
  assert.equal((await secondPhone.request("GET", "/me")).status, 200);
});

test("a server fault while checking a token gives 500, not 401", async (t) => {
  const server = await startTestServer(t);
  const user = signIn(server);
  server.database.exec("ALTER TABLE sessions RENAME TO unreadableSessions");
  assertRefusal(await user.request("GET", "/me"), 500, "internal_error");
  assert.match(server.loggedErrors.splice(0).join(), /no such table/);
});

test("codes that could not be sent neither replace the delivered one nor use up requests", async (t) => {
  const { server, code } = await startSignIn(t);
  t.mock.method(server.services.mailer, "send", async () =>
    assert.fail("Simulated SMTP outage"),
  );
  for (let requestCount = 0; requestCount < 6; requestCount++)
    assertRefusal(await requestCode(server, EMAIL), 503, "code_not_sent");
  assert.equal((await submitCode(server, EMAIL, code)).status, 200);
});
