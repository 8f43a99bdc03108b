import polylineCodec from "@googlemaps/polyline-codec";
import { getApproximateLeg } from "./estimates/approximateLeg.js";
import { getVehicleProfile } from "./graph/profiles.js";
import { createRoadRouter } from "./search/roadRouter.js";

const MAX_CACHED_LEGS = 20_000;

/**
 * @typedef {object} Leg The part of a route that does not depend on the time of day.
 * @property {number} meters
 * @property {number} freeFlowSeconds Travel time on empty roads.
 * @property {boolean} approximate True when the leg is derived from the straight line.
 * @property {string} polyline
 */

/** Returns `findLeg(from, to, vehicle)`, which falls back to the approximate leg and caches both kinds. */
export function createLegFinder({ roadMap, logger }) {
  const findRoadLeg = roadMap ? createRoadRouter(roadMap) : () => null;
  const cache = new Map();

  function tryRoadLeg(from, to, profile) {
    try {
      return findRoadLeg(from, to, profile);
    } catch (error) {
      logger.error(
        { err: error },
        "Road search failed; using the approximate estimate",
      );
      return null;
    }
  }

  function computeLeg(from, to, profile) {
    const { points, ...leg } =
      tryRoadLeg(from, to, profile) ?? getApproximateLeg(from, to);
    return { ...leg, polyline: polylineCodec.encode(points) };
  }

  return function findLeg(from, to, vehicle) {
    const profile = getVehicleProfile(vehicle);
    const key = `${profile.name} ${from.lat} ${from.lng} ${to.lat} ${to.lng}`;
    let leg = cache.get(key);
    if (!leg) {
      leg = computeLeg(from, to, profile);
      if (cache.size >= MAX_CACHED_LEGS) cache.clear();
      cache.set(key, leg);
    }
    return leg;
  };
}
