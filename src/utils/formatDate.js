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

const parseTime = (time) =>
  CALENDAR_DATE.test(time) ? parseColomboDate(time) : toColomboTime(time);

const getDateParts = (time) => {
  const date = parseTime(time);
  return {
    day: date.date(),
    month: i18n.t(`common:dates.shortMonths.${date.month()}`),
    year: date.year(),
  };
};

export const formatTime = (time) => parseTime(time).format("HH:mm");

export const formatShortDate = (time) =>
  i18n.t("common:dates.shortDate", getDateParts(time));

export const formatDate = (time) =>
  i18n.t("common:dates.date", getDateParts(time));

export const formatDateTime = (time) =>
  `${formatDate(time)}, ${formatTime(time)}`;

export const formatMonth = (time) => {
  const date = parseTime(time);
  return i18n.t("common:dates.month", {
    month: i18n.t(`common:dates.months.${date.month()}`),
    year: date.year(),
  });
};

export const formatWeekday = (time) =>
  i18n.t(`common:dates.weekdays.${parseTime(time).day()}`);

const formatRecentDate = (time) => {
  const now = getServerNow();
  const date = toColomboDate(time);
  if (date === toColomboDate(now)) return i18n.t("common:dates.today");
  if (date === toColomboDate(now - DAY_MS))
    return i18n.t("common:dates.yesterday");
  return parseTime(time).year() === parseTime(now).year()
    ? formatShortDate(time)
    : formatDate(time);
};

export const formatRecentTime = (time) =>
  `${formatRecentDate(time)}, ${formatTime(time)}`;
