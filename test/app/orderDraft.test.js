import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@labpalam/rules";
import { device } from "../../src/device/index.js";
import {
  getDraft,
  restoreDraft,
  saveDraft,
  useDraftStore,
} from "../../src/stores/draftStore.js";
import { endSession } from "../../src/stores/sessionStore.js";
import { findDefaultHospital } from "../../src/utils/approvedHospitals.js";
import { addTube } from "../../src/utils/tubeBarcodes.js";
import { rankUsualOrders } from "../../src/utils/usualOrders.js";
import { installNodeDevice, startAppSession } from "../support/appDevice.js";
import { startScenario } from "../support/testServer.js";
import { createCenter } from "../support/testUsers.js";

const startWithStoredDraft = async (t) => {
  const { server, center } = await startScenario(t);
  installNodeDevice(server);
  await startAppSession(t, center);
  await saveDraft({ pickupNote: "Side door" });
  assert.match(await device.storage.getItem("orderDraft"), /Side door/);
  return server;
};

const addToFirstLine = (code, lines, openOrders = []) =>
  addTube(code, { draft: { lines }, lineIndex: 0, openOrders });

test("sign-out removes the draft from memory and storage", async (t) => {
  await startWithStoredDraft(t);

  await endSession("signed_out");

  assert.equal(getDraft(), null);
  assert.equal(await device.storage.getItem("orderDraft"), null);
});

test("a draft stored by another user is not restored", async (t) => {
  const server = await startWithStoredDraft(t);
  useDraftStore.setState(useDraftStore.getInitialState());
  await startAppSession(t, await createCenter(server));

  await restoreDraft();

  assert.equal(getDraft(), null);
});

test("adding a tube never lowers the quantity", () => {
  const { draft } = addToFirstLine("A1", [{ quantity: 5, barcodes: [] }]);

  assert.deepEqual(draft.lines, [{ quantity: 5, barcodes: ["A1"] }]);
});

test("adding a tube replaces an invalid quantity with the tube count", () => {
  const { draft } = addToFirstLine("A2", [
    { quantity: "1.5", barcodes: ["A1"] },
  ]);

  assert.equal(draft.lines[0].quantity, 2);
});

test("a tube on another line of the draft is refused, whatever its case and spacing", () => {
  const lines = [
    { quantity: 1, barcodes: [] },
    { quantity: 1, barcodes: ["A1"] },
  ];

  assert.deepEqual(addToFirstLine(" a 1", lines), {
    refusal: "Tube A1 is already in this order",
  });
});

test("a tube of a failed order can be ordered again", () => {
  const failedOrder = {
    status: "failed",
    unaccounted: true,
    lines: [{ barcodes: ["A1"] }],
  };

  assert.equal(
    addToFirstLine("A1", [{ quantity: 1, barcodes: [] }], [failedOrder])
      .barcode,
    "A1",
  );
});

test("a line refuses more tubes than the largest quantity", () => {
  const barcodes = Array.from(
    { length: LIMITS.maxQuantity },
    (_, index) => `T${index}`,
  );

  assert.match(
    addToFirstLine("A1", [{ quantity: LIMITS.maxQuantity, barcodes }]).refusal,
    /up to 99 tubes/,
  );
});

test("a barcode over the length limit is refused", () => {
  const code = "1".repeat(LIMITS.maxBarcodeLength + 1);

  assert.equal(
    addToFirstLine(code, [{ quantity: 1, barcodes: [] }]).refusal,
    "Use at most 48 characters",
  );
});

test("usual orders are ranked by frequency, then recency, ignoring quantities", () => {
  const createOrder = (number, type, quantity) => ({
    number,
    hospitalId: "h1",
    priority: "routine",
    lines: [{ type, quantity }],
  });
  const orders = [
    createOrder(4, "urine", 1),
    createOrder(3, "blood", 5),
    createOrder(2, "swab", 1),
    createOrder(1, "blood", 2),
  ];

  assert.deepEqual(
    rankUsualOrders(orders).map((order) => order.number),
    [3, 4, 2],
  );
});

test("the default hospital is that of the last order", () => {
  assert.deepEqual(
    findDefaultHospital([{ id: "h1" }, { id: "h2" }], { hospitalId: "h2" }),
    { id: "h2" },
  );
});

test("there is no default hospital when the last order's is no longer approved", () => {
  assert.equal(
    findDefaultHospital([{ id: "h1" }, { id: "h2" }], { hospitalId: "h3" }),
    undefined,
  );
});
