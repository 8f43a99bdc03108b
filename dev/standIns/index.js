import iconFont from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import { loadAsync as loadFonts } from "expo-font";
import { enableScreens } from "react-native-screens";
import { installDevice } from "../../src/device/index.js";
import { alerts, tapNotification } from "./alerts.js";
import { showCode, useCameraPermission } from "./camera.js";
import { config } from "./config.js";
import { files } from "./files.js";
import "./fonts.css";
import { emitFix, location, openSettings } from "./location.js";
import LeafletMapView from "./map/LeafletMapView.js";
import { InterruptibleRequest, network } from "./network.js";
import { printer } from "./printer.js";
import { emitRealtimeEvent, realtime } from "./realtime.js";
import StandInCameraView from "./StandInCameraView.js";
import StandInDatePicker from "./StandInDatePicker.js";
import { setControls, useStandInStore } from "./standInStore.js";
import { storage, tokenStore } from "./storage.js";

/** Installs the browser's device modules, and `window.standIns` for the panel and the tests. */
export const installStandIns = () => {
  window.XMLHttpRequest = InterruptibleRequest;
  // On by default on phones. With it off, inactive tabs stay visible to the keyboard and to tests.
  enableScreens();
  // A phone build embeds this font.
  loadFonts({ Ionicons: iconFont });

  installDevice({
    config,
    createUuid: () => crypto.randomUUID(),
    tokenStore,
    storage,
    network,
    realtime,
    MapView: useStandInStore.getState().mapAvailable ? LeafletMapView : null,
    camera: {
      CameraView: StandInCameraView,
      usePermission: useCameraPermission,
    },
    location,
    files,
    printer,
    DatePicker: StandInDatePicker,
    alerts,
    openSettings,
    crashReports: { captureError: (error) => console.error(error) },
  });

  window.standIns = {
    store: useStandInStore,
    config,
    tokenStore,
    setControls,
    emitFix,
    emitRealtimeEvent,
    showCode,
    tapNotification,
  };
};
