import { device } from "../device/index.js";

/** Copies `line` without its barcodes, which identify the tubes of one order only. */
export const createDraftLine = (line = {}) => ({
  type: line.type ?? "blood",
  otherLabel: line.otherLabel ?? "",
  quantity: line.quantity ?? 1,
  tempSensitive: line.tempSensitive ?? false,
  handling: line.handling ?? "",
  barcodes: [],
});

/**
 * Returns the order form's values, with a new `requestId`. Pass an order to repeat it.
 * `hospitalName` lets the form name the hospital after a cold start with no connection.
 */
export const createDraft = ({
  hospital,
  priority = "routine",
  pickupNote,
  lines = [{}],
}) => ({
  requestId: device.createUuid(),
  hospitalId: hospital?.id ?? "",
  hospitalName: hospital?.name ?? "",
  priority,
  pickupNote: pickupNote ?? "",
  lines: lines.map(createDraftLine),
});

/** Text that is not a whole number is returned unchanged, for the schema to refuse. */
export const parseQuantity = (text) =>
  /^\d+$/.test(text) ? Number(text) : text;
