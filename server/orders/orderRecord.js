// Accessors for an order record, the row that SELECT_ORDER_RECORDS returns.

export const getPickupPoint = (order) => ({
  lat: order.pickupLat,
  lng: order.pickupLng,
});
export const getHospitalPoint = (order) => ({
  lat: order.hospitalLat,
  lng: order.hospitalLng,
});
export const getCenterActor = (order) => ({
  id: order.centerUserId,
  name: order.centerName,
});
export const getRiderActor = (order) => ({
  id: order.riderUserId,
  name: order.riderName,
});

/** What the ledger's first entry binds. Stored ledgers depend on these values and their order. */
export const getBatchContents = (order, lines) => [
  [
    order.id,
    order.number,
    order.batchCode,
    order.centerId,
    order.hospitalId,
    order.priority,
  ],
  [
    order.createdAt,
    order.deadlineAt,
    order.pickupAddress,
    order.pickupLat,
    order.pickupLng,
    order.pickupNote,
  ],
  lines.map((line) => [
    line.id,
    line.type,
    line.otherLabel,
    line.quantity,
    line.tempSensitive,
    line.handling,
    line.barcodes,
  ]),
];
