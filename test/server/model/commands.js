import { randomUUID } from "node:crypto";
import { PRIORITIES, SECOND_MS } from "@labpalam/rules";
import { CENTER_POINT, moveNorth } from "../../support/testData.js";
import { recordLabReceipt } from "../../support/testReceipts.js";

// Each command takes the model and a random integer, which selects its target.

const pickItem = (items, choice) => items[choice % items.length];

const sendPing = ({ riders }, choice) =>
  pickItem(riders, choice).sendPing(moveNorth(CENTER_POINT, choice));

const createOrder = async (model, choice) => {
  model.orders.push(
    await model.center.createOrder({ priority: pickItem(PRIORITIES, choice) }),
  );
};

const setDuty = ({ riders }, choice) =>
  pickItem(riders, choice).put("/rider/duty", { onDuty: choice % 4 !== 0 });

const respondToOffer = async (model, { rider, offer }, action) => {
  const { status } = await rider.request(
    "POST",
    `/offers/${offer.id}/${action}`,
  );
  const isNewJob = !model.jobs.some(
    (job) => job.order.id === offer.orderId && job.rider === rider,
  );
  if (action === "accept" && status === 200 && isNewJob) {
    model.jobs.push({
      rider,
      order: model.orders.find(({ id }) => id === offer.orderId),
    });
  }
};

/** Responds to a live offer, and remembers it so that the response can be repeated later. */
const createOfferCommand = (action) => async (model, choice) => {
  const rider = pickItem(model.riders, choice);
  const { offer } = await sendPing(model, choice);
  if (!offer) return;
  model.seenOffers.push({ rider, offer });
  if (action !== "ignore")
    await respondToOffer(model, { rider, offer }, action);
};

const acceptOldOffer = (model, choice) =>
  model.seenOffers.length > 0 &&
  respondToOffer(model, pickItem(model.seenOffers, choice), "accept");

const sendRecordedScan = async (scan) => {
  const { status } = await scan.rider.sendScan(
    scan.order,
    scan.step,
    scan.fields,
  );
  scan.replyStatuses.push(status);
};

/** Records a correct scan on the phone without sending it. */
const scanOffline = (model, choice) => {
  const job = pickItem(model.jobs, choice);
  if (!job) return undefined;
  const step = model.scans.some(({ order }) => order === job.order)
    ? "delivery"
    : "pickup";
  const scan = {
    ...job,
    step,
    fields: { requestId: randomUUID(), at: model.server.clock.getIsoTime() },
    replyStatuses: [],
  };
  model.scans.push(scan);
  return scan;
};

const scanOnline = (model, choice) =>
  model.jobs.length > 0 && sendRecordedScan(scanOffline(model, choice));

const replayScan = ({ scans }, choice) =>
  scans.length > 0 && sendRecordedScan(pickItem(scans, choice));

const scanWrongCode = ({ jobs }, choice) => {
  const job = pickItem(jobs, choice);
  return job?.rider.sendScan(job.order, "pickup", { code: "WR0NGC0DE123" });
};

const cancelOrder = ({ center, orders }, choice) =>
  orders.length > 0 &&
  center.request("POST", `/orders/${pickItem(orders, choice).id}/cancel`);

const failJob = ({ jobs }, choice) => {
  const job = pickItem(jobs, choice);
  return job?.rider.request("POST", `/orders/${job.order.id}/fail`, {
    reason: "Flat tyre",
  });
};

const returnBag = ({ center, jobs }, choice) =>
  jobs.length > 0 &&
  center.request("POST", `/orders/${pickItem(jobs, choice).order.id}/return`);

const receiveBag = async ({ server, center, jobs }, choice) => {
  if (jobs.length === 0) return;
  const order = await center.getOrder(pickItem(jobs, choice).order);
  if (order.receivedAt === null && order.bagOutcome !== "returned")
    recordLabReceipt(server, order, [{ outcome: "accepted" }]);
};

const advanceClock = ({ server }, choice) =>
  server.clock.jump(pickItem([5, 45, 61, 200, 700], choice) * SECOND_MS);

const restartServer = ({ server }) => server.restart();

export const COMMANDS = {
  createOrder: { weight: 5, run: createOrder },
  sendPing: { weight: 2, run: sendPing },
  setDuty: { weight: 1, run: setDuty },
  acceptOffer: { weight: 7, run: createOfferCommand("accept") },
  declineOffer: { weight: 2, run: createOfferCommand("decline") },
  ignoreOffer: { weight: 2, run: createOfferCommand("ignore") },
  acceptOldOffer: { weight: 2, run: acceptOldOffer },
  scanOnline: { weight: 4, run: scanOnline },
  scanOffline: { weight: 3, run: scanOffline },
  replayScan: { weight: 5, run: replayScan },
  scanWrongCode: { weight: 1, run: scanWrongCode },
  cancelOrder: { weight: 2, run: cancelOrder },
  failJob: { weight: 1, run: failJob },
  returnBag: { weight: 1, run: returnBag },
  receiveBag: { weight: 1, run: receiveBag },
  advanceClock: { weight: 4, run: advanceClock },
  restartServer: { weight: 1, run: restartServer },
};
