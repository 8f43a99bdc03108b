import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@labpalam/rules";
import Papa from "papaparse";
import { openCenterTab } from "../support/centerScreens.js";
import {
  createAssignedOrder,
  createDeliveredOrder,
} from "../support/testOrders.js";
import { recordLabReceipt } from "../support/testReceipts.js";
import { startScenario, startTestServer } from "../support/testServer.js";
import { createCenter, createRider } from "../support/testUsers.js";

const UTF8_BOM = [0xef, 0xbb, 0xbf];

const waitForTile = (app, name) =>
  app.page.getByRole("group", { name, exact: true }).waitFor();
const waitForChart = (app, name) =>
  app.page.getByRole("img", { name, exact: true }).waitFor();

const exportCsv = async (app) => {
  await app.pressButton("Export CSV");
  const file = await app.waitForSharedFile();
  return {
    ...file,
    rows: Papa.parse(file.bytes.toString(), {
      header: true,
      skipEmptyLines: true,
    }).data,
  };
};

/** Three deliveries this week, picked up after 10, 20 and 30 minutes. The last misses its SLA. */
const startWithThreeDeliveries = async (t) => {
  const scenario = await startScenario(t);
  const orders = [
    await createDeliveredOrder(scenario, { pickupMinutes: 10 }),
    await createDeliveredOrder(scenario, { pickupMinutes: 20 }),
  ];
  scenario.server.clock.jump(DAY_MS);
  orders.push(
    await createDeliveredOrder(scenario, {
      pickupMinutes: 30,
      tripMinutes: 100,
    }),
  );
  return {
    ...scenario,
    orders,
    app: await openCenterTab(t, scenario, "Reports"),
  };
};

test("acceptance check 10: three deliveries this week, two within SLA, show 67% and their average pickup time", async (t) => {
  const { app } = await startWithThreeDeliveries(t);

  await app.openTab("Week");

  await waitForTile(app, "SLA compliance: 67%, 2 of 3 on time");
  await waitForTile(app, "Average pickup time: 20 min");
  await waitForChart(app, "Deliveries per day. 6 Jan: 2, 7 Jan: 1");
  await waitForChart(app, "Average pickup minutes. 6 Jan: 15, 7 Jan: 30");
});

test("acceptance check 11: Export CSV shares a file with one row for each order", async (t) => {
  const { app, orders } = await startWithThreeDeliveries(t);

  const { fileName, mimeType, rows } = await exportCsv(app);

  assert.deepEqual(
    [fileName, mimeType],
    ["labpalam-week-2027-01-04.csv", "text/csv"],
  );
  assert.deepEqual(
    rows.map((row) => Number(row["Order number"])),
    orders.map((order) => order.number),
  );
});

test("a new rating appears in the tile and in the rider table", async (t) => {
  const { app, center, orders } = await startWithThreeDeliveries(t);
  await waitForTile(app, "Average rider rating: —");

  await center.post(`/orders/${orders[0].id}/rating`, { rating: 4 });

  await waitForTile(app, "Average rider rating: 4.0");
  await app.page
    .getByRole("row", {
      name: "Test Rider 3 delivered, 0 failed 67% 20 min 4.0",
    })
    .waitFor();
});

test("the report counts received bags and rejected samples", async (t) => {
  const { app, server, orders } = await startWithThreeDeliveries(t);

  recordLabReceipt(server, orders[0], [
    { outcome: "rejected", rejectedCount: 2, reason: "leaked" },
  ]);

  await app.getText("Bags received1").waitFor();
  await app.getText("Samples rejected2").waitFor();
});

test("failed and cancelled orders are counted beside SLA compliance", async (t) => {
  const scenario = await startScenario(t);
  await scenario.rider.post(
    `/orders/${(await createAssignedOrder(scenario)).id}/fail`,
    { reason: "Flat tyre" },
  );
  await scenario.center.post(
    `/orders/${(await scenario.center.createOrder()).id}/cancel`,
  );

  const app = await openCenterTab(t, scenario, "Reports");

  await waitForTile(app, "Delivered: 0, 1 failed, 1 cancelled");
});

test("the arrows step between periods, up to the current one", async (t) => {
  const { app } = await startWithThreeDeliveries(t);
  await app.openTab("Day");

  await app.pressButton("Previous period");
  await waitForTile(app, "SLA compliance: 100%, 2 of 2 on time");
  await app.pressButton("Next period");
  await waitForTile(app, "SLA compliance: 0%, 0 of 1 on time");

  assert.equal(await app.getButton("Next period").isDisabled(), true);
});

test("with no deliveries each period shows a dash and no chart", async (t) => {
  const app = await openCenterTab(t, await startScenario(t), "Reports");
  const periodLabels = {
    Day: "Wed, 6 Jan 2027",
    Week: "4 Jan 2027 – 10 Jan 2027",
    Month: "January 2027",
  };

  for (const [tabName, periodLabel] of Object.entries(periodLabels)) {
    await app.openTab(tabName);

    await app.getText(periodLabel).waitFor();
    await waitForTile(app, "SLA compliance: —");
    await app.getText("No deliveries in this period").waitFor();
    assert.doesNotMatch(await app.page.innerHTML("#root"), /NaN/);
  }
});

test("a delivery at 18:45 UTC on 31 January belongs to 1 February at 00:15", async (t) => {
  const scenario = await startScenario(t, {
    startTime: "2027-01-31T18:15:00Z",
  });
  const order = await createDeliveredOrder(scenario, { tripMinutes: 30 });
  const app = await openCenterTab(t, scenario, "Reports");

  await app.openTab("Month");
  await waitForChart(app, "Deliveries per day. 1 Feb: 1");
  assert.match((await exportCsv(app)).rows[0].Delivered, /^2027-02-01.00:15/);
  await app.openTab("History");
  await app.openOrder(order);
  await app.getText("1 Feb 2027, 00:15 · Test Rider").waitFor();
});

test("the shared CSV keeps its BOM, a Sinhala name and a formula-like note as text in one row", async (t) => {
  const server = await startTestServer(t);
  const scenario = {
    server,
    center: await createCenter(server),
    rider: await createRider(server, { name: "නිමල්" }),
  };
  await createDeliveredOrder(scenario, { pickupNote: '=1+1,"x"\nsecond line' });

  const { bytes, rows } = await exportCsv(
    await openCenterTab(t, scenario, "Reports"),
  );

  assert.deepEqual([...bytes.subarray(0, UTF8_BOM.length)], UTF8_BOM);
  assert.deepEqual(
    rows.map((row) => [row.Rider, row["Pickup note"]]),
    [["නිමල්", `'=1+1,"x"\nsecond line`]],
  );
});

test("an export that failed is shared on Retry", async (t) => {
  const { app } = await startWithThreeDeliveries(t);
  await app.page.route("**/reports/export*", (route) => route.abort(), {
    times: 1,
  });
  await app.pressButton("Export CSV");

  await app.pressButton("Retry");

  assert.equal((await app.waitForSharedFile()).mimeType, "text/csv");
});
