import { decode } from "@googlemaps/polyline-codec";
import { isTrackedStatus } from "@labpalam/rules";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import { useLiveOrder } from "../../hooks/orders/useLiveOrder.js";
import { useStaleFixTime } from "../../hooks/orders/useStaleFixTime.js";
import { createSiteMarker } from "../../utils/siteMarker.js";
import AppText from "../common/AppText.js";
import MapPanel from "../common/MapPanel.js";
import LastSeenPill from "./LastSeenPill.js";

const decodePoints = (polyline) =>
  decode(polyline).map(([lat, lng]) => ({ lat, lng }));

const OrderMap = ({ order }) => {
  const { t } = useTranslation("orders");
  const { status, center, hospital, rider, routePolyline, routeApproximate } =
    useLiveOrder(order);
  const isTracked = isTrackedStatus(status);
  const isStale = useStaleFixTime(order) !== null;

  const markers = [
    createSiteMarker("center", center),
    createSiteMarker("hospital", hospital),
  ];
  if (isTracked && rider.lastFixAt) {
    markers.push({
      id: "rider",
      kind: "rider",
      title: rider.name,
      lat: rider.lastLat,
      lng: rider.lastLng,
      stale: isStale,
    });
  }

  const route = useMemo(
    () =>
      isTracked && routePolyline
        ? { points: decodePoints(routePolyline), dashed: routeApproximate }
        : null,
    [isTracked, routePolyline, routeApproximate],
  );

  return (
    <View style={styles.container}>
      <MapPanel
        accessibilityLabel={t("map.label")}
        unavailableMessage={t("map.unavailable")}
        interactive={false}
        markers={markers}
        route={route}
      />
      {(route || isStale) && (
        <View style={styles.legend}>
          <LastSeenPill order={order} />
          {route && (
            <AppText variant="caption" muted style={styles.credit}>
              {route.dashed ? t("map.approximateRoute") : t("map.routeCredit")}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.small,
  },
  credit: { flexShrink: 1 },
});

export default OrderMap;
