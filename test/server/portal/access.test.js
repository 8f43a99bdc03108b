import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCoordinator,
  createDesk,
  createPortalClient,
  getReceiptFields,
} from "../../support/portalClient.js";
import {
  createDeliveredOrder,
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startScenario, startTestServer } from "../../support/testServer.js";
import { createUnaccountedOrder } from "../../support/unaccountedOrder.js";

const ACTION_FIELDS = {
  reason: "Reason",
  note: "Note",
  outcome: "lost",
  trainedOn: "2026-12-01",
};

const listActionPaths = ({ rider, order }) => [
  ...["verify", "refuse", "suspend"].map(
    (action) => `/riders/${rider.id}/${action}`,
  ),
  ...["fail", "settle"].map((action) => `/board/orders/${order.id}/${action}`),
];

const assertRefused = async (client, paths, expectedStatus) => {
  for (const path of paths) {
    assert.equal(
      (await client.get(path)).status,
      expectedStatus,
      `GET ${path}`,
    );
    assert.equal(
      (await client.post(path, ACTION_FIELDS)).status,
      expectedStatus,
      `POST ${path}`,
    );
  }
};

test("a visitor can use no page or action", async (t) => {
  const scenario = await startWithOrder(t, createPickedUpOrder);

  await assertRefused(
    createPortalClient(scenario.server),
    [
      "/board",
      "/riders",
      "/desk",
      "/desk/scan",
      "/desk/receipt",
      ...listActionPaths(scenario),
    ],
    401,
  );
});

test("desk staff can use none of the coordinator's pages or actions", async (t) => {
  const scenario = await startWithOrder(t, createPickedUpOrder);

  await assertRefused(
    createDesk(scenario.server),
    ["/board", "/riders", ...listActionPaths(scenario)],
    403,
  );
});

test("a coordinator cannot use the lab desk", async (t) => {
  await assertRefused(
    createCoordinator(await startTestServer(t)),
    ["/desk", "/desk/scan", "/desk/receipt"],
    403,
  );
});

test("a coordinator can change no rider or order of another network", async (t) => {
  const scenario = await startWithOrder(t, createPickedUpOrder);
  const { server, center, rider, order } = scenario;

  await assertRefused(
    createCoordinator(server, server.networkB),
    listActionPaths(scenario),
    404,
  );

  assert.deepEqual(await center.getOrder(order), order);
  assert.equal((await rider.get("/me")).rider.verified, true);
});

test("no page shows an order or rider of another network or hospital", async (t) => {
  const scenario = await startScenario(t);
  const { server } = scenario;
  await createUnaccountedOrder(scenario);
  await createPickedUpOrder(scenario);
  await createDeliveredOrder(scenario, { tripMinutes: 200 });
  await scenario.center.createOrder();
  const otherCoordinator = createCoordinator(server, server.networkB);
  const privateText = /Test Rider|Galle Road/;

  for (const [path, owner, outsider] of [
    ["/board", createCoordinator(server), otherCoordinator],
    ["/board?section=live&q=1002", createCoordinator(server), otherCoordinator],
    ["/riders?q=Test", createCoordinator(server), otherCoordinator],
    [
      "/desk",
      createDesk(server),
      createDesk(server, server.networkA.hospitals[1]),
    ],
  ]) {
    assert.match((await owner.getPage(path)).text, privateText);
    assert.doesNotMatch((await outsider.getPage(path)).text, privateText);
  }
});

test("scanning another hospital's bag gives the same reply as an unknown code", async (t) => {
  const { server, order } = await startWithOrder(t, createDeliveredOrder);
  const desk = createDesk(server, server.networkA.hospitals[1]);

  for (const code of [order.batch.code, "AAAAAAAAAAAA"]) {
    const { status, text } = await desk.post("/desk/scan", { code });
    assert.deepEqual(
      [status, text],
      [422, "No bag for this hospital has that code"],
    );
  }
});

test("a desk cannot receive another hospital's bag", async (t) => {
  const { server, center, order } = await startWithOrder(
    t,
    createDeliveredOrder,
  );

  await createDesk(server, server.networkA.hospitals[1]).post(
    "/desk/receipt",
    getReceiptFields(order),
  );

  assert.deepEqual(await center.getOrder(order), order);
});

for (const headers of [
  { "Sec-Fetch-Site": "cross-site" },
  { "Sec-Fetch-Site": "same-site" },
  { Origin: "https://other.example" },
  { Origin: "null" },
  {},
]) {
  test(`a post with the origin headers ${JSON.stringify(headers)} is refused`, async (t) => {
    const { server, order } = await startWithOrder(t, createPickedUpOrder);
    const coordinator = createCoordinator(server);

    for (const path of [
      `/board/orders/${order.id}/fail`,
      "/sign-in/code",
      "/sign-in",
      "/sign-out",
    ])
      assert.equal(
        (await coordinator.post(path, ACTION_FIELDS, headers)).status,
        403,
      );
  });
}

test("a page allows no inline code, framing or caching", async (t) => {
  const { headers } = await createCoordinator(await startTestServer(t)).getPage(
    "/board",
  );

  const policy = headers.get("Content-Security-Policy");
  assert.match(policy, /default-src 'none'.*frame-ancestors 'none'/);
  assert.doesNotMatch(policy, /unsafe|upgrade-insecure-requests/);
  assert.equal(headers.get("Cache-Control"), "no-store");
});
