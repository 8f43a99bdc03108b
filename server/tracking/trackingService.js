import { isFixStale, SECOND_MS } from "@labpalam/rules";
import { createGroupCommit } from "../db/groupCommit.js";
import { getPickupPoint } from "../orders/orderRecord.js";
import { filterFixes } from "./fixFilter.js";
import { prepareTrackingQueries } from "./trackingQueries.js";

const ESTIMATE_INTERVAL_MS = 30 * SECOND_MS;

/** Stores riders' positions, and reports them with current estimates for the jobs that they hold. */
export const createTrackingService = ({
  database,
  clock,
  runTransaction,
  events,
  estimates,
  orders,
  riders,
}) => {
  const queries = prepareTrackingQueries(database);
  const runInGroupCommit = createGroupCommit(runTransaction);
  // In memory only: after a restart, a jump needs one more fix to be confirmed.
  const suspectFixByRiderId = new Map();

  /** Returns the latest fix that was stored, or undefined if none was credible. */
  const storeFixes = (rider, jobs, ping, receivedAt) => {
    const lastFix = rider.at === null ? undefined : rider;
    const { acceptedFixes, suspectFix } = filterFixes({
      ping,
      receivedAt,
      lastFix,
      suspectFix: suspectFixByRiderId.get(rider.id),
    });
    suspectFixByRiderId.set(rider.id, suspectFix);
    for (const { at, lat, lng } of acceptedFixes)
      queries.insertPing.run(
        at,
        rider.number,
        jobs[0]?.number ?? null,
        lat,
        lng,
      );
    const fix = acceptedFixes.at(-1);
    if (fix)
      queries.updatePosition.run(
        fix.lat,
        fix.lng,
        fix.at,
        fix.deviceAt,
        rider.number,
      );
    return fix;
  };

  const isEstimateDue = (job) =>
    job.estimatedAt === null ||
    clock.now() - job.estimatedAt >= ESTIMATE_INTERVAL_MS;

  const reportPosition = (rider, jobs, fix, estimateByOrderId) => {
    for (const job of jobs) {
      events.emit("job.positioned", {
        riderUserId: rider.userId,
        job,
        fix,
        estimate: estimateByOrderId?.get(job.id),
      });
    }
  };

  /** Call inside a transaction. Off duty, nothing is stored. */
  const applyPing = (riderId, ping, receivedAt) => {
    const rider = queries.findRider.get(riderId);
    const jobs = queries.listJobs.all(riderId);
    const fix = rider.onDuty
      ? storeFixes(rider, jobs, ping, receivedAt)
      : undefined;
    if (fix) {
      if (isFixStale(rider.at, receivedAt))
        events.emit("rider.located", { networkId: rider.networkId });
      reportPosition(
        rider,
        jobs,
        fix,
        jobs.some(isEstimateDue)
          ? estimates.estimateJobs(jobs, fix, rider.vehicle)
          : null,
      );
    }
    return { onDuty: Boolean(rider.onDuty), jobIds: jobs.map((job) => job.id) };
  };

  /** Resolves once the ping is durable. */
  const recordPing = (riderId, ping) => {
    const receivedAt = clock.now();
    return runInGroupCommit(() => applyPing(riderId, ping, receivedAt));
  };

  // A transition changes the rider's run, and so the estimate of each job in it.
  events.on("order.transitioned", ({ orderId, status }) => {
    const order = orders.findOrder(orderId);
    if (order.riderId === null) return;
    runTransaction(() => {
      const rider = queries.findRider.get(order.riderId);
      const jobs = queries.listJobs.all(order.riderId);
      const start =
        status === "picked_up" && rider.at <= order.pickedUpAt
          ? getPickupPoint(order)
          : rider;
      if (jobs.length > 0)
        reportPosition(
          rider,
          jobs,
          rider,
          estimates.estimateJobs(jobs, start, rider.vehicle),
        );
      if (status === "delivered") estimates.learnFromDelivery(order);
      if (jobs.length === 0 && !rider.verified) riders.setDuty(rider.id, false);
    });
  });

  return { applyPing, recordPing };
};
