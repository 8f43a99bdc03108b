import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@labpalam/rules";
import fc from "fast-check";
import { resolveActionTime } from "../../../server/orders/actionTime.js";
import { checkProperty } from "../../support/checkProperty.js";

const now = Date.UTC(2027, 0, 6);
const previousStepAt = now - 2 * HOUR_MS;
const trueAt = now - HOUR_MS;

const resolveWithSkew = (skewMs) =>
  resolveActionTime({
    at: trueAt + skewMs,
    sentAt: now + skewMs,
    previousStepAt,
    now,
  });

test("a phone clock within 2 minutes keeps its time exactly", () => {
  checkProperty(
    fc.property(
      fc.integer({ min: -2 * MINUTE_MS, max: 2 * MINUTE_MS }),
      (skewMs) => {
        assert.deepEqual(resolveWithSkew(skewMs), {
          at: trueAt + skewMs,
          timeCorrected: false,
          lateSynced: true,
        });
      },
    ),
  );
});

test("a phone clock further out is corrected by its difference", () => {
  checkProperty(
    fc.property(
      fc.integer({ min: 2 * MINUTE_MS + 1, max: 400 * DAY_MS }),
      fc.constantFrom(1, -1),
      (skewMs, sign) => {
        assert.deepEqual(resolveWithSkew(sign * skewMs), {
          at: trueAt,
          timeCorrected: true,
          lateSynced: true,
        });
      },
    ),
  );
});

test("any time is held between the previous step and its arrival", () => {
  const times = fc.integer({ min: 0, max: 2 * now });
  checkProperty(
    fc.property(times, times, (at, sentAt) => {
      const resolved = resolveActionTime({ at, sentAt, previousStepAt, now });
      return previousStepAt <= resolved.at && resolved.at <= now;
    }),
  );
});
