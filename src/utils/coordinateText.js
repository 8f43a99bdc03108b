// Five decimal places are about one meter.
const COORDINATE_DECIMALS = 5;
const DECIMAL_NUMBER = /^-?\d+([.,]\d*)?$/;
const COORDINATE_PAIR = /^\s*(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\s*$/;

export const formatCoordinate = (degrees) =>
  degrees === null ? "" : degrees.toFixed(COORDINATE_DECIMALS);

/** Returns degrees, or null when `text` is not a number. Some keypads type a decimal comma. */
export const parseCoordinate = (text) => {
  const trimmedText = text.trim();
  return DECIMAL_NUMBER.test(trimmedText)
    ? Number(trimmedText.replace(",", "."))
    : null;
};

/** Splits "6.9271, 79.8612", as map apps copy it, into `{lat, lng}` texts. Otherwise returns null. */
export const splitCoordinatePair = (text) => {
  const match = COORDINATE_PAIR.exec(text);
  return match && { lat: match[1], lng: match[2] };
};
