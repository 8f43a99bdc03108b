/** Formats a center or a hospital. A hospital's address may be empty. */
export const formatSite = ({ name, address }) =>
  address ? `${name}, ${address}` : name;
