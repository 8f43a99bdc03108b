import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findChromium = () => {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium.`,
    );
  }
  return executablePath;
};

/** Launches the Chromium on PATH, headless, with extra command-line `args`. */
export const launchChromium = (args = []) =>
  chromium.launch({
    executablePath: findChromium(),
    args: ["--disable-background-networking", ...args],
  });
