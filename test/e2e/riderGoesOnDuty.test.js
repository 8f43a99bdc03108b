import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import { openRiderApp, startWithJob } from "../support/browser/openRiderApp.js";
import { pressButton, waitForText } from "../support/browser/pageActions.js";
import { scanBag } from "../support/browser/riderActions.js";
import { advanceClocks } from "../support/phone.js";
import { createPickedUpOrder } from "../support/testOrders.js";
import { startTestServer } from "../support/testServer.js";
import { createRider } from "../support/testUsers.js";

const startRider = async (t, riderOptions, controls) => {
  const server = await startTestServer(t);
  const rider = await createRider(server, riderOptions);
  return {
    server,
    rider,
    ...(await openRiderApp(t, { server, rider }, { controls })),
  };
};

const isOnDuty = async (rider) => (await rider.get("/me")).rider.onDuty;

const decideVerification = (server, rider, decision) =>
  server.services.riders.decideVerification(rider.id, {
    decidedBy: "Coordinator",
    ...decision,
  });

test("the disclosure comes before the permission prompt, and accepting it starts the pings", async (t) => {
  const { rider, phone, page } = await startRider(
    t,
    { onDuty: false },
    { locationPermission: "undetermined" },
  );

  await page.getByRole("switch", { name: "On duty" }).click();
  await waitForText(page, "Share your location on duty");
  assert.equal((await phone.getState()).locationPermission, "undetermined");
  await pressButton(page, "Continue");

  await waitForText(page, "Position sent at 10:00");
  assert.equal(await isOnDuty(rider), true);
});

test("a denied permission blocks duty, with an explanation and a way to Settings", async (t) => {
  const { rider, phone, page } = await startRider(
    t,
    { onDuty: false },
    { locationPermission: "undetermined", promptAnswer: "denied" },
  );

  await pressButton(page, "Go on duty");
  await pressButton(page, "Continue");
  await waitForText(page, "Location is needed to go on duty");
  await pressButton(page, "Open Settings");

  await phone.waitForState((state) => state.settingsOpenCount === 1);
  assert.equal(await isOnDuty(rider), false);
});

test("going on duty with no signal shows the error, and Retry works", async (t) => {
  const { phone, page } = await startRider(t, { onDuty: false });
  await waitForText(page, "Ready to ride?");
  await phone.setControls({ offline: true });

  await pressButton(page, "Go on duty");
  await waitForText(page, /No connection/);
  await phone.setControls({ offline: false });
  await pressButton(page, "Retry");

  await waitForText(page, "Waiting for pickups");
});

test("location updates resume after a restart and stop off duty", async (t) => {
  const { phone, page } = await startRider(t);

  await phone.restartApp();
  await phone.waitForState((state) => state.locationUpdatesRunning);
  await page.getByRole("switch", { name: "On duty" }).click();

  await phone.waitForState((state) => !state.locationUpdatesRunning);
});

test("Home warns when no position has been sent for two minutes", async (t) => {
  const { server, phone, page } = await startRider(t);
  await waitForText(page, "Position sent at 10:00");

  await phone.setControls({ locationHangs: true });
  await advanceClocks(server, [phone], 3 * MINUTE_MS);

  await waitForText(page, /Position last sent at 10:00/);
});

test("Home warns that offers will not ring when notifications are denied", async (t) => {
  const { page } = await startRider(
    t,
    {},
    { notificationPermission: "denied" },
  );

  await waitForText(page, /new pickups will not ring/);
});

test("a rider whose one-time location permission has lapsed can grant it again on duty", async (t) => {
  const { page } = await startRider(
    t,
    {},
    { locationPermission: "undetermined" },
  );

  await pressButton(page, "Allow location");
  await pressButton(page, "Continue");

  await waitForText(page, /Position sent at/);
});

test("going off duty with an open job asks first, and the job can still be finished", async (t) => {
  const { rider, order, phone, page } = await startWithJob(t, {
    createOrder: createPickedUpOrder,
  });

  await page.getByRole("switch", { name: "On duty" }).click();
  await waitForText(page, /You have 1 open job/);
  assert.equal(await isOnDuty(rider), true);
  await pressButton(page, "Go off duty");
  await waitForText(page, "Your position is not shared");

  await scanBag(phone, order, "delivery");
});

test("Home follows the hospital's decisions, and offers duty only once verified", async (t) => {
  const { server, rider, page } = await startRider(t, { verified: false });
  await waitForText(page, "Awaiting hospital verification");
  assert.equal(await page.getByRole("switch").count(), 0);

  decideVerification(server, rider, {
    status: "refused",
    reason: "Training certificate missing",
  });
  await waitForText(page, "Training certificate missing");
  decideVerification(server, rider, {
    status: "verified",
    trainedOn: "2026-12-01",
  });

  await page.getByRole("switch", { name: "On duty" }).waitFor();
});

test("a suspended rider is told so, and can deliver the bag they hold", async (t) => {
  const { server, rider, order, phone, page } = await startWithJob(t, {
    createOrder: createPickedUpOrder,
  });

  decideVerification(server, rider, { status: "suspended" });

  await waitForText(page, "Your account is suspended");
  await scanBag(phone, order, "delivery");
});
