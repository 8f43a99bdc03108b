import { createLedgerHasher } from "../../custody/ledgerHasher.js";
import { assertLedgerKey } from "../../custody/ledgerKey.js";
import { prepareLedgerQueries } from "../../custody/ledgerQueries.js";
import { getBatchContents } from "../../orders/orderRecord.js";
import { createOrderService } from "../../orders/orderService.js";
import { checkChain } from "./checkChain.js";
import { checkOrder } from "./checkOrder.js";
import { prepareVerificationQueries } from "./verificationQueries.js";

const createBatchChecker = ({ database, secret }) => {
  const hasher = createLedgerHasher(secret);
  const ledgerQueries = prepareLedgerQueries(database);
  const orders = createOrderService({ database });

  const hasOriginalContents = (order, createdEntry) => {
    try {
      const contents = getBatchContents(order, orders.listLines(order.id));
      return (
        hasher.hashContents(contents) === createdEntry.details.contentsHash
      );
    } catch (error) {
      // An edit can leave a line's barcodes column as invalid JSON.
      if (error instanceof SyntaxError) return false;
      throw error;
    }
  };

  return (batch) => {
    if (batch.id === null) return ["its batch row was removed"];
    const order = orders.findOrderByNumber(batch.orderNumber);
    if (!order) return ["its center or hospital does not exist"];
    const rows = ledgerQueries.list.all(batch.id);
    const chainProblems = checkChain(hasher, rows, batch.ledgerSeal);
    // The remaining checks rely on the entries, so they need an intact chain.
    if (chainProblems.length > 0) return chainProblems;
    const entries = rows.map((row) => ({
      ...row,
      details: JSON.parse(row.details),
    }));
    const problems = checkOrder(order, entries);
    if (!hasOriginalContents(order, entries[0]))
      problems.push(
        "its sample lines or order details were changed, reordered or removed",
      );
    return problems;
  };
};

const describeBatch = ({ orderNumber, id }) =>
  id === null ? `Order #${orderNumber}` : `Order #${orderNumber} (batch ${id})`;

const describeGap = ({ firstNumber, lastNumber }) =>
  firstNumber === lastNumber
    ? `Order #${firstNumber}`
    : `Orders #${firstNumber} to #${lastNumber}`;

/**
 * Checks every batch and calls `onFinding({subject, problems})` for each one that was altered.
 * It reads one batch at a time, in one read transaction, so it sees a consistent snapshot and
 * does not block a running server.
 */
export const verifyCustody = ({ database, secret }, onFinding) => {
  const queries = prepareVerificationQueries(database);
  const checkBatch = createBatchChecker({ database, secret });
  const totals = { batchCount: 0, findingCount: 0 };

  const reportFinding = (subject, problems) => {
    totals.findingCount++;
    onFinding({ subject, problems });
  };

  const checkSnapshot = database.transaction(() => {
    assertLedgerKey(database, secret);
    for (const batch of queries.listBatches.iterate()) {
      totals.batchCount++;
      const problems = checkBatch(batch);
      if (problems.length > 0) reportFinding(describeBatch(batch), problems);
    }
    for (const gap of queries.listNumberGaps.iterate())
      reportFinding(describeGap(gap), ["removed from the database"]);
    for (const batchId of queries.listOrphanedBatchIds.iterate())
      reportFinding(`Batch ${batchId}`, ["it belongs to no order"]);
    for (const triggerName of queries.listMissingTriggers.iterate())
      reportFinding(`Trigger ${triggerName}`, [
        "dropped, so the ledger is not append-only",
      ]);
  });
  checkSnapshot.deferred();
  return totals;
};
