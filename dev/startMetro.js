import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { setTimeout } from "node:timers/promises";
import { EXPO_ENVIRONMENT } from "./runExpo.js";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
const POLL_INTERVAL_MS = 250;

/** Serves the browser build on loopback, pointed at `serverUrl`. Returns the child process. */
export const startMetro = (port, serverUrl) =>
  spawn(
    process.execPath,
    [
      EXPO_CLI_PATH,
      "start",
      import.meta.dirname,
      "--web",
      "--localhost",
      "--port",
      port,
    ],
    {
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        BROWSER: "none",
        EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
      },
      // With no stdin, Expo cannot put the terminal in raw mode and consume Ctrl-C.
      stdio: ["ignore", "inherit", "inherit"],
    },
  );

const waitForPage = async (url) => {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response.text();
    await setTimeout(POLL_INTERVAL_MS);
  }
};

/** Metro builds on the first request, and a browser would show a blank page meanwhile. */
export const buildBundle = async (appUrl) => {
  const [, bundlePath] = (await waitForPage(appUrl)).match(
    /<script src="(.+?)"/,
  );
  await fetch(new URL(bundlePath, appUrl), { method: "HEAD" });
};
