import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** True while the app is in the foreground. useDeviceState feeds AppState to `focusManager`. */
export const useIsAppActive = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
