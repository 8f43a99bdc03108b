import { countSamples, createBatchCheck } from "@labpalam/rules";
import { toIsoTime } from "../clock.js";
import { CUSTODY_KINDS } from "../custody/ledgerService.js";
import { getHospitalPoint, getPickupPoint } from "./orderRecord.js";

const toNullableBoolean = (value) => (value === null ? null : Boolean(value));

const serializeCenter = (order) => ({
  name: order.centerName,
  contactName: order.isOpen ? order.centerContactName : null,
  contactPhone: order.isOpen ? order.centerContactPhone : null,
  address: order.pickupAddress,
  ...getPickupPoint(order),
});

const serializeHospital = (order) => ({
  id: order.hospitalId,
  name: order.hospitalName,
  tier: order.hospitalTier,
  address: order.hospitalAddress,
  ...getHospitalPoint(order),
});

const serializeAssignedRider = (order) => ({
  name: order.riderName,
  plate: order.riderPlate,
  vehicle: order.riderVehicle,
  ratingAvg: order.riderRatingAvg,
  ratingCount: order.riderRatingCount,
  phone: order.isTracked ? order.riderPhone : null,
  lastLat: order.isTracked ? order.riderLat : null,
  lastLng: order.isTracked ? order.riderLng : null,
  lastFixAt: order.isTracked ? toIsoTime(order.riderFixAt) : null,
});

/** Only the center gets the batch code. The rider gets a salted hash of it. */
export const serializeOrder = (order, lines, role) => ({
  id: order.id,
  number: order.number,
  revision: order.revision,
  centerId: order.centerId,
  hospitalId: order.hospitalId,
  riderId: order.riderId,
  priority: order.priority,
  status: order.status,
  pickupNote: order.pickupNote,
  createdAt: toIsoTime(order.createdAt),
  deadlineAt: toIsoTime(order.deadlineAt),
  assignedAt: toIsoTime(order.assignedAt),
  pickedUpAt: toIsoTime(order.pickedUpAt),
  deliveredAt: toIsoTime(order.deliveredAt),
  closedAt: toIsoTime(order.closedAt),
  handoverAt: toIsoTime(order.handoverAt),
  receivedAt: toIsoTime(order.receivedAt),
  noRiderAlertAt: toIsoTime(order.noRiderAlertAt),
  etaMinutes: order.etaMinutes,
  routePolyline: order.routePolyline,
  routeApproximate: toNullableBoolean(order.routeApproximate),
  expectedPickupAt: toIsoTime(order.expectedPickupAt),
  expectedDeliveryAt: toIsoTime(order.expectedDeliveryAt),
  slaMet: toNullableBoolean(order.slaMet),
  rating: order.rating,
  failureReason: order.failureReason,
  unaccounted: order.bagStatus === "unaccounted",
  bagOutcome: order.bagStatus === "unaccounted" ? null : order.bagStatus,
  rejectedCount: order.rejectedCount,
  sampleCount: countSamples(lines),
  tempSensitive: lines.some((line) => line.tempSensitive),
  lines,
  center: serializeCenter(order),
  hospital: serializeHospital(order),
  rider: order.riderId && serializeAssignedRider(order),
  batch: role === "center" ? { code: order.batchCode } : undefined,
  batchCheck:
    role === "rider"
      ? createBatchCheck(order.batchCode, order.batchId)
      : undefined,
});

const serializeEntry = (entry) => ({
  id: entry.id,
  kind: entry.kind,
  actorUserId: entry.actorUserId,
  actorName: entry.actorName,
  lat: entry.lat,
  lng: entry.lng,
  at: toIsoTime(entry.at),
  recordedAt: toIsoTime(entry.recordedAt),
  details: entry.details,
  hash: entry.hash,
});

export const serializeLedger = (ledgerEntries) => {
  const entries = ledgerEntries.map(serializeEntry);
  const receiptEntry = entries.find((entry) => entry.kind === "lab_received");
  return {
    custody: entries.filter((entry) => CUSTODY_KINDS.includes(entry.kind)),
    activity: entries.filter((entry) => !CUSTODY_KINDS.includes(entry.kind)),
    receipt: receiptEntry
      ? {
          receivedBy: receiptEntry.actorName,
          at: receiptEntry.at,
          lines: receiptEntry.details.lines,
        }
      : null,
  };
};
