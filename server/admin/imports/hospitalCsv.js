import { addressSchema, HOSPITAL_TIERS, nameSchema } from "@labpalam/rules";
import { z } from "zod";
import { getValidationMessages } from "../errorMessages.js";
import { parseCsvTable } from "./csvTable.js";
import { assertValidPoint, parseRecords } from "./importFile.js";

const COLUMNS = [
  { name: "name", headings: ["name", "hospitalname"], isRequired: true },
  { name: "lat", headings: ["lat", "latitude"], isRequired: true },
  {
    name: "lng",
    headings: ["lng", "lon", "long", "longitude"],
    isRequired: true,
  },
  { name: "tier", headings: ["tier"] },
  { name: "address", headings: ["address"] },
];

const textFieldsSchema = z.object({ name: nameSchema, address: addressSchema });

const assertValidText = (values) => {
  const { error } = textFieldsSchema.safeParse(values);
  if (!error) return;
  const [columnName, message] = Object.entries(getValidationMessages(error))[0];
  throw new Error(
    `${columnName} is ${JSON.stringify(values[columnName])}. ${message}.`,
  );
};

/** A coordinate has no thousands, so a comma in one can only be a decimal separator. */
const parseDegrees = (columnName, text) => {
  if (!/^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?°?$/i.test(text))
    throw new Error(
      `${columnName} is "${text}". Expected decimal degrees, such as 6.9271.`,
    );
  return parseFloat(text.replace(",", "."));
};

const parseTier = (text) => {
  if (text === "") return null;
  const tier = text.toLowerCase();
  if (!HOSPITAL_TIERS.includes(tier))
    throw new Error(
      `tier is "${text}". Expected ${HOSPITAL_TIERS.join(" or ")}.`,
    );
  return tier;
};

const parseHospital = ({ values, extraCells }) => {
  if (extraCells.length > 0)
    throw new Error(
      `"${extraCells[0]}" is beyond the header's last column. Put quotes around a value that contains the delimiter.`,
    );
  assertValidText(values);
  const point = {
    lat: parseDegrees("lat", values.lat),
    lng: parseDegrees("lng", values.lng),
  };
  assertValidPoint(point);
  return {
    name: values.name,
    ...point,
    tier: parseTier(values.tier),
    address: values.address || null,
  };
};

/** Returns `{name, lat, lng, tier, address}` for each row. An absent `tier` or `address` is null. */
export const parseHospitalCsv = (text) => {
  const rows = parseCsvTable(text, COLUMNS);
  if (rows.length === 0)
    throw new Error("The file has no rows below its header.");
  const labelByName = new Map();
  return parseRecords(rows, (row) => {
    const hospital = parseHospital(row);
    const nameKey = hospital.name.toLowerCase();
    if (labelByName.has(nameKey))
      throw new Error(
        `duplicate name "${hospital.name}". ${labelByName.get(nameKey)} has it too.`,
      );
    labelByName.set(nameKey, row.label);
    return hospital;
  });
};
