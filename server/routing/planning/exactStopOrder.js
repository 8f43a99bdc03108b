import { appendStop, isBetterRun, listStops, startRun } from "./run.js";

/**
 * Extends each state by one stop. Of the runs that have visited the same stops, ended at the same
 * location and missed as many deadlines, only the earliest can lead to the optimum.
 */
const expandStates = (problem, states) => {
  const bestByKey = new Map();
  for (const state of states) {
    problem.stopsByJob.forEach((jobStops, jobIndex) => {
      const visitedCount = state.visitedCounts[jobIndex];
      if (visitedCount === jobStops.length) return;
      const run = appendStop(problem, state.run, jobStops[visitedCount]);
      if (!run) return;

      const visitedCounts = state.visitedCounts.with(
        jobIndex,
        visitedCount + 1,
      );
      const key = `${visitedCounts.join("")} ${run.locationIndex} ${run.missedCount}`;
      if (isBetterRun(run, bestByKey.get(key)?.run))
        bestByKey.set(key, { run, visitedCounts });
    });
  }
  return [...bestByKey.values()];
};

/** The optimal order of stops, by dynamic programming. The work triples with each job. */
export const findExactStopOrder = (problem) => {
  const stops = problem.stopsByJob.flat();
  let states = [
    {
      run: startRun(problem, stops),
      visitedCounts: problem.stopsByJob.map(() => 0),
    },
  ];
  for (let stopCount = 0; stopCount < stops.length; stopCount++) {
    states = expandStates(problem, states);
  }
  const runs = states.map((state) => state.run);
  return listStops(
    runs.reduce((best, run) => (isBetterRun(run, best) ? run : best)),
  );
};
