import { z } from "zod";
import { PRIORITIES, REPORT_PERIODS, SAMPLE_TYPES } from "../enums.js";
import { LIMITS } from "../limits.js";
import { ORDER_STATUSES } from "../orderStatus.js";
import { normalizeBarcode } from "../samples.js";
import {
  createListSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  noteSchema,
  pageSizeSchema,
} from "./fields.js";

export const barcodeSchema = z
  .string()
  .overwrite(normalizeBarcode)
  .min(1)
  .max(LIMITS.maxBarcodeLength, "barcodeTooLong");

const sampleLineSchema = z
  .object({
    type: z.enum(SAMPLE_TYPES),
    otherLabel: createTextSchema(
      LIMITS.maxOtherLabelLength,
      "otherLabelLength",
    ).nullish(),
    quantity: z
      .int("quantityRange")
      .min(1, "quantityRange")
      .max(LIMITS.maxQuantity, "quantityRange"),
    tempSensitive: z.boolean().default(false),
    handling: noteSchema.nullish(),
    barcodes: createListSchema(barcodeSchema, {
      maxLength: LIMITS.maxQuantity,
    }).default([]),
  })
  .refine((line) => line.type !== "other" || Boolean(line.otherLabel), {
    path: ["otherLabel"],
    error: "otherLabelLength",
  })
  .refine((line) => line.barcodes.length <= Math.max(line.quantity, 0), {
    path: ["quantity"],
    error: "quantityBelowBarcodes",
  });

const reportRepeatedBarcodes = (lines, context) => {
  const seenBarcodes = new Set();
  lines.forEach((line, lineIndex) => {
    for (const barcode of line.barcodes) {
      if (seenBarcodes.has(barcode)) {
        context.addIssue({
          code: "custom",
          path: [lineIndex, "barcodes"],
          message: "barcodeRepeated",
          params: { barcode },
        });
      }
      seenBarcodes.add(barcode);
    }
  });
};

export const orderSchema = z.object({
  requestId: idSchema,
  hospitalId: z.string("hospitalRequired").min(1, "hospitalRequired"),
  priority: z.enum(PRIORITIES),
  pickupNote: createTextSchema(
    LIMITS.maxPickupNoteLength,
    "pickupNoteTooLong",
  ).nullish(),
  lines: createListSchema(sampleLineSchema, {
    minLength: 1,
    maxLength: LIMITS.maxLines,
    errorKey: "lineCount",
  }).superRefine(reportRepeatedBarcodes),
});

export const orderListSchema = z
  .object({
    q: createTextSchema(LIMITS.maxSearchLength, "searchTooLong").optional(),
    status: z.enum([...ORDER_STATUSES, "open"]).optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    cursor: z
      .string()
      .regex(/^\d{1,15}-\d{1,15}$/)
      .optional(),
    limit: pageSizeSchema,
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "dateRangeReversed",
  });

export const ratingSchema = z.object({
  rating: z.int("ratingRange").min(1, "ratingRange").max(5, "ratingRange"),
});

export const bagReturnSchema = z.object({ note: noteSchema.nullish() });

export const reportSchema = z.object({
  period: z.enum(REPORT_PERIODS),
  date: dateSchema.optional(),
});
