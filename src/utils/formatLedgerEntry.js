import { i18n } from "../services/i18n.js";
import { formatDistance } from "./formatNumber.js";

const SCAN_MARKS = ["typed", "timeCorrected", "lateSynced"];

export const formatEntryKind = ({ kind }) =>
  i18n.t(`orders:ledger.kinds.${kind}`);

/** Returns the reason, note and scan marks of a custody or activity entry, or "" when it has none. */
export const formatEntryDetails = ({ kind, details }) => {
  // A refusal's `reason` is an error code; any other `reason` is text that a person typed.
  const explanation =
    kind === "scan_refused"
      ? i18n.t(`orders:ledger.refusals.${details.reason}`, {
          distance: formatDistance(details.distanceMeters),
        })
      : (details.reason ?? details.note);
  const marks = SCAN_MARKS.filter((mark) => details[mark]).map((mark) =>
    i18n.t(`orders:ledger.marks.${mark}`),
  );
  return [explanation, ...marks].filter(Boolean).join(" · ");
};
