import {
  deviceTokenSchema,
  notificationListSchema,
  notificationReadSchema,
} from "@labpalam/rules";

export const createNotificationRoutes = ({ notifications }) => [
  {
    method: "get",
    path: "/notifications",
    summary:
      "List the account's notifications, newest first, with the unread count",
    access: "registered",
    query: notificationListSchema,
    handle: ({ user, query, language }) =>
      notifications.listNotifications(user.id, query, language),
  },
  {
    method: "post",
    path: "/notifications/read",
    summary: "Mark the given notifications as read, or all of them",
    access: "registered",
    body: notificationReadSchema,
    handle: ({ user, body }) => notifications.markRead(user.id, body.ids),
  },
  {
    method: "put",
    path: "/me/device-token",
    summary: "Register this session's device token",
    access: "signedIn",
    body: deviceTokenSchema,
    handle: ({ user, body }) => notifications.registerDevice(user, body),
  },
];
