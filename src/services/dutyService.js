import { PING_INTERVAL_MS } from "@labpalam/rules";
import { device } from "../device/index.js";
import { closeOffer } from "../stores/offerStore.js";
import { addSignOutListener, updateAccount } from "../stores/sessionStore.js";
import { useTrackingStore } from "../stores/trackingStore.js";
import { i18n } from "./i18n.js";
import { putDuty } from "./riderService.js";

/** useTracking starts and stops the location updates when the account's `onDuty` changes. */
export const setDuty = async (onDuty) => {
  if (onDuty)
    await device.alerts.requestPermission({
      channelName: i18n.t("rider:alerts.channel"),
    });
  await updateAccount({ rider: await putDuty(onDuty) });
  // A rider who grants the permission again was on duty already, so nothing changed.
  if (onDuty && useTrackingStore.getState().isLocationBlocked)
    await startTracking();
};

/** Resolves to false when the permission is missing or the system refuses to start the updates. */
const startLocationUpdates = async () => {
  const { granted } = await device.location.getPermission();
  if (!granted) return false;
  try {
    await device.location.startUpdates({
      intervalMs: PING_INTERVAL_MS,
      title: i18n.t("rider:duty.on"),
      body: i18n.t("rider:duty.sharingPosition"),
    });
    return true;
  } catch (error) {
    device.crashReports.captureError(error);
    return false;
  }
};

/** Call in the foreground. Calling it again rechecks the permissions. */
export const startTracking = async () => {
  const hasStarted = await startLocationUpdates();
  const alertPermission = await device.alerts.getPermission();
  useTrackingStore.setState({
    isLocationBlocked: !hasStarted,
    areAlertsBlocked: !alertPermission.granted,
  });
};

export const stopTracking = async () => {
  useTrackingStore.setState(useTrackingStore.getInitialState());
  await device.location.stopUpdates();
  await closeOffer();
};

addSignOutListener(stopTracking);
