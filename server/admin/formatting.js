export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

/** Aligns `rows` under `headings`. Line breaks in users' text become spaces, so that a row stays one line. */
export const formatTable = (headings, rows) => {
  const lines = [headings, ...rows].map((cells) =>
    cells.map((cell) => String(cell ?? "-").replace(/\s+/g, " ")),
  );
  const columnWidths = headings.map((_heading, columnIndex) =>
    lines.reduce(
      (width, cells) => Math.max(width, cells[columnIndex].length),
      0,
    ),
  );
  return lines
    .map((cells) =>
      cells
        .map((cell, columnIndex) => cell.padEnd(columnWidths[columnIndex]))
        .join("  ")
        .trimEnd(),
    )
    .join("\n");
};
