import { toIsoTime } from "../clock.js";
import { getTranslator } from "../translations.js";

/** Renders a `notifications` row in `language`. */
export const serializeNotification = (row, language) => {
  const t = getTranslator(language);
  const textValues = JSON.parse(row.textValues);
  return {
    id: row.id,
    kind: row.kind,
    orderId: row.orderId,
    title: t(`messages:notifications.${row.kind}.title`, textValues),
    body: t(`messages:notifications.${row.kind}.body`, textValues),
    createdAt: toIsoTime(row.createdAt),
    readAt: toIsoTime(row.readAt),
  };
};
