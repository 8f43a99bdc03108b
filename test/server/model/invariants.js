import assert from "node:assert/strict";
import { MINUTE_MS } from "@labpalam/rules";

// These restate the rules independently of the product's code, and read the tables directly.
const ALLOWED_TRANSITIONS = [
  "requested>assigned",
  "requested>cancelled",
  "assigned>picked_up",
  "assigned>cancelled",
  "assigned>failed",
  "picked_up>delivered",
  "picked_up>failed",
];

const assertUnique = (values, message) =>
  assert.equal(new Set(values).size, values.length, message);

const assertSingleAssignment = ({ jobs }, { orders, offers }) => {
  const liveOffers = offers.filter(({ status }) => status === "live");
  assertUnique(
    liveOffers.map(({ orderId }) => orderId),
    "An order has two live offers",
  );
  assertUnique(
    liveOffers.map(({ riderId }) => riderId),
    "A rider has two live offers",
  );
  for (const { order, rider } of jobs) {
    assert.equal(
      orders.find(({ id }) => id === order.id).riderId,
      rider.id,
      "An order has two riders",
    );
  }
};

const assertLegalTransitions = ({ statusByOrderId }, { orders }) => {
  for (const { id, status } of orders) {
    const previousStatus = statusByOrderId.get(id) ?? "requested";
    assert.ok(
      status === previousStatus ||
        ALLOWED_TRANSITIONS.includes(`${previousStatus}>${status}`),
      `${previousStatus} became ${status}`,
    );
    statusByOrderId.set(id, status);
  }
};

const assertScansRecordedOnce = ({ scans }, { custodyEvents }) => {
  for (const { order, step, fields, replyStatuses } of scans) {
    assert.ok(
      new Set(replyStatuses).size <= 1,
      "A replay got a different reply",
    );
    assert.ok(
      custodyEvents.filter(({ requestId }) => requestId === fields.requestId)
        .length <= 1,
      "A scan was recorded twice",
    );
    if (replyStatuses[0] !== 200) continue;
    const kinds =
      step === "pickup" ? ["picked_up"] : ["delivered", "bag_delivered"];
    const entries = custodyEvents.filter(
      ({ orderId, kind }) => orderId === order.id && kinds.includes(kind),
    );
    assert.equal(
      entries.length,
      1,
      `An acknowledged ${step} scan has ${entries.length} entries`,
    );
  }
};

const assertNoOrderLeftUnoffered = ({ server }, { orders, offers, riders }) => {
  const now = server.clock.now();
  const hasLiveOffer = (id) =>
    offers.some(
      (offer) =>
        offer.status === "live" &&
        offer.expiresAt > now &&
        [offer.orderId, offer.riderId].includes(id),
    );
  const freeRiders = riders.filter(
    (rider) =>
      rider.onDuty &&
      now - rider.lastFixAt < 2 * MINUTE_MS &&
      !hasLiveOffer(rider.id),
  );
  for (const order of orders.filter(
    ({ id, status }) => status === "requested" && !hasLiveOffer(id),
  )) {
    for (const rider of freeRiders) {
      const isAwaitingRetry = offers.some(
        (offer) =>
          offer.orderId === order.id &&
          offer.riderId === rider.id &&
          offer.retryAt > now,
      );
      assert.ok(
        isAwaitingRetry,
        `Order ${order.number} has no offer although a rider could be asked`,
      );
    }
  }
};

const assertDepartedBagsAreTracked = ({ scans }, { orders }) => {
  for (const { id, number, status, bagStatus } of orders) {
    const hasDeparted = scans.some(
      (scan) =>
        scan.order.id === id &&
        scan.step === "pickup" &&
        scan.replyStatuses.length > 0,
    );
    const isTracked =
      status === "picked_up" || status === "delivered" || bagStatus !== null;
    assert.equal(
      isTracked,
      hasDeparted,
      `Order ${number} has status ${status} and bagStatus ${bagStatus}`,
    );
  }
};

export const assertInvariants = (model) => {
  const selectRows = (source) =>
    model.server.database.prepare(`SELECT * FROM ${source}`).all();
  const tables = {
    orders: selectRows("orders"),
    offers: selectRows("offers"),
    riders: selectRows("riders"),
    custodyEvents: selectRows(
      "custodyEvents JOIN batches ON batches.id = batchId",
    ),
  };
  assertSingleAssignment(model, tables);
  assertLegalTransitions(model, tables);
  assertScansRecordedOnce(model, tables);
  assertNoOrderLeftUnoffered(model, tables);
  assertDepartedBagsAreTracked(model, tables);
};
