import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { device, installDevice } from "../../src/device/index.js";
import { installNodeDevice, startAppSession } from "./appDevice.js";
import { CENTER_POINT } from "./testData.js";

export const createFix = (overrides) => ({
  ...CENTER_POINT,
  at: new Date().toISOString(),
  ...overrides,
});

/**
 * Runs the app's services in Node as `rider`, with no React tree and no socket, as the location
 * task does. The phone's clock is `clockErrorMs` ahead of the server's.
 */
export const startRiderDevice = async (
  testContext,
  { server, rider },
  { clockErrorMs = 0 } = {},
) => {
  const notifications = [];
  const reportedErrors = [];
  testContext.mock.timers.enable({
    apis: ["Date"],
    now: server.clock.now() + clockErrorMs,
  });
  installNodeDevice(server);
  installDevice({
    config: { ...device.config, languageCodes: ["en"] },
    createUuid: randomUUID,
    crashReports: { captureError: (error) => reportedErrors.push(error) },
    location: {
      getCurrentFix: async () => createFix(),
      stopUpdates: testContext.mock.fn(),
    },
    alerts: {
      showNotification: async (notification) =>
        notifications.push(notification),
      dismissNotification: async () => {},
      playHaptic: async () => {},
    },
  });
  const account = await startAppSession(testContext, rider);
  testContext.after(() => assert.deepEqual(reportedErrors, []));

  const advanceTime = async (durationMs) => {
    testContext.mock.timers.tick(durationMs);
    await server.clock.advance(durationMs);
  };

  return { userId: account.id, notifications, advanceTime };
};
