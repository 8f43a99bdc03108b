import { normalizeBarcode } from "@labpalam/rules";

// Field names are the receipt schema's paths, so that each error appears beside its field.

const readLine = (values, lineIndex) => {
  const getValue = (field) => values[`lines.${lineIndex}.${field}`];
  const outcome = getValue("outcome");
  // The form also submits the fields that are hidden for the chosen outcome.
  return {
    outcome,
    receivedCount: Number(getValue("receivedCount")),
    ...(outcome !== "accepted" && { note: getValue("note") }),
    ...(outcome === "rejected" && {
      rejectedCount: Number(getValue("rejectedCount")),
      reason: getValue("reason"),
    }),
  };
};

/** Every listed tube of `sampleLines`, with the name of the field that marks it as scanned. */
export const listTubes = (sampleLines) =>
  sampleLines.flatMap(({ barcodes }, lineIndex) =>
    barcodes.map((barcode, tubeIndex) => ({
      barcode,
      lineIndex,
      fieldName: `tube-${lineIndex}-${tubeIndex}`,
    })),
  );

export const findTube = (sampleLines, scannedText) =>
  listTubes(sampleLines).find(
    ({ barcode }) => barcode === normalizeBarcode(scannedText),
  );

/** Converts the receipt form's `values` to the input of recordReceipt. */
export const readReceiptForm = (sampleLines, values) => ({
  lines: sampleLines.map((_line, lineIndex) => readLine(values, lineIndex)),
  scannedBarcodes: listTubes(sampleLines)
    .filter(({ fieldName }) => fieldName in values)
    .map(({ barcode }) => barcode),
});

/** The form's values when a bag is opened: every line accepted in full. */
export const getInitialValues = (sampleLines) =>
  Object.fromEntries(
    sampleLines.flatMap(({ quantity }, lineIndex) => [
      [`lines.${lineIndex}.outcome`, "accepted"],
      [`lines.${lineIndex}.receivedCount`, quantity],
      [`lines.${lineIndex}.rejectedCount`, 1],
    ]),
  );
