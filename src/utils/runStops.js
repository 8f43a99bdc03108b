import { isTrackedStatus } from "@labpalam/rules";

/** `destination` is the job's center or hospital: `{name, address, lat, lng}`. */
export const createStop = (job, step) => {
  const isPickup = step === "pickup";
  return {
    id: `${job.id}:${step}`,
    job,
    step,
    destination: isPickup ? job.center : job.hospital,
    expectedAt: isPickup ? job.expectedPickupAt : job.expectedDeliveryAt,
  };
};

const listRemainingStops = (job) => {
  const steps =
    job.status === "assigned" ? ["pickup", "delivery"] : ["delivery"];
  return steps.map((step) => createStop(job, step));
};

const getSortTime = (stop) =>
  stop.expectedAt === null
    ? Number.MAX_SAFE_INTEGER
    : Date.parse(stop.expectedAt);

/** The server's planner sets the order through the expected times. Unplanned stops go last. */
export const listRunStops = (jobs) =>
  jobs
    .filter((job) => isTrackedStatus(job.status))
    .flatMap(listRemainingStops)
    .sort((first, second) => getSortTime(first) - getSortTime(second));
