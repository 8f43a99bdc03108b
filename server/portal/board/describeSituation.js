import { isExpectedLate } from "@labpalam/rules";
import { formatDuration, formatTime } from "../formatters.js";
import { t } from "../translator.js";

const describeDuration = (textKey, durationMs, tone) => ({
  headline: t(textKey, { duration: formatDuration(durationMs) }),
  tone,
});

const getHeadline = (order, now) => {
  if (order.closedAt !== null)
    return describeDuration(
      `board.${order.status}`,
      now - order.closedAt,
      "red",
    );
  if (order.lastHeardAt)
    return describeDuration("board.silentFor", now - order.lastHeardAt, "red");
  if (order.status === "requested")
    return describeDuration("board.waiting", now - order.createdAt, "amber");
  if (now > order.deadlineAt)
    return describeDuration("board.overdue", now - order.deadlineAt, "red");
  if (isExpectedLate(order))
    return describeDuration(
      "board.expectedLate",
      order.expectedDeliveryAt - order.deadlineAt,
      "amber",
    );
  return {
    headline: t(`order.statuses.${order.status}`),
    tone: order.status === "assigned" ? "blue" : "purple",
  };
};

const getDetail = (order, now) => {
  const due = formatTime(order.deadlineAt, now);
  if (order.closedAt !== null) return order.failureReason ?? "";
  if (order.lastHeardAt)
    return t("board.lastHeard", { time: formatTime(order.lastHeardAt, now) });
  if (order.receivedAt !== null)
    return t("board.received", { time: formatTime(order.receivedAt, now) });
  // An estimate in the past comes from a rider who stopped sending positions.
  if (order.expectedDeliveryAt === null || order.expectedDeliveryAt < now)
    return t("board.due", { time: due });
  return t("board.expectedAndDue", {
    expected: formatTime(order.expectedDeliveryAt, now),
    due,
  });
};

/** The most severe condition of a board row, as `{headline, detail, tone}`. */
export const describeSituation = (order, now) => ({
  ...getHeadline(order, now),
  detail: getDetail(order, now),
});
