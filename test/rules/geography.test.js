import assert from "node:assert/strict";
import { test } from "node:test";
import { getDistanceMeters } from "@labpalam/rules";
import fc from "fast-check";
import { checkProperty } from "../support/checkProperty.js";

const points = fc.record({
  lat: fc.double({ min: 5, max: 10, noNaN: true }),
  lng: fc.double({ min: 79, max: 82, noNaN: true }),
});

test("Colombo Fort is 96 km from Kandy in a straight line", () => {
  assert.equal(
    Math.round(
      getDistanceMeters(
        { lat: 6.9344, lng: 79.8428 },
        { lat: 7.2906, lng: 80.6337 },
      ) / 1000,
    ),
    96,
  );
});

test("distances satisfy the triangle inequality", () => {
  checkProperty(
    fc.property(
      points,
      points,
      points,
      (from, via, to) =>
        getDistanceMeters(from, to) <=
        getDistanceMeters(from, via) + getDistanceMeters(via, to) + 1e-6,
    ),
  );
});
