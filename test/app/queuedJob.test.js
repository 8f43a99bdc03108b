import assert from "node:assert/strict";
import { test } from "node:test";
import { applyQueueEntries } from "../../src/utils/queuedJob.js";
import { createAssignedOrder } from "../support/testOrders.js";
import { startScenario } from "../support/testServer.js";

const ACTION_SEQUENCES = [
  ["pickup"],
  ["pickup", "delivery"],
  ["failure"],
  ["pickup", "failure"],
  ["pickup", "failure", "delivery"],
];

const selectState = ({
  status,
  unaccounted,
  bagOutcome,
  failureReason,
  deliveredAt,
  closedAt,
}) => ({
  status,
  unaccounted,
  bagOutcome,
  failureReason,
  deliveredAt,
  closedAt,
});

for (const status of ["assigned", "cancelled"]) {
  for (const actions of ACTION_SEQUENCES) {
    test(`the phone predicts the server's state for a job that is ${status}, after ${actions.join(", ")}`, async (t) => {
      const { server, center, rider } = await startScenario(t);
      const order = await createAssignedOrder({ center, rider });
      if (status === "cancelled")
        await center.post(`/orders/${order.id}/cancel`);
      const payload = { at: server.clock.getIsoTime(), reason: "Flat tyre" };
      const entries = actions.map((action) => ({
        orderId: order.id,
        action,
        payload,
      }));

      const predictedJob = applyQueueEntries(
        await rider.get(`/orders/${order.id}`),
        entries,
      );
      for (const action of actions) {
        if (action === "failure")
          await rider.request("POST", `/orders/${order.id}/fail`, payload);
        else await rider.sendScan(order, action);
      }

      assert.deepEqual(
        selectState(predictedJob),
        selectState(await rider.get(`/orders/${order.id}`)),
      );
    });
  }
}

test("refused entries, audit-only entries and other jobs' entries change nothing", () => {
  const job = { id: "A", status: "assigned" };
  const pickup = { orderId: "A", action: "pickup", payload: {} };
  const entries = [
    { ...pickup, refusal: { code: "batch_mismatch" } },
    { ...pickup, isAuditOnly: true },
    { ...pickup, orderId: "B" },
  ];

  assert.equal(applyQueueEntries(job, entries), job);
});
