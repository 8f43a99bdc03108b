import assert from "node:assert/strict";
import { test } from "node:test";
import {
  formatColomboDateTime,
  getPeriodRange,
  REPORT_PERIODS,
  toColomboDate,
  toColomboTime,
} from "@labpalam/rules";
import fc from "fast-check";
import { checkProperty } from "../support/checkProperty.js";

// A zone with daylight saving time, far from Colombo.
process.env.TZ = "America/Santiago";

const times = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
const periods = fc.constantFrom(...REPORT_PERIODS);

test("Colombo times agree with the time zone database", () => {
  checkProperty(
    fc.property(times, (time) => {
      const expected = new Date(time).toLocaleString("sv-SE", {
        timeZone: "Asia/Colombo",
      });
      assert.equal(formatColomboDateTime(time), expected);
      assert.equal(toColomboTime(time).format("YYYY-MM-DD HH:mm:ss"), expected);
    }),
  );
});

test("a Sunday belongs to the week that started on the Monday before it", () => {
  assert.deepEqual(getPeriodRange("week", "2027-01-10"), {
    startAt: Date.parse("2027-01-04T00:00+05:30"),
    endAt: Date.parse("2027-01-11T00:00+05:30"),
  });
});

test("every time lies in the period of its own date", () => {
  checkProperty(
    fc.property(times, periods, (time, period) => {
      const { startAt, endAt } = getPeriodRange(period, toColomboDate(time));
      return startAt <= time && time < endAt;
    }),
  );
});

test("each period starts where the previous one ends", () => {
  checkProperty(
    fc.property(times, periods, (time, period) => {
      const { endAt } = getPeriodRange(period, toColomboDate(time));
      assert.equal(getPeriodRange(period, toColomboDate(endAt)).startAt, endAt);
    }),
  );
});
