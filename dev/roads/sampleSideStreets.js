import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { LAND, WATERS } from "./sampleTerrain.js";

// Side streets are invented: a warped grid with gaps, tilted to follow Colombo's coast.
const GRIDS = [
  { south: 6.822, west: 79.861, rowCount: 48, columnCount: 26 },
  { south: 7.268, west: 80.618, rowCount: 11, columnCount: 12 },
];
const BLOCK_DEGREES = 0.0036;
const TILT = 0.2;
const WATER_SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

const getGridPosition = ({ south, west }, row, column) => {
  const north = row + TILT * column + 0.3 * Math.sin(0.9 * column + 0.5 * row);
  const east = column - TILT * row + 0.3 * Math.sin(0.7 * row + 1.3 * column);
  return [west + east * BLOCK_DEGREES, south + north * BLOCK_DEGREES];
};

const isOnLand = ([start, end]) =>
  WATER_SAMPLE_FRACTIONS.every((fraction) => {
    const position = start.map(
      (degrees, axis) => degrees + fraction * (end[axis] - degrees),
    );
    return (
      booleanPointInPolygon(position, LAND) &&
      !WATERS.some((water) => booleanPointInPolygon(position, water))
    );
  });

function* generateSegments(grid) {
  for (let row = 0; row < grid.rowCount; row++) {
    for (let column = 0; column < grid.columnCount; column++) {
      const corner = getGridPosition(grid, row, column);
      if ((row * row + 3 * column) % 7 !== 0)
        yield [corner, getGridPosition(grid, row, column + 1)];
      if ((column * column + 2 * row) % 5 !== 0)
        yield [corner, getGridPosition(grid, row + 1, column)];
    }
  }
}

export const listSideStreets = () =>
  GRIDS.flatMap((grid) => [...generateSegments(grid)])
    .filter(isOnLand)
    .map((positions) => ({ tags: { highway: "residential" }, positions }));
