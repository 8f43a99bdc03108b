// Each query names its index: without statistics, SQLite can choose one that does not cover it.
const prepareList = (database, ownerColumn, indexName, statusCondition) =>
  database.prepare(`
    SELECT createdAt, number FROM orders INDEXED BY ${indexName}
    WHERE ${ownerColumn} = @ownerId AND ${statusCondition}
      AND createdAt BETWEEN @startAt AND @cursorAt AND (createdAt < @cursorAt OR number < @cursorNumber)
      AND (instr(searchText, @searchText) OR number = @batchOrderNumber)
    ORDER BY createdAt DESC, number DESC LIMIT +@limit`);

const STATUS_FILTER = "(@status IS NULL OR status = @status)";

export const prepareHistoryQueries = (database) => ({
  center: {
    list: prepareList(database, "centerId", "ordersForHistory", STATUS_FILTER),
    listOpen: prepareList(database, "centerId", "openOrdersByCenter", "isOpen"),
  },
  rider: {
    list: prepareList(database, "riderId", "ordersByRider", STATUS_FILTER),
    listOpen: prepareList(database, "riderId", "openOrdersByRider", "isOpen"),
  },
});
