import { randomUUID } from "node:crypto";
import { takePage } from "../db/pagination.js";
import { getLoginChannel } from "./channels.js";
import { prepareNotificationQueries } from "./notificationQueries.js";
import { serializeNotification } from "./serializeNotification.js";

/** Alerts also go to the account's e-mail or SMS login, because a closed app may not be woken. */
const ALERT_KINDS = ["failed", "no_rider", "unaccounted", "sample_rejected"];

export const createNotificationService = ({
  database,
  clock,
  events,
  channels,
  outbox,
}) => {
  const queries = prepareNotificationQueries(database);

  /** Call inside the transaction that makes the change. A kind that is switched off is stored as read. */
  const notifyUser = (userId, kind, order) => {
    const recipient = queries.findRecipient.get(userId);
    if (!recipient) return;
    const isMuted = JSON.parse(recipient.notificationSettings)[kind] === false;
    const row = {
      id: randomUUID(),
      userId,
      orderId: order.id,
      kind,
      textValues: JSON.stringify({
        orderNumber: order.number,
        riderName: order.riderName,
        hospitalName: order.hospitalName,
      }),
      createdAt: clock.now(),
      readAt: isMuted ? clock.now() : null,
    };
    const notificationNumber = queries.insert.run(row).lastInsertRowid;
    if (isMuted) return;
    outbox.enqueueDelivery(notificationNumber, "push");
    if (ALERT_KINDS.includes(kind))
      outbox.enqueueDelivery(
        notificationNumber,
        getLoginChannel(recipient.login),
      );
    events.emit("notification.created", {
      userId,
      notification: serializeNotification(row, recipient.language),
    });
  };

  const countUnread = (userId) => queries.countUnread.get(userId);

  const listNotifications = (
    userId,
    { cursor = Number.MAX_SAFE_INTEGER, limit },
    language,
  ) => {
    const { rows, nextCursor } = takePage(
      queries.listPage.all({ userId, cursor, limit: limit + 1 }),
      limit,
      (row) => String(row.number),
    );
    return {
      items: rows.map((row) => serializeNotification(row, language)),
      nextCursor,
      unreadCount: countUnread(userId),
    };
  };

  /** With no `ids`, marks all of the user's notifications. */
  const markRead = (userId, ids) => {
    queries.markRead.run({
      userId,
      ids: ids ? JSON.stringify(ids) : null,
      now: clock.now(),
    });
    return { unreadCount: countUnread(userId) };
  };

  const registerDevice = (user, { token, platform }) => {
    queries.saveDeviceToken.run({
      token,
      platform,
      userId: user.id,
      sessionTokenHash: user.tokenHash,
    });
    channels.registerDevice(token, { userId: user.id, platform });
  };

  events.on("session.revoked", ({ deviceToken }) => {
    if (deviceToken) channels.unregisterDevice(deviceToken);
  });

  return { notifyUser, listNotifications, markRead, registerDevice };
};
