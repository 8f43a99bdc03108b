import assert from "node:assert/strict";
import { test } from "node:test";
import { openPortal, scanCode } from "../support/browser/openPortal.js";
import { openRiderApp } from "../support/browser/openRiderApp.js";
import { pressButton, waitForText } from "../support/browser/pageActions.js";
import { scanBag } from "../support/browser/riderActions.js";
import { openPhone } from "../support/phone.js";
import { createCoordinator, createDesk } from "../support/portalClient.js";
import { startTestServer } from "../support/testServer.js";
import {
  createCenter,
  createRider,
  readSignInCode,
} from "../support/testUsers.js";

const BARCODES = ["TUBE-1", "TUBE-2", "TUBE-3"];

const signInToPortal = async (page, server, { email }) => {
  await page.getByLabel("Work e-mail").fill(email);
  await pressButton(page, "Send code");
  await page.getByLabel("6-digit code").waitFor();
  await page.getByLabel("6-digit code").fill(readSignInCode(server, email));
  await pressButton(page, "Sign in");
  await page.waitForURL(/board|desk/);
};

test("a new rider is verified and delivers, the desk rejects one of three tubes, and the center prints the record", async (t) => {
  const server = await startTestServer(t);
  const center = await createCenter(server);
  const rider = await createRider(server, { verified: false });
  const [portalPage, riderApp, centerPhone] = await Promise.all([
    openPortal(t, { server, path: "" }),
    openRiderApp(t, { server, rider }),
    openPhone(t, { server, token: center.token }),
  ]);
  await centerPhone.waitForSocket();
  await waitForText(riderApp.page, "Awaiting hospital verification");

  await signInToPortal(portalPage, server, createCoordinator(server));
  await portalPage.getByRole("link", { name: "Riders", exact: true }).click();
  await portalPage.waitForURL(/riders/);
  await pressButton(portalPage, "Verify");
  await portalPage.getByLabel("Training date").fill("2026-12-01");
  await pressButton(portalPage, "Verify rider");

  await pressButton(riderApp.page, "Go on duty");
  await waitForText(riderApp.page, /Position sent at/);
  const order = await center.createOrder({
    lines: [{ type: "blood", quantity: 3, barcodes: BARCODES }],
  });
  await pressButton(riderApp.page, "Accept");
  await waitForText(riderApp.page, "Next stop");
  await scanBag(riderApp.phone, order, "pickup");
  await scanBag(riderApp.phone, order, "delivery");

  await pressButton(portalPage, "Sign out");
  await signInToPortal(portalPage, server, createDesk(server));
  await scanCode(portalPage, order.batch.code);
  await waitForText(portalPage, "Order #1001");
  for (const barcode of BARCODES) await scanCode(portalPage, barcode);
  await waitForText(portalPage, "Tube TUBE-3 scanned.");
  await portalPage.getByRole("radio", { name: "Reject" }).check();
  await portalPage.getByRole("radio", { name: "Leaked" }).check();
  await pressButton(portalPage, "Save receipt");

  await centerPhone.page.getByText("Sample rejected").first().click();
  await pressButton(centerPhone.page, "Print record");
  const recordPage = await centerPhone.renderHtml(
    await centerPhone.waitForPrintedHtml(),
  );
  const recordText = await recordPage.locator("body").innerText();
  assert.match(recordText, /1 rejected: Leaked/);
  assert.match(recordText, /Test Desk/);
});
