import { getNotificationAppearance } from "../../constant/appearance.js";
import { NOTIFICATION_KEYS } from "../../services/notificationService.js";
import { queryClient } from "../../services/queryClient.js";
import { showToast } from "../../stores/toastStore.js";
import { useRealtimeEvent } from "../common/useRealtimeEvent.js";
import { useOpenNotification } from "./useOpenNotification.js";

export const useNotificationToasts = () => {
  const openNotification = useOpenNotification();

  useRealtimeEvent("notification.new", (notification) => {
    queryClient.invalidateQueries({ queryKey: NOTIFICATION_KEYS.all });
    showToast({
      ...getNotificationAppearance(notification.kind),
      title: notification.title,
      message: notification.body,
      onPress: () => openNotification(notification),
    });
  });
};
