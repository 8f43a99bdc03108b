import assert from "node:assert/strict";
import { test } from "node:test";
import { PAGE_SIZE } from "../../../server/portal/listQuery.js";
import { createCoordinator } from "../../support/portalClient.js";
import { startTestServer } from "../../support/testServer.js";
import { createRider } from "../../support/testUsers.js";

const startWithRider = async (t, riderOptions = { verified: false }) => {
  const server = await startTestServer(t);
  const rider = await createRider(server, riderOptions);
  return {
    server,
    rider,
    coordinator: createCoordinator(server),
    getRecord: () => server.services.riders.findRider(rider.id),
  };
};

test("verifying records who, when and the training date", async (t) => {
  const { server, rider, coordinator, getRecord } = await startWithRider(t);

  await coordinator.submitDecision(rider, "verify", {
    trainedOn: "2027-01-06",
  });

  const { verificationStatus, verificationBy, verificationAt, trainedOn } =
    getRecord();
  assert.deepEqual(
    [verificationStatus, verificationBy, verificationAt, trainedOn],
    ["verified", coordinator.name, server.clock.now(), "2027-01-06"],
  );
});

for (const [decision, verified, expectedStatus] of [
  ["refuse", false, "refused"],
  ["suspend", true, "suspended"],
]) {
  test(`a ${expectedStatus} rider sees the reason`, async (t) => {
    const { rider, coordinator } = await startWithRider(t, { verified });

    await coordinator.submitDecision(rider, decision, {
      reason: "No cool box",
    });

    const { verificationStatus, verificationReason } = (await rider.get("/me"))
      .rider;
    assert.deepEqual(
      [verificationStatus, verificationReason],
      [expectedStatus, "No cool box"],
    );
  });
}

for (const [decision, fields, expectedError] of [
  ["verify", {}, /Enter a date/],
  ["verify", { trainedOn: "2027-01-07" }, /in the future/],
  ["refuse", { reason: " " }, /This is required/],
]) {
  test(`${decision} with ${JSON.stringify(fields)} gives a field error and saves nothing`, async (t) => {
    const { rider, coordinator, getRecord } = await startWithRider(t);

    const { text } = await coordinator.submitDecision(rider, decision, fields);

    assert.match(text, expectedError);
    assert.equal(getRecord().verificationStatus, "pending");
  });
}

test("a rider who changes name while the dialog is open is not verified", async (t) => {
  const { rider, coordinator, getRecord } = await startWithRider(t);
  const submitDialog = await coordinator.openDecision(rider, "verify");
  await rider.patch("/rider", { name: "Another Person" });

  const { text } = await submitDialog({ trainedOn: "2026-12-01" });

  assert.match(text, /Verify Another Person.*have just changed/s);
  assert.equal(getRecord().verificationStatus, "pending");
});

for (const searchText of ["test rid", "bcd-12", "077 765", "+9477765"]) {
  test(`searching for "${searchText}" finds only the matching rider`, async (t) => {
    const { server, coordinator } = await startWithRider(t, { verified: true });
    await createRider(server, {
      name: "Unlisted Rider",
      phone: "071 111 1111",
      plate: "CP AA-1",
    });

    const { text } = await coordinator.get(
      `/riders?q=${encodeURIComponent(searchText)}`,
    );

    assert.match(text, /Test Rider/);
    assert.doesNotMatch(text, /Unlisted Rider/);
  });
}

test("a page number past the end shows the last page", async (t) => {
  const { server, coordinator } = await startWithRider(t);
  for (let riderIndex = 0; riderIndex < PAGE_SIZE; riderIndex++)
    await createRider(server, { name: `Rider ${riderIndex}`, verified: false });

  assert.match(
    (await coordinator.get("/riders?page=9")).text,
    /Test Rider.*26–26 of 26/s,
  );
});

test("a deleted account is not listed", async (t) => {
  const { rider, coordinator } = await startWithRider(t);

  await rider.delete("/me");

  assert.match((await coordinator.get("/riders")).text, /Nobody is waiting/);
});
