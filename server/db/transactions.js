import { EventEmitter } from "node:events";

/**
 * Creates `runTransaction(work)` and the after-commit event emitter.
 *
 * `events.emit` is called inside a transaction. Its listeners run synchronously after the commit,
 * in subscription order, and never after a rollback. A listener's failure is only logged, because
 * the change that it reports is already durable.
 */
export const createTransactions = ({ database, logger }) => {
  const emitter = new EventEmitter();
  const transaction = database.transaction((work) => work());
  const committedEvents = [];
  let pendingEvents = null;

  /** Events that a listener commits wait for earlier ones, so every listener sees commit order. */
  const deliverEvents = (newEvents) => {
    const isDelivering = committedEvents.length > 0;
    for (const event of newEvents) committedEvents.push(event);
    if (isDelivering) return;
    for (const { eventName, payload } of committedEvents)
      emitter.emit(eventName, payload);
    committedEvents.length = 0;
  };

  /** A nested call joins the enclosing transaction. */
  const runTransaction = (work) => {
    if (pendingEvents !== null) return work();
    const transactionEvents = [];
    let result;
    try {
      pendingEvents = transactionEvents;
      result = transaction.immediate(work);
    } finally {
      pendingEvents = null;
    }
    deliverEvents(transactionEvents);
    return result;
  };

  const events = {
    emit(eventName, payload) {
      pendingEvents.push({ eventName, payload });
    },
    on(eventName, listener) {
      emitter.on(eventName, (payload) => {
        try {
          listener(payload);
        } catch (error) {
          logger.error({ err: error, eventName }, "Event listener failed");
        }
      });
    },
  };

  return { runTransaction, events };
};
