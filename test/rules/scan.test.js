import assert from "node:assert/strict";
import { test } from "node:test";
import {
  checkScan,
  createBatchCheck,
  ORDER_STATUSES,
  SCAN_STEPS,
} from "@labpalam/rules";
import fc from "fast-check";
import { checkProperty } from "../support/checkProperty.js";
import { HOSPITAL_POINT, moveNorth } from "../support/testData.js";

const CODE = "7K2M9XQ4TB01";
const createJob = (status) => ({
  status,
  unaccounted: false,
  hospital: HOSPITAL_POINT,
  batchCheck: createBatchCheck(CODE, "salt"),
});
const checkDelivery = (position) =>
  checkScan(createJob("picked_up"), {
    step: "delivery",
    code: CODE,
    ...position,
  });

test("a delivery at exactly 200 m is valid", () => {
  assert.equal(checkDelivery(moveNorth(HOSPITAL_POINT, 200)), null);
});

test("a delivery beyond 200 m is refused with its distance", () => {
  checkProperty(
    fc.property(fc.integer({ min: 201, max: 300_000 }), (distanceMeters) => {
      assert.deepEqual(
        checkDelivery(moveNorth(HOSPITAL_POINT, distanceMeters)),
        { code: "too_far", details: { distanceMeters } },
      );
    }),
  );
});

test("a delivery a fraction of a metre beyond 200 m is refused", () => {
  assert.deepEqual(checkDelivery(moveNorth(HOSPITAL_POINT, 200.3)).details, {
    distanceMeters: 201,
  });
});

test("a delivery at null island counts as having no position", () => {
  assert.equal(checkDelivery({ lat: 0, lng: 0 }).code, "position_required");
});

test("only a pickup while assigned and a delivery while picked up are valid", () => {
  const validPairs = ORDER_STATUSES.flatMap((status) =>
    SCAN_STEPS.filter(
      (step) =>
        checkScan(createJob(status), {
          step,
          code: CODE,
          ...HOSPITAL_POINT,
        }) === null,
    ).map((step) => [status, step]),
  );
  assert.deepEqual(validPairs, [
    ["assigned", "pickup"],
    ["picked_up", "delivery"],
  ]);
});
