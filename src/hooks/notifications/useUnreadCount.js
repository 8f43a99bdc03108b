import { useQuery } from "@tanstack/react-query";
import {
  getUnreadCount,
  NOTIFICATION_KEYS,
} from "../../services/notificationService.js";

export function useUnreadCount() {
  return (
    useQuery({
      queryKey: NOTIFICATION_KEYS.unreadCount,
      queryFn: getUnreadCount,
    }).data ?? 0
  );
}
