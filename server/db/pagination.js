/** Splits `rows`, selected with `LIMIT limit + 1`, into one page and the cursor of the next. */
export const takePage = (rows, limit, getCursor) => ({
  rows: rows.slice(0, limit),
  nextCursor: rows.length > limit ? getCursor(rows[limit - 1]) : null,
});
