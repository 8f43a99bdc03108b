import polylineCodec from "@googlemaps/polyline-codec";
import { createTravelTimeModel } from "./estimates/travelTimeModel.js";
import { createLegFinder } from "./legFinder.js";
import { createRunPlanner } from "./planning/runPlanner.js";

/**
 * Routes, arrival estimates and stop orders. Points are `{lat, lng}` and times are epoch
 * milliseconds. When `roadMap` is null, every route is approximate.
 */
export const createRoutingService = ({ database, clock, roadMap, logger }) => {
  const findLeg = createLegFinder({ roadMap, logger });
  const travelTimeModel = createTravelTimeModel(database);

  const findRoute = ({ from, to, at = clock.now(), vehicle }) => {
    const leg = findLeg(from, to, vehicle);
    const estimateSeconds = travelTimeModel.createEstimator(vehicle, at);
    return {
      meters: Math.round(leg.meters),
      seconds: Math.round(estimateSeconds(leg)),
      approximate: leg.approximate,
      polyline: polylineCodec.encode(leg.listPoints()),
    };
  };

  const recordCompletedLeg = ({ from, to, vehicle, startedAt, finishedAt }) => {
    const leg = findLeg(from, to, vehicle);
    travelTimeModel.recordLeg({ leg, vehicle, startedAt, finishedAt });
  };

  return {
    findRoute,
    planRun: createRunPlanner({ findLeg, travelTimeModel }),
    recordCompletedLeg,
  };
};
