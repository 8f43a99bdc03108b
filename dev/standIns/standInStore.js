import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { CONTROLS_KEY } from "./storageKeys.js";

/** What the panel and the tests set. Each tab has its own values, and they survive a reload. */
const DEFAULT_CONTROLS = {
  // Cuts requests and the socket, and reports no connection.
  offline: false,
  // What NetInfo reports while online: true, false or null. Traffic is not affected.
  internetReachable: true,
  position: { lat: 6.9147, lng: 79.8636 },
  // getCurrentFix never settles, and background updates deliver nothing.
  locationHangs: false,
  lastKnownFix: null,
  // Each is "undetermined", "granted" or "denied". A prompt turns the first into promptAnswer.
  locationPermission: "undetermined",
  cameraPermission: "undetermined",
  notificationPermission: "undetermined",
  promptAnswer: "granted",
  // Runs expo-camera on the computer's camera. Otherwise the scanner reads only `showCode`.
  webcamEnabled: false,
  // False is a build with no Maps key. Read at launch.
  mapAvailable: true,
  tokenStoreFails: false,
};

/** What the app has done to the phone since launch. */
const INITIAL_RECORDS = {
  cameraActive: false,
  torchOn: false,
  locationUpdatesRunning: false,
  openSocketCount: 0,
  settingsOpenCount: 0,
  // Each is a LocalNotification with a `dismissed` flag.
  notifications: [],
  haptics: [],
  // Each is {fileName, mimeType, bytes}.
  sharedFiles: [],
  printedDocuments: [],
};

export const useStandInStore = create(
  persist(() => ({ ...DEFAULT_CONTROLS, ...INITIAL_RECORDS }), {
    name: CONTROLS_KEY,
    storage: createJSONStorage(() => sessionStorage),
    partialize: (state) =>
      Object.fromEntries(
        Object.keys(DEFAULT_CONTROLS).map((name) => [name, state[name]]),
      ),
  }),
);

export const setControls = (controls) => {
  const unknownName = Object.keys(controls).find(
    (name) => !(name in DEFAULT_CONTROLS),
  );
  if (unknownName) throw new Error(`Unknown stand-in control "${unknownName}"`);
  useStandInStore.setState(controls);
};

export const appendRecord = (listName, record) => {
  useStandInStore.setState((state) => ({
    [listName]: [...state[listName], record],
  }));
};
