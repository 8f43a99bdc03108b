/** Each query lists the order ids of one board section, urgent first. */
export const prepareBoardQueries = (database) => {
  const prepareSection = (condition, sortColumn) =>
    database.prepare(`
      SELECT id AS orderId FROM orders INDEXED BY openOrdersByNetwork
      WHERE isOpen AND networkId = @networkId AND ${condition}
      ORDER BY priorityRank, ${sortColumn}, number`);

  return {
    unaccounted: prepareSection(
      "status IN ('cancelled', 'failed')",
      "closedAt",
    ),
    noRider: prepareSection("status = 'requested'", "createdAt"),
    // A stale estimate can still be before a deadline that has passed.
    late: prepareSection(
      "status IN ('assigned', 'picked_up') AND (expectedDeliveryAt > deadlineAt OR @now > deadlineAt)",
      "deadlineAt",
    ),
    live: prepareSection(
      "closedAt IS NULL AND instr(searchText, @searchText)",
      "createdAt",
    ),
  };
};
