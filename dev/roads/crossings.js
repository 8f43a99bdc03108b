const subtractPositions = (first, second) => [
  first[0] - second[0],
  first[1] - second[1],
];
const getCrossProduct = (first, second) =>
  first[0] * second[1] - first[1] * second[0];
// The margin excludes segments that only share an end.
const isInterior = (fraction) => fraction > 1e-6 && fraction < 1 - 1e-6;

const listSegments = ({ positions }) =>
  positions.slice(1).map((end, index) => {
    const start = positions[index];
    return {
      start,
      end,
      direction: subtractPositions(end, start),
      crossings: [],
    };
  });

const recordCrossing = (first, second) => {
  const offset = subtractPositions(second.start, first.start);
  const determinant = getCrossProduct(first.direction, second.direction);
  const firstFraction = getCrossProduct(offset, second.direction) / determinant;
  const secondFraction = getCrossProduct(offset, first.direction) / determinant;
  if (!isInterior(firstFraction) || !isInterior(secondFraction)) return;

  const position = first.start.map(
    (degrees, axis) => degrees + firstFraction * first.direction[axis],
  );
  first.crossings.push({ fraction: firstFraction, position });
  second.crossings.push({ fraction: secondFraction, position });
};

const listPositionsAfterStart = ({ crossings, end }) => {
  const sortedCrossings = crossings.toSorted(
    (first, second) => first.fraction - second.fraction,
  );
  return [...sortedCrossings.map((crossing) => crossing.position), end];
};

/** Gives every two roads that cross a shared position, so that they meet in the graph. */
export const insertCrossings = (roads) => {
  const segmentsByRoad = roads.map(listSegments);
  const segments = segmentsByRoad.flat();
  segments.forEach((segment, index) => {
    for (let otherIndex = 0; otherIndex < index; otherIndex++)
      recordCrossing(segment, segments[otherIndex]);
  });
  return roads.map(({ tags, positions }, index) => ({
    tags,
    positions: [
      positions[0],
      ...segmentsByRoad[index].flatMap(listPositionsAfterStart),
    ],
  }));
};
