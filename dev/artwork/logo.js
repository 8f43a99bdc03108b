const RAIL_POST_POSITIONS = [0.2, 0.4, 0.6, 0.8];

/** `position` runs from 0 to 1 along the rail's quadratic curve. */
const drawRailPost = (position) => {
  const x = 7 + 86 * position;
  const y = 23 - 44 * position * (1 - position);
  return `M${x} ${y}v13`;
};

// A sample tube under the arch of a bridge, in a 100 by 100 box.
const MARK = `
  <g stroke="#fff" stroke-linejoin="round" stroke-linecap="round" fill="none">
    <path d="M7 36V23Q50 1 93 23V36" stroke-width="4"/>
    <path d="${RAIL_POST_POSITIONS.map(drawRailPost).join("")}" stroke-width="3"/>
    <path d="M7 36Q50 14 93 36V87H82V66A32 32 0 0 0 18 66V87H7Z" fill="#fff" stroke-width="4"/>
    <path d="M42 54V79.5a8 8 0 0 0 16 0V54" stroke-width="3" stroke-linecap="butt"/>
  </g>
  <g fill="#fff">
    <rect x="38" y="44" width="24" height="8" rx="2.5"/>
    <path d="M45.5 64.5q2.25-2 4.5 0t4.5 0v15a4.5 4.5 0 0 1-9 0Z"/>
  </g>`;

const BACKGROUND = `
  <linearGradient id="blue" x2="0" y2="1">
    <stop stop-color="#1287e8"/><stop offset="1" stop-color="#0060b5"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#blue)"/>`;

/** Returns the logo as SVG. `scale` is the fraction of the image's width that the mark takes. */
export const drawLogo = ({ scale = 1, opaque = false } = {}) => {
  const offset = 50 * (1 - scale);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${opaque ? BACKGROUND : ""}
    <g transform="translate(${offset} ${offset}) scale(${scale})">${MARK}</g>
  </svg>`;
};
