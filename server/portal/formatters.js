import { toColomboDate, toColomboTime } from "@labpalam/rules";
import moment from "moment";
import { t } from "./translator.js";

export const formatCount = (count) => count.toLocaleString("en");

/** `time` is epoch milliseconds, or YYYY-MM-DD for a calendar date. */
export const formatDate = (time) =>
  toColomboTime(new Date(time)).format("D\u00a0MMM\u00a0YYYY");

/** The Colombo time of day, with the date unless it is that of `now`. */
export const formatTime = (time, now) =>
  toColomboTime(time).format(
    toColomboDate(time) === toColomboDate(now) ? "HH:mm" : "D MMM, HH:mm",
  );

export const formatDuration = (durationMs) => {
  const duration = moment.duration(durationMs);
  const parts = {
    days: Math.floor(duration.asDays()),
    hours: duration.hours(),
    minutes: duration.minutes(),
  };
  const largestUnit = Object.keys(parts).find((unit) => parts[unit] > 0);
  return t(`duration.${largestUnit ?? "underMinute"}`, parts);
};

/** A Sri Lankan number in its national form. Any other stays in E.164. */
export const formatPhone = (phone) =>
  phone.replace(/^\+94(\d{2})(\d{3})(\d{4})$/, "0$1 $2 $3");
