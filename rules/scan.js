import { matchesBatchCheck } from "./batchCode.js";
import { getDistanceMeters, isNullIsland } from "./geography.js";
import { DELIVERY_RADIUS_METERS } from "./limits.js";

/** Returns the scan step that `job` awaits, or null. An unaccounted or lost bag can still be delivered. */
export const getNextScanStep = (job) => {
  if (job.status === "assigned") return "pickup";
  const isDeliverable =
    job.status === "picked_up" || job.unaccounted || job.bagOutcome === "lost";
  return isDeliverable ? "delivery" : null;
};

export const hasPosition = (scan) =>
  Number.isFinite(scan.lat) && Number.isFinite(scan.lng) && !isNullIsland(scan);

const checkDeliveryPosition = (hospital, scan) => {
  if (!hasPosition(scan)) return { code: "position_required" };
  // Rounded up, less a millimetre of floating-point error, so that a refusal never reports 200 m.
  const distanceMeters = Math.ceil(getDistanceMeters(scan, hospital) - 0.001);
  return distanceMeters > DELIVERY_RADIUS_METERS
    ? { code: "too_far", details: { distanceMeters } }
    : null;
};

/**
 * Validates a scan, on the phone and on the server.
 *
 * @param {{status, unaccounted, batchCheck, hospital}} job
 * @param {{step, code, lat?, lng?}} scan
 * @returns {{code: string, details?: object} | null} The refusal, whose `code` is a key of the
 *   `errors` locale namespace, or null when the scan is valid.
 */
export const checkScan = (job, scan) => {
  if (!matchesBatchCheck(scan.code, job.batchCheck))
    return { code: "batch_mismatch" };
  const expectedStep = getNextScanStep(job);
  if (expectedStep === null) return { code: "order_closed" };
  if (scan.step !== expectedStep) {
    return {
      code: expectedStep === "pickup" ? "pickup_required" : "already_picked_up",
    };
  }
  return scan.step === "delivery"
    ? checkDeliveryPosition(job.hospital, scan)
    : null;
};
