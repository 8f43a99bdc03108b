/** Parses "lat,lng lat,lng …" to GeoJSON positions. Text keeps each drawn shape to a few lines. */
export const parseLine = (text) =>
  text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(",").map(Number).reverse());
