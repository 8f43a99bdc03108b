/** Each query lists the order ids of one group of a hospital's bags that have no receipt. */
export const prepareIncomingQueries = (database) => ({
  arrived: database.prepare(`
    SELECT id FROM orders INDEXED BY ordersAwaitingReceipt
    WHERE receivedAt IS NULL AND 'delivered' IN (status, bagStatus) AND hospitalId = @hospitalId AND reportAt > @arrivedAfter
    ORDER BY priorityRank, reportAt DESC`),
  expected: database.prepare(`
    SELECT id FROM orders INDEXED BY openOrdersByNetwork
    WHERE isOpen AND networkId = @networkId AND hospitalId = @hospitalId AND receivedAt IS NULL
    ORDER BY priorityRank, expectedDeliveryAt NULLS LAST, number`),
});
