import { SRI_LANKA_BOUNDS } from "@labpalam/rules";

// Shared by the phone's map and the browser's. `content` is `{markers, polygons, route}`.

const MIN_SPAN_DEGREES = 0.008;
// Leaves room for the image of a marker at the edge of the content.
const SPAN_MULTIPLIER = 1.8;

/** Returns each polygon of a GeoJSON Polygon or MultiPolygon as `[outline, ...holes]`. */
export const listPolygonRings = ({ type, coordinates }) => {
  const parts = type === "MultiPolygon" ? coordinates : [coordinates];
  return parts.map((rings) =>
    rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng }))),
  );
};

/** Names a marker's image, and the point of that image (0 to 1) that sits on its position. */
export const describeMarker = ({ kind, stale }) => {
  if (kind !== "rider")
    return { imageName: kind, anchor: { x: 0.5, y: 0.95 }, zIndex: 1 };
  return {
    imageName: stale ? "staleRider" : "rider",
    anchor: { x: 0.5, y: 0.5 },
    zIndex: 2,
  };
};

const computePaddedRange = (values) => {
  // Spreading a district's thousands of vertices into Math.min can overflow the stack.
  const minimum = values.reduce((lowest, value) => Math.min(lowest, value));
  const maximum = values.reduce((highest, value) => Math.max(highest, value));
  const span = Math.max(maximum - minimum, MIN_SPAN_DEGREES) * SPAN_MULTIPLIER;
  return [(minimum + maximum - span) / 2, (minimum + maximum + span) / 2];
};

export const computeContentBounds = ({ markers, polygons, route }) => {
  const points = [
    ...markers,
    ...polygons.flatMap(({ polygon }) => listPolygonRings(polygon).flat(2)),
    ...(route?.points ?? []),
  ];
  if (points.length === 0) return SRI_LANKA_BOUNDS;
  const [south, north] = computePaddedRange(points.map(({ lat }) => lat));
  const [west, east] = computePaddedRange(points.map(({ lng }) => lng));
  return { south, west, north, east };
};

const joinContentIds = ({ markers, polygons }) =>
  [...markers, ...polygons].map(({ id }) => id).join();

const isWithinBounds = ({ lat, lng }, { south, west, north, east }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

/** A user's own pan and zoom are kept unless the content changes or a marker moves out of view. */
export const needsFraming = (previousContent, content, visibleBounds) => {
  if (
    !previousContent ||
    joinContentIds(previousContent) !== joinContentIds(content)
  )
    return true;
  return content.markers.some((marker, index) => {
    const { lat, lng } = previousContent.markers[index];
    const hasMoved = marker.lat !== lat || marker.lng !== lng;
    return hasMoved && !isWithinBounds(marker, visibleBounds);
  });
};
