import * as Haptics from "expo-haptics";
import * as Notifications from "expo-notifications";

const CHANNEL_ID = "alerts";

const HAPTIC_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

/** With no handler, expo-notifications drops a notification raised while the app is open. */
export const enableForegroundNotifications = () => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
};

/** @type {import("./index.js").Alerts} */
export const alerts = {
  getPermission: () => Notifications.getPermissionsAsync(),

  async requestPermission({ channelName }) {
    // Android 13 and later show the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
      vibrationPattern: [0, 500, 250, 500, 250, 500],
    });
    return Notifications.requestPermissionsAsync();
  },

  async showNotification({ id, title, body, data = {} }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  addTapListener(listener) {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  playHaptic: (kind) => Haptics.notificationAsync(HAPTIC_TYPES[kind]),
};
