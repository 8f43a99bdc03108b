import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

/** Keeps Expo's command line from using the internet or advertising itself on the local network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs `expo` in the project's root until it exits, and throws if it fails. */
export const runExpo = (args) => {
  execFileSync("npx", ["expo", ...args], {
    cwd: fileURLToPath(new URL("..", import.meta.url)),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: "inherit",
  });
};
