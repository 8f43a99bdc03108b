import { DAY_MS, MINUTE_MS } from "@labpalam/rules";
import { getHospitalPoint, getPickupPoint } from "../orders/orderRecord.js";
import { prepareEstimateQueries } from "./estimateQueries.js";

const toPlannerJob = (job) => ({
  orderId: job.id,
  pickup: job.status === "assigned" ? getPickupPoint(job) : null,
  drop: getHospitalPoint(job),
  isUrgent: job.priority === "urgent",
  deadlineAt: job.deadlineAt,
});

export const createEstimateService = ({ database, clock, logger, routing }) => {
  const queries = prepareEstimateQueries(database);

  /** A job's times count the rider's other stops. Its polyline omits them, to keep them private. */
  const computeEstimates = (plannerJobs, start, vehicle) => {
    const now = clock.now();
    const stops = routing.planRun({
      start,
      at: now,
      vehicle,
      jobs: plannerJobs,
    });
    return plannerJobs.map(({ orderId, pickup, drop }) => {
      const findArrival = (step) =>
        stops.find((stop) => stop.orderId === orderId && stop.step === step)
          ?.arrivesAt ?? null;
      const expectedPickupAt = findArrival("pickup");
      const expectedDeliveryAt = findArrival("delivery");
      const route = routing.findRoute({
        from: start,
        to: pickup ?? drop,
        at: now,
        vehicle,
      });
      return {
        orderId,
        etaMinutes: Math.max(
          1,
          Math.round(
            ((expectedPickupAt ?? expectedDeliveryAt) - now) / MINUTE_MS,
          ),
        ),
        routePolyline: route.polyline,
        routeApproximate: Number(route.approximate),
        expectedPickupAt,
        expectedDeliveryAt,
        estimatedAt: now,
      };
    });
  };

  /** Plans one rider's run from `start`, saves each job's estimate and returns them by order id. */
  const estimateJobs = (jobs, { lat, lng }, vehicle) => {
    const plannerJobs = jobs.map((job) =>
      toPlannerJob(queries.findJob.get(job.number)),
    );
    let jobEstimates = [];
    try {
      jobEstimates = computeEstimates(plannerJobs, { lat, lng }, vehicle);
    } catch (error) {
      // A routing fault must not fail the pings that share this transaction.
      logger.error({ err: error }, "Planning a run failed");
    }
    for (const estimate of jobEstimates) queries.saveEstimate.run(estimate);
    return new Map(
      jobEstimates.map((estimate) => [estimate.orderId, estimate]),
    );
  };

  /** Only a leg driven directly from pickup to delivery says how long the road takes. */
  const learnFromDelivery = (order) => {
    if (
      queries.hasIntermediateStop.get({
        ...order,
        createdAfter: order.createdAt - DAY_MS,
      })
    )
      return;
    routing.recordCompletedLeg({
      from: getPickupPoint(order),
      to: getHospitalPoint(order),
      vehicle: order.riderVehicle,
      startedAt: order.pickedUpAt,
      finishedAt: order.deliveredAt,
    });
  };

  return { estimateJobs, learnFromDelivery };
};
