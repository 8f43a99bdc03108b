import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import {
  createAssignedOrder,
  createDeliveredOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario, startTestServer } from "../../support/testServer.js";
import { createCenter, createRider } from "../../support/testUsers.js";

const exportRows = async (center, query) =>
  Papa.parse(await center.get(`/reports/export?${query}`), {
    header: true,
    skipEmptyLines: true,
  }).data;

/** Three deliveries, of which two meet the SLA and one is rated, then one failed and one cancelled order. */
const startWithWeek = async (t) => {
  const scenario = await startScenario(t);
  const { center, rider } = scenario;
  const ratedOrder = await createDeliveredOrder(scenario, {
    pickupMinutes: 10,
  });
  await createDeliveredOrder(scenario, { pickupMinutes: 20.5 });
  await createDeliveredOrder(scenario, { pickupMinutes: 31, tripMinutes: 100 });
  await center.post(`/orders/${ratedOrder.id}/rating`, { rating: 4 });
  await rider.post(`/orders/${(await createAssignedOrder(scenario)).id}/fail`, {
    reason: "Flat tyre",
  });
  await center.post(`/orders/${(await center.createOrder()).id}/cancel`);
  return scenario;
};

test("a week's totals count deliveries, with failures and cancellations beside them", async (t) => {
  const { center } = await startWithWeek(t);
  const { days, riders, ...totals } = await center.get("/reports?period=week");
  assert.deepEqual(totals, {
    period: "week",
    from: "2027-01-04",
    to: "2027-01-10",
    total: 5,
    delivered: 3,
    failed: 1,
    cancelled: 1,
    slaMetCount: 2,
    slaPercent: 200 / 3,
    averagePickupMinutes: 20.5,
    averageRating: 4,
    received: 0,
    rejectedSamples: 0,
  });
});

test("a report has every day of its period", async (t) => {
  const { center } = await startWithWeek(t);
  const { days } = await center.get("/reports?period=week");
  assert.deepEqual(
    days.map((day) => day.delivered),
    [0, 0, 3, 0, 0, 0, 0],
  );
  assert.deepEqual(days[2], {
    date: "2027-01-06",
    delivered: 3,
    averagePickupMinutes: 20.5,
  });
});

test("a report has a row for each rider", async (t) => {
  const { center, rider } = await startWithWeek(t);
  assert.deepEqual((await center.get("/reports?period=month")).riders, [
    {
      riderId: rider.id,
      name: rider.name,
      delivered: 3,
      failed: 1,
      slaMetCount: 2,
      slaPercent: 200 / 3,
      averagePickupMinutes: 20.5,
      averageRating: 4,
    },
  ]);
});

test("another center's report is empty, with null averages", async (t) => {
  const { server } = await startWithWeek(t);
  const { total, slaPercent, averagePickupMinutes, averageRating, riders } =
    await (await createCenter(server)).get("/reports?period=week");
  assert.deepEqual(
    [total, slaPercent, averagePickupMinutes, averageRating, riders],
    [0, null, null, null, []],
  );
});

test("a delivery at 18:45 UTC on 31 January belongs to February, at 00:15", async (t) => {
  const scenario = await startScenario(t, {
    startTime: "2027-01-31T18:00:00Z",
  });
  await createDeliveredOrder(scenario, { tripMinutes: 45 });
  assert.deepEqual(
    await exportRows(scenario.center, "period=month&date=2027-01-31"),
    [],
  );
  const [row] = await exportRows(
    scenario.center,
    "period=month&date=2027-02-01",
  );
  assert.equal(row.Delivered, "2027-02-01 00:15:00");
});

test("the CSV has one row per order, with the values behind the tiles", async (t) => {
  const { center } = await startWithWeek(t);
  assert.deepEqual(
    (await exportRows(center, "period=week")).map((row) => [
      row.Status,
      row["SLA met"],
      row["Pickup minutes"],
      row.Rating,
    ]),
    [
      ["delivered", "yes", "10", "4"],
      ["delivered", "yes", "20.5", ""],
      ["delivered", "no", "31", ""],
      ["failed", "", "", ""],
      ["cancelled", "", "", ""],
    ],
  );
});

test("an export longer than one chunk holds each order once", async (t) => {
  const { center } = await startScenario(t);
  const expectedNumbers = [];
  while (expectedNumbers.length < 60)
    expectedNumbers.push(String((await center.createOrder()).number));
  assert.deepEqual(
    (await exportRows(center, "period=day")).map((row) => row["Order number"]),
    expectedNumbers,
  );
});

test("the CSV starts with a BOM and holds no batch code", async (t) => {
  const { center, order } = await startWithOrder(t, createDeliveredOrder);
  const csv = await center.get("/reports/export?period=day");
  assert.ok(
    csv.startsWith("\ufeffOrder number,") && !csv.includes(order.batch.code),
  );
});

test("a Sinhala name and a formula-like note with a line break stay text in one row", async (t) => {
  const server = await startTestServer(t);
  const center = await createCenter(server);
  await createAssignedOrder(
    { center, rider: await createRider(server, { name: "නිමල්" }) },
    { pickupNote: '=1+1,"x"\nsecond line' },
  );
  const rows = await exportRows(center, "period=day");
  assert.deepEqual(
    rows.map((row) => [row.Rider, row["Pickup note"]]),
    [["නිමල්", '\'=1+1,"x"\nsecond line']],
  );
});

test("a rider's stats count their deliveries and ratings", async (t) => {
  const { rider } = await startWithWeek(t);
  assert.deepEqual(await rider.get("/rider/stats"), {
    completed: 3,
    completedToday: 3,
    completedThisWeek: 3,
    completedThisMonth: 3,
    slaPercent: 200 / 3,
    ratingAvg: 4,
    ratingCount: 1,
  });
});
