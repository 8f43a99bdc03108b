import { createPermissionMethods } from "./permissions.js";
import { useStandInStore } from "./standInStore.js";

const ACCURACY_METERS = 8;
let handleFixes;
let updateTimer;

export const defineLocationTask = (handler) => {
  handleFixes = handler;
};

const assertPermission = () => {
  if (useStandInStore.getState().locationPermission !== "granted") {
    throw new Error("Location permission is not granted");
  }
};

const recordFix = () => {
  const { lat, lng } = useStandInStore.getState().position;
  const fix = {
    lat,
    lng,
    at: new Date().toISOString(),
    accuracy: ACCURACY_METERS,
  };
  useStandInStore.setState({ lastKnownFix: fix });
  return fix;
};

/** Runs the background task once with the current position, if location updates are running. */
export const emitFix = async () => {
  const { locationUpdatesRunning, locationHangs, locationPermission } =
    useStandInStore.getState();
  if (
    locationUpdatesRunning &&
    !locationHangs &&
    locationPermission === "granted"
  ) {
    await handleFixes([recordFix()]);
  }
};

export const openSettings = async () => {
  useStandInStore.setState((state) => ({
    settingsOpenCount: state.settingsOpenCount + 1,
  }));
};

export const location = {
  ...createPermissionMethods("locationPermission"),

  enableServices: async () => true,

  async getCurrentFix() {
    assertPermission();
    return useStandInStore.getState().locationHangs
      ? new Promise(() => {})
      : recordFix();
  },

  async getLastKnownFix() {
    assertPermission();
    return useStandInStore.getState().lastKnownFix;
  },

  async startUpdates({ intervalMs }) {
    assertPermission();
    clearInterval(updateTimer);
    updateTimer = setInterval(emitFix, intervalMs);
    useStandInStore.setState({ locationUpdatesRunning: true });
    // A phone reports its first fix just after startUpdates resolves.
    setTimeout(emitFix);
  },

  async stopUpdates() {
    clearInterval(updateTimer);
    useStandInStore.setState({ locationUpdatesRunning: false });
  },
};
