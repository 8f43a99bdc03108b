import {
  divIcon,
  geoJSON,
  layerGroup,
  marker as createLeafletMarker,
  polyline,
} from "leaflet";
import { describeMarker } from "../../../src/device/map/mapContent.js";
import { MARKER_DRAWINGS, MARKER_SIZE } from "../../artwork/markers.js";

const addMarker = (layers, marker) => {
  const { imageName, anchor, zIndex } = describeMarker(marker);
  const icon = divIcon({
    html: MARKER_DRAWINGS[imageName],
    className: "",
    iconSize: [MARKER_SIZE, MARKER_SIZE],
    iconAnchor: [anchor.x * MARKER_SIZE, anchor.y * MARKER_SIZE],
  });
  const element = createLeafletMarker([marker.lat, marker.lng], {
    icon,
    interactive: false,
    keyboard: false,
    zIndexOffset: zIndex * 1000,
  })
    .addTo(layers)
    .getElement();
  Object.assign(element, { role: "img", ariaLabel: marker.title });
  // The browser tests read these attributes.
  Object.assign(element.dataset, {
    marker: imageName,
    lat: marker.lat,
    lng: marker.lng,
  });
};

/** Adds the polygons, route and markers to `map`. Returns the function that removes them. */
export const drawContent = (map, { markers, polygons, route }, color) => {
  const layers = layerGroup().addTo(map);
  for (const { polygon } of polygons) {
    const style = {
      className: "map-polygon",
      color,
      weight: 2,
      fillOpacity: 0.15,
    };
    geoJSON(polygon, { interactive: false, style }).addTo(layers);
  }
  if (route) {
    const dashArray = route.dashed ? "6 9" : null;
    polyline(route.points, {
      className: "map-route",
      interactive: false,
      color,
      weight: 4,
      dashArray,
    }).addTo(layers);
  }
  for (const marker of markers) addMarker(layers, marker);
  return () => layers.remove();
};
