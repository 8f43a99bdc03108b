import { SECOND_MS } from "@labpalam/rules";
import { device } from "../device/index.js";

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

/** Asks for location permission and one fix. `fix` is null on denial, failure or timeout. */
export async function locatePhone() {
  const permission = await device.location.requestPermission();
  if (!permission.granted) return { permission, fix: null };
  const timeout = new Promise((resolve) =>
    setTimeout(resolve, FIX_TIMEOUT_MS, null),
  );
  const fix = await Promise.race([
    device.location.getCurrentFix().catch(() => null),
    timeout,
  ]);
  return { permission, fix };
}
