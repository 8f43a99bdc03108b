import { device } from "../device/index.js";
import { apiClient } from "./apiClient.js";

const INSTALL_ID_KEY = "installId";

export const NOTIFICATION_KEYS = {
  all: ["notifications"],
  list: ["notifications", "list"],
  unreadCount: ["notifications", "unreadCount"],
};

export function listNotifications(cursor) {
  return apiClient.get("/notifications", { params: { cursor } });
}

export async function getUnreadCount() {
  const { unreadCount } = await apiClient.get("/notifications", {
    params: { limit: 1 },
  });
  return unreadCount;
}

/** Without `ids`, marks every notification as read. */
export function markNotificationsRead(ids) {
  return apiClient.post("/notifications/read", { ids });
}

/** The device token is a random id of this installation. */
export async function registerDeviceToken() {
  const token =
    (await device.storage.getItem(INSTALL_ID_KEY)) ?? device.createUuid();
  await device.storage.setItem(INSTALL_ID_KEY, token);
  await apiClient.put("/me/device-token", {
    token,
    platform: device.config.platform,
  });
  return token;
}
