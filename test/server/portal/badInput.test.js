import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checkProperty } from "../../support/checkProperty.js";
import {
  createCoordinator,
  createDesk,
  createPortalClient,
  getReceiptFields,
} from "../../support/portalClient.js";
import {
  createPickedUpOrder,
  startWithOrder,
} from "../../support/testOrders.js";
import { startTestServer } from "../../support/testServer.js";
import { createCenter, createRider } from "../../support/testUsers.js";

const MARKUP = '"><XSS>';
const FIELD_NAMES = [
  ...[
    "email",
    "code",
    "batchCode",
    "detailsHash",
    "trainedOn",
    "reason",
    "outcome",
    "note",
  ],
  ...["q", "page", "status", "section", "tube-0-0", "__proto__", "code[key]"],
  ...["receivedCount", "rejectedCount", "outcome", "reason", "note"].map(
    (field) => `lines.0.${field}`,
  ),
];

const fieldValue = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.double().map(String),
  fc.constantFrom(
    "",
    "\0",
    "rejected",
    "constructor",
    "2027-02-30",
    "{{code}} $t(appName)",
    "x".repeat(600),
    MARKUP,
  ),
);
const generatedFields = fc.array(
  fc.tuple(fc.constantFrom(...FIELD_NAMES), fieldValue),
  { maxLength: 20, size: "max" },
);

const assertHandlesAnyFields = (sendRequest) =>
  checkProperty(
    fc.asyncProperty(generatedFields, async (fields) => {
      const { status, text } = await sendRequest(fields);
      assert.ok(status < 500);
      assert.doesNotMatch(text, /<XSS/i);
    }),
    { numRuns: 50 },
  );

for (const path of [
  "/sign-in/code",
  "/sign-in",
  "/desk/scan",
  "/desk/receipt",
]) {
  test(`POST ${path} handles generated fields`, async (t) => {
    const desk = createDesk(await startTestServer(t));

    await assertHandlesAnyFields((fields) => desk.post(path, fields));
  });
}

for (const path of ["/sign-in", "/riders", "/board"]) {
  test(`GET ${path} handles generated query strings`, async (t) => {
    const { server } = await startWithOrder(t, createPickedUpOrder);
    const coordinator = createCoordinator(server);

    await assertHandlesAnyFields((fields) =>
      coordinator.getPage(`${path}?${new URLSearchParams(fields)}`),
    );
  });
}

for (const decision of ["verify", "refuse", "suspend"]) {
  test(`the ${decision} dialog handles generated fields`, async (t) => {
    const server = await startTestServer(t);
    const rider = await createRider(server);
    const coordinator = createCoordinator(server);

    await assertHandlesAnyFields((fields) =>
      coordinator.submitDecision(rider, decision, Object.fromEntries(fields)),
    );
  });
}

for (const [pathPattern, createStaffMember] of [
  ["/board/orders/:id/fail", createCoordinator],
  ["/board/orders/:id/settle", createCoordinator],
  ["/desk/scan", createDesk],
  ["/desk/receipt", createDesk],
]) {
  test(`POST ${pathPattern} for a live order handles generated fields`, async (t) => {
    const { server, order } = await startWithOrder(t, createPickedUpOrder);
    const staffMember = createStaffMember(server);

    await assertHandlesAnyFields(async (fields) => {
      // Rolled back, so that valid input in one run cannot close the order for the later runs.
      server.database.exec("BEGIN");
      const response = await staffMember.post(
        pathPattern.replace(":id", order.id),
        {
          ...getReceiptFields(order),
          ...Object.fromEntries(fields),
        },
      );
      server.database.exec("ROLLBACK");
      return response;
    });
  });
}

test("a malformed cookie counts as signed out", async (t) => {
  const server = await startTestServer(t);

  for (const cookieValue of ['j:{"key":1}', "%E0%A4%A"])
    assert.equal(
      (await createPortalClient(server, cookieValue).get("/board")).status,
      401,
    );
});

test("an oversized form gets an error page", async (t) => {
  const server = await startTestServer(t);

  const { status, text } = await createPortalClient(server).post(
    "/sign-in/code",
    { email: "x".repeat(300_000) },
    { Origin: server.url, "HX-Request": "false" },
  );

  assert.equal(status, 413);
  assert.match(text, /Back to the portal/);
});

test("markup in users' text is escaped on every page", async (t) => {
  const server = await startTestServer(t);
  const center = await createCenter(server, { name: MARKUP });
  const rider = await createRider(server, { name: MARKUP, plate: MARKUP });
  const lines = [
    {
      type: "other",
      otherLabel: MARKUP,
      handling: MARKUP,
      quantity: 1,
      barcodes: [MARKUP],
    },
  ];
  const order = await createPickedUpOrder({ server, center, rider }, { lines });
  const coordinator = createCoordinator(server);
  const desk = createDesk(server);
  await rider.post(`/orders/${order.id}/fail`, { reason: MARKUP });

  for (const { text } of [
    await coordinator.submitDecision(rider, "suspend", { reason: MARKUP }),
    await coordinator.getPage("/riders"),
    await coordinator.get(`/riders/${rider.id}/verify`),
    await coordinator.getPage("/board"),
    await coordinator.get(`/board/orders/${order.id}/settle`),
    await desk.getPage("/desk"),
    await desk.post("/desk/scan", { code: order.batch.code }),
    await desk.post("/desk/scan", {
      batchCode: order.batch.code,
      code: MARKUP,
    }),
  ]) {
    assert.match(text, /&lt;XSS/);
    assert.doesNotMatch(text, /<XSS/);
  }
});
