import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@labpalam/rules";
import {
  assertAccessible,
  openPortal,
  triggerPoll,
} from "../support/browser/openPortal.js";
import {
  pressButton,
  waitForNoText,
  waitForText,
} from "../support/browser/pageActions.js";
import { createCoordinator } from "../support/portalClient.js";
import { createPickedUpOrder, startWithOrder } from "../support/testOrders.js";
import { createUnaccountedOrder } from "../support/unaccountedOrder.js";

const startWithBoard = async (t) => {
  const scenario = await startWithOrder(t, createPickedUpOrder);
  const { server } = scenario;
  const page = await openPortal(t, {
    server,
    token: createCoordinator(server).token,
    path: "/board",
  });
  return { ...scenario, page };
};

const showNewOrder = async ({ center, page }) => {
  await center.createOrder();
  await triggerPoll(page);
  await waitForText(page, "#1002");
};

test("the coordinator fails a silent rider's job and closes its bag", async (t) => {
  const { server, center, order, page } = await startWithBoard(t);
  server.clock.jump(HOUR_MS);
  await triggerPoll(page);

  await pressButton(
    page.getByRole("region", { name: "Silent riders" }),
    "Fail job",
  );
  await page.getByLabel("Reason").fill("No answer");
  await pressButton(page, "Fail this job");
  await pressButton(page, "Close bag");
  await page.getByRole("radio", { name: "Lost" }).check();
  await page.getByLabel("What you found out").fill("Not found");
  await pressButton(page, "Close this bag");

  await waitForText(page, "Nothing needs attention");
  assert.equal((await center.getOrder(order)).bagOutcome, "lost");
});

test("an update keeps the focus on a row's button", async (t) => {
  const { center, page } = await startWithBoard(t);
  await page.getByRole("button", { name: "Fail job" }).focus();

  await showNewOrder({ center, page });

  assert.equal(await page.locator(":focus").innerText(), "Fail job");
});

test("an update keeps a half-typed reason", async (t) => {
  const { center, page } = await startWithBoard(t);
  await pressButton(page, "Fail job");
  await page.getByLabel("Reason").fill("No");

  await showNewOrder({ center, page });
  await page.keyboard.type(" answer");

  assert.equal(await page.getByLabel("Reason").inputValue(), "No answer");
});

test("the dialog says so when the job was delivered while it was open", async (t) => {
  const { rider, order, page } = await startWithBoard(t);
  await pressButton(page, "Fail job");
  await page.getByLabel("Reason").fill("No answer");

  await rider.sendScan(order, "delivery");
  await pressButton(page, "Fail this job");

  await waitForText(page.getByRole("dialog"), "This order has already ended");
});

test("the board says that the server is unreachable until it returns", async (t) => {
  const { server, page } = await startWithBoard(t);

  await server.stop();
  await triggerPoll(page);
  await waitForText(page, /The server cannot be reached/);

  await server.restart();
  await triggerPoll(page);
  await waitForNoText(page, /The server cannot be reached/);
});

test("a proxy's error page does not replace the board", async (t) => {
  const { page } = await startWithBoard(t);
  await page.route("**/portal/board?*", (route) =>
    route.fulfill({
      status: 502,
      contentType: "text/html",
      body: "<h1>Bad Gateway</h1>",
    }),
  );

  await triggerPoll(page);

  await waitForText(page, /The server cannot be reached/);
  await waitForText(page, "#1001");
});

test("the board, the riders page, a dialog, sign-in and the error page pass axe", async (t) => {
  const scenario = await startWithBoard(t);
  const { server, page } = scenario;
  await createUnaccountedOrder(scenario);
  server.clock.jump(3 * HOUR_MS);

  for (const path of ["/sign-in", "/missing", "/board", "/riders"]) {
    await page.goto(`${server.url}/portal${path}`);
    await assertAccessible(page);
  }
  await pressButton(page, "Suspend");
  await page.getByRole("dialog").waitFor();
  await assertAccessible(page);
});
