import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Linking } from "react-native";

const TASK_NAME = "rider-location";

function convertToFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    at: new Date(timestamp).toISOString(),
    accuracy: coords.accuracy ?? undefined,
  };
}

/** Call at module scope: the system can start the task with no React tree mounted. */
export function defineLocationTask(handleFixes) {
  TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
    // An error event, such as iOS's kCLErrorLocationUnknown, has no fix, and updates continue.
    if (!error) await handleFixes(data.locations.map(convertToFix));
  });
}

/** @type {import("./index.js").Location} */
export const location = {
  getPermission: () => Location.getForegroundPermissionsAsync(),
  requestPermission: () => Location.requestForegroundPermissionsAsync(),
  openSettings: () => Linking.openSettings(),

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
