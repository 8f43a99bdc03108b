import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { OFFER_DURATION_MS } from "@labpalam/rules";
import { CENTER_POINT } from "../testData.js";

const MICRODEGREES_PER_DEGREE = 1e6;

/**
 * fetch reports a refused or broken connection as a TypeError with a cause. Under
 * "Connection: close" it accepts a reply that a kill truncated, which then fails to parse.
 */
const isConnectionError = (error) =>
  (error instanceof TypeError && error.cause !== undefined) ||
  error instanceof SyntaxError;

/**
 * Each `{center, rider}` of `teams` orders, pings, accepts and scans without pause, and
 * `acknowledged` records what the server confirmed. As on a phone, a write that got no answer is
 * repeated with the same requestId, once `waitUntilRunning()` resolves.
 * `beforeAccept(rider, offer)` can hold an offer open.
 */
export const startWorkload = (
  teams,
  { waitUntilRunning, beforeAccept } = {},
) => {
  const acknowledged = {
    orderIds: [],
    pickedUpOrderIds: [],
    deliveredOrderIds: [],
    pings: [],
  };
  const progress = new EventEmitter();
  let repeatedRequestCount = 0;
  let pingCount = 0;
  let submittedOrderCount = 0;
  let drainDeadlineAt = null;

  const sendUntilAnswered = async (sendRequest) => {
    try {
      const reply = await sendRequest();
      progress.emit("reply");
      return reply;
    } catch (error) {
      if (!isConnectionError(error) || !waitUntilRunning) throw error;
      repeatedRequestCount += 1;
      await waitUntilRunning();
      return sendUntilAnswered(sendRequest);
    }
  };

  /** Each ping has its own position east of the center, which identifies its row. */
  const sendPing = async (rider) => {
    pingCount += 1;
    const lat = CENTER_POINT.lat + (pingCount % 1000) / MICRODEGREES_PER_DEGREE;
    const lng =
      CENTER_POINT.lng + Math.ceil(pingCount / 1000) / MICRODEGREES_PER_DEGREE;
    const reply = await rider.sendPing({ lat, lng });
    acknowledged.pings.push(
      [lat, lng]
        .map((degrees) => Math.round(degrees * MICRODEGREES_PER_DEGREE))
        .join(),
    );
    return reply;
  };

  const createOrder = async (center) => {
    const requestId = randomUUID();
    submittedOrderCount += 1;
    const order = await sendUntilAnswered(() =>
      center.createOrder({ requestId }),
    );
    acknowledged.orderIds.push(order.id);
  };

  const sendScan = async (rider, order, step) => {
    const requestId = randomUUID();
    const { status, body } = await sendUntilAnswered(() =>
      rider.sendScan(order, step, { requestId }),
    );
    assert.equal(status, 200, JSON.stringify(body));
  };

  const completeJob = async (rider, offer) => {
    await beforeAccept?.(rider, offer);
    const job = await sendUntilAnswered(() =>
      rider.post(`/offers/${offer.id}/accept`),
    );
    const { center } = teams.find((team) => team.center.id === job.centerId);
    const order = await sendUntilAnswered(() => center.getOrder(job));
    await sendScan(rider, order, "pickup");
    acknowledged.pickedUpOrderIds.push(order.id);
    await sendUntilAnswered(() => sendPing(rider));
    await sendScan(rider, order, "delivery");
    acknowledged.deliveredOrderIds.push(order.id);
  };

  const runTeam = async ({ center, rider }) => {
    while (
      drainDeadlineAt === null ||
      acknowledged.deliveredOrderIds.length < submittedOrderCount
    ) {
      const { offer } = await sendUntilAnswered(() => sendPing(rider));
      if (offer) await completeJob(rider, offer);
      else if (drainDeadlineAt === null) await createOrder(center);
      else
        assert.ok(
          Date.now() < drainDeadlineAt,
          "An acknowledged order was never offered",
        );
    }
  };

  const finished = Promise.all(teams.map(runTeam));
  // The failure is reported by whichever of the functions below is awaited next.
  finished.catch(() => {});

  return {
    acknowledged,

    async waitForReplies(replyCount) {
      for (let index = 0; index < replyCount; index++)
        await Promise.race([once(progress, "reply"), finished]);
    },

    /** Stops ordering, and resolves once every order is delivered. */
    async drain() {
      drainDeadlineAt = Date.now() + OFFER_DURATION_MS;
      await finished;
      return { repeatedRequestCount };
    },
  };
};
