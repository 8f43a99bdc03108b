import { readFileSync } from "node:fs";
import {
  hasSwappedCoordinates,
  isNullIsland,
  pointSchema,
} from "@labpalam/rules";

const MAX_LISTED_PROBLEMS = 20;

const decodeUtf8 = (bytes) => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error(
      'The file is not UTF-8 text. Save it with the UTF-8 encoding ("CSV UTF-8" in a spreadsheet).',
      { cause: error },
    );
  }
};

/** Returns `parseText` of the file's text. Any error names the file. */
export const readImportFile = (filePath, parseText) => {
  try {
    const text = decodeUtf8(readFileSync(filePath));
    if (text.trim() === "") throw new Error("The file is empty.");
    return parseText(text);
  } catch (error) {
    throw new Error(
      `Nothing was imported from ${filePath}.\n${error.message}`,
      { cause: error },
    );
  }
};

/** Maps `records` with `parseRecord`, or throws one error that lists the failures by each record's `label`. */
export const parseRecords = (records, parseRecord) => {
  const results = [];
  const problems = [];
  for (const record of records) {
    try {
      results.push(parseRecord(record));
    } catch (error) {
      problems.push(`${record.label}: ${error.message}`);
    }
  }
  if (problems.length === 0) return results;
  const omittedProblems = problems.splice(MAX_LISTED_PROBLEMS);
  if (omittedProblems.length > 0)
    problems.push(`... and ${omittedProblems.length} more.`);
  throw new Error(problems.join("\n"));
};

export const assertValidPoint = (point) => {
  const description = `lat ${point.lat}, lng ${point.lng}`;
  if (!pointSchema.safeParse(point).success)
    throw new Error(
      `${description} is out of range. Expected WGS 84 (EPSG:4326) latitude and longitude in degrees.`,
    );
  if (hasSwappedCoordinates(point))
    throw new Error(`latitude and longitude look swapped (${description}).`);
  if (isNullIsland(point))
    throw new Error(`${description} is not a real position.`);
};
