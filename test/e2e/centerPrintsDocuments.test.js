import assert from "node:assert/strict";
import { test } from "node:test";
import { formatBatchCode, LANGUAGES, LIMITS } from "@labpalam/rules";
import { launchChromium } from "../../dev/launchChromium.js";
import { i18n } from "../../src/services/i18n.js";
import { renderCustodyRecord } from "../../src/utils/documents/custodyRecord.js";
import { openOrderDetail } from "../support/centerScreens.js";
import { decodeQr } from "../support/phone.js";
import {
  createDeliveredOrder,
  createPickedUpOrder,
} from "../support/testOrders.js";
import { recordLabReceipt } from "../support/testReceipts.js";
import { startScenario, startTestServer } from "../support/testServer.js";
import { createCenter, createRider } from "../support/testUsers.js";

const MARKUP = `<img src=x><i>"A&B"</i>`;

const printDocument = async (app, buttonName) => {
  await app.pressButton(buttonName);
  return app.renderHtml(await app.waitForPrintedHtml());
};

const assertContainsText = async (documentPage, expectedTexts) => {
  const text = (await documentPage.textContent("body")).replace(/\s+/g, " ");
  assert.deepEqual(
    expectedTexts.filter((expectedText) => !text.includes(expectedText)),
    [],
  );
};

/** A failed order with `refusalCount` refused scans, `name` as every name and `note` as every note. */
const startWithEventfulOrder = async (
  t,
  { name, note, lines, refusalCount = 0 },
) => {
  const server = await startTestServer(t);
  const scenario = {
    server,
    center: await createCenter(server, { name, address: note }),
    rider: await createRider(server, { name }),
  };
  const order = await createPickedUpOrder(scenario, { lines });
  await scenario.center.post(`/orders/${order.id}/handover`);
  for (let attempt = 0; attempt < refusalCount; attempt += 1) {
    await scenario.rider.sendScan(order, "delivery", {
      code: "000000000000",
      typed: true,
    });
  }
  await scenario.rider.post(`/orders/${order.id}/fail`, { reason: note });
  const receiptLines = lines.map(() => ({
    outcome: "rejected",
    rejectedCount: 1,
    reason: "wrong_temperature",
    note,
  }));
  recordLabReceipt(server, order, receiptLines, name);
  return { scenario, order: await scenario.center.getOrder(order) };
};

test("the printed label holds a QR code of the batch, the route, the samples and the flags", async (t) => {
  const scenario = await startScenario(t);
  const lines = [
    { type: "blood", quantity: 2 },
    { type: "tissue", quantity: 1, tempSensitive: true },
  ];
  const order = await scenario.center.createOrder({
    priority: "urgent",
    lines,
  });

  const label = await printDocument(
    await openOrderDetail(t, scenario, order),
    "Print label",
  );

  assert.equal(await decodeQr(await label.screenshot()), order.batch.code);
  await assertContainsText(label, [
    `Order #${order.number}`,
    formatBatchCode(order.batch.code),
    order.center.name,
    order.hospital.name,
    "3 samples",
    "Blood × 2, Tissue × 1",
    "Urgent",
    "Temperature-sensitive",
  ]);
});

test("the QR image shared in dark mode decodes on a black background", async (t) => {
  const scenario = await startScenario(t);
  const order = await scenario.center.createOrder();
  const app = await openOrderDetail(t, scenario, order, {
    colorScheme: "dark",
  });

  await app.pressButton("Share QR");

  const { bytes, mimeType } = await app.waitForSharedFile();
  const viewer = await app.renderHtml(
    `<body style="background: black; padding: 80px"><img src="data:${mimeType};base64,${bytes.toString("base64")}">`,
  );
  assert.equal(await decodeQr(await viewer.screenshot()), order.batch.code);
});

test("the shared custody record lists each custody entry and the receipt, but not the batch code", async (t) => {
  const scenario = await startScenario(t);
  const order = await createDeliveredOrder(scenario, {
    pickupMinutes: 10,
    tripMinutes: 15,
  });
  recordLabReceipt(scenario.server, order, [
    { outcome: "rejected", rejectedCount: 1, reason: "leaked" },
  ]);
  const app = await openOrderDetail(t, scenario, order);

  await app.pressButton("Share record");

  const recordHtml = (await app.waitForSharedFile()).bytes.toString();
  await assertContainsText(await app.renderHtml(recordHtml), [
    "6 Jan 2027, 10:10 Scanned at pickup Test Rider 6.90000, 79.86000",
    "6 Jan 2027, 10:25 Scanned at the hospital Test Rider 6.92000, 79.87000",
    "1 rejected: Leaked",
    ...order.custody.map((entry) => entry.hash.slice(0, 12)),
  ]);
  assert.equal(
    recordHtml.replaceAll("-", "").includes(order.batch.code),
    false,
  );
});

for (const buttonName of ["Print label", "Print record"]) {
  test(`${buttonName} prints markup in names and notes as text`, async (t) => {
    const lines = [
      { type: "other", otherLabel: MARKUP, quantity: 1, barcodes: [MARKUP] },
    ];
    const { scenario, order } = await startWithEventfulOrder(t, {
      name: MARKUP,
      note: MARKUP,
      lines,
    });

    const documentPage = await printDocument(
      await openOrderDetail(t, scenario, order),
      buttonName,
    );

    await assertContainsText(documentPage, [MARKUP]);
    assert.equal(await documentPage.locator("img, i").count(), 0);
  });
}

for (const lineCount of [1, 6, 12, LIMITS.maxLines]) {
  test(`a custody record with ${lineCount} lines of the longest text fits one page in each language`, async (t) => {
    const createText = (length) =>
      "மாதிரி குளிரூட்டப்பட வேண்டும் ".repeat(10).slice(0, length);
    const lines = Array.from({ length: lineCount }, (_, lineIndex) => ({
      type: "other",
      otherLabel: createText(LIMITS.maxOtherLabelLength),
      quantity: LIMITS.maxQuantity,
      tempSensitive: true,
      barcodes: Array.from(
        { length: 6 },
        (_, tubeIndex) => `TUBE-${lineIndex}-${tubeIndex}`,
      ),
    }));
    const { order } = await startWithEventfulOrder(t, {
      name: createText(LIMITS.maxNameLength),
      note: createText(LIMITS.maxNoteLength),
      lines,
      refusalCount: 9,
    });
    const browser = await launchChromium();
    t.after(() => browser.close());
    const page = await browser.newPage();

    for (const language of LANGUAGES) {
      await i18n.changeLanguage(language);
      await page.setContent(renderCustodyRecord(order, order.receivedAt));
      const pdfSource = (await page.pdf({ format: "A4" })).toString("latin1");
      assert.equal(
        pdfSource.match(/\/Type \/Page\b/g).length,
        1,
        `page count in ${language}`,
      );
    }
  });
}
