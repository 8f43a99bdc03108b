import { isTrackedStatus } from "@labpalam/rules";
import { device } from "../device/index.js";
import { addSignOutListener } from "../stores/sessionStore.js";
import { i18n } from "./i18n.js";
import { restoreJobs, saveJob } from "./jobCache.js";
import { getOrder } from "./orderService.js";

// Jobs last seen as assigned or picked up. Removing an id makes each alert ring only once,
// whether the socket or a ping's reply reports the end first.
const watchedJobIds = new Set();

const isEndedByOtherUser = (userId, job) =>
  job.status === "cancelled" ||
  job.activity.some(
    ({ kind, actorUserId }) => kind === "failed" && actorUserId !== userId,
  );

export const watchJobs = (jobs) => {
  for (const job of jobs) {
    if (isTrackedStatus(job.status)) watchedJobIds.add(job.id);
  }
};

/** Rings when the center or the coordinator has ended a job that the rider held. */
export const handleJobUpdate = async (userId, job) => {
  if (isTrackedStatus(job.status)) {
    watchedJobIds.add(job.id);
    return;
  }
  const wasWatched = watchedJobIds.delete(job.id);
  if (!wasWatched || !isEndedByOtherUser(userId, job)) return;
  await device.alerts.showNotification({
    id: `job:${job.id}`,
    title: i18n.t(`rider:alerts.jobEnded.${job.status}`, {
      number: job.number,
    }),
    body: job.unaccounted
      ? i18n.t("rider:unaccounted.message")
      : i18n.t("rider:alerts.skipPickup", { name: job.center.name }),
    data: { orderId: job.id },
  });
};

/** Fetches only the jobs on which the phone and `heldJobIds`, from a ping's reply, disagree. */
export const reconcileJobs = async (userId, heldJobIds) => {
  watchJobs(await restoreJobs(userId));
  const endedJobIds = [...watchedJobIds].filter(
    (jobId) => !heldJobIds.includes(jobId),
  );
  const unknownJobIds = heldJobIds.filter((jobId) => !watchedJobIds.has(jobId));
  for (const jobId of [...endedJobIds, ...unknownJobIds]) {
    const job = await getOrder(jobId);
    await saveJob(userId, job);
    await handleJobUpdate(userId, job);
  }
};

addSignOutListener(() => watchedJobIds.clear());
