import { getLongitudeScale, STALE_FIX_AGE_MS } from "@labpalam/rules";
import { getPickupPoint } from "../orders/orderRecord.js";
import { prepareRiderSearchQueries } from "./riderSearchQueries.js";

// In degrees, from about 100 m to everywhere. A dense city stops early and reads few index entries.
const SEARCH_RADII = [0.001, 0.004, 0.016, 0.064, 0.256, 360];

/** A rider is eligible when verified, on duty, without a live offer, and with a fix under 2 minutes old. */
export const createRiderSearch = ({ database, clock }) => {
  const queries = prepareRiderSearchQueries(database);

  const getEligibility = (networkId) => ({
    networkId,
    staleAt: clock.now() - STALE_FIX_AGE_MS,
  });

  const hasEligibleRider = (networkId) =>
    Boolean(queries.hasEligible.get(getEligibility(networkId)));

  /** Returns the nearest eligible rider not yet asked about `order`, else the nearest whose retry is due. */
  const findNextRiderId = (order) => {
    const parameters = {
      ...getEligibility(order.networkId),
      ...getPickupPoint(order),
      lngScale: getLongitudeScale(order.pickupLat),
      orderId: order.id,
      now: clock.now(),
    };
    for (const radius of SEARCH_RADII) {
      const riderId = queries.findNearestUnasked.get({ ...parameters, radius });
      if (riderId) return riderId;
    }
    return queries.findNearestRetryable.get(parameters);
  };

  return { hasEligibleRider, findNextRiderId };
};
