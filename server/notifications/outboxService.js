import { DAY_MS, MINUTE_MS, SECOND_MS } from "@labpalam/rules";
import { CHANNELS } from "./channels.js";
import { prepareOutboxQueries } from "./outboxQueries.js";
import { serializeNotification } from "./serializeNotification.js";

// Per channel, so that an unresponsive sender delays no other channel.
const MAX_CONCURRENT_SENDS = 20;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
const MAX_DELIVERY_AGE_MS = DAY_MS;

/** Sends stored notifications after their commit, at least once, with exponential backoff. */
export const createOutboxService = ({
  database,
  clock,
  logger,
  events,
  channels,
}) => {
  const queries = prepareOutboxQueries(database);
  const inFlightNumbers = Object.fromEntries(
    CHANNELS.map((channel) => [channel, new Set()]),
  );
  const unrecordedResults = new Map();
  let isStopped = false;

  const enqueueDelivery = (notificationNumber, channel) => {
    if (channels.isAvailable(channel))
      queries.insert.run(notificationNumber, channel, clock.now());
  };

  const recordAttempt = (delivery, isSent) => {
    if (isSent || clock.now() - delivery.createdAt >= MAX_DELIVERY_AGE_MS) {
      queries.delete.run(delivery);
      return;
    }
    const retryDelayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** delivery.attemptCount,
      MAX_RETRY_DELAY_MS,
    );
    queries.reschedule.run({
      ...delivery,
      nextAttemptAt: clock.now() + retryDelayMs,
    });
  };

  /** An attempt stays in flight until its result is written, so a full disk does not repeat the message. */
  const recordFinishedAttempts = () => {
    for (const [delivery, isSent] of unrecordedResults) {
      recordAttempt(delivery, isSent);
      unrecordedResults.delete(delivery);
      inFlightNumbers[delivery.channel].delete(delivery.number);
    }
  };

  const attemptDelivery = async (delivery) => {
    const { channel, number, userId, login, language } = delivery;
    inFlightNumbers[channel].add(number);
    const message = {
      ...serializeNotification(delivery, language),
      userId,
      login,
    };
    unrecordedResults.set(delivery, await channels.send(channel, message));
    if (!isStopped) sendDueDeliveries();
  };

  const drainChannel = (channel) => {
    const inFlight = inFlightNumbers[channel];
    const dueDeliveries = queries.listDue.all({
      channel,
      now: clock.now(),
      limit: MAX_CONCURRENT_SENDS,
    });
    for (const delivery of dueDeliveries) {
      if (inFlight.size >= MAX_CONCURRENT_SENDS) return;
      if (inFlight.has(delivery.number)) continue;
      attemptDelivery(delivery).catch((error) =>
        logger.error(
          { err: error, channel },
          "Recording a delivery attempt failed",
        ),
      );
    }
  };

  const sendDueDeliveries = () => {
    recordFinishedAttempts();
    CHANNELS.filter(channels.isAvailable).forEach(drainChannel);
  };

  /** Sends in flight stay in the outbox, and are repeated at the next start. */
  const stopSending = () => {
    isStopped = true;
  };

  events.on("notification.created", sendDueDeliveries);

  return { enqueueDelivery, sendDueDeliveries, stopSending };
};
