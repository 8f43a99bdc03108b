import { pointSchema, VEHICLES } from "@labpalam/rules";
import moment from "moment";
import { z } from "zod";

// The minimum rejects a time in seconds, which would otherwise be read as January 1970.
const epochMillisecondsSchema = z.int().min(1e12).max(1e13);

// Any ISO 8601 spelling, as other programs export it, provided that it ends with a UTC offset.
const timeSchema = z
  .string()
  .regex(/[T ].*(Z|[+-][\d:]+)$/)
  .transform((text) => moment(text, moment.ISO_8601, true).valueOf())
  .pipe(epochMillisecondsSchema);

const routeRequestSchema = z.object({
  from: pointSchema,
  to: pointSchema,
  at: z.union([timeSchema, epochMillisecondsSchema]).optional(),
  vehicle: z.enum(VEHICLES).default("motorbike"),
});

const EXPECTED_POINT =
  "an object with a numeric lat (-90 to 90) and lng (-180 to 180)";
const EXPECTED_VALUES = {
  from: EXPECTED_POINT,
  to: EXPECTED_POINT,
  at: "an ISO 8601 time with a UTC offset, such as 2027-01-08T12:00:00+05:30, or epoch milliseconds",
  vehicle: `one of ${VEHICLES.join(", ")}`,
};

// As in the API, null is an absent value.
const omitNullValue = (_key, value) => value ?? undefined;

const describeIssue = ({ path: [field] }) =>
  field
    ? `${field} must be ${EXPECTED_VALUES[field]}.`
    : "The request must be a JSON object.";

/** Parses one input line of `roads route` to `{request}`, or to `{error}` with a message for the operator. */
export const parseRouteRequest = (line) => {
  let json;
  try {
    // trim() also removes the byte order mark that some editors put before the first line.
    json = JSON.parse(line.trim(), omitNullValue);
  } catch (error) {
    return { error: `Invalid JSON: ${error.message}.` };
  }
  const { data, error } = routeRequestSchema.safeParse(json);
  return error
    ? { error: [...new Set(error.issues.map(describeIssue))].join(" ") }
    : { request: data };
};
