import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { device } from "../../src/device/index.js";
import {
  refreshAccount,
  registerCenter,
  updateCenter,
} from "../../src/services/accountService.js";
import { apiClient } from "../../src/services/apiClient.js";
import { i18n } from "../../src/services/i18n.js";
import { signOut } from "../../src/services/signInService.js";
import {
  reportNetworkState,
  useConnectivityStore,
} from "../../src/stores/connectivityStore.js";
import {
  addSignOutListener,
  useSessionStore,
} from "../../src/stores/sessionStore.js";
import { installNodeDevice, startAppSession } from "../support/appDevice.js";
import { CENTER_DETAILS } from "../support/testData.js";
import { startTestServer } from "../support/testServer.js";
import { createCenter, signIn } from "../support/testUsers.js";

const startSignedInApp = async (t, serverOptions) => {
  const server = await startTestServer(t, serverOptions);
  const center = await createCenter(server);
  installNodeDevice(server);
  return { server, center, account: await startAppSession(t, center) };
};

/** Server options that answer GET /api/faulty with `handleRequest`. */
const createFaultyRoute = (handleRequest) => ({
  middleware: [
    (request, response, next) =>
      request.path === "/api/faulty" ? handleRequest(response) : next(),
  ],
});

const getConnectivityStatus = () => useConnectivityStore.getState().status;

test("a 422 carries its field errors in the app's language", async (t) => {
  await startSignedInApp(t);
  await i18n.changeLanguage("si");
  t.after(() => i18n.changeLanguage("en"));

  await assert.rejects(apiClient.patch("/center", { name: "" }), {
    status: 422,
    fields: { name: "මෙය අවශ්‍යයි" },
    isRetryable: false,
  });
});

test("a 401 ends the session and tells the sign-out listeners", async (t) => {
  const { center, account } = await startSignedInApp(t);
  const signOuts = [];
  t.after(addSignOutListener((event) => signOuts.push(event)));
  await center.post("/sign-out");

  await assert.rejects(apiClient.get("/me"), { status: 401 });

  assert.equal(await device.tokenStore.getToken(), null);
  assert.deepEqual(signOuts, [{ userId: account.id, reason: "expired" }]);
});

test("a 401 for a previous token leaves the current session", async (t) => {
  const { center } = await startSignedInApp(t);

  await assert.rejects(apiClient.get("/me", { token: "previous-token" }), {
    status: 401,
  });

  assert.equal(useSessionStore.getState().token, center.token);
});

test("a request for another user is not sent", async (t) => {
  const { center } = await startSignedInApp(t);

  await assert.rejects(
    apiClient.patch(
      "/center",
      { name: "Renamed" },
      { asUserId: "another-user" },
    ),
    { code: "wrong_user" },
  );

  assert.equal((await center.get("/me")).center.name, CENTER_DETAILS.name);
});

test("a request with no response times out as a retryable error", async (t) => {
  await startSignedInApp(
    t,
    createFaultyRoute(() => {}),
  );

  await assert.rejects(apiClient.get("/faulty", { timeout: 1 }), {
    code: "timeout",
    isRetryable: true,
  });
});

test("a proxy's error page counts as an unreachable server", async (t) => {
  await startSignedInApp(
    t,
    createFaultyRoute((response) =>
      response.status(502).send("<h1>Bad Gateway</h1>"),
    ),
  );

  await assert.rejects(apiClient.get("/faulty"), {
    message: "Something went wrong on our side. Try again",
    isRetryable: true,
  });

  assert.equal(getConnectivityStatus(), "unreachable");
});

test("a successful request overrides the phone's report of no network", async (t) => {
  await startSignedInApp(t);
  reportNetworkState({ isConnected: false });
  t.after(() => reportNetworkState({ isConnected: true }));
  assert.equal(getConnectivityStatus(), "offline");

  await refreshAccount();

  assert.equal(getConnectivityStatus(), "online");
});

test("signing out works while the server is unreachable", async (t) => {
  const { server } = await startSignedInApp(t);
  await server.stop();

  await signOut();

  assert.equal(await device.tokenStore.getToken(), null);
});

test("repeating a registration whose reply was lost opens the registered account", async (t) => {
  const server = await startTestServer(t);
  const user = signIn(server);
  installNodeDevice(server);
  await startAppSession(t, user);
  await user.post("/center", CENTER_DETAILS);

  await registerCenter(CENTER_DETAILS);

  assert.equal(useSessionStore.getState().account.role, "center");
});

test("a reply for the previous user does not reach the next user's account", async (t) => {
  const heldRequests = new EventEmitter();
  const holdPatch = (request, _response, next) =>
    request.method === "PATCH" ? heldRequests.emit("request", next) : next();
  const { server } = await startSignedInApp(t, { middleware: [holdPatch] });
  const update = updateCenter({ name: "Previous Lab" });
  const [releaseRequest] = await once(heldRequests, "request");
  await startAppSession(t, signIn(server));

  releaseRequest();

  await assert.rejects(update, { code: "wrong_user" });
  assert.equal(useSessionStore.getState().account.center, null);
});
