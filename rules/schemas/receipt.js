import { z } from "zod";
import { RECEIPT_OUTCOMES, REJECTION_REASONS } from "../enums.js";
import { LIMITS } from "../limits.js";
import { checkReceiptLine } from "../receipt.js";
import { createListSchema, noteSchema } from "./fields.js";
import { barcodeSchema } from "./order.js";

const countSchema = z
  .int("countRange")
  .min(0, "countRange")
  .max(LIMITS.maxQuantity, "countRange");

const createLineSchema = (sampleLine) =>
  z
    .object({
      receivedCount: countSchema.default(sampleLine.quantity),
      rejectedCount: countSchema.default(0),
      outcome: z.enum(RECEIPT_OUTCOMES),
      reason: z.enum(REJECTION_REASONS).nullable().default(null),
      note: noteSchema.nullish(),
    })
    .transform((line) => ({
      lineId: sampleLine.id,
      ...line,
      note: line.note || null,
    }));

const createScannedBarcodesSchema = (sampleLines) => {
  const listedBarcodes = sampleLines.flatMap((line) => line.barcodes);
  return createListSchema(barcodeSchema.pipe(z.enum(listedBarcodes)), {
    maxLength: listedBarcodes.length,
  }).default([]);
};

/** The lab's receipt of an order with `sampleLines`. It has one line for each, in the same order. */
export const createReceiptSchema = (sampleLines) =>
  z
    .object({
      lines: z.tuple(sampleLines.map(createLineSchema)),
      scannedBarcodes: createScannedBarcodesSchema(sampleLines),
    })
    .superRefine(
      ({ lines, scannedBarcodes }, context) => {
        lines.forEach((line, lineIndex) => {
          const violation = checkReceiptLine(
            sampleLines[lineIndex],
            line,
            scannedBarcodes,
          );
          if (violation === null) return;
          context.addIssue({
            code: "custom",
            path: ["lines", lineIndex, violation.field],
            message: violation.message,
          });
        });
      },
      { when: ({ issues }) => issues.length === 0 },
    );
