import { z } from "zod";
import { CENTER_KINDS } from "../enums.js";
import { hasSwappedCoordinates, isNullIsland } from "../geography.js";
import {
  addressSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
} from "./fields.js";

const centerFields = z.object({
  name: nameSchema,
  kind: z.enum(CENTER_KINDS),
  contactName: nameSchema,
  contactPhone: phoneSchema,
  address: addressSchema.min(1),
  lat: latitudeSchema,
  lng: longitudeSchema,
  locationConsent: z.literal(true, "consentRequired"),
});

const hasBothOrNeitherCoordinate = ({ lat, lng }) =>
  (lat === undefined) === (lng === undefined);

const addPinChecks = (schema) =>
  schema
    .refine((pin) => hasBothOrNeitherCoordinate(pin) && !isNullIsland(pin), {
      path: ["lat"],
      error: "pinRequired",
    })
    .refine((pin) => !hasSwappedCoordinates(pin), {
      path: ["lat"],
      error: "coordinatesSwapped",
    });

export const centerSchema = addPinChecks(centerFields);
export const centerUpdateSchema = addPinChecks(centerFields.partial());

export const networkListSchema = addPinChecks(
  z.object({
    lat: z.coerce.number().pipe(latitudeSchema).optional(),
    lng: z.coerce.number().pipe(longitudeSchema).optional(),
  }),
);
