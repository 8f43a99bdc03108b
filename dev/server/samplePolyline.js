import polylineCodec from "@googlemaps/polyline-codec";
import { getDistanceMeters } from "@labpalam/rules";

// The server holds back a fix that is over 5 km from the previous one.
const MAX_STEP_METERS = 4000;

/** Returns at least `minStepCount` evenly spaced points along an encoded polyline, up to its end. */
export const samplePolyline = (polyline, minStepCount) => {
  const vertices = [];
  for (const [lat, lng] of polylineCodec.decode(polyline)) {
    const previous = vertices.at(-1);
    const meters = previous
      ? previous.meters + getDistanceMeters(previous, { lat, lng })
      : 0;
    vertices.push({ lat, lng, meters });
  }
  const totalMeters = vertices.at(-1).meters;
  const stepCount = Math.max(
    minStepCount,
    Math.ceil(totalMeters / MAX_STEP_METERS),
  );

  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const meters = totalMeters * ((stepIndex + 1) / stepCount);
    const startIndex = vertices.findLastIndex(
      (vertex) => vertex.meters <= meters,
    );
    const [start, end] = vertices.slice(startIndex, startIndex + 2);
    if (!end) return { lat: start.lat, lng: start.lng };
    const fraction = (meters - start.meters) / (end.meters - start.meters);
    return {
      lat: start.lat + fraction * (end.lat - start.lat),
      lng: start.lng + fraction * (end.lng - start.lng),
    };
  });
};
