import assert from "node:assert/strict";
import { test } from "node:test";
import { createApiClient } from "../../../dev/server/apiClient.js";
import { STAFF_SESSION_LIFETIME_MS } from "../../../server/portal/staff/staffService.js";
import {
  createCoordinator,
  createPortalClient,
} from "../../support/portalClient.js";
import { startTestServer } from "../../support/testServer.js";
import { readSignInCode, signIn } from "../../support/testUsers.js";

const UNKNOWN_EMAIL = "nobody@example.com";

const startWithStaff = async (t, serverOptions) => {
  const server = await startTestServer(t, serverOptions);
  const coordinator = createCoordinator(server);
  return {
    server,
    coordinator,
    email: coordinator.email,
    visitor: createPortalClient(server),
  };
};

const getSessionCookie = async ({ server, email, visitor }, headers) => {
  await visitor.post("/sign-in/code", { email });
  const response = await visitor.post(
    "/sign-in",
    { email, code: readSignInCode(server, email) },
    headers,
  );
  return response.headers.get("Set-Cookie");
};

/** Requests codes until past the rate limit, and resolves to each reply with `email` removed. */
const listCodeReplies = async (visitor, email) => {
  const replies = [];
  while (replies.length < 6) {
    const { status, text } = await visitor.post("/sign-in/code", { email });
    replies.push({ status, text: text.replaceAll(email, "") });
  }
  return replies;
};

test("the session cookie is HttpOnly, SameSite and limited to the portal", async (t) => {
  assert.match(
    await getSessionCookie(await startWithStaff(t)),
    /^portalSession=[\w-]{43}; Path=\/portal; HttpOnly; SameSite=Lax$/,
  );
});

test("the session cookie is Secure when the browser uses HTTPS", async (t) => {
  const headers = {
    Origin: "https://portal.example",
    "Sec-Fetch-Site": "same-origin",
  };

  assert.match(
    await getSessionCookie(await startWithStaff(t), headers),
    /; Secure/,
  );
});

for (const [mailerState, send] of [
  ["works", async () => {}],
  ["fails", () => Promise.reject(new Error("SMTP failure"))],
  ["hangs", () => new Promise(() => {})],
]) {
  test(`staff and strangers get the same replies when the mailer ${mailerState}`, async (t) => {
    const { email, visitor } = await startWithStaff(t, { mailer: { send } });

    const staffReplies = await listCodeReplies(visitor, email);

    assert.deepEqual(
      await listCodeReplies(visitor, UNKNOWN_EMAIL),
      staffReplies,
    );
    assert.equal(staffReplies.at(-1).status, 429);
  });
}

test("no mail is sent to an address that is not staff", async (t) => {
  const { server, visitor } = await startWithStaff(t);

  await visitor.post("/sign-in/code", { email: UNKNOWN_EMAIL });

  assert.deepEqual(server.sent.mails, []);
});

test("a member removed after the code was sent cannot use it", async (t) => {
  const { server, email, visitor } = await startWithStaff(t);
  await visitor.post("/sign-in/code", { email });
  server.services.staff.removeMember(email);

  const response = await visitor.post("/sign-in", {
    email,
    code: readSignInCode(server, email),
  });

  assert.match(response.text, /That code is wrong or has expired/);
});

test("the app's code for the same address does not open the portal", async (t) => {
  const { server, email, visitor } = await startWithStaff(t);
  await createApiClient(server.url).post("/sign-in/code", { login: email });

  const response = await visitor.post("/sign-in", {
    email,
    code: readSignInCode(server, email),
  });

  assert.equal(response.status, 422);
});

test("an app token opens the portal neither as a cookie nor as a bearer header", async (t) => {
  const { server, email, visitor } = await startWithStaff(t);
  const { token } = signIn(server, email);

  for (const response of [
    await createPortalClient(server, token).getPage("/board"),
    await visitor.getPage("/board", { Authorization: `Bearer ${token}` }),
  ])
    assert.equal(response.headers.get("Location"), "/portal/sign-in");
});

test("a portal token does not open the API", async (t) => {
  const { server, coordinator } = await startWithStaff(t);

  assert.equal(
    (await createApiClient(server.url, coordinator.token).request("GET", "/me"))
      .status,
    401,
  );
});

test("signing out revokes the token", async (t) => {
  const { coordinator } = await startWithStaff(t);

  await coordinator.post("/sign-out");

  assert.equal((await coordinator.get("/board")).status, 401);
});

test("a session ends after its lifetime even while in use", async (t) => {
  const { server, coordinator } = await startWithStaff(t);
  server.clock.jump(STAFF_SESSION_LIFETIME_MS - 1);
  assert.equal((await coordinator.get("/board")).status, 200);

  server.clock.jump(1);

  assert.equal((await coordinator.get("/board")).status, 401);
});
