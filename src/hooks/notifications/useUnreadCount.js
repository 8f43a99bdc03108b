import { useQuery } from "@tanstack/react-query";
import {
  getUnreadCount,
  NOTIFICATION_KEYS,
} from "../../services/notificationService.js";

export const useUnreadCount = () =>
  useQuery({
    queryKey: NOTIFICATION_KEYS.unreadCount,
    queryFn: getUnreadCount,
  }).data ?? 0;
