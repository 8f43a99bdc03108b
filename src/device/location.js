import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "rider-location";

const convertToFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  at: new Date(timestamp).toISOString(),
  accuracy: coords.accuracy ?? undefined,
});

/** An approximate position is kilometers off, so only the precise permission counts as granted. */
const requirePrecision = (permission) => {
  const isApproximate =
    permission.android?.accuracy === "coarse" ||
    permission.ios?.accuracy === "reduced";
  return permission.granted && isApproximate
    ? { status: "denied", granted: false, canAskAgain: false }
    : permission;
};

/** Call at module scope: the system can start the task with no React tree mounted. */
export const defineLocationTask = (handleFixes) => {
  TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
    // An error event, such as iOS's kCLErrorLocationUnknown, has no fix, and updates continue.
    if (!error) await handleFixes(data.locations.map(convertToFix));
  });
};

/** @type {import("./index.js").Location} */
export const location = {
  getPermission: () =>
    Location.getForegroundPermissionsAsync().then(requirePrecision),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(requirePrecision),

  async enableServices() {
    if (await Location.hasServicesEnabledAsync()) return true;
    // Prompts on Android, where a refusal rejects. Does nothing on iOS.
    return Location.enableNetworkProviderAsync().then(
      Location.hasServicesEnabledAsync,
      () => false,
    );
  },

  async getCurrentFix() {
    return convertToFix(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
      }),
    );
  },

  async getLastKnownFix() {
    const position = await Location.getLastKnownPositionAsync();
    return position && convertToFix(position);
  },

  startUpdates: ({ intervalMs, title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: intervalMs,
      // A parked rider must keep reporting, or dispatch treats the position as stale.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      // With these two, the "while using the app" permission covers a locked phone.
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
