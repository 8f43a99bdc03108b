import { useTranslation } from "react-i18next";
import { device } from "../../device/index.js";
import { useTrackingStore } from "../../stores/trackingStore.js";
import Notice from "../common/Notice.js";

/** Names the phone setting that keeps an on-duty rider from getting or hearing offers. */
const TrackingNotices = () => {
  const { t } = useTranslation("rider");
  const isLocationBlocked = useTrackingStore(
    (state) => state.isLocationBlocked,
  );
  const areAlertsBlocked = useTrackingStore((state) => state.areAlertsBlocked);
  const action = {
    label: t("common:openSettings"),
    onPress: () => device.location.openSettings(),
  };

  if (isLocationBlocked)
    return (
      <Notice
        tone="red"
        icon="location-outline"
        message={t("duty.locationBlocked")}
        action={action}
      />
    );
  if (areAlertsBlocked)
    return (
      <Notice
        tone="amber"
        icon="notifications-off-outline"
        message={t("duty.alertsBlocked")}
        action={action}
      />
    );
  return null;
};

export default TrackingNotices;
