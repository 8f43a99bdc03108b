import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constant/theme.js";
import { device } from "../../device/index.js";
import Notice from "./Notice.js";

/** Takes MapView's props. Shows `unavailableMessage` with no Maps key or when the map throws. */
const MapPanel = ({ height = 220, unavailableMessage, ...mapProps }) => {
  const { MapView } = device;
  const fallback = (
    <Notice tone="grey" icon="map-outline" message={unavailableMessage} />
  );
  if (!MapView) return fallback;

  return (
    <ErrorBoundary
      fallback={fallback}
      onError={(error) => device.crashReports.captureError(error)}
    >
      <View style={styles.frame}>
        <MapView style={{ height }} {...mapProps} />
      </View>
    </ErrorBoundary>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADIUS.control },
});

export default MapPanel;
