import { getNotificationStyle } from "../constant/notificationStyles.js";
import { NOTIFICATION_KEYS } from "../services/notificationService.js";
import { queryClient } from "../services/queryClient.js";
import { showToast } from "../stores/toastStore.js";
import { useOpenNotification } from "./useOpenNotification.js";
import { useRealtimeEvent } from "./useRealtimeEvent.js";

export function useNotificationToasts() {
  const openNotification = useOpenNotification();

  useRealtimeEvent("notification.new", (notification) => {
    queryClient.invalidateQueries({ queryKey: NOTIFICATION_KEYS.all });
    showToast({
      ...getNotificationStyle(notification.kind),
      title: notification.title,
      message: notification.body,
      onPress: () => openNotification(notification),
    });
  });
}
