import { appendStop, isBetterRun, listStops, startRun } from "./run.js";

// An insertion is cubic in the number of stops, so both limits bound the time spent on a long run.
const INSERTION_WINDOW_STOPS = 60;
const MAX_JOBS_TO_IMPROVE = 15;
const IMPROVEMENT_PASS_COUNT = 2;

/** Returns `stops` with `jobStops` merged in at their best indexes. Both keep their own order. */
const insertJob = (problem, stops, jobStops) => {
  const firstInsertionIndex = stops.length - INSERTION_WINDOW_STOPS;
  let bestRun = null;

  const searchMerges = (run, stopIndex, jobStopIndex) => {
    // A run's cost only grows, so a prefix that is no better than bestRun is pruned.
    if (!run || !isBetterRun(run, bestRun)) return;
    const hasStop = stopIndex < stops.length;
    const hasJobStop = jobStopIndex < jobStops.length;
    if (!hasStop && !hasJobStop) bestRun = run;
    if (hasStop) {
      searchMerges(
        appendStop(problem, run, stops[stopIndex]),
        stopIndex + 1,
        jobStopIndex,
      );
    }
    if (hasJobStop && stopIndex >= firstInsertionIndex) {
      searchMerges(
        appendStop(problem, run, jobStops[jobStopIndex]),
        stopIndex,
        jobStopIndex + 1,
      );
    }
  };

  searchMerges(startRun(problem, [...stops, ...jobStops]), 0, 0);
  return listStops(bestRun);
};

/**
 * A good order of stops by cheapest insertion; later passes remove and reinsert each job.
 * `problem.stopsByJob` must list urgent jobs first.
 */
export const findInsertionStopOrder = (problem) => {
  const canImprove = problem.stopsByJob.length <= MAX_JOBS_TO_IMPROVE;
  const passCount = 1 + (canImprove ? IMPROVEMENT_PASS_COUNT : 0);
  let stops = [];
  for (let pass = 0; pass < passCount; pass++) {
    for (const jobStops of problem.stopsByJob) {
      const otherStops = stops.filter((stop) => !jobStops.includes(stop));
      stops = insertJob(problem, otherStops, jobStops);
    }
  }
  return stops;
};
