import { LRUCache } from "lru-cache";
import { getApproximateLeg } from "./estimates/approximateLeg.js";
import { getVehicleProfile } from "./graph/profiles.js";
import { createRoadRouter } from "./search/roadRouter.js";

const MAX_CACHED_LEGS = 20_000;

/**
 * @typedef {object} Leg The part of a route that does not depend on the time of day.
 * @property {number} meters
 * @property {number} freeFlowSeconds Travel time on empty roads.
 * @property {boolean} approximate True when the leg is derived from the straight line.
 * @property {() => {lat: number, lng: number}[]} listPoints Lazy, because planning needs only times.
 */

/** Returns `findLeg(from, to, vehicle)`, which falls back to the approximate leg and caches both kinds. */
export const createLegFinder = ({ roadMap, logger }) => {
  const findRoadLeg = roadMap ? createRoadRouter(roadMap) : () => null;
  const cache = new LRUCache({ max: MAX_CACHED_LEGS });

  const tryRoadLeg = (from, to, profile) => {
    try {
      return findRoadLeg(from, to, profile);
    } catch (error) {
      logger.error(
        { err: error },
        "Road search failed; using the approximate estimate",
      );
      return null;
    }
  };

  return function findLeg(from, to, vehicle) {
    const profile = getVehicleProfile(vehicle);
    const key = `${profile.name} ${from.lat} ${from.lng} ${to.lat} ${to.lng}`;
    let leg = cache.get(key);
    if (!leg) {
      leg = tryRoadLeg(from, to, profile) ?? getApproximateLeg(from, to);
      cache.set(key, leg);
    }
    return leg;
  };
};
