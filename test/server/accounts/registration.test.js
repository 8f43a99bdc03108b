import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFieldError,
  assertRefusal,
} from "../../support/assertRefusal.js";
import { CENTER_DETAILS, RIDER_DETAILS } from "../../support/testData.js";
import { startTestServer } from "../../support/testServer.js";
import { createCenter, signIn } from "../../support/testUsers.js";

test("a center's landline is stored in E.164 form", async (t) => {
  const center = await createCenter(await startTestServer(t), {
    contactPhone: "011-234 5678",
  });
  assert.equal((await center.get("/me")).center.contactPhone, "+94112345678");
});

for (const [description, overrides, path, messagePattern] of [
  [
    "no consent",
    { locationConsent: false },
    "locationConsent",
    /Accept location use/,
  ],
  ["no latitude", { lat: undefined }, "lat", /Place the pin/],
  ["a pin at null island", { lat: 0, lng: 0 }, "lat", /Place the pin/],
  ["swapped coordinates", { lat: 79.86, lng: 6.9 }, "lat", /swapped/],
  ["a blank name", { name: "  " }, "name", /required/],
  ["a NUL in its name", { name: "Lab\u0000" }, "name", /hidden character/],
  [
    "an incomplete phone number",
    { contactPhone: "077 12" },
    "contactPhone",
    /phone number/,
  ],
]) {
  test(`a center with ${description} is refused and the account keeps no role`, async (t) => {
    const user = signIn(await startTestServer(t));
    assertFieldError(
      await user.request("POST", "/center", {
        ...CENTER_DETAILS,
        ...overrides,
      }),
      path,
      messagePattern,
    );
    assert.equal((await user.get("/me")).role, null);
  });
}

test("field errors are in the caller's language", async (t) => {
  const user = signIn(await startTestServer(t));
  const response = await user.request(
    "POST",
    "/center",
    { ...CENTER_DETAILS, name: "" },
    { "Accept-Language": "si" },
  );
  assertFieldError(response, "name", /\p{Script=Sinhala}/u);
});

test("an account has one role", async (t) => {
  const server = await startTestServer(t);
  const center = await createCenter(server);
  assertRefusal(
    await center.request("POST", "/rider", {
      ...RIDER_DETAILS,
      networkId: server.networkA.id,
    }),
    422,
    "already_registered",
  );
});

test("a rider must name an existing network", async (t) => {
  const user = signIn(await startTestServer(t));
  assertFieldError(
    await user.request("POST", "/rider", {
      ...RIDER_DETAILS,
      networkId: "none",
    }),
    "networkId",
    /network/,
  );
});

test("a partial update keeps the center's other details", async (t) => {
  const center = await createCenter(await startTestServer(t));
  const { center: original } = await center.get("/me");
  assert.deepEqual(await center.patch("/center", { name: "New Name" }), {
    ...original,
    name: "New Name",
  });
});
