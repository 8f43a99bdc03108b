import Papa from "papaparse";

const DELIMITERS = [",", ";", "\t", "|"];

/** Folds non-breaking spaces, line breaks and Unicode forms, so that a name matches across imports. */
const normalizeCell = (cell) =>
  cell
    .normalize("NFC")
    .replace(/[\s\u200b]+/g, " ")
    .trim();

const isBlank = (cells) => cells.every((cell) => cell === "");

const findColumnName = (columns, heading) =>
  columns.find(({ headings }) =>
    headings.includes(heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "")),
  )?.name;

const isHeader = (columns, cells) => {
  const columnNames = cells.map((cell) => findColumnName(columns, cell));
  return columns.every(
    ({ name, isRequired }) => !isRequired || columnNames.includes(name),
  );
};

/** The delimiter is the one that yields a header. Papa's own guess fails when title rows come first. */
const parseTable = (text, columns) => {
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse(text.replace(/\r\n?/g, "\n"), {
      delimiter,
    });
    const rows = data.map((cells, index) => ({
      label: `Row ${index + 1}`,
      cells: cells.map(normalizeCell),
    }));
    const headerIndex = rows.findIndex(({ cells }) => isHeader(columns, cells));
    if (headerIndex === -1) continue;
    if (errors.length > 0)
      throw new Error(`Row ${errors[0].row + 1}: ${errors[0].message}.`);
    return rows.slice(headerIndex);
  }
  const requiredNames = columns
    .filter(({ isRequired }) => isRequired)
    .map(({ name }) => name);
  const firstLine = text
    .trim()
    .split(/[\r\n]/, 1)[0]
    .slice(0, 80);
  throw new Error(
    `No header row has the columns ${requiredNames.join(", ")}. The file starts with ${JSON.stringify(firstLine)}.`,
  );
};

/**
 * Returns the rows below the header, without blank rows and repeated headers. Each is
 * `{label, values, extraCells}`: `values` is keyed by column name, and `extraCells` are the
 * non-empty cells beyond the last heading. Labels count rows as a spreadsheet does.
 *
 * @param {{name: string, headings: string[], isRequired?: boolean}[]} columns `headings` are the
 *   accepted spellings, in lower case, without spaces or punctuation.
 */
export const parseCsvTable = (text, columns) => {
  const [header, ...rows] = parseTable(text, columns);
  const columnNames = header.cells.map((cell) => findColumnName(columns, cell));
  const repeatedName = columnNames.find(
    (name, index) => name && columnNames.indexOf(name) !== index,
  );
  if (repeatedName)
    throw new Error(
      `${header.label}: more than one column holds ${repeatedName}.`,
    );
  const columnCount = header.cells.findLastIndex(Boolean) + 1;

  return rows
    .filter(({ cells }) => !isBlank(cells) && !isHeader(columns, cells))
    .map(({ label, cells }) => ({
      label,
      values: Object.fromEntries(
        columns.map(({ name }) => [
          name,
          cells[columnNames.indexOf(name)] ?? "",
        ]),
      ),
      extraCells: cells.slice(columnCount).filter(Boolean),
    }));
};
