import assert from "node:assert/strict";
import { test } from "node:test";
import { openCenterHome } from "../support/centerScreens.js";
import { moveNorth } from "../support/testData.js";
import { createAssignedOrder, startWithOrder } from "../support/testOrders.js";

/** Runs in the page. Returns a Set that collects the order title of each mutated card, or null for a mutation elsewhere. */
const observeMutatedCards = () => {
  const titles = new Set();
  new globalThis.MutationObserver((mutations) => {
    for (const { target } of mutations) {
      const card = target.parentElement.closest('[role="button"]');
      titles.add(card?.textContent.match(/^Order #\d+/)?.[0] ?? null);
    }
  }).observe(
    globalThis.document.querySelector(".phone-preview > :last-child"),
    {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    },
  );
  return titles;
};

/** Opens Order Detail from its Home card after the phone has gone offline. */
const openOrderOffline = async (t) => {
  const scenario = await startWithOrder(t, createAssignedOrder);
  const app = await openCenterHome(t, scenario);
  await app.getOrderCard(scenario.order).waitFor();
  await app.setControls({ offline: true });
  await app.openOrder(scenario.order);
  return app;
};

test("a position event changes only its own Home card and sends no request", async (t) => {
  const { order, ...scenario } = await startWithOrder(t, createAssignedOrder);
  await createAssignedOrder(scenario);
  const app = await openCenterHome(t, scenario);
  await app.getOrderCard(order).waitFor();
  await app.page.waitForLoadState("networkidle");
  const mutatedCards = await app.page.evaluateHandle(observeMutatedCards);
  const requestUrls = [];
  app.page.on("request", (request) => requestUrls.push(request.url()));

  await app.emitRealtimeEvent({
    type: "rider.position",
    data: {
      orderId: order.id,
      ...moveNorth(scenario.center, 400),
      at: scenario.server.clock.getIsoTime(),
      etaMinutes: 17,
    },
  });

  await app
    .getOrderCard(order)
    .getByText(/Reaches you in 17.min/)
    .waitFor();
  assert.deepEqual(await mutatedCards.evaluate((titles) => [...titles]), [
    `Order #${order.number}`,
  ]);
  assert.deepEqual(
    requestUrls.filter((url) => url.includes("/api/")),
    [],
  );
});

test("an order listed on Home shows its QR code with no signal", async (t) => {
  const app = await openOrderOffline(t);

  await app.page.getByRole("img", { name: /^QR code of batch/ }).waitFor();
});

test("an order opened with no signal loads its custody log on reconnect", async (t) => {
  const app = await openOrderOffline(t);
  await app.getButton("Retry").waitFor();

  await app.setControls({ offline: false });

  await app.getText("Batch created").waitFor();
});
