import { MAX_SCAN_FIX_AGE_MS, hasPosition } from "@labpalam/rules";
import { device } from "../device/index.js";
import { getServerNow } from "./serverClock.js";

export const FIX_TIMEOUT_MS = 5000;
const PIN_FIX_TIMEOUT_MS = 15_000;

/**
 * `fix.at` comes from the phone's clock or from the GPS clock, and the system does not say which.
 * The server's clock stands in for the GPS clock, and the clock nearer to `fix.at` gives the age.
 */
export const getFixAgeMs = (fix) => {
  const ageByPhoneMs = Date.now() - Date.parse(fix.at);
  const ageByServerMs = getServerNow() - Date.parse(fix.at);
  return Math.min(Math.abs(ageByPhoneMs), Math.abs(ageByServerMs));
};

/** Resolves to null when `fixRequest` rejects, times out or gives no usable position. */
const resolveFix = (fixRequest, timeoutMs = FIX_TIMEOUT_MS) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs, null);
    fixRequest
      .then((fix) => resolve(fix && hasPosition(fix) ? fix : null))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });

const getRecentFix = async () => {
  const fix = await resolveFix(device.location.getLastKnownFix());
  return fix && getFixAgeMs(fix) <= MAX_SCAN_FIX_AGE_MS ? fix : null;
};

/** Resolves to `{lat, lng}` from a fresh fix, else from a recent one, else to `{}`. */
export const getActionPosition = async () => {
  const fix =
    (await resolveFix(device.location.getCurrentFix())) ??
    (await getRecentFix());
  return fix ? { lat: fix.lat, lng: fix.lng } : {};
};

/** Asks for location permission and one fix. `fix` is null on denial, failure or timeout. */
export const requestPinFix = async () => {
  const permission = await device.location.requestPermission();
  const fix = permission.granted
    ? await resolveFix(device.location.getCurrentFix(), PIN_FIX_TIMEOUT_MS)
    : null;
  return { permission, fix };
};
