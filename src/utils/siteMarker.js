/** `kind` is "center" or "hospital". The center of an order has no `id`. */
export const createSiteMarker = (kind, { id = kind, name, lat, lng }) => ({
  id,
  kind,
  title: name,
  lat,
  lng,
});
