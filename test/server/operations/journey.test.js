import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { createApiClient } from "../../../dev/server/apiClient.js";
import { setUpNetwork } from "../../support/sandboxData.js";
import { createSandbox } from "../../support/serverProcess.js";
import {
  CENTER_DETAILS,
  createDraft,
  HOSPITAL_POINT,
  RIDER_DETAILS,
  TEST_SECRET,
} from "../../support/testData.js";
import {
  startSmsGateway,
  startSmtpServer,
} from "../../support/testGateways.js";
import { connectSocket } from "../../support/testSocket.js";

const CENTER_LOGIN = "desk@example.com";
const RIDER_LOGIN = "+94771234567";
const RIDER_POINT = { lat: 6.901234, lng: 79.861234 };
const SAMPLE_NOTE = "Suspected dengue";
const SEARCH_TEXT = "harbour";
const SENDER_MODULE = `
  import { appendFileSync } from "node:fs";
  export const register = async () => {};
  export const send = async (userId, title) => appendFileSync("pushes.txt", title + "\\n");`;

const signInWithCode = async (server, login, readCode) => {
  const anonymousClient = createApiClient(server.url);
  await anonymousClient.post("/sign-in/code", { login });
  const code = readCode(login);
  const { token } = await anonymousClient.post("/sign-in", { login, code });
  return { ...createApiClient(server.url, token), code };
};

const sendPing = (rider) => {
  const now = new Date().toISOString();
  return rider.post("/rider/pings", {
    sentAt: now,
    fixes: [{ ...RIDER_POINT, at: now }],
  });
};

const sendScan = (rider, order, step, point) => {
  const now = new Date().toISOString();
  const scan = {
    requestId: randomUUID(),
    step,
    code: order.batch.code,
    ...point,
  };
  return rider.post(`/orders/${order.id}/scans`, {
    ...scan,
    at: now,
    sentAt: now,
  });
};

test("one order, end to end, on a production server that the operator's commands set up", async (t) => {
  const smtpServer = await startSmtpServer(t);
  const smsGateway = await startSmsGateway(t);
  const sandbox = createSandbox(t);
  await setUpNetwork(sandbox);
  const server = await sandbox.startServer({
    SMTP_URL: smtpServer.url,
    SMS_GATEWAY_URL: smsGateway.urlTemplate,
    NOTIFICATION_SENDER: sandbox.writeFile("sender.mjs", SENDER_MODULE),
  });

  const center = await signInWithCode(
    server,
    CENTER_LOGIN,
    smtpServer.readSignInCode,
  );
  await center.post("/center", CENTER_DETAILS);
  const [network] = (await center.get("/networks")).items;
  await center.post(`/networks/${network.id}/join`);
  const centerSocket = await connectSocket(server, center);

  const rider = await signInWithCode(
    server,
    RIDER_LOGIN,
    () => smsGateway.queries[0].text.match(/\d{6}/)[0],
  );
  await rider.post("/rider", { ...RIDER_DETAILS, networkId: network.id });
  await sandbox.assertAdminSucceeds(["rider", "verify", "077 123 4567"]);
  await rider.put("/rider/duty", { onDuty: true });
  await sendPing(rider);

  const order = await center.post(
    "/orders",
    createDraft(network.hospitals[0].id, {
      lines: [{ type: "blood", quantity: 2, handling: SAMPLE_NOTE }],
    }),
  );
  const { offer } = await sendPing(rider);
  await rider.post(`/offers/${offer.id}/accept`);
  await sendScan(rider, order, "pickup", RIDER_POINT);
  await sendScan(rider, order, "delivery", HOSPITAL_POINT);
  const { items: foundOrders } = await center.get(`/orders?q=${SEARCH_TEXT}`);
  const orderUpdates = await centerSocket.listEventData("order.updated");

  await center.get(`/networks?${new URLSearchParams(RIDER_POINT)}`);
  await center.request("GET", `/orders/${order.batch.code}`);
  await center.request("GET", `/${CENTER_LOGIN}`);
  await center.request("POST", "/orders", SAMPLE_NOTE);
  await fetch(`${server.url}/portal/desk?q=${SEARCH_TEXT}`, {
    headers: { Cookie: `session=${center.token}` },
  });
  const { stdout, stderr } = await server.stop();

  await t.test("the order is delivered within its SLA", () => {
    assert.deepEqual(
      foundOrders.map(({ id, status, slaMet }) => [id, status, slaMet]),
      [[order.id, "delivered", true]],
    );
  });

  await t.test("the center's socket carries each status", () => {
    assert.deepEqual(
      orderUpdates.map(({ status }) => status),
      ["requested", "assigned", "picked_up", "delivered"],
    );
  });

  await t.test("the NOTIFICATION_SENDER module gets each status change", () => {
    assert.equal(
      readFileSync(path.join(sandbox.directory, "pushes.txt"), "utf8"),
      "Rider assigned\nPicked up\nDelivered\n",
    );
  });

  await t.test("custody verify passes", () =>
    sandbox.assertAdminSucceeds(["custody", "verify"]),
  );

  await t.test("the log has a line for each scan and none for a ping", () => {
    const countEntries = (route) =>
      server.listLogEntries().filter((entry) => entry.route === route).length;
    assert.equal(countEntries("/api/orders/:id/scans"), 2);
    assert.equal(countEntries("/api/rider/pings"), 0);
  });

  await t.test(
    "the log holds no token, code, contact, position, search text or sample detail",
    () => {
      const privateValues = [
        ...[
          TEST_SECRET,
          center.token,
          rider.token,
          center.code,
          rider.code,
          order.batch.code,
        ],
        ...[
          CENTER_LOGIN,
          RIDER_LOGIN.slice(3),
          RIDER_DETAILS.name,
          CENTER_DETAILS.address,
        ],
        ...[
          RIDER_POINT.lat,
          RIDER_POINT.lng,
          SEARCH_TEXT,
          SAMPLE_NOTE,
          "blood",
        ],
      ];
      assert.deepEqual(
        privateValues.filter((value) => stdout.includes(value)),
        [],
      );
      assert.equal(stderr, "");
    },
  );
});
