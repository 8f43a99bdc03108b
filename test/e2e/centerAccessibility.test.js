import assert from "node:assert/strict";
import { test } from "node:test";
import { openCenterHome } from "../support/centerScreens.js";
import {
  createDeliveredOrder,
  createPickedUpOrder,
} from "../support/testOrders.js";
import { recordLabReceipt } from "../support/testReceipts.js";
import { startScenario } from "../support/testServer.js";

for (const colorScheme of ["light", "dark"]) {
  test(`the center's order screens have no serious axe violations in the ${colorScheme} theme`, async (t) => {
    const scenario = await startScenario(t);
    const deliveredOrder = await createDeliveredOrder(scenario, {
      tripMinutes: 130,
    });
    recordLabReceipt(scenario.server, deliveredOrder, [
      { outcome: "rejected", rejectedCount: 1, reason: "clotted" },
    ]);
    const liveOrder = await createPickedUpOrder(scenario, {
      priority: "urgent",
      pickupMinutes: 44,
    });
    const app = await openCenterHome(t, scenario, { colorScheme });

    const checkScreen = async (expectedText) => {
      await app.getText(expectedText).waitFor();
      assert.deepEqual(await app.findAccessibilityViolations(), []);
    };

    await checkScreen("Order again");
    await app.openOrder(liveOrder);
    await checkScreen("Custody log");
    await app.pressButton("Back");
    await app.pressButton("New order");
    await app.getField("Quantity").fill("0");
    await app.pressButton("Request pickup");
    await checkScreen("Check the marked fields");
    await app.pressButton("Back");
    await app.openTab("Reports");
    await checkScreen("Deliveries per day");
    await app.openTab("History");
    await app.pressButton("Filter by date");
    await checkScreen("Delivered late");
    await app.openOrder(deliveredOrder);
    await checkScreen("Lab receipt");
  });
}
