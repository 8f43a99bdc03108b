/**
 * Splits `rows`, selected with `limit + 1`, into one page and the cursor of the next.
 * Queries write `LIMIT +@limit`: with a bare parameter, SQLite prepares the statement again at each call.
 */
export const takePage = (rows, limit, getCursor) => ({
  rows: rows.slice(0, limit),
  nextCursor: rows.length > limit ? getCursor(rows[limit - 1]) : null,
});
