import { useMutation } from "@tanstack/react-query";
import {
  markNotificationsRead,
  NOTIFICATION_KEYS,
} from "../../services/notificationService.js";
import { queryClient } from "../../services/queryClient.js";

/** `mutate(ids)` marks those notifications as read, and `mutate()` marks them all. */
export const useMarkNotificationsRead = () =>
  useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: NOTIFICATION_KEYS.all }),
  });
