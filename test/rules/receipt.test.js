import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createReceiptSchema,
  listRejections,
  RECEIPT_OUTCOMES,
} from "@labpalam/rules";
import fc from "fast-check";
import { checkProperty } from "../support/checkProperty.js";

const SAMPLE_LINE = { id: "line", quantity: 3, barcodes: ["T1", "T2", "T3"] };
const schema = createReceiptSchema([SAMPLE_LINE]);

const listMessages = (line, scannedBarcodes) =>
  schema
    .safeParse({ lines: [line], scannedBarcodes })
    .error?.issues.map((issue) => issue.message) ?? [];

const createRejection = (receivedCount, rejectedCount, reason) => ({
  outcome: "rejected",
  receivedCount,
  rejectedCount,
  reason,
});

for (const [description, line, expectedMessage] of [
  [
    "an accepted short count",
    { outcome: "accepted", receivedCount: 2 },
    "missingNotRejected",
  ],
  [
    "a short count with only a note",
    { outcome: "accepted_with_note", receivedCount: 2, note: "Short" },
    "missingNotRejected",
  ],
  [
    "fewer rejected than are missing",
    createRejection(1, 1, "missing"),
    "missingNotRejected",
  ],
  [
    "a surplus with no note",
    { outcome: "accepted", receivedCount: 4 },
    "surplusNeedsNote",
  ],
  ["a blank note", { outcome: "accepted_with_note", note: " " }, "required"],
  ["a rejection with no reason", createRejection(3, 1, null), "reasonRequired"],
  [
    "a rejection of no samples",
    createRejection(3, 0, "leaked"),
    "rejectedCountRange",
  ],
  [
    "more rejected than were sent",
    createRejection(3, 4, "leaked"),
    "rejectedCountRange",
  ],
  [
    "a missing sample counted as present",
    createRejection(3, 1, "missing"),
    "missingButCounted",
  ],
  [
    "a missing sample described as leaked",
    createRejection(2, 1, "leaked"),
    "onlyMissingRejected",
  ],
  [
    "a fractional count",
    { outcome: "accepted", receivedCount: 2.5 },
    "countRange",
  ],
]) {
  test(`a receipt line refuses ${description}`, () => {
    assert.deepEqual(listMessages(line), [expectedMessage]);
  });
}

test("a partly scanned line cannot be accepted without a note", () => {
  assert.deepEqual(listMessages({ outcome: "accepted" }, ["T1", "T2"]), [
    "tubesNotScanned",
  ]);
});

test("a barcode that the order does not list cannot be scanned off", () => {
  assert.deepEqual(listMessages({ outcome: "accepted" }, ["T9"]), ["invalid"]);
});

test("listRejections separates unusable samples from missing ones", () => {
  assert.deepEqual(
    listRejections(SAMPLE_LINE, createRejection(2, 2, "leaked")),
    [
      { count: 1, reason: "leaked" },
      { count: 1, reason: "missing" },
    ],
  );
});

test("every valid line with a short count reports the shortfall as missing", () => {
  const shortLine = fc.record({
    outcome: fc.constantFrom(...RECEIPT_OUTCOMES),
    receivedCount: fc.nat(SAMPLE_LINE.quantity - 1),
    rejectedCount: fc.nat(4),
    reason: fc.constantFrom(null, "leaked", "missing"),
    note: fc.constantFrom(null, "Note"),
  });
  checkProperty(
    fc.property(shortLine, (line) => {
      fc.pre(listMessages(line).length === 0);
      assert.deepEqual(listRejections(SAMPLE_LINE, line).at(-1), {
        count: SAMPLE_LINE.quantity - line.receivedCount,
        reason: "missing",
      });
      assert.ok(
        line.rejectedCount >= SAMPLE_LINE.quantity - line.receivedCount,
      );
    }),
  );
});
