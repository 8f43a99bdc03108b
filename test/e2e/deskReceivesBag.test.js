import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertAccessible,
  openPortal,
  scanCode,
  triggerPoll,
} from "../support/browser/openPortal.js";
import {
  pressButton,
  waitForNoText,
  waitForText,
} from "../support/browser/pageActions.js";
import { createDesk } from "../support/portalClient.js";
import { createDeliveredOrder } from "../support/testOrders.js";
import { startScenario } from "../support/testServer.js";

const startWithOpenBag = async (t) => {
  const scenario = await startScenario(t);
  const { server, center } = scenario;
  const order = await createDeliveredOrder(scenario, {
    priority: "urgent",
    lines: [{ type: "blood", quantity: 3, barcodes: ["TUBE-1", "TUBE-2"] }],
  });
  const desk = createDesk(server);
  const page = await openPortal(t, {
    server,
    token: desk.token,
    path: "/desk",
  });
  await scanCode(page, order.batch.code);
  await waitForText(page, "Order #1001");
  const getReceipt = async () =>
    (await center.getOrder(order)).activity[0]?.details;
  return { ...scenario, desk, page, getReceipt };
};

const startNote = async (page) => {
  await page.getByRole("radio", { name: "Accept with note" }).check();
  await page.getByLabel("Note for the center").fill("Label is");
};

const saveReceipt = async (page) => {
  await page.keyboard.press("F2");
  await waitForText(page, /Order #1001 received/);
};

test("one key receives a whole bag and leaves the desk ready for the next", async (t) => {
  const { page, getReceipt } = await startWithOpenBag(t);

  await saveReceipt(page);

  await waitForText(page, "No bags are coming");
  await waitForText(page, "Scan a bag to receive it");
  await page.locator("#scan-code:focus").waitFor();
  assert.equal((await getReceipt()).lines[0].outcome, "accepted");
});

test("a scanner that sends Enter twice scans tubes off without saving the receipt", async (t) => {
  const { page, getReceipt } = await startWithOpenBag(t);

  for (const barcode of ["tube-1", "tube-2"]) {
    await scanCode(page, barcode);
    await page.keyboard.press("Enter");
  }

  await waitForText(page, "Tube TUBE-2 scanned.");
  assert.equal(await getReceipt(), undefined);
  await saveReceipt(page);
  assert.deepEqual((await getReceipt()).scannedBarcodes, ["TUBE-1", "TUBE-2"]);
});

test("a scan reaches the scan field while a button has focus", async (t) => {
  const { page, getReceipt } = await startWithOpenBag(t);
  await page.getByRole("button", { name: "All received" }).focus();

  await scanCode(page, "TUBE-9");

  await waitForText(page, /TUBE-9 is not listed in order #1001/);
  assert.equal(await getReceipt(), undefined);
});

test("lowering the count rejects the difference as missing", async (t) => {
  const { page, getReceipt } = await startWithOpenBag(t);

  await page.getByLabel("In the bag").fill("1");
  await saveReceipt(page);

  const [{ receivedCount, rejectedCount, reason }] = (await getReceipt()).lines;
  assert.deepEqual([receivedCount, rejectedCount, reason], [1, 2, "missing"]);
});

test("an update of the incoming list keeps the focus and a half-typed note", async (t) => {
  const { center, page, getReceipt } = await startWithOpenBag(t);
  await startNote(page);

  await center.createOrder();
  await triggerPoll(page);
  await waitForText(page, "#1002");
  await page.keyboard.type(" smudged");
  await saveReceipt(page);

  assert.equal((await getReceipt()).lines[0].note, "Label is smudged");
});

test("a receipt that the server did not answer can be saved again", async (t) => {
  const { server, page, getReceipt } = await startWithOpenBag(t);
  await startNote(page);
  await server.stop();

  await page.keyboard.press("F2");
  await waitForText(page, "The server did not answer. Try again.");
  await server.restart();
  await saveReceipt(page);

  assert.equal((await getReceipt()).lines[0].note, "Label is");
});

test("an ended session is announced and the form is kept", async (t) => {
  const { desk, page } = await startWithOpenBag(t);
  await startNote(page);

  await desk.post("/sign-out");
  await triggerPoll(page);

  await page
    .getByRole("link", { name: "Sign in again in a new tab" })
    .waitFor();
  assert.equal(
    await page.getByLabel("Note for the center").inputValue(),
    "Label is",
  );
});

test("closing a bag asks before it discards a note", async (t) => {
  const { page } = await startWithOpenBag(t);
  await startNote(page);

  page.once("dialog", (dialog) => dialog.dismiss());
  await pressButton(page, "Close");
  assert.equal(
    await page.getByLabel("Note for the center").inputValue(),
    "Label is",
  );

  page.once("dialog", (dialog) => dialog.accept());
  await pressButton(page, "Close");
  await waitForNoText(page, "Order #1001");
});

test("the lab desk passes axe with a field error, and when empty", async (t) => {
  const { page } = await startWithOpenBag(t);
  await page.getByRole("radio", { name: "Reject" }).check();
  await pressButton(page, "Save receipt");
  await waitForText(page, "Choose a reason");
  await assertAccessible(page);

  await page.getByRole("radio", { name: "Leaked" }).check();
  await saveReceipt(page);
  await waitForText(page, "No bags are coming");
  await assertAccessible(page);
});
