import assert from "node:assert/strict";
import { test } from "node:test";
import { getPeriodRange, REPORT_PERIODS, toColomboDate } from "@labpalam/rules";
import fc from "fast-check";
import { getAxisStep } from "../../src/utils/chartScale.js";
import { formatPeriod, shiftPeriod } from "../../src/utils/reportPeriods.js";
import { checkProperty } from "../support/checkProperty.js";

const dateArbitrary = fc
  .integer({ min: Date.UTC(2024, 0), max: Date.UTC(2034, 0) })
  .map(toColomboDate);

test("the previous period ends where the current one starts", () => {
  checkProperty(
    fc.property(
      fc.constantFrom(...REPORT_PERIODS),
      dateArbitrary,
      (period, date) => {
        assert.equal(
          getPeriodRange(period, shiftPeriod(period, date, -1)).endAt,
          getPeriodRange(period, date).startAt,
        );
      },
    ),
  );
});

test("a week that spans two years is labelled from Monday to Sunday", () => {
  assert.equal(formatPeriod("week", "2027-01-03"), "28 Dec 2026 – 3 Jan 2027");
});

test("a chart's axis has whole steps and ends above the tallest bar", () => {
  checkProperty(
    fc.property(fc.nat(100_000), (maxValue) => {
      const axisStep = getAxisStep(maxValue, 4);

      assert.ok(Number.isInteger(axisStep));
      assert.ok(axisStep * 4 > maxValue);
    }),
  );
});
