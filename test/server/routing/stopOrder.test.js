import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@labpalam/rules";
import {
  buildTestRoadMap,
  createPoint,
  createRoad,
  createTestRouting,
  NOON,
} from "../../support/routing.js";

const routing = createTestRouting();
const RIDER = { start: createPoint(0, 0), at: NOON, vehicle: "motorbike" };

/** A job on the west–east line through the rider, in meters. A null pickup is already on board. */
const createJob = (
  orderId,
  pickupMeters,
  dropMeters,
  { isUrgent = false, deadlineMinutes = 600 } = {},
) => ({
  orderId,
  pickup: pickupMeters === null ? null : createPoint(pickupMeters, 0),
  drop: createPoint(dropMeters, 0),
  isUrgent,
  deadlineAt: NOON + deadlineMinutes * MINUTE_MS,
});

const planStopNames = (jobs, service = routing) =>
  service
    .planRun({ ...RIDER, jobs })
    .map(({ orderId, step }) => `${step} ${orderId}`);

test("a rider with no jobs has no stops", () => {
  assert.deepEqual(planStopNames([]), []);
});

test("a pickup comes before its delivery, even when the hospital is nearer", () => {
  assert.deepEqual(planStopNames([createJob("A", 3000, 500)]), [
    "pickup A",
    "delivery A",
  ]);
});

test("a job on the way is served on the way", () => {
  const jobs = [createJob("A", 1000, 4000), createJob("B", 2000, 3000)];
  assert.deepEqual(planStopNames(jobs), [
    "pickup A",
    "pickup B",
    "delivery B",
    "delivery A",
  ]);
});

test("an urgent job goes first, even when a routine job then misses its deadline", () => {
  const jobs = [
    createJob("routine", null, -500, { deadlineMinutes: 10 }),
    createJob("urgent", 2000, 4000, { isUrgent: true }),
  ];
  assert.deepEqual(planStopNames(jobs), [
    "pickup urgent",
    "delivery urgent",
    "delivery routine",
  ]);
});

test("a routine bag at the urgent bag's counter is collected in the same visit", () => {
  const jobs = [
    createJob("routine", 1000, 4000),
    createJob("urgent", 1000, 4000, { isUrgent: true }),
  ];
  assert.deepEqual(planStopNames(jobs), [
    "pickup urgent",
    "pickup routine",
    "delivery urgent",
    "delivery routine",
  ]);
});

test("a rider who has just scanned an urgent bag still collects the routine bag beside it", () => {
  const jobs = [
    createJob("routine", 30, 4000),
    createJob("urgent", null, 4000, { isUrgent: true }),
  ];
  assert.deepEqual(planStopNames(jobs), [
    "pickup routine",
    "delivery urgent",
    "delivery routine",
  ]);
});

test("a longer run is chosen when it meets a deadline", () => {
  const jobs = [
    createJob("near", null, -1000),
    createJob("due", null, 3000, { deadlineMinutes: 15 }),
  ];
  assert.deepEqual(planStopNames(jobs), ["delivery due", "delivery near"]);
});

test("a deadline that no order of stops can meet does not lengthen the run", () => {
  const jobs = [
    createJob("near", null, -1000),
    createJob("overdue", null, 3000, { deadlineMinutes: 1 }),
  ];
  assert.deepEqual(planStopNames(jobs), ["delivery near", "delivery overdue"]);
});

test("stops are ordered by road time, not by straight line", async () => {
  const roadMap = await buildTestRoadMap([
    createRoad("-1000,0 2000,0 2000,900 -1000,900 -1000,0", { oneway: "yes" }),
  ]);
  const jobs = [
    createJob("behind", null, -200),
    createJob("ahead", null, 1500),
  ];
  assert.deepEqual(planStopNames(jobs, createTestRouting({ roadMap })), [
    "delivery ahead",
    "delivery behind",
  ]);
});

test("an arrival time includes the legs and the two-minute handovers before it", () => {
  const job = createJob("A", 1000, 4000);
  const getLegMs = (from, to) =>
    routing.findRoute({ ...RIDER, from, to }).seconds * 1000;

  const [pickup, delivery] = routing.planRun({ ...RIDER, jobs: [job] });

  assert.equal(pickup.arrivesAt, NOON + getLegMs(RIDER.start, job.pickup));
  assert.equal(
    delivery.arrivesAt,
    pickup.arrivesAt + 2 * MINUTE_MS + getLegMs(job.pickup, job.drop),
  );
});

test("30 pickups along the road to one hospital are collected in road order", () => {
  const orderIds = Array.from({ length: 30 }, (_, index) => index + 1);
  const shuffledJobs = orderIds
    .map((orderId) => (orderId * 7) % 31)
    .map((orderId) => createJob(orderId, orderId * 200, 7000));

  const stopNames = planStopNames(shuffledJobs);

  assert.deepEqual(
    stopNames.slice(0, 30),
    orderIds.map((orderId) => `pickup ${orderId}`),
  );
});
