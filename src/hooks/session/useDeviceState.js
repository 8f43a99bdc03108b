import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { device } from "../../device/index.js";
import { reportNetworkState } from "../../stores/connectivityStore.js";

// iOS is "inactive" behind a system prompt, while the app is still on screen.
const reportAppState = (appState) =>
  focusManager.setFocused(appState !== "background");

/** Feeds the phone's network state to the connectivity store, and its foreground state to react-query. */
export const useDeviceState = () => {
  useEffect(() => device.network.subscribe(reportNetworkState), []);

  useEffect(() => {
    // Android remounts the app in a process that the location service kept alive, and the "active"
    // event comes before this effect.
    reportAppState(AppState.currentState);
    const subscription = AppState.addEventListener("change", reportAppState);
    return () => subscription.remove();
  }, []);
};
