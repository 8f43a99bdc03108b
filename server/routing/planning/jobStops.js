// Breaks ties between runs of equal cost: urgent jobs first, then the earliest deadline.
const compareJobs = (first, second) =>
  Number(second.isUrgent) - Number(first.isUrgent) ||
  first.deadlineAt - second.deadlineAt;

/** Lists each job's remaining stops and the distinct locations they use. Location 0 is `start`. */
export const listJobStops = (start, jobs) => {
  const locations = [start];
  const locationIndexesByKey = new Map();

  const createStop = ({ orderId, isUrgent }, step, point, deadlineAt) => {
    const key = `${point.lat} ${point.lng}`;
    if (!locationIndexesByKey.has(key)) {
      locationIndexesByKey.set(key, locations.length);
      locations.push(point);
    }
    return {
      orderId,
      step,
      point,
      locationIndex: locationIndexesByKey.get(key),
      isUrgent,
      deadlineAt,
    };
  };

  const stopsByJob = jobs.toSorted(compareJobs).map((job) => {
    const delivery = createStop(job, "delivery", job.drop, job.deadlineAt);
    return job.pickup
      ? [createStop(job, "pickup", job.pickup, Infinity), delivery]
      : [delivery];
  });
  return { locations, stopsByJob };
};
