import { HOUR_MS, SECOND_MS } from "@labpalam/rules";

/** Starts the periodic jobs, and returns a function that stops them. Their deadlines are in the database. */
export const startScheduledJobs = ({
  clock,
  logger,
  dispatch,
  outbox,
  pingRetention,
  sessions,
  signInCodes,
  silence,
}) => {
  const scheduleJob = (job, intervalMs) =>
    clock.setInterval(() => {
      try {
        job();
      } catch (error) {
        logger.error({ err: error, jobName: job.name }, "Scheduled job failed");
      }
    }, intervalMs);

  const timers = [
    scheduleJob(dispatch.processDeadlines, SECOND_MS),
    scheduleJob(outbox.sendDueDeliveries, SECOND_MS),
    scheduleJob(silence.sendSilenceAlerts, 10 * SECOND_MS),
    // Two chunks a second outpace 10,000 riders' pings.
    scheduleJob(pingRetention.purgeExpiredPings, SECOND_MS / 2),
    scheduleJob(pingRetention.eraseDeletedRiderPings, SECOND_MS / 2),
    scheduleJob(sessions.purgeExpiredSessions, HOUR_MS),
    scheduleJob(signInCodes.purgeExpiredCodes, HOUR_MS),
  ];
  return () => timers.forEach((timer) => clock.clearInterval(timer));
};
