import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { device } from "../device/index.js";
import {
  reportNetworkState,
  useConnectivityStore,
} from "../stores/connectivityStore.js";

/** Feeds the phone's network and foreground state to the connectivity store and to react-query. */
export function useDeviceState() {
  useEffect(() => device.network.subscribe(reportNetworkState), []);

  useEffect(
    () =>
      useConnectivityStore.subscribe(({ status }) =>
        onlineManager.setOnline(status === "online"),
      ),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState === "active"),
    );
    return () => subscription.remove();
  }, []);
}
