import { assertValidPoint, parseRecords } from "./importFile.js";

// In square degrees: about 10 square centimeters.
const ROUNDING_TOLERANCE = 1e-13;

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`The file is not valid JSON: ${error.message}`, {
      cause: error,
    });
  }
};

const mapCoordinates = (coordinates, parseItem) => {
  if (!Array.isArray(coordinates) || coordinates.length === 0)
    throw new Error(
      "coordinates are empty, or are not nested as the geometry's type requires.",
    );
  return coordinates.map(parseItem);
};

/** Drops the altitude that conversions from KML add. */
const parsePosition = (position) => {
  const [lng, lat] = Array.isArray(position) ? position : [];
  if (typeof lng !== "number" || typeof lat !== "number")
    throw new Error(
      `expected a [longitude, latitude] pair of numbers, found ${JSON.stringify(position).slice(0, 60)}.`,
    );
  assertValidPoint({ lat, lng });
  return [lng, lat];
};

/** False when every position lies on one straight line. */
const enclosesArea = ([[originLng, originLat], ...positions]) =>
  positions.slice(1).some(([lng, lat], index) => {
    const [previousLng, previousLat] = positions[index];
    const crossProduct =
      (previousLng - originLng) * (lat - originLat) -
      (previousLat - originLat) * (lng - originLng);
    return Math.abs(crossProduct) > ROUNDING_TOLERANCE;
  });

const parseRing = (coordinates) => {
  const ring = mapCoordinates(coordinates, parsePosition);
  const description = `the ring that starts at [${ring[0]}]`;
  if (String(ring[0]) !== String(ring.at(-1)))
    throw new Error(
      `${description} is not closed. Its last position must equal its first.`,
    );
  if (!enclosesArea(ring)) throw new Error(`${description} encloses no area.`);
  return ring;
};

const parsePolygon = (coordinates) => mapCoordinates(coordinates, parseRing);

const parseGeometry = (geometry) => {
  const { type, coordinates, geometries } = geometry ?? {};
  if (type === "Polygon")
    return [{ type, coordinates: parsePolygon(coordinates) }];
  if (type === "MultiPolygon")
    return [{ type, coordinates: mapCoordinates(coordinates, parsePolygon) }];
  if (type === "GeometryCollection" && Array.isArray(geometries))
    return geometries.flatMap(parseGeometry);
  throw new Error(
    `the geometry's type is ${JSON.stringify(type) ?? "missing"}. Expected Polygon or MultiPolygon.`,
  );
};

/** Returns the Polygons and MultiPolygons of a GeoJSON FeatureCollection, Feature or geometry. */
export const parseServiceAreas = (text) => {
  const root = parseJson(text);
  const features = Array.isArray(root?.features) ? root.features : [root];
  const polygons = parseRecords(
    features.map((feature, index) => ({
      label: `Feature ${index + 1}`,
      geometry: feature?.type === "Feature" ? feature.geometry : feature,
    })),
    ({ geometry }) => parseGeometry(geometry),
  ).flat();
  if (polygons.length === 0) throw new Error("The file has no polygons.");
  return polygons;
};
