import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { registerRootComponent } from "expo";
import { useCameraPermissions } from "expo-camera";
import { randomUUID } from "expo-crypto";
import { Linking } from "react-native";
import App from "./App.js";
import { alerts, enableForegroundNotifications } from "./src/device/alerts.js";
import BarcodeCameraView from "./src/device/BarcodeCameraView.js";
import { config, hasMapsKey, sentryDsn } from "./src/device/config.js";
import { crashReports, startCrashReports } from "./src/device/crashReports.js";
import { files } from "./src/device/files.js";
import { installDevice } from "./src/device/index.js";
import { defineLocationTask, location } from "./src/device/location.js";
import GoogleMapView from "./src/device/map/GoogleMapView.js";
import NativeDatePicker from "./src/device/NativeDatePicker.js";
import { printer } from "./src/device/printer.js";
import { tokenStore } from "./src/device/tokenStore.js";
import { handleLocationFixes } from "./src/services/pingService.js";

startCrashReports(sentryDsn);

installDevice({
  config,
  createUuid: randomUUID,
  tokenStore,
  storage: AsyncStorage,
  network: { subscribe: NetInfo.addEventListener },
  realtime: { openSocket: (url) => new WebSocket(url) },
  // The Google Maps SDK crashes the app when a map mounts with no key.
  MapView: hasMapsKey ? GoogleMapView : null,
  camera: {
    CameraView: BarcodeCameraView,
    usePermission: useCameraPermissions,
  },
  location,
  files,
  printer,
  DatePicker: NativeDatePicker,
  alerts,
  openSettings: () => Linking.openSettings(),
  crashReports,
});

enableForegroundNotifications();
defineLocationTask(handleLocationFixes);
registerRootComponent(App);
