import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS, MINUTE_MS } from "@labpalam/rules";
import { GUARD_LIMITS } from "../../../server/guardLimits.js";
import {
  assertFieldError,
  assertRefusal,
} from "../../support/assertRefusal.js";
import { requestCode } from "../../support/requestCode.js";
import { CENTER_POINT, createDraft } from "../../support/testData.js";
import { startScenario, startTestServer } from "../../support/testServer.js";
import { signIn } from "../../support/testUsers.js";

const SMALL_QUOTA = { limit: 2, windowMs: 60 * MINUTE_MS };
const LOGIN = "desk@example.com";

const startWithSmallQuotas = (t, options) =>
  startTestServer(t, {
    limits: {
      ...GUARD_LIMITS,
      requestsPerAccount: SMALL_QUOTA,
      publicRequestsPerAddress: SMALL_QUOTA,
    },
    ...options,
  });

const collectStatuses = async (requestCount, sendRequest) => {
  const statuses = [];
  for (let index = 0; index < requestCount; index++)
    statuses.push((await sendRequest(index)).status);
  return statuses;
};

const requestCodesWithForwardedAddresses = (server) =>
  collectStatuses(3, (index) =>
    requestCode(server, `user-${index}@example.com`, {
      "X-Forwarded-For": `192.0.2.${index}`,
    }),
  );

test("an oversized body gets 413", async (t) => {
  const server = await startTestServer(t);
  assertRefusal(
    await requestCode(server, "x".repeat(GUARD_LIMITS.maxBodyBytes)),
    413,
    "too_large",
  );
});

test("an order with every line and barcode at its limit fits in a body", async (t) => {
  const { center } = await startScenario(t);
  const lines = Array.from({ length: LIMITS.maxLines }, (_line, lineIndex) => ({
    type: "blood",
    quantity: LIMITS.maxQuantity,
    handling: "ක".repeat(LIMITS.maxNoteLength),
    barcodes: Array.from({ length: LIMITS.maxQuantity }, (_tube, tubeIndex) =>
      `${lineIndex}-${tubeIndex}`.padEnd(LIMITS.maxBarcodeLength, "X"),
    ),
  }));
  assert.equal(
    (await center.createOrder({ lines })).sampleCount,
    LIMITS.maxLines * LIMITS.maxQuantity,
  );
});

test("a reply lists a bounded number of field errors", async (t) => {
  const { server, center } = await startScenario(t);
  const draft = createDraft(server.hospital.id, {
    lines: Array(LIMITS.maxLines).fill({
      barcodes: Array(LIMITS.maxQuantity).fill(null),
    }),
  });
  const { body } = await center.request("POST", "/orders", draft);
  assert.equal(
    Object.keys(body.error.fields).length,
    GUARD_LIMITS.maxFieldErrors,
  );
});

test("a ping with too many fixes is refused", async (t) => {
  const { server, rider } = await startScenario(t);
  const sentAt = server.clock.getIsoTime();
  const fixes = Array(LIMITS.maxFixesPerPing + 1).fill({
    ...CENTER_POINT,
    at: sentAt,
  });
  assertFieldError(
    await rider.request("POST", "/rider/pings", { sentAt, fixes }),
    "fixes",
    /at most/,
  );
});

test("a login gets five codes in 10 minutes", async (t) => {
  const server = await startTestServer(t);
  assert.deepEqual(
    await collectStatuses(6, () => requestCode(server, LOGIN)),
    [204, 204, 204, 204, 204, 429],
  );
  server.clock.jump(10 * MINUTE_MS);
  assert.equal((await requestCode(server, LOGIN)).status, 204);
});

test("a login gets 30 codes in a day", async (t) => {
  const server = await startTestServer(t);
  const statuses = await collectStatuses(31, () => {
    server.clock.jump(10 * MINUTE_MS);
    return requestCode(server, LOGIN);
  });
  assert.equal(statuses.indexOf(429), 30);
});

test("a restart does not reset a login's code requests", async (t) => {
  const server = await startTestServer(t);
  await collectStatuses(5, () => requestCode(server, LOGIN));
  await server.restart();
  assertRefusal(await requestCode(server, LOGIN), 429, "rate_limited");
});

test("200 logins behind one address all get their codes", async (t) => {
  const server = await startTestServer(t);
  await collectStatuses(200, (index) =>
    requestCode(server, `rider-${index}@example.com`),
  );
  assert.equal(server.sent.mails.length, 200);
});

test("an account's tokens share one request quota", async (t) => {
  const server = await startWithSmallQuotas(t);
  assert.deepEqual(
    await collectStatuses(3, () => signIn(server, LOGIN).request("GET", "/me")),
    [200, 200, 429],
  );
});

test("a refusal by quota says when to retry", async (t) => {
  const user = signIn(await startWithSmallQuotas(t));
  await collectStatuses(2, () => user.request("GET", "/me"));
  const response = await user.request("GET", "/me");
  assertRefusal(response, 429, "rate_limited");
  assert.match(response.headers.get("Retry-After"), /^[1-9]\d*$/);
});

test("signed-in requests are not counted by address", async (t) => {
  const server = await startWithSmallQuotas(t);
  assert.deepEqual(
    await collectStatuses(3, () => signIn(server).request("GET", "/me")),
    [200, 200, 200],
  );
});

test("X-Forwarded-For does not evade the address quota", async (t) => {
  const server = await startWithSmallQuotas(t);
  assert.deepEqual(
    await requestCodesWithForwardedAddresses(server),
    [204, 204, 429],
  );
});

test("behind a trusted proxy, each forwarded address has its own quota", async (t) => {
  const server = await startWithSmallQuotas(t, { trustProxy: "loopback" });
  assert.deepEqual(
    await requestCodesWithForwardedAddresses(server),
    [204, 204, 204],
  );
});
