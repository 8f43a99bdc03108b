import assert from "node:assert/strict";
import { test } from "node:test";
import {
  fetchOpenOrders,
  fetchOrder,
  findListedOrder,
  ORDER_KEYS,
  storeOrder,
} from "../../src/services/orderCache.js";
import { queryClient } from "../../src/services/queryClient.js";
import {
  mergePosition,
  storePosition,
  usePositionStore,
} from "../../src/stores/positionStore.js";
import { endSession } from "../../src/stores/sessionStore.js";
import { installNodeDevice, startAppSession } from "../support/appDevice.js";
import { createAssignedOrder } from "../support/testOrders.js";
import { startScenario } from "../support/testServer.js";

const startWithAssignedOrder = async (t) => {
  const scenario = await startScenario(t);
  const order = await createAssignedOrder(scenario);
  installNodeDevice(scenario.server);
  await startAppSession(t, scenario.center);
  queryClient.setQueryData(ORDER_KEYS.open, await fetchOpenOrders());

  const createPosition = (offsetSeconds, overrides) => ({
    orderId: order.id,
    lat: 6.91,
    lng: 79.86,
    at: scenario.server.clock.getIsoTime(offsetSeconds * 1000),
    etaMinutes: 9,
    ...overrides,
  });
  return { order, createPosition };
};

const createNextRevision = (order, changes) => ({
  ...order,
  revision: order.revision + 1,
  ...changes,
});
const getOpenOrders = () => queryClient.getQueryData(ORDER_KEYS.open);
const getLiveOrder = (order) =>
  mergePosition(order, usePositionStore.getState()[order.id]);

test("an earlier revision never replaces a later one", async (t) => {
  const { order } = await startWithAssignedOrder(t);

  storeOrder(createNextRevision(order, { status: "picked_up" }));
  storeOrder(order);

  assert.equal(
    queryClient.getQueryData(ORDER_KEYS.detail(order.id)).status,
    "picked_up",
  );
  assert.equal(getOpenOrders()[0].status, "picked_up");
});

test("a late reply does not return a finished order to the open list", async (t) => {
  const { order } = await startWithAssignedOrder(t);

  storeOrder(createNextRevision(order, { status: "cancelled" }));
  storeOrder(order);

  assert.deepEqual(getOpenOrders(), []);
});

test("an unaccounted bag stays in the open list", async (t) => {
  const { order } = await startWithAssignedOrder(t);

  storeOrder(
    createNextRevision(order, { status: "failed", unaccounted: true }),
  );

  assert.equal(getOpenOrders()[0].unaccounted, true);
});

test("an update that arrives during a fetch wins over the reply", async (t) => {
  const { order } = await startWithAssignedOrder(t);

  const fetches = Promise.all([fetchOrder(order.id), fetchOpenOrders()]);
  storeOrder(createNextRevision(order, { status: "cancelled" }));
  const [fetchedOrder, openOrders] = await fetches;

  assert.equal(fetchedOrder.status, "cancelled");
  assert.deepEqual(openOrders, []);
});

test("a position moves the rider without touching the query cache", async (t) => {
  const { order, createPosition } = await startWithAssignedOrder(t);
  const cacheListener = t.mock.fn();
  const unsubscribe = queryClient.getQueryCache().subscribe(cacheListener);

  storePosition(createPosition(10, { lat: 6.915 }));
  unsubscribe();

  assert.equal(getLiveOrder(order).rider.lastLat, 6.915);
  assert.equal(cacheListener.mock.callCount(), 0);
});

test("an earlier position never replaces a later one", async (t) => {
  const { order, createPosition } = await startWithAssignedOrder(t);

  storePosition(createPosition(20, { lat: 6.912 }));
  storePosition(createPosition(10, { lat: 6.911 }));

  assert.equal(getLiveOrder(order).rider.lastLat, 6.912);
});

test("a position with no estimate keeps the previous route", async (t) => {
  const { order, createPosition } = await startWithAssignedOrder(t);

  storePosition(
    createPosition(10, { estimate: { routePolyline: "recomputed" } }),
  );
  storePosition(createPosition(20));

  assert.equal(getLiveOrder(order).routePolyline, "recomputed");
});

test("the estimate made at pickup replaces that of the last position", async (t) => {
  const { order, createPosition } = await startWithAssignedOrder(t);
  const position = createPosition(10, { etaMinutes: 1 });
  const pickedUpOrder = createNextRevision(order, {
    status: "picked_up",
    etaMinutes: 14,
    rider: { ...order.rider, lastFixAt: position.at },
  });

  storePosition(position);
  storeOrder(pickedUpOrder);

  assert.equal(getLiveOrder(pickedUpOrder).etaMinutes, 14);
});

test("signing out removes every cached order and position", async (t) => {
  const { createPosition } = await startWithAssignedOrder(t);
  storePosition(createPosition(10));

  await endSession("signed_out");

  assert.deepEqual(queryClient.getQueryCache().getAll(), []);
  assert.deepEqual(usePositionStore.getState(), {});
});

test("findListedOrder returns the latest revision among the cached lists", async (t) => {
  const { order } = await startWithAssignedOrder(t);
  queryClient.setQueryData(ORDER_KEYS.history, {
    pages: [{ items: [createNextRevision(order, { status: "picked_up" })] }],
  });

  assert.equal(findListedOrder(order.id).status, "picked_up");
});
