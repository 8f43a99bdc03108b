import { DELIVERY_RADIUS_METERS } from "@labpalam/rules";
import { i18n } from "../services/i18n.js";
import { formatDistance } from "./formatNumber.js";

/** Returns the rider's text for a refusal by `checkScan` or by the server. */
export const formatRefusal = ({ code, details }) => {
  if (code !== "too_far") return i18n.t(`errors:${code}`);
  return i18n.t("rider:scan.tooFar", {
    distance: formatDistance(details.distanceMeters),
    radius: formatDistance(DELIVERY_RADIUS_METERS),
  });
};
