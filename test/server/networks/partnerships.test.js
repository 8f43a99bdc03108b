import assert from "node:assert/strict";
import { test } from "node:test";
import { countRows } from "../../support/countRows.js";
import { CENTER_POINT, createRectangle } from "../../support/testData.js";
import { startTestServer } from "../../support/testServer.js";
import { createCenter } from "../../support/testUsers.js";

const KANDY_POINT = { lat: 7.3, lng: 80.6 };
const [OUTER_RING] = createRectangle(79.8, 6.8, 80, 7).coordinates;
const [RING_AROUND_CENTER] = createRectangle(
  79.85,
  6.89,
  79.87,
  6.91,
).coordinates;
const DISTANT_AREA = createRectangle(81, 8, 81.1, 8.1);

const startWithCenter = async (t, centerOptions) => {
  const server = await startTestServer(t);
  return { server, center: await createCenter(server, centerOptions) };
};

const listStatuses = async (center) =>
  (await center.get("/networks")).items.map((network) => network.status);

for (const [description, polygon, expectedStatus] of [
  [
    "inside a polygon",
    { type: "Polygon", coordinates: [OUTER_RING] },
    "approved",
  ],
  ["on an edge", createRectangle(CENTER_POINT.lng, 6.8, 80, 7), "approved"],
  [
    "in a hole",
    { type: "Polygon", coordinates: [OUTER_RING, RING_AROUND_CENTER] },
    "rejected",
  ],
  [
    "in a MultiPolygon's second part",
    {
      type: "MultiPolygon",
      coordinates: [DISTANT_AREA.coordinates, [OUTER_RING]],
    },
    "approved",
  ],
]) {
  test(`a pin ${description} is ${expectedStatus}`, async (t) => {
    const { server, center } = await startWithCenter(t, { joined: false });
    server.services.networks.replaceServiceAreas(server.networkA.id, [polygon]);
    assert.equal(
      (await center.post(`/networks/${server.networkA.id}/join`)).status,
      expectedStatus,
    );
  });
}

test("a pin outside every area is rejected with the reason", async (t) => {
  const { server, center } = await startWithCenter(t);
  assert.deepEqual(await center.post(`/networks/${server.networkB.id}/join`), {
    status: "rejected",
    reason: "Outside service area",
  });
});

test("joining twice keeps one partnership", async (t) => {
  const { server, center } = await startWithCenter(t);
  await center.post(`/networks/${server.networkA.id}/join`);
  assert.equal(countRows(server, "partnerships"), 1);
});

test("moving the pin out of an area ends its approval", async (t) => {
  const { center } = await startWithCenter(t);
  await center.patch("/center", KANDY_POINT);
  assert.deepEqual(await listStatuses(center), ["rejected", null]);
});

test("a rejected center is approved when it asks again from inside the area", async (t) => {
  const { server, center } = await startWithCenter(t);
  await center.post(`/networks/${server.networkB.id}/join`);
  await center.patch("/center", KANDY_POINT);
  assert.equal(
    (await center.post(`/networks/${server.networkB.id}/join`)).status,
    "approved",
  );
});

test("replacing a network's areas ends the approvals outside them", async (t) => {
  const { server, center } = await startWithCenter(t);
  server.services.networks.replaceServiceAreas(server.networkA.id, [
    DISTANT_AREA,
  ]);
  assert.deepEqual(await listStatuses(center), ["rejected", null]);
});

test("coverage of another point can be previewed without saving it", async (t) => {
  const { center } = await startWithCenter(t);
  const { items } = await center.get(
    `/networks?lat=${KANDY_POINT.lat}&lng=${KANDY_POINT.lng}`,
  );
  assert.deepEqual(
    items.map(({ status, coversCenter }) => [status, coversCenter]),
    [
      ["approved", false],
      [null, true],
    ],
  );
});
