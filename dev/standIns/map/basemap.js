import { canvas, geoJSON, layerGroup } from "leaflet";
import { config } from "../config.js";

export const BASEMAP_COLORS = {
  light: {
    land: "#eef0ec",
    water: "#b7d9f2",
    casing: "#d3d8dc",
    road: "#ffffff",
    highway: "#fde9ae",
  },
  dark: {
    land: "#222c38",
    water: "#0e1c2b",
    casing: "#1a222c",
    road: "#3b4857",
    highway: "#5c5f5c",
  },
};

const ROAD_WIDTHS = {
  motorway: 4.5,
  trunk: 4,
  primary: 3.5,
  secondary: 2.8,
  tertiary: 2.2,
};
const MINOR_ROAD_WIDTH = 1.2;
const HIGHWAY_CLASSES = ["motorway", "trunk"];
const FULL_WIDTH_ZOOM = 14;

let featuresPromise;

/** Resolves to the dev server's background features, or to none from any other server. */
export const loadBasemapFeatures = () => {
  featuresPromise ??= fetch(`${config.apiUrl}/dev/basemap`)
    .then(async (response) =>
      response.ok ? (await response.json()).features : [],
    )
    .catch(() => []);
  return featuresPromise;
};

/** Adds land, water and roads to `map`, under its other layers. Returns the function that removes them. */
export const drawBasemap = (map, features, colors) => {
  const renderer = canvas({ pane: "tilePane", padding: 0.5 });
  const createLayer = (kind, getStyle) =>
    geoJSON(features, {
      renderer,
      interactive: false,
      filter: ({ properties }) => properties.kind === kind,
      style: ({ properties }) => getStyle(properties),
    });
  const computeWidth = (roadClass) =>
    (ROAD_WIDTHS[roadClass] ?? MINOR_ROAD_WIDTH) *
    1.25 ** (map.getZoom() - FULL_WIDTH_ZOOM);

  const layers = layerGroup([
    createLayer("land", () => ({
      stroke: false,
      fillColor: colors.land,
      fillOpacity: 1,
    })),
    createLayer("water", () => ({
      color: colors.water,
      weight: 2,
      fillOpacity: 1,
    })),
    createLayer("road", ({ roadClass }) => ({
      color: colors.casing,
      weight: computeWidth(roadClass) + 1.5,
    })),
    createLayer("road", ({ roadClass }) => ({
      color: HIGHWAY_CLASSES.includes(roadClass) ? colors.highway : colors.road,
      weight: computeWidth(roadClass),
    })),
  ]).addTo(map);

  const resetStyles = () => layers.invoke("resetStyle");
  map.on("zoomend", resetStyles);
  return () => {
    map.off("zoomend", resetStyles);
    layers.remove();
    renderer.remove();
  };
};
