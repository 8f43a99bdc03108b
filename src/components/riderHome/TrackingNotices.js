import { useTranslation } from "react-i18next";
import { device } from "../../device/index.js";
import { useTrackingStore } from "../../stores/trackingStore.js";
import Notice from "../common/Notice.js";

/** Names the phone setting that keeps an on-duty rider from getting or hearing offers. */
const TrackingNotices = ({ onAllowLocation }) => {
  const { t } = useTranslation("rider");
  const isLocationBlocked = useTrackingStore(
    (state) => state.isLocationBlocked,
  );
  const areAlertsBlocked = useTrackingStore((state) => state.areAlertsBlocked);

  if (isLocationBlocked) {
    return (
      <Notice
        tone="red"
        icon="location-outline"
        message={t("duty.locationBlocked")}
        action={{ label: t("duty.allowLocation"), onPress: onAllowLocation }}
      />
    );
  }
  if (areAlertsBlocked) {
    return (
      <Notice
        tone="amber"
        icon="notifications-off-outline"
        message={t("duty.alertsBlocked")}
        action={{
          label: t("common:openSettings"),
          onPress: () => device.openSettings(),
        }}
      />
    );
  }
  return null;
};

export default TrackingNotices;
