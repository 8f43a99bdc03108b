import { i18n } from "../services/i18n.js";

/** What each formatter returns for null. */
export const EMPTY_VALUE = "—";

export const formatDuration = (totalMinutes) => {
  if (!Number.isFinite(totalMinutes)) return EMPTY_VALUE;
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return i18n.t("common:units.minutes", { minutes });
  if (minutes === 0) return i18n.t("common:units.hours", { hours });
  return i18n.t("common:units.hoursAndMinutes", { hours, minutes });
};

export const formatDistance = (distanceMeters) => {
  if (!Number.isFinite(distanceMeters)) return EMPTY_VALUE;
  const meters = Math.round(distanceMeters);
  if (meters < 1000) return i18n.t("common:units.meters", { meters });
  return i18n.t("common:units.kilometers", {
    kilometers: (meters / 1000).toFixed(1),
  });
};

export const formatPercent = (percent) =>
  Number.isFinite(percent) ? `${Math.round(percent)}%` : EMPTY_VALUE;

export const formatRating = (rating) =>
  Number.isFinite(rating) ? rating.toFixed(1) : EMPTY_VALUE;
