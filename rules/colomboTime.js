import moment from "moment";
import { MINUTE_MS } from "./limits.js";

// Asia/Colombo has been UTC+05:30, with no daylight saving time, since 2006.
const UTC_OFFSET_MINUTES = 330;
const PERIOD_UNITS = { day: "day", week: "isoWeek", month: "month" };

/** Returns a moment in Colombo time for an ISO string or epoch milliseconds. */
export const toColomboTime = (time) =>
  moment(time).utcOffset(UTC_OFFSET_MINUTES);

// The next three functions avoid moment, which is too slow for an export's thousands of times.
const shiftToColombo = (time) =>
  new Date(new Date(time).getTime() + UTC_OFFSET_MINUTES * MINUTE_MS);

/** Returns the Colombo calendar date of `time` as YYYY-MM-DD. */
export const toColomboDate = (time) =>
  shiftToColombo(time).toISOString().slice(0, 10);

/** Returns `time` in Colombo as YYYY-MM-DD HH:mm:ss. */
export const formatColomboDateTime = (time) =>
  shiftToColombo(time).toISOString().slice(0, 19).replace("T", " ");

export const getColomboHour = (time) => shiftToColombo(time).getUTCHours();

/** Returns a moment at Colombo midnight for a YYYY-MM-DD date. */
export const parseColomboDate = (date) =>
  moment.utc(date).utcOffset(UTC_OFFSET_MINUTES, true);

/** Returns the day, Monday week or month containing `date`, in epoch milliseconds. `endAt` is exclusive. */
export const getPeriodRange = (period, date) => {
  const start = parseColomboDate(date).startOf(PERIOD_UNITS[period]);
  return {
    startAt: start.valueOf(),
    endAt: start.clone().add(1, period).valueOf(),
  };
};
