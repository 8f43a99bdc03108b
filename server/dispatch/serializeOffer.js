import { countSamples, getDistanceMeters, SECOND_MS } from "@labpalam/rules";
import { getHospitalPoint, getPickupPoint } from "../orders/orderRecord.js";

/** An offer holds no contact details, address or free-text notes. Distances are straight lines. */
export const serializeOffer = ({ offer, order, lines, rider, now }) => ({
  id: offer.id,
  orderId: order.id,
  secondsLeft: Math.ceil((offer.expiresAt - now) / SECOND_MS),
  priority: order.priority,
  pickupMeters: Math.round(
    getDistanceMeters(
      { lat: rider.lastLat, lng: rider.lastLng },
      getPickupPoint(order),
    ),
  ),
  tripMeters: Math.round(
    getDistanceMeters(getPickupPoint(order), getHospitalPoint(order)),
  ),
  centerName: order.centerName,
  hospitalName: order.hospitalName,
  sampleCount: countSamples(lines),
  tempSensitive: lines.some((line) => line.tempSensitive),
  lines: lines.map(({ type, otherLabel, quantity, tempSensitive }) => ({
    type,
    otherLabel,
    quantity,
    tempSensitive,
  })),
});
