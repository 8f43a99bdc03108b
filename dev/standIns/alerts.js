import { createPermissionMethods } from "./permissions.js";
import { appendRecord, useStandInStore } from "./standInStore.js";

const tapListeners = new Set();

const markDismissed = (id) => {
  useStandInStore.setState(({ notifications }) => ({
    notifications: notifications.map((notification) =>
      notification.id === id
        ? { ...notification, dismissed: true }
        : notification,
    ),
  }));
};

export const tapNotification = (id) => {
  const { notifications } = useStandInStore.getState();
  const { data = {} } = notifications.findLast(
    (notification) => notification.id === id,
  );
  markDismissed(id);
  for (const listener of tapListeners) listener(data);
};

export const alerts = {
  ...createPermissionMethods("notificationPermission"),

  async showNotification(notification) {
    markDismissed(notification.id);
    appendRecord("notifications", { ...notification, dismissed: false });
  },

  dismissNotification: async (id) => markDismissed(id),

  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  playHaptic: async (kind) => appendRecord("haptics", kind),
};
