import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, DEFAULT_PAGE_SIZE } from "@labpalam/rules";
import { openCenterTab } from "../support/centerScreens.js";
import { createDeliveredOrder } from "../support/testOrders.js";
import { startScenario, startTestServer } from "../support/testServer.js";
import { createCenter, createRider } from "../support/testUsers.js";

/** Opens History with an order delivered on 6 January and one requested on 7 January. */
const startWithTwoOrders = async (t) => {
  const server = await startTestServer(t);
  const scenario = {
    server,
    center: await createCenter(server),
    rider: await createRider(server, { name: "නිමල් පෙරේරා" }),
  };
  const deliveredOrder = await createDeliveredOrder(scenario);
  server.clock.jump(DAY_MS);
  const requestedOrder = await scenario.center.createOrder();
  const app = await openCenterTab(t, scenario, "History");
  await app.getOrderCard(deliveredOrder).waitFor();
  return { ...scenario, app, deliveredOrder, requestedOrder };
};

const assertFilteredTo = async (app, { included, excluded }) => {
  await app.getOrderCard(excluded).waitFor({ state: "detached" });
  await app.getOrderCard(included).waitFor();
  assert.deepEqual(await app.listOrderNumbers(), [included.number]);
};

const pickDate = async (app, fieldName, date) => {
  await app.page.getByRole("button", { name: fieldName }).click();
  await app.page.locator("input[type=date]").fill(date);
  await app.pressButton("Done");
};

test("History says when there are no orders", async (t) => {
  const app = await openCenterTab(t, await startScenario(t), "History");

  await app.getText("No orders yet").waitFor();
});

test("search finds an order by its rider's Sinhala name", async (t) => {
  const { app, deliveredOrder, requestedOrder } = await startWithTwoOrders(t);

  await app.getField("Search orders").fill("නිමල්");

  await assertFilteredTo(app, {
    included: deliveredOrder,
    excluded: requestedOrder,
  });
});

test("a status tab filters the list", async (t) => {
  const { app, deliveredOrder, requestedOrder } = await startWithTwoOrders(t);

  await app.openTab("Requested");

  await assertFilteredTo(app, {
    included: requestedOrder,
    excluded: deliveredOrder,
  });
});

test("a date range includes both of its ends", async (t) => {
  const { app, deliveredOrder, requestedOrder } = await startWithTwoOrders(t);

  await app.pressButton("Filter by date");
  await pickDate(app, "From date", "2027-01-06");
  await pickDate(app, "To date", "2027-01-06");

  await assertFilteredTo(app, {
    included: deliveredOrder,
    excluded: requestedOrder,
  });
});

test("a search with no match offers to clear the filters", async (t) => {
  const { app, deliveredOrder } = await startWithTwoOrders(t);

  await app.getField("Search orders").fill("no such order");
  await app.pressButton("Clear filters");

  await app.getOrderCard(deliveredOrder).waitFor();
  assert.equal(await app.getField("Search orders").inputValue(), "");
});

test("an order created while another tab is open is listed first on return", async (t) => {
  const { app, center, deliveredOrder, requestedOrder } =
    await startWithTwoOrders(t);
  await app.openTab("Home");
  const newOrder = await center.createOrder();
  await app.getOrderCard(newOrder).waitFor();

  await app.openTab("History");

  await app.getOrderCard(deliveredOrder).waitFor();
  await app.getOrderCard(newOrder).waitFor();
  assert.deepEqual(await app.listOrderNumbers(), [
    newOrder.number,
    requestedOrder.number,
    deliveredOrder.number,
  ]);
});

test("scrolling to the end loads the next page", async (t) => {
  const scenario = await startScenario(t);
  const orders = [];
  for (let index = 0; index <= DEFAULT_PAGE_SIZE; index += 1)
    orders.unshift(await scenario.center.createOrder());
  const app = await openCenterTab(t, scenario, "History");

  for (const order of orders)
    await app.getOrderCard(order).scrollIntoViewIfNeeded();

  assert.equal((await app.listOrderNumbers()).at(-1), orders.at(-1).number);
});
