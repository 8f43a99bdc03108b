import { useEffect } from "react";
import { device } from "../../device/index.js";
import { useIsAppActive } from "./useIsAppActive.js";

/** Prompts on first use. Returns `[permission, requestPermission]`; `permission` starts as null. */
export const useCameraPermission = () => {
  const [permission, requestPermission, refreshPermission] =
    device.camera.usePermission();
  const isAppActive = useIsAppActive();
  const status = permission?.status;

  useEffect(() => {
    if (status === "undetermined") requestPermission();
  }, [status, requestPermission]);

  // The user may be returning from the system settings.
  useEffect(() => {
    if (isAppActive) refreshPermission();
  }, [isAppActive, refreshPermission]);

  return [permission, requestPermission];
};
