import { useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
} from "react-native-maps";
import { useTheme } from "react-native-paper";
import center from "../../assets/markers/center.png";
import hospital from "../../assets/markers/hospital.png";
import pin from "../../assets/markers/pin.png";
import rider from "../../assets/markers/rider.png";
import staleRider from "../../assets/markers/staleRider.png";
import {
  convertToBounds,
  convertToCoordinate,
  convertToPoint,
  convertToRegion,
} from "./coordinates.js";
import {
  computeContentBounds,
  describeMarker,
  listPolygonRings,
} from "./mapContent.js";
import { useMapFraming } from "./useMapFraming.js";

const MARKER_IMAGES = { center, hospital, pin, rider, staleRider };
// Google Maps measures dashes in pixels on Android and in meters on iOS.
const DASH_PATTERN = Platform.select({ android: [24, 16], ios: [120, 80] });

/** @param {import("../index.js").MapViewProps} props */
const GoogleMapView = ({
  accessibilityLabel,
  markers = [],
  polygons = [],
  route,
  onPress,
  interactive = true,
  style,
}) => {
  const { colors } = useTheme();
  const content = { markers, polygons, route };
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() =>
    convertToRegion(computeContentBounds(content)),
  );
  const setVisibleBounds = useMapFraming({
    content,
    isReady,
    fitBounds: (bounds) =>
      mapRef.current.animateToRegion(convertToRegion(bounds)),
  });
  const handlePress = ({ nativeEvent }) =>
    onPress?.(convertToPoint(nativeEvent.coordinate));

  return (
    <View style={style} pointerEvents={interactive ? "auto" : "none"}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={accessibilityLabel}
        initialRegion={initialRegion}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) =>
          setVisibleBounds(convertToBounds(region))
        }
        onPress={handlePress}
        // A tap on a labelled place, such as the user's own lab, fires this event and not onPress.
        onPoiClick={handlePress}
      >
        {polygons.flatMap(({ id, polygon }) =>
          listPolygonRings(polygon).map(([outline, ...holes], index) => (
            <Polygon
              key={`${id}-${index}`}
              coordinates={outline.map(convertToCoordinate)}
              holes={holes.map((hole) => hole.map(convertToCoordinate))}
              strokeColor={colors.primary}
              strokeWidth={2}
              fillColor={`${colors.primary}26`}
            />
          )),
        )}
        {route && (
          <Polyline
            // Neither platform clears a dash pattern once it is set, so a change remounts the line.
            key={route.dashed ? "dashed" : "solid"}
            coordinates={route.points.map(convertToCoordinate)}
            strokeColor={colors.primary}
            strokeWidth={4}
            lineDashPattern={route.dashed ? DASH_PATTERN : undefined}
          />
        )}
        {markers.map((marker) => {
          const { imageName, anchor, zIndex } = describeMarker(marker);
          return (
            <Marker
              key={marker.id}
              coordinate={convertToCoordinate(marker)}
              title={marker.title}
              image={MARKER_IMAGES[imageName]}
              anchor={anchor}
              zIndex={zIndex}
            />
          );
        })}
      </MapView>
    </View>
  );
};

export default GoogleMapView;
