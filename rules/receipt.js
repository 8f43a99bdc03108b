// A receipt line's `rejectedCount` is every sample to redraw: those that are missing, plus those
// that arrived unusable. Its `reason` describes the unusable ones, or is "missing" if there are none.

const countMissing = (sampleLine, receiptLine) =>
  Math.max(0, sampleLine.quantity - receiptLine.receivedCount);

/** Splits a receipt line's `rejectedCount` into `{count, reason}` items, missing samples last. */
export const listRejections = (sampleLine, receiptLine) => {
  const missingCount = countMissing(sampleLine, receiptLine);
  return [
    {
      count: receiptLine.rejectedCount - missingCount,
      reason: receiptLine.reason,
    },
    { count: missingCount, reason: "missing" },
  ].filter(({ count }) => count > 0);
};

const checkRejectedLine = (sampleLine, receiptLine) => {
  const { receivedCount, rejectedCount, reason } = receiptLine;
  const unusableCount = rejectedCount - countMissing(sampleLine, receiptLine);
  if (reason === null) return { field: "reason", message: "reasonRequired" };
  if (unusableCount < 0)
    return { field: "rejectedCount", message: "missingNotRejected" };
  if (rejectedCount === 0 || unusableCount > receivedCount)
    return { field: "rejectedCount", message: "rejectedCountRange" };
  if (reason === "missing" && unusableCount > 0)
    return { field: "receivedCount", message: "missingButCounted" };
  if (reason !== "missing" && unusableCount === 0)
    return { field: "rejectedCount", message: "onlyMissingRejected" };
  return null;
};

const checkAcceptedLine = (sampleLine, receiptLine, scannedBarcodes) => {
  const { rejectedCount, outcome, reason, note } = receiptLine;
  if (countMissing(sampleLine, receiptLine) > 0)
    return { field: "outcome", message: "missingNotRejected" };
  if (rejectedCount > 0 || reason !== null)
    return { field: "outcome", message: "invalid" };
  if (outcome === "accepted_with_note")
    return note === null ? { field: "note", message: "required" } : null;
  // Scanning is optional, but once it has begun, an unscanned tube may be a missing one.
  const hasUnscannedTube =
    scannedBarcodes.length > 0 &&
    sampleLine.barcodes.some((barcode) => !scannedBarcodes.includes(barcode));
  return hasUnscannedTube
    ? { field: "outcome", message: "tubesNotScanned" }
    : null;
};

/** Returns the first violated rule as `{field, message}`, or null. `message` is a `validation` key. */
export const checkReceiptLine = (sampleLine, receiptLine, scannedBarcodes) => {
  if (receiptLine.receivedCount > sampleLine.quantity && !receiptLine.note)
    return { field: "receivedCount", message: "surplusNeedsNote" };
  return receiptLine.outcome === "rejected"
    ? checkRejectedLine(sampleLine, receiptLine)
    : checkAcceptedLine(sampleLine, receiptLine, scannedBarcodes);
};
