import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import fc from "fast-check";
import { findExactStopOrder } from "../../../server/routing/planning/exactStopOrder.js";
import { findInsertionStopOrder } from "../../../server/routing/planning/insertionStopOrder.js";
import { listJobStops } from "../../../server/routing/planning/jobStops.js";
import { checkProperty } from "../../support/checkProperty.js";
import { createPoint, createTestRouting, NOON } from "../../support/routing.js";

const START = createPoint(2000, 2000);
const routing = createTestRouting();

// A coarse grid, so that jobs often share a center or a hospital.
const pointArbitrary = fc
  .tuple(fc.nat(4), fc.nat(4))
  .map(([east, north]) => createPoint(east * 1000, north * 1000));
const jobArbitrary = fc.record({
  pickup: fc.option(pointArbitrary),
  drop: pointArbitrary,
  isUrgent: fc.constantFrom(false, false, false, true),
  deadlineAt: fc.nat(180).map((minutes) => NOON + minutes * MINUTE_MS),
});

const createJobsArbitrary = (minLength, maxLength) =>
  fc
    .array(jobArbitrary, { minLength, maxLength, size: "max" })
    .map((jobs) => jobs.map((job, orderId) => ({ ...job, orderId })));

const createProblem = (jobs) => {
  const { locations, stopsByJob } = listJobStops(START, jobs);
  const transitions = locations.map((from) =>
    locations.map((to) => {
      const { meters, seconds } = routing.findRoute({
        from,
        to,
        vehicle: "van",
      });
      const oneWayDetourSeconds = to.lat > from.lat ? 90 : 0;
      return {
        milliseconds: (1 + seconds + oneWayDetourSeconds) * 1000,
        isSameSite: meters === 0,
      };
    }),
  );
  return { startAt: NOON, stopsByJob, transitions };
};

/** The cost of visiting `stops` in order. Travelling to a routine stop ahead of an urgent one is a violation. */
const evaluateOrder = ({ startAt, transitions }, stops) => {
  const cost = { violationCount: 0, missedCount: 0, finishesAt: startAt };
  const lastUrgentIndex = stops.findLastIndex((stop) => stop.isUrgent);
  stops.forEach((stop, index) => {
    const { milliseconds, isSameSite } =
      transitions[index === 0 ? 0 : stops[index - 1].locationIndex][
        stop.locationIndex
      ];
    cost.finishesAt += milliseconds;
    if (index < lastUrgentIndex && !stop.isUrgent && !isSameSite)
      cost.violationCount++;
    if (cost.finishesAt > stop.deadlineAt) cost.missedCount++;
  });
  return cost;
};

const compareCosts = (first, second) =>
  first.violationCount - second.violationCount ||
  first.missedCount - second.missedCount ||
  first.finishesAt - second.finishesAt;

const findBruteForceCost = (problem, visitedStops = []) => {
  const nextStops = problem.stopsByJob.flatMap(
    (stops) => stops.find((stop) => !visitedStops.includes(stop)) ?? [],
  );
  if (nextStops.length === 0) return evaluateOrder(problem, visitedStops);
  return nextStops
    .map((stop) => findBruteForceCost(problem, [...visitedStops, stop]))
    .sort(compareCosts)[0];
};

test("up to five jobs, the stop order costs the same as brute force", () => {
  const property = fc.property(
    createJobsArbitrary(1, 5).map(createProblem),
    (problem) => {
      assert.deepEqual(
        evaluateOrder(problem, findExactStopOrder(problem)),
        findBruteForceCost(problem),
      );
    },
  );
  checkProperty(property, { numRuns: 60 });
});

test("the heuristic never travels to a routine stop ahead of an urgent one", () => {
  const property = fc.property(
    createJobsArbitrary(6, 45).map(createProblem),
    (problem) => {
      assert.equal(
        evaluateOrder(problem, findInsertionStopOrder(problem)).violationCount,
        0,
      );
    },
  );
  checkProperty(property, { numRuns: 40 });
});

test("on six jobs with no deadline at risk, the heuristic's runs average within 5% of the shortest", () => {
  const samples = fc.sample(createJobsArbitrary(6, 6), {
    seed: 1,
    numRuns: 60,
  });
  const ratios = samples.map((jobs) => {
    const problem = createProblem(
      jobs.map((job) => ({ ...job, deadlineAt: NOON + 1000 * MINUTE_MS })),
    );
    const getDuration = (findStopOrder) =>
      evaluateOrder(problem, findStopOrder(problem)).finishesAt - NOON;
    return (
      getDuration(findInsertionStopOrder) / getDuration(findExactStopOrder)
    );
  });
  const meanRatio = ratios.reduce((sum, ratio) => sum + ratio) / ratios.length;
  assert.ok(meanRatio < 1.05, `The mean ratio is ${meanRatio}`);
});

const assertForAllRuns = (assertRun) => {
  const property = fc.property(createJobsArbitrary(1, 40), (jobs) => {
    assertRun(
      routing.planRun({ start: START, at: NOON, vehicle: "motorbike", jobs }),
      jobs,
    );
  });
  checkProperty(property, { numRuns: 40 });
};

test("a run has each remaining step of each job once, pickup first", () => {
  assertForAllRuns((stops, jobs) => {
    for (const job of jobs) {
      const steps = stops
        .filter((stop) => stop.orderId === job.orderId)
        .map((stop) => stop.step);
      assert.deepEqual(
        steps,
        job.pickup ? ["pickup", "delivery"] : ["delivery"],
      );
    }
  });
});

test("arrival times are strictly increasing integers", () => {
  assertForAllRuns((stops) => {
    stops.forEach(({ arrivesAt }, index) => {
      assert.ok(
        Number.isInteger(arrivesAt) &&
          arrivesAt > (stops[index - 1]?.arrivesAt ?? NOON),
      );
    });
  });
});
