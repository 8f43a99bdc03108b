import {
  DAY_MS,
  parseColomboDate,
  toColomboDate,
  toColomboTime,
} from "@labpalam/rules";
import { i18n } from "../services/i18n.js";
import { getServerNow } from "../services/serverClock.js";

// Each `time` below is an ISO time, epoch milliseconds or a YYYY-MM-DD date, shown in Colombo time.
// Names come from the locale files, because moment's Tamil locale prints Tamil numerals.

const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;

function parseTime(time) {
  return CALENDAR_DATE.test(time)
    ? parseColomboDate(time)
    : toColomboTime(time);
}

function getDateParts(time) {
  const date = parseTime(time);
  return {
    day: date.date(),
    month: i18n.t(`common:dates.shortMonths.${date.month()}`),
    year: date.year(),
  };
}

export function formatTime(time) {
  return parseTime(time).format("HH:mm");
}

export function formatShortDate(time) {
  return i18n.t("common:dates.shortDate", getDateParts(time));
}

export function formatDate(time) {
  return i18n.t("common:dates.date", getDateParts(time));
}

export function formatDateTime(time) {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

export function formatMonth(time) {
  const date = parseTime(time);
  return i18n.t("common:dates.month", {
    month: i18n.t(`common:dates.months.${date.month()}`),
    year: date.year(),
  });
}

export function formatWeekday(time) {
  return i18n.t(`common:dates.weekdays.${parseTime(time).day()}`);
}

function formatRecentDate(time) {
  const now = getServerNow();
  const date = toColomboDate(time);
  if (date === toColomboDate(now)) return i18n.t("common:dates.today");
  if (date === toColomboDate(now - DAY_MS))
    return i18n.t("common:dates.yesterday");
  return parseTime(time).year() === parseTime(now).year()
    ? formatShortDate(time)
    : formatDate(time);
}

export function formatRecentTime(time) {
  return `${formatRecentDate(time)}, ${formatTime(time)}`;
}
