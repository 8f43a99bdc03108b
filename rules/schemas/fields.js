import { z } from "zod";
import { normalizePhone } from "../contacts.js";
import { DEFAULT_PAGE_SIZE, LIMITS } from "../limits.js";

// Every issue message is a key of the `validation` locale namespace.
z.config({
  customError: ({ input }) =>
    [undefined, null, ""].includes(input) ? "required" : "invalid",
});

// Lone surrogates and control characters other than tab and line breaks.
const UNSTORABLE_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

const countCodePoints = (text) => Array.from(text).length;

export const createTextSchema = (maxLength, tooLongKey) =>
  z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, tooLongKey)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), "invalidCharacter")
    .meta({ maxLength });

export const nameSchema = createTextSchema(
  LIMITS.maxNameLength,
  "nameTooLong",
).min(1);
export const addressSchema = createTextSchema(
  LIMITS.maxAddressLength,
  "addressTooLong",
);
export const noteSchema = createTextSchema(LIMITS.maxNoteLength, "noteTooLong");
export const idSchema = z
  .string()
  .min(1)
  .max(100)
  .regex(/^[ -~]*$/);

/** Zod checks every item before the length, so an oversized list is first cut to one item too many. */
export const createListSchema = (
  itemSchema,
  { minLength = 0, maxLength, errorKey },
) =>
  z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value),
    z
      .array(itemSchema, errorKey)
      .min(minLength, errorKey)
      .max(maxLength, errorKey),
  );

export const phoneSchema = z
  .string()
  .trim()
  .min(1)
  .refine((text) => normalizePhone(text) !== null, "phoneInvalid")
  .transform(normalizePhone);

export const latitudeSchema = z
  .number("pinRequired")
  .min(-90, "latitudeRange")
  .max(90, "latitudeRange");
export const longitudeSchema = z
  .number("pinRequired")
  .min(-180, "longitudeRange")
  .max(180, "longitudeRange");
export const pointSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const dateSchema = z.iso.date("dateInvalid");

/** Parses an ISO 8601 time to epoch milliseconds. */
export const timeSchema = z.iso
  .datetime({ offset: true, error: "timeInvalid" })
  .transform((time) => Date.parse(time));

export const pageSizeSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(LIMITS.maxPageSize)
  .default(DEFAULT_PAGE_SIZE);

/** Maps a ZodError to `{ "lines.0.quantity": message }`, translating each path's first issue with i18next's `t`. */
export const getFieldErrors = (zodError, t) => {
  const fieldErrors = {};
  for (const { path, message, params } of zodError.issues) {
    fieldErrors[path.join(".")] ??= t(`validation:${message}`, {
      ...LIMITS,
      ...params,
    });
  }
  return fieldErrors;
};
