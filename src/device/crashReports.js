import * as Sentry from "@sentry/react-native";
import { scrubCrashEvent } from "./scrubCrashEvent.js";

/** Starts Sentry. With an empty `dsn` it stays off, and `captureError` does nothing. */
export const startCrashReports = (dsn) => {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Native crashes bypass beforeSend, so breadcrumbs (URLs, logs, taps) are never recorded.
    maxBreadcrumbs: 0,
    beforeSend: scrubCrashEvent,
  });
};

export const crashReports = {
  captureError(error) {
    Sentry.captureException(error);
  },
};
