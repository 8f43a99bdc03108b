const describeEntry = (row) => `entry ${row.sequence} (${row.kind})`;

const checkEntry = (hasher, row, previousRow) => {
  const expectedSequence = (previousRow?.sequence ?? 0) + 1;
  if (row.sequence !== expectedSequence)
    return [`an entry before ${describeEntry(row)} was removed or moved`];
  return row.hash === hasher.hashEntry(row, previousRow?.hash ?? null)
    ? []
    : [`${describeEntry(row)} was changed, added or reordered`];
};

/** Returns the problems in a batch's hash chain. `rows` are its custodyEvents rows, by sequence. */
export const checkChain = (hasher, rows, ledgerSeal) => {
  if (rows.length === 0) return ["all its entries were removed"];
  const problems = rows.flatMap((row, rowIndex) =>
    checkEntry(hasher, row, rows[rowIndex - 1]),
  );
  if (ledgerSeal !== hasher.hashSeal(rows.at(-1).hash))
    problems.push(
      "the seal does not match the last entry, so entries were removed from or added to the end",
    );
  return problems;
};
