import assert from "node:assert/strict";
import { test } from "node:test";
import { countRows } from "../../support/countRows.js";
import { CENTER_POINT, createDraft } from "../../support/testData.js";
import { startScenario } from "../../support/testServer.js";

const FIXES_PER_PING = 50;

/** Makes each write that needs a new page fail with SQLITE_FULL. */
const fillDisk = ({ database }) => database.pragma("max_page_count = 1");
const freeDisk = ({ database }) => database.pragma("max_page_count = 1000000");

/** Resolves to the number of requests that were acknowledged before the first 500. */
const sendUntilDiskFull = async (server, sendRequest) => {
  fillDisk(server);
  let acknowledgedCount = 0;
  let response = await sendRequest();
  while (response.status === 200) {
    acknowledgedCount += 1;
    response = await sendRequest();
  }
  assert.equal(response.status, 500);
  assert.match(server.loggedErrors.splice(0).at(-1), /SQLITE_FULL/);
  return acknowledgedCount;
};

const sendOrder = ({ server, center }) =>
  center.request("POST", "/orders", createDraft(server.hospital.id));

test("on a full disk, exactly the acknowledged orders are stored", async (t) => {
  const scenario = await startScenario(t);
  const orderCount = await sendUntilDiskFull(scenario.server, () =>
    sendOrder(scenario),
  );
  for (const tableName of ["orders", "batches", "custodyEvents"])
    assert.equal(countRows(scenario.server, tableName), orderCount);
});

test("on a full disk, exactly the acknowledged pings are stored", async (t) => {
  const { server, rider } = await startScenario(t);
  const initialCount = countRows(server, "locationPings");
  const pingCount = await sendUntilDiskFull(server, () => {
    server.clock.jump(FIXES_PER_PING);
    const fixes = Array.from({ length: FIXES_PER_PING }, (_value, ageMs) => ({
      ...CENTER_POINT,
      at: server.clock.getIsoTime(-ageMs),
    }));
    return rider.request("POST", "/rider/pings", {
      sentAt: server.clock.getIsoTime(),
      fixes,
    });
  });
  assert.equal(
    countRows(server, "locationPings"),
    initialCount + pingCount * FIXES_PER_PING,
  );
});

test("writes succeed again once there is space, with no restart", async (t) => {
  const scenario = await startScenario(t);
  await sendUntilDiskFull(scenario.server, () => sendOrder(scenario));
  freeDisk(scenario.server);
  assert.equal((await sendOrder(scenario)).status, 200);
});
