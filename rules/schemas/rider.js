import { z } from "zod";
import { SCAN_STEPS, VEHICLES } from "../enums.js";
import { LIMITS } from "../limits.js";
import {
  createListSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  pointSchema,
  timeSchema,
} from "./fields.js";

export const riderSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  vehicle: z.enum(VEHICLES),
  plate: createTextSchema(LIMITS.maxPlateLength, "plateTooLong").min(1),
  networkId: idSchema,
});

export const riderUpdateSchema = riderSchema.partial();

export const dutySchema = z.object({ onDuty: z.boolean() });

const fixSchema = pointSchema.extend({
  at: timeSchema,
  accuracy: z.number().nullish(),
});

export const pingSchema = z.object({
  sentAt: timeSchema,
  fixes: createListSchema(fixSchema, {
    maxLength: LIMITS.maxFixesPerPing,
    errorKey: "tooManyFixes",
  }),
});

/** What the phone records with each action that it can queue offline. */
const queuedActionSchema = z.object({
  requestId: idSchema,
  at: timeSchema,
  sentAt: timeSchema,
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});

export const scanSchema = queuedActionSchema.extend({
  step: z.enum(SCAN_STEPS),
  code: z.string().min(1),
  typed: z.boolean().default(false),
});

export const failureSchema = queuedActionSchema
  .partial()
  .extend({ reason: noteSchema.min(1) });
