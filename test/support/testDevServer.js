import { loadDevRoads } from "../../dev/roads/index.js";
import { createApiClient } from "../../dev/server/apiClient.js";
import { signInWithCode } from "../../dev/server/signInWithCode.js";
import { startDevServer } from "../../dev/server/startDevServer.js";
import { createTestClock } from "./testClock.js";

const roads = await loadDevRoads();

/**
 * Starts the dev server on a controlled clock, until `testContext` ends. Each wait of a demo rider
 * advances that clock and then awaits `onWait()`.
 */
export const startTestDevServer = async (
  testContext,
  { startTime, onWait } = {},
) => {
  const clock = createTestClock(startTime);
  const waitForDuration = async (durationMs) => {
    await clock.advance(durationMs);
    await onWait?.();
  };
  const server = await startDevServer({
    port: 0,
    roads,
    clock,
    waitForDuration,
  });
  testContext.after(() => server.close());
  const signIn = async (login) =>
    createApiClient(server.url, await signInWithCode(server, login));
  return { ...server, signIn };
};
