import { useEffect, useState } from "react";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { useMapFraming } from "../../../src/device/map/useMapFraming.js";
import { BASEMAP_COLORS, drawBasemap, loadBasemapFeatures } from "./basemap.js";
import { drawContent } from "./drawContent.js";
import { useLeafletMap } from "./useLeafletMap.js";

const getVisibleBounds = (map) => {
  const bounds = map.getBounds();
  return {
    south: bounds.getSouth(),
    west: bounds.getWest(),
    north: bounds.getNorth(),
    east: bounds.getEast(),
  };
};

/** @param {import("../../../src/device/index.js").MapViewProps} props */
const LeafletMapView = ({
  accessibilityLabel,
  markers = [],
  polygons = [],
  route,
  onPress,
  interactive = true,
  style,
}) => {
  const { colors, dark } = useTheme();
  const basemapColors = BASEMAP_COLORS[dark ? "dark" : "light"];
  const [features, setFeatures] = useState([]);
  const [map, containerRef] = useLeafletMap();
  const setVisibleBounds = useMapFraming({
    content: { markers, polygons, route },
    isReady: map !== null,
    fitBounds: ({ south, west, north, east }) =>
      map.fitBounds(
        [
          [south, west],
          [north, east],
        ],
        { animate: false },
      ),
  });

  useEffect(() => {
    loadBasemapFeatures().then(setFeatures);
  }, []);

  useEffect(() => {
    if (map) return drawBasemap(map, features, basemapColors);
  }, [map, features, basemapColors]);

  useEffect(() => {
    if (map)
      return drawContent(map, { markers, polygons, route }, colors.primary);
  }, [map, markers, polygons, route, colors.primary]);

  useEffect(() => {
    const handlers = {
      click: ({ latlng }) => onPress?.({ lat: latlng.lat, lng: latlng.lng }),
      moveend: () => setVisibleBounds(getVisibleBounds(map)),
    };
    map?.on(handlers);
    return () => map?.off(handlers);
  }, [map, onPress, setVisibleBounds]);

  const hasCoastline = features.some(
    ({ properties }) => properties.kind === "land",
  );
  return (
    <View style={style} role="group" aria-label={accessibilityLabel}>
      <div
        ref={containerRef}
        style={{
          position: "absolute",
          inset: 0,
          background: hasCoastline ? basemapColors.water : basemapColors.land,
          pointerEvents: interactive ? "auto" : "none",
        }}
      />
    </View>
  );
};

export default LeafletMapView;
