import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import { CENTER_POINT } from "../../support/testData.js";
import {
  createAssignedOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";

const countAlertsAfter = async ({ server, center }, minutes) => {
  server.clock.jump(minutes * MINUTE_MS);
  return (await center.get("/notifications")).items.filter(
    ({ kind }) => kind === "rider_silent",
  ).length;
};

for (const [priority, limitMinutes] of [
  ["urgent", 5],
  ["routine", 15],
]) {
  test(`a rider silent with a ${priority} bag is reported after ${limitMinutes} minutes`, async (t) => {
    const scenario = await startScenario(t);
    await createPickedUpOrder(scenario, { priority });
    assert.equal(await countAlertsAfter(scenario, limitMinutes - 0.5), 0);
    assert.equal(await countAlertsAfter(scenario, 0.5), 1);
  });
}

test("each period of silence is reported once", async (t) => {
  const scenario = await startWithOrder(t, createPickedUpOrder);
  await countAlertsAfter(scenario, 20);
  assert.equal(await countAlertsAfter(scenario, 20), 1);
  await scenario.rider.sendPing(CENTER_POINT);
  assert.equal(await countAlertsAfter(scenario, 20), 2);
});

test("a silent rider with no bag is not reported", async (t) => {
  assert.equal(
    await countAlertsAfter(await startWithOrder(t, createAssignedOrder), 30),
    0,
  );
});
