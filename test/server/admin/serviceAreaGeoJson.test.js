import assert from "node:assert/strict";
import { test } from "node:test";
import { parseServiceAreas } from "../../../server/admin/imports/serviceAreaGeoJson.js";
import { createRectangle } from "../../support/testData.js";

const POLYGON = createRectangle(79.8, 6.8, 80, 7);
const [RING] = POLYGON.coordinates;

const parseValue = (value) => parseServiceAreas(JSON.stringify(value));
const createPolygon = (ring) => ({ type: "Polygon", coordinates: [ring] });
const createFeature = (geometry) => ({
  type: "Feature",
  properties: {},
  geometry,
});
const createCollection = (...geometries) => ({
  type: "FeatureCollection",
  features: geometries.map(createFeature),
});

for (const [description, value] of [
  ["a bare geometry", POLYGON],
  ["a Feature", createFeature(POLYGON)],
  ["a FeatureCollection", createCollection(POLYGON)],
  [
    "a GeometryCollection",
    { type: "GeometryCollection", geometries: [POLYGON] },
  ],
  [
    "a ring with altitudes",
    createPolygon(RING.map((position) => [...position, 0])),
  ],
]) {
  test(`${description} gives the same polygon`, () => {
    assert.deepEqual(parseValue(value), [POLYGON]);
  });
}

test("a MultiPolygon keeps its parts and holes", () => {
  const [hole] = createRectangle(79.85, 6.85, 79.9, 6.9).coordinates;
  const multiPolygon = {
    type: "MultiPolygon",
    coordinates: [
      [RING, hole],
      createRectangle(80.5, 7.2, 80.7, 7.4).coordinates,
    ],
  };
  assert.deepEqual(parseValue(multiPolygon), [multiPolygon]);
});

for (const [description, geometry, cause] of [
  [
    "swapped coordinates",
    createPolygon(RING.map(([lng, lat]) => [lat, lng])),
    "look swapped",
  ],
  [
    "projected coordinates",
    createRectangle(398000, 480000, 420000, 500000),
    "WGS 84",
  ],
  ["an open ring", createPolygon(RING.slice(0, -1)), "not closed"],
  ["a ring along one line", createRectangle(79.8, 6.8, 80, 6.8), "no area"],
  [
    "a missing level of nesting",
    { type: "Polygon", coordinates: RING },
    "pair of numbers",
  ],
  ["a Point", { type: "Point", coordinates: RING[0] }, '"Point"'],
  ["no geometry", null, "missing"],
]) {
  test(`a feature with ${description} is refused with its number and cause`, () => {
    assert.throws(
      () => parseValue(createCollection(POLYGON, geometry)),
      new RegExp(`Feature 2: .*${cause}`),
    );
  });
}

test("an empty collection is refused, so that it cannot erase a network's coverage", () => {
  assert.throws(() => parseValue(createCollection()), /no polygons/);
});
