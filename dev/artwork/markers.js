export const MARKER_SIZE = 44;

const TUBE = `<path d="M17.5 10h9M19 10v12a3 3 0 0 0 6 0V10"/><path d="M19 18v4a3 3 0 0 0 6 0v-4Z" fill="#fff"/>`;
const CROSS = `<path d="M22 11.5v12M16 17.5h12" stroke-width="4"/>`;
const DOT = `<circle cx="22" cy="17.5" r="4" fill="#fff"/>`;
const MOTORBIKE = `
  <circle cx="15" cy="26" r="2.8"/><circle cx="29" cy="26" r="2.8"/>
  <path d="M24 14.5h2.7L29 26M27.8 20l-4.3 5h-3l-1-4H13"/>
  <rect x="13.3" y="14.8" width="4.4" height="3.2" rx=".3" fill="#fff"/>`;

const TEARDROP = "M22 42C17 35 7 28 7 17.5a15 15 0 0 1 30 0C37 28 27 35 22 42Z";
const DISC = "M5 22a17 17 0 0 1 34 0a17 17 0 0 1-34 0Z";

const drawMarker = (
  outline,
  color,
  symbol,
) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARKER_SIZE} ${MARKER_SIZE}"
    stroke-linecap="round" stroke-linejoin="round">
    <path d="${outline}" stroke="#000" stroke-opacity=".16" stroke-width="4"/>
    <path d="${outline}" fill="${color}" stroke="#fff" stroke-width="2"/>
    <g fill="none" stroke="#fff" stroke-width="1.8">${symbol}</g>
  </svg>`;

/** SVG for each name that `describeMarker` returns. */
export const MARKER_DRAWINGS = {
  center: drawMarker(TEARDROP, "#0071ce", TUBE),
  hospital: drawMarker(TEARDROP, "#b3261e", CROSS),
  pin: drawMarker(TEARDROP, "#0071ce", DOT),
  rider: drawMarker(DISC, "#1b6e34", MOTORBIKE),
  staleRider: drawMarker(DISC, "#79838f", MOTORBIKE),
};
