import {
  getPeriodRange,
  parseColomboDate,
  toColomboDate,
} from "@labpalam/rules";
import { formatDate, formatMonth, formatWeekday } from "./formatDate.js";

// `period` is "day", "week" or "month", and each `date` is a YYYY-MM-DD date in Colombo.

export const getPeriodStart = (period, date) =>
  toColomboDate(getPeriodRange(period, date).startAt);

/** Returns the first date of the period that is `offset` periods after the one containing `date`. */
export const shiftPeriod = (period, date, offset) =>
  toColomboDate(
    parseColomboDate(getPeriodStart(period, date)).add(offset, period),
  );

export const formatPeriod = (period, date) => {
  if (period === "day") return `${formatWeekday(date)}, ${formatDate(date)}`;
  if (period === "month") return formatMonth(date);
  const { startAt, endAt } = getPeriodRange(period, date);
  return `${formatDate(startAt)} – ${formatDate(endAt - 1)}`;
};
