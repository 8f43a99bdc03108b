export const countSamples = (lines) =>
  lines.reduce((total, line) => total + line.quantity, 0);

/** Removes whitespace and control characters, such as a Data Matrix group separator, and folds case. */
export const normalizeBarcode = (text) =>
  text.replace(/[\s\p{Cc}]/gu, "").toUpperCase();
