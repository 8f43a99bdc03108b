import assert from "node:assert/strict";
import { test } from "node:test";
import {
  computeContentBounds,
  listPolygonRings,
  needsFraming,
} from "../../src/device/map/mapContent.js";

const CENTER = { id: "center", lat: 6.9, lng: 79.86 };
const RIDER = { id: "rider", lat: 6.95, lng: 79.9 };
const BOUNDS_AROUND_RIDER = {
  south: 6.94,
  west: 79.89,
  north: 6.96,
  east: 79.91,
};

const createContent = (...markers) => ({ markers, polygons: [], route: null });
const createRing = (west, south, size) => [
  [west, south],
  [west + size, south],
  [west + size, south + size],
  [west, south],
];

test("a MultiPolygon keeps each part and its holes, with longitude read first", () => {
  const parts = listPolygonRings({
    type: "MultiPolygon",
    coordinates: [
      [createRing(80, 6, 1), createRing(80.5, 6.1, 0.2)],
      [createRing(81, 8, 1)],
    ],
  });
  assert.deepEqual(
    parts.map((rings) => rings.map((ring) => ring[0])),
    [
      [
        { lat: 6, lng: 80 },
        { lat: 6.1, lng: 80.5 },
      ],
      [{ lat: 8, lng: 81 }],
    ],
  );
});

test("a single marker is framed with about a kilometer around it", () => {
  const { south, north } = computeContentBounds(createContent(CENTER));
  assert.ok(north - south > 0.01 && north - south < 0.02);
});

test("the frame includes a route that bends away from its markers", () => {
  const route = { points: [CENTER, { lat: 7.2, lng: 79.88 }, RIDER] };
  assert.ok(
    computeContentBounds({ ...createContent(CENTER, RIDER), route }).north >
      7.2,
  );
});

test("a user's zoom is kept while the rider moves within view", () => {
  const content = createContent(CENTER, { ...RIDER, lat: 6.951 });
  assert.equal(
    needsFraming(createContent(CENTER, RIDER), content, BOUNDS_AROUND_RIDER),
    false,
  );
});

test("the map is framed again when the rider moves out of view", () => {
  const content = createContent(CENTER, { ...RIDER, lat: 6.97 });
  assert.equal(
    needsFraming(createContent(CENTER, RIDER), content, BOUNDS_AROUND_RIDER),
    true,
  );
});

test("the map is framed again when a marker is added", () => {
  assert.equal(
    needsFraming(
      createContent(RIDER),
      createContent(RIDER, CENTER),
      BOUNDS_AROUND_RIDER,
    ),
    true,
  );
});
