import { STALE_FIX_AGE_MS } from "./limits.js";

const EARTH_RADIUS_METERS = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
export const SRI_LANKA_BOUNDS = {
  south: 5.7,
  north: 10.1,
  west: 79.3,
  east: 82.1,
};

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export const getLongitudeScale = (lat) => Math.cos(lat * RADIANS_PER_DEGREE);

/** Great-circle (haversine) distance between two `{lat, lng}` points. */
export const getDistanceMeters = (from, to) => {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 +
    getLongitudeScale(from.lat) * getLongitudeScale(to.lat) * lngSine ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const isInSriLanka = ({ lat, lng }) =>
  lat >= SRI_LANKA_BOUNDS.south &&
  lat <= SRI_LANKA_BOUNDS.north &&
  lng >= SRI_LANKA_BOUNDS.west &&
  lng <= SRI_LANKA_BOUNDS.east;

export const hasSwappedCoordinates = ({ lat, lng }) =>
  isInSriLanka({ lat: lng, lng: lat });

/** A GPS receiver with no fix can report 0, 0. */
export const isNullIsland = ({ lat, lng }) =>
  Math.abs(lat) < 0.01 && Math.abs(lng) < 0.01;

/** `fixAt` is an ISO string, epoch milliseconds or null; `now` is epoch milliseconds. */
export const isFixStale = (fixAt, now) =>
  fixAt === null || now - new Date(fixAt).getTime() >= STALE_FIX_AGE_MS;
