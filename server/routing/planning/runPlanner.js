import { getDistanceMeters } from "@labpalam/rules";
import { getApproximateLeg } from "../estimates/approximateLeg.js";
import { findExactStopOrder } from "./exactStopOrder.js";
import { findInsertionStopOrder } from "./insertionStopOrder.js";
import { listJobStops } from "./jobStops.js";

const MAX_EXACT_JOBS = 5;
// Road legs between all pairs grow quadratically. Beyond this many locations the order is chosen on
// approximate legs, and only the legs of the chosen order are routed.
const MAX_ROUTED_LOCATIONS = 12;
const SAME_SITE_METERS = 100;
const HANDOVER_SECONDS = 2 * 60;

const getTransition = ({ from, to, travelSeconds, startsAtStop }) => {
  const isSameSite = getDistanceMeters(from, to) <= SAME_SITE_METERS;
  const handoverSeconds = startsAtStop && !isSameSite ? HANDOVER_SECONDS : 0;
  // At least one second, because clients sort a run's stops by arrival time.
  const seconds = Math.max(1, handoverSeconds + Math.round(travelSeconds));
  return { milliseconds: seconds * 1000, isSameSite };
};

/**
 * Returns `planRun({start, at, vehicle, jobs})`, which gives `[{orderId, step, arrivesAt}]`: each pickup
 * before its delivery, urgent jobs first, then fewest missed deadlines, then least time.
 */
export const createRunPlanner = ({ findLeg, travelTimeModel }) => {
  const orderStops = ({ start, at, vehicle, jobs }) => {
    const { locations, stopsByJob } = listJobStops(start, jobs);
    if (jobs.length <= 1) return stopsByJob.flat();

    const getLeg =
      locations.length <= MAX_ROUTED_LOCATIONS ? findLeg : getApproximateLeg;
    const estimateSeconds = travelTimeModel.createEstimator(vehicle, at);
    const transitions = locations.map((from, fromIndex) =>
      locations.map((to, toIndex) => {
        // No run returns to the start.
        if (toIndex === 0) return null;
        const travelSeconds = estimateSeconds(getLeg(from, to, vehicle));
        return getTransition({
          from,
          to,
          travelSeconds,
          startsAtStop: fromIndex > 0,
        });
      }),
    );
    const findStopOrder =
      jobs.length <= MAX_EXACT_JOBS
        ? findExactStopOrder
        : findInsertionStopOrder;
    return findStopOrder({ startAt: at, stopsByJob, transitions });
  };

  return function planRun({ start, at, vehicle, jobs }) {
    const stops = orderStops({ start, at, vehicle, jobs });
    let arrivesAt = at;
    return stops.map(({ orderId, step, point: to }, index) => {
      const startsAtStop = index > 0;
      const from = startsAtStop ? stops[index - 1].point : start;
      const estimateSeconds = travelTimeModel.createEstimator(
        vehicle,
        arrivesAt,
      );
      const travelSeconds = estimateSeconds(findLeg(from, to, vehicle));
      arrivesAt += getTransition({
        from,
        to,
        travelSeconds,
        startsAtStop,
      }).milliseconds;
      return { orderId, step, arrivesAt };
    });
  };
};
