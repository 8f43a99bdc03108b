import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, SECOND_MS } from "@labpalam/rules";
import { openCenterHome, openOrderDetail } from "../support/centerScreens.js";
import { advanceClocks } from "../support/phone.js";
import { moveNorth } from "../support/testData.js";
import {
  createAssignedOrder,
  createPickedUpOrder,
} from "../support/testOrders.js";
import { startScenario } from "../support/testServer.js";

const startWithAssignedOrder = async (t, phoneOptions) => {
  const scenario = await startScenario(t);
  const order = await createAssignedOrder(scenario);
  return {
    ...scenario,
    order,
    app: await openOrderDetail(t, scenario, order, phoneOptions),
  };
};

test("Home invites a new center to create its first order", async (t) => {
  const app = await openCenterHome(t, await startScenario(t));

  await app.getText("No active pickups — create your first order").waitFor();
});

test("a Home card follows its order until the delivery", async (t) => {
  const { server, center, rider } = await startScenario(t);
  const order = await center.createOrder({ priority: "urgent" });
  const app = await openCenterHome(t, { server, center });
  const waitForCard = (pattern) =>
    app.getOrderCard(order).filter({ hasText: pattern }).waitFor();

  await waitForCard(/Requested.*Finding a rider.*Urgent/);
  await rider.acceptOffer();
  await waitForCard(/Assigned.*Test Rider.*Reaches you in \d+.min/);
  await rider.sendScan(order, "pickup");
  await waitForCard(/Picked up.*Reaches the hospital in \d+.min/);
  await rider.sendScan(order, "delivery");
  await app.getText("No active pickups").waitFor();
});

test("Home lists live orders by priority, then newest first", async (t) => {
  const scenario = await startScenario(t);
  for (const priority of ["urgent", "routine", "priority", "routine"])
    await scenario.center.createOrder({ priority });

  const app = await openCenterHome(t, scenario);

  await app.getText("Active pickups (4)").waitFor();
  assert.deepEqual(await app.listOrderNumbers(), [1001, 1003, 1004, 1002]);
});

test("Home says when no rider has accepted for 10 minutes", async (t) => {
  const scenario = await startScenario(t);
  const order = await scenario.center.createOrder();
  const app = await openCenterHome(t, scenario);
  await app.getOrderCard(order).waitFor();

  await scenario.server.clock.advance(10 * MINUTE_MS);

  await app.getOrderCard(order).getByText("No rider available yet").waitFor();
});

test("Home warns when a ping moves the expected delivery past the deadline", async (t) => {
  const scenario = await startScenario(t);
  const order = await createPickedUpOrder(scenario, { priority: "urgent" });
  const app = await openCenterHome(t, scenario);
  await app.getOrderCard(order).filter({ hasNotText: "deadline" }).waitFor();

  scenario.server.clock.jump(44 * MINUTE_MS);
  await scenario.rider.sendPing(scenario.center);

  await app
    .getOrderCard(order)
    .getByText("Expected after the deadline")
    .waitFor();
});

test("Order Detail shows the assigned rider's vehicle and phone as a call button", async (t) => {
  const { app } = await startWithAssignedOrder(t);

  await app
    .getButton("Call Test Rider, WP BCD-1234 · Motorbike, 077 765 4321")
    .waitFor();
});

test("a ping moves the rider's marker without an API request", async (t) => {
  const { app, server, center, rider } = await startWithAssignedOrder(t);
  const requestUrls = [];
  app.page.on("request", (request) => requestUrls.push(request.url()));

  await server.clock.advance(30 * SECOND_MS);
  await rider.sendPing({ lat: 6.905, lng: center.lng });

  await app.page.locator('[data-marker="rider"][data-lat="6.905"]').waitFor();
  assert.deepEqual(
    requestUrls.filter((url) => url.includes("/api/")),
    [],
  );
});

test("after 121 s with no ping the marker turns grey and shows when it was last seen", async (t) => {
  const { app, server } = await startWithAssignedOrder(t);
  await app.page.locator('[data-marker="rider"]').waitFor();

  await advanceClocks(server, [app], 121 * SECOND_MS);

  await app.page.locator('[data-marker="staleRider"]').waitFor();
  await app.getText("Last seen 10:00").waitFor();
});

test("a Home card shows when a silent rider was last seen", async (t) => {
  const scenario = await startScenario(t);
  const order = await createAssignedOrder(scenario);
  const app = await openCenterHome(t, scenario);
  await app.getOrderCard(order).filter({ hasNotText: "Last seen" }).waitFor();

  await advanceClocks(scenario.server, [app], 121 * SECOND_MS);

  await app.getOrderCard(order).getByText("Last seen 10:00").waitFor();
});

test("an approximate route is dashed and labelled", async (t) => {
  const { app, server, center, rider } = await startWithAssignedOrder(t);

  await server.clock.advance(30 * SECOND_MS);
  await rider.sendPing(moveNorth(center, 400));

  await app.page
    .locator(".map-route[stroke-dasharray]")
    .waitFor({ state: "attached" });
  await app.getText("Approximate route").waitFor();
});

test("a road route is solid and credits OpenStreetMap", async (t) => {
  const { app, order } = await startWithAssignedOrder(t);

  await app.emitRealtimeEvent({
    type: "order.updated",
    data: { ...order, revision: order.revision + 1, routeApproximate: false },
  });

  await app.page
    .locator(".map-route:not([stroke-dasharray])")
    .waitFor({ state: "attached" });
  await app.getText("Route © OpenStreetMap contributors").waitFor();
});

test("the estimate and the rider still show when the map is unavailable", async (t) => {
  const { app } = await startWithAssignedOrder(t, {
    controls: { mapAvailable: false },
  });

  await app.getText("The map cannot be shown").waitFor();
  await app.getText(/^Reaches you in/).waitFor();
  await app.getText("Test Rider").waitFor();
});

test("confirming the handover adds an activity entry and leaves the status", async (t) => {
  const { app, center, order } = await startWithAssignedOrder(t);

  await app.pressButton("Confirm handover");

  await app.page
    .getByRole("list", { name: "Activity" })
    .getByText("Handover confirmed")
    .waitFor();
  assert.equal((await center.getOrder(order)).status, "assigned");
});

test("the custody log lists each scan, and a refused one is shown apart with its reason", async (t) => {
  const { app, rider, order } = await startWithAssignedOrder(t);

  await rider.sendScan(order, "pickup", { typed: true });
  await rider.sendScan(order, "delivery", moveNorth(order.hospital, 450));
  await rider.sendScan(order, "delivery");

  await app.page
    .getByRole("list", { name: "Custody log" })
    .filter({
      hasText:
        /Batch created.*Scanned at pickup.*Code typed.*Scanned at the hospital/,
    })
    .waitFor();
  await app.page
    .getByRole("list", { name: "Activity" })
    .getByText("450 m from the hospital")
    .waitFor();
});

test("an order that fails to load is loaded by Retry", async (t) => {
  const scenario = await startScenario(t);
  const order = await scenario.center.createOrder();
  const app = await openCenterHome(t, scenario);
  await app.page.route(`**/api/orders/${order.id}`, (route) =>
    route.fulfill({ status: 500 }),
  );

  await app.openOrder(order);
  await app.getButton("Retry").waitFor();
  await app.page.unroute(`**/api/orders/${order.id}`);
  await app.pressButton("Retry");

  await app.getText("Custody log").waitFor();
});
