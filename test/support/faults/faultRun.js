import assert from "node:assert/strict";
import { randomInt } from "node:crypto";
import {
  runWithSandboxServices,
  startServerWithTeams,
} from "../sandboxData.js";
import { createSandbox } from "../serverProcess.js";
import { assertStoredOnce } from "./durability.js";
import { startWorkload } from "./workload.js";

const TEAM_COUNT = 8;
const MIN_REPLIES_BETWEEN_KILLS = 50;
const MAX_REPLIES_BETWEEN_KILLS = 250;

/** Keeps each offer of `heldRider` open until the next `releaseOffer`, so that a kill finds it unanswered. */
const createOfferHold = (heldRider) => {
  let hold = null;
  let isEnabled = true;
  const releaseOffer = () => {
    hold?.release();
    hold = null;
  };
  return {
    releaseOffer,
    getOffer: () => hold?.offer,
    async holdOffer(rider, offer) {
      if (isEnabled && rider === heldRider)
        await new Promise((release) => (hold = { offer, release }));
    },
    disable() {
      isEnabled = false;
      releaseOffer();
    },
  };
};

/**
 * Kills the real server `killCount` times with SIGKILL amid orders, scans and pings. Throws if
 * an acknowledged write is lost or doubled, or an open offer does not resume. Resolves to totals.
 */
export const runFaults = async (testContext, killCount) => {
  const sandbox = createSandbox(testContext);
  const { teams, server: firstServer } = await startServerWithTeams(sandbox, {
    teamCount: TEAM_COUNT,
  });
  const heldRider = teams[0].rider;
  const offerHold = createOfferHold(heldRider);
  let runningServer = Promise.resolve(firstServer);
  const workload = startWorkload(teams, {
    waitUntilRunning: () => {
      // After a failed run the server stays down, and the workload must stop retrying.
      testContext.signal.throwIfAborted();
      return runningServer;
    },
    beforeAccept: offerHold.holdOffer,
  });

  const killAndRestart = async (server) => {
    await server.stop("SIGKILL");
    assert.deepEqual(
      server.listLogEntries().filter(({ level }) => level !== "info"),
      [],
    );
    return sandbox.startServer({ PORT: server.port });
  };

  let resumedOfferCount = 0;
  for (let killIndex = 0; killIndex < killCount; killIndex++) {
    await workload.waitForReplies(
      randomInt(MIN_REPLIES_BETWEEN_KILLS, MAX_REPLIES_BETWEEN_KILLS),
    );
    while (!offerHold.getOffer()) await workload.waitForReplies(1);
    runningServer = killAndRestart(await runningServer);
    await runningServer;
    assert.equal((await heldRider.getOffer())?.id, offerHold.getOffer().id);
    resumedOfferCount += 1;
    offerHold.releaseOffer();
  }
  offerHold.disable();
  const { repeatedRequestCount } = await workload.drain();
  await (await runningServer).stop("SIGKILL");

  const { acknowledged } = workload;
  await assertStoredOnce(sandbox, acknowledged);
  const orderCounts = await runWithSandboxServices(sandbox, ({ database }) =>
    database
      .prepare("SELECT status, count(*) AS count FROM orders GROUP BY status")
      .all(),
  );
  assert.deepEqual(orderCounts, [
    { status: "delivered", count: acknowledged.orderIds.length },
  ]);
  return {
    killCount,
    orderCount: acknowledged.orderIds.length,
    scanCount:
      acknowledged.pickedUpOrderIds.length +
      acknowledged.deliveredOrderIds.length,
    pingCount: acknowledged.pings.length,
    repeatedRequestCount,
    resumedOfferCount,
  };
};
