import {
  endSession,
  restoreSession,
  startSession,
  useSessionStore,
} from "../../src/stores/sessionStore.js";

/** The previous token is not revoked, so a rider stays on duty while this tab acts as the center. */
const switchSession = async (token) => {
  await restoreSession();
  await endSession("signed_out");
  await startSession(token);
};

/** What the panel drives. Call it in the window that runs the app, after installStandIns. */
export const createPhoneHandle = () => ({
  ...window.standIns,
  sessionStore: useSessionStore,
  switchSession,
});
