// The numbering starts after this value, which 003-orders.sql writes to sqlite_sequence.
const INITIAL_ORDER_SEQUENCE = 1000;

export const prepareVerificationQueries = (database) => ({
  listBatches: database.prepare(`
    SELECT orders.number AS orderNumber, batches.id, batches.ledgerSeal
    FROM orders LEFT JOIN batches ON batches.orderId = orders.id ORDER BY orders.number`),
  listNumberGaps: database.prepare(`
    SELECT firstNumber, lastNumber FROM (
      SELECT lag(number, 1, ${INITIAL_ORDER_SEQUENCE}) OVER (ORDER BY number) + 1 AS firstNumber, number - 1 AS lastNumber
      FROM orders
      UNION ALL
      SELECT coalesce((SELECT max(number) FROM orders), ${INITIAL_ORDER_SEQUENCE}) + 1, seq
      FROM sqlite_sequence WHERE name = 'orders'
    ) WHERE firstNumber <= lastNumber`),
  listOrphanedBatchIds: database
    .prepare(
      `
      SELECT id FROM batches WHERE orderId NOT IN (SELECT id FROM orders)
      UNION ALL
      SELECT DISTINCT batchId FROM custodyEvents WHERE batchId NOT IN (SELECT id FROM batches)`,
    )
    .pluck(),
  listMissingTriggers: database
    .prepare(
      `
      VALUES ('custodyEventsRefuseUpdate'), ('custodyEventsRefuseDelete'), ('custodyEventsRefuseDuplicate')
      EXCEPT SELECT name FROM sqlite_schema WHERE type = 'trigger'`,
    )
    .pluck(),
});
