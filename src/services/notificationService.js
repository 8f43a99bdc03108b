import { device } from "../device/index.js";
import { apiClient } from "./apiClient.js";

const INSTALL_ID_KEY = "installId";

export const NOTIFICATION_KEYS = {
  all: ["notifications"],
  list: ["notifications", "list"],
  unreadCount: ["notifications", "unreadCount"],
};

export const listNotifications = (cursor) =>
  apiClient.get("/notifications", { params: { cursor } });

export const getUnreadCount = async () => {
  const { unreadCount } = await apiClient.get("/notifications", {
    params: { limit: 1 },
  });
  return unreadCount;
};

/** Without `ids`, marks every notification as read. */
export const markNotificationsRead = (ids) =>
  apiClient.post("/notifications/read", { ids });

/** The device token is a random id of this installation. */
export const registerDeviceToken = async () => {
  const token =
    (await device.storage.getItem(INSTALL_ID_KEY)) ?? device.createUuid();
  await device.storage.setItem(INSTALL_ID_KEY, token);
  await apiClient.put("/me/device-token", {
    token,
    platform: device.config.platform,
  });
  return token;
};
