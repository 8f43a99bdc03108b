// Squared straight-line distance, in degrees of latitude.
const DISTANCE_SQUARED =
  "(lastLat - @lat) * (lastLat - @lat) + (lastLng - @lng) * (lastLng - @lng) * @lngScale * @lngScale";
const IS_ELIGIBLE =
  "available AND networkId = @networkId AND lastFixAt > @staleAt";

export const prepareRiderSearchQueries = (database) => ({
  hasEligible: database
    .prepare(
      `SELECT 1 FROM riders INDEXED BY availableRidersByFixTime WHERE ${IS_ELIGIBLE}`,
    )
    .pluck(),
  findNearestUnasked: database
    .prepare(
      `
      SELECT id FROM riders WHERE number = (
        SELECT number FROM riders INDEXED BY availableRidersByPosition
        WHERE ${IS_ELIGIBLE} AND lastLat BETWEEN @lat - @radius AND @lat + @radius
          AND ${DISTANCE_SQUARED} <= @radius * @radius
          AND number NOT IN (
            SELECT asked.number FROM offers JOIN riders AS asked ON asked.id = offers.riderId
            WHERE offers.orderId = @orderId)
        ORDER BY ${DISTANCE_SQUARED} LIMIT 1)`,
    )
    .pluck(),
  findNearestRetryable: database
    .prepare(
      `
      SELECT id FROM (SELECT riderId FROM offers WHERE orderId = @orderId GROUP BY riderId HAVING max(retryAt) <= @now)
      CROSS JOIN riders ON riders.id = riderId
      WHERE ${IS_ELIGIBLE}
      ORDER BY ${DISTANCE_SQUARED} LIMIT 1`,
    )
    .pluck(),
});
