import assert from "node:assert/strict";
import { test } from "node:test";
import { getDistanceMeters, MINUTE_MS } from "@labpalam/rules";
import { createDraft } from "../../support/testData.js";
import { startTestDevServer } from "../../support/testDevServer.js";
import { connectSocket } from "../../support/testSocket.js";

const findApprovedNetwork = async (center) => {
  const { items } = await center.get("/networks");
  return items.find(({ status }) => status === "approved");
};

const createOrder = async (center) => {
  const { hospitals } = await findApprovedNetwork(center);
  return center.post("/orders", createDraft(hospitals[0].id));
};

const getOrder = (center, order) => center.get(`/orders/${order.id}`);

for (const login of ["center@example.com", "lab@example.com"]) {
  test(`a demo rider delivers the order of ${login} within two minutes`, async (t) => {
    const server = await startTestDevServer(t);
    const center = await server.signIn(login);
    const order = await createOrder(center);

    await server.simulator.sendRider();

    const { custody, createdAt, deliveredAt } = await getOrder(center, order);
    assert.deepEqual(
      custody.map(({ kind }) => kind),
      ["created", "picked_up", "delivered"],
    );
    assert.ok(Date.parse(deliveredAt) - Date.parse(createdAt) <= 2 * MINUTE_MS);
  });
}

test("a demo rider goes off duty after the delivery", async (t) => {
  const server = await startTestDevServer(t);
  await createOrder(await server.signIn("center@example.com"));

  const run = await server.simulator.sendRider();

  assert.equal(server.services.riders.findRiderByLogin(run.login).onDuty, 0);
});

test("the fix filter accepts a demo rider's positions on a trip of over 200 km", async (t) => {
  const server = await startTestDevServer(t);
  const center = await server.signIn("center@example.com");
  const network = await findApprovedNetwork(center);
  const distantHospital = { ...network.hospitals[0], lat: 9.66, lng: 80.02 };
  server.services.networks.saveHospitals(network.id, [distantHospital]);
  const socket = await connectSocket(server, center);
  await createOrder(center);

  await server.simulator.sendRider();

  const positions = await socket.listEventData("rider.position");
  assert.ok(getDistanceMeters(positions.at(-1), distantHospital) < 10);
});

test("a demo rider sent before any order takes the next one", async (t) => {
  let order;
  const server = await startTestDevServer(t, {
    async onWait() {
      order ??= await createOrder(center);
    },
  });
  const center = await server.signIn("center@example.com");

  const run = await server.simulator.sendRider();

  assert.equal(run.status, `Delivered order #${order.number}`);
});

test("a demo rider does not scan the bag of a cancelled order", async (t) => {
  const server = await startTestDevServer(t, {
    onWait: () => center.post(`/orders/${order.id}/cancel`),
  });
  const center = await server.signIn("center@example.com");
  const order = await createOrder(center);

  const run = await server.simulator.sendRider();

  assert.equal(run.status, `Stopped: order #${order.number} was closed`);
  assert.deepEqual((await getOrder(center, order)).activity, []);
});

test("a demo rider times out when no order is placed", async (t) => {
  const server = await startTestDevServer(t);

  const run = await server.simulator.sendRider();

  assert.equal(run.status, "Timed out waiting for an order");
});
