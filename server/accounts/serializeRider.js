import { toIsoTime } from "../clock.js";

/** A rider as that rider sees it. */
export const serializeRider = (rider) => ({
  id: rider.id,
  userId: rider.userId,
  name: rider.name,
  phone: rider.phone,
  vehicle: rider.vehicle,
  plate: rider.plate,
  networkId: rider.networkId,
  networkName: rider.networkName,
  verified: Boolean(rider.verified),
  verificationStatus: rider.verificationStatus,
  verificationReason: rider.verificationReason,
  trainedOn: rider.trainedOn,
  onDuty: Boolean(rider.onDuty),
  lastLat: rider.lastLat,
  lastLng: rider.lastLng,
  lastFixAt: toIsoTime(rider.lastFixAt),
  ratingAvg: rider.ratingAvg,
  ratingCount: rider.ratingCount,
});
