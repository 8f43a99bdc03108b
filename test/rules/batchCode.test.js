import assert from "node:assert/strict";
import { test } from "node:test";
import {
  BATCH_CODE_ALPHABET,
  createBatchCheck,
  formatBatchCode,
  matchesBatchCheck,
  normalizeBatchCode,
} from "@labpalam/rules";
import fc from "fast-check";
import { checkProperty } from "../support/checkProperty.js";

const batchCodes = fc.string({
  unit: fc.constantFrom(...BATCH_CODE_ALPHABET),
  minLength: 12,
  maxLength: 12,
});

test("a code is printed in three groups", () => {
  assert.equal(formatBatchCode("7K2M9XQ4TB01"), "7K2M-9XQ4-TB01");
});

test("a typed code reads O as 0, and I and L as 1", () => {
  assert.equal(normalizeBatchCode(" oIl2 9xq4–tb01 "), "01129XQ4TB01");
});

test("a printed code typed in lower case matches its batch check", () => {
  checkProperty(
    fc.property(batchCodes, fc.uuid(), (code, salt) =>
      matchesBatchCheck(
        formatBatchCode(code).toLowerCase(),
        createBatchCheck(code, salt),
      ),
    ),
  );
});

test("no other code matches a batch check", () => {
  checkProperty(
    fc.property(batchCodes, batchCodes, (code, otherCode) => {
      fc.pre(code !== otherCode);
      return !matchesBatchCheck(otherCode, createBatchCheck(code, "salt"));
    }),
  );
});
