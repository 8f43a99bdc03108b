import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { launchChromium } from "../../dev/launchChromium.js";
import { createPhoneDriver } from "./browser/createPhoneDriver.js";
import { openAppPage } from "./browser/openAppPage.js";
import { writeQrVideo } from "./browser/qrCodes.js";
import { serveWebApp } from "./browser/serveWebApp.js";

export { decodeQr } from "./browser/qrCodes.js";

const GRANTED_PERMISSIONS = {
  locationPermission: "granted",
  cameraPermission: "granted",
  notificationPermission: "granted",
};

/**
 * Opens the app in a Chromium of its own, since a fake camera belongs to a whole browser.
 * The caller must call `close`.
 *
 * @param {object} options
 * @param {object} options.server From `startTestServer`. The page's clock starts at its time.
 * @param {string} [options.token] Omit it to start signed out.
 * @param {{lat: number, lng: number}} [options.position]
 * @param {object} [options.controls] Stand-in controls. Every permission starts as granted.
 * @param {"en" | "si" | "ta"} [options.language]
 * @param {"light" | "dark"} [options.colorScheme]
 * @param {{width: number, height: number}} [options.viewport]
 * @param {boolean} [options.fakeClock] Pass false to keep real timers and animation frames.
 */
export const launchPhone = async ({ position, controls, ...pageOptions }) => {
  const webApp = await serveWebApp();
  const cameraVideoPath = path.join(
    tmpdir(),
    `labpalam-camera-${randomUUID()}.y4m`,
  );
  let browser;

  const close = async () => {
    await browser?.close();
    webApp.close();
    await rm(cameraVideoPath, { force: true });
  };

  try {
    // Chromium lists no camera unless the video exists.
    await writeQrVideo(cameraVideoPath, "0");
    browser = await launchChromium([
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${cameraVideoPath}`,
    ]);
    const { page, errors } = await openAppPage(browser, webApp.url, {
      ...pageOptions,
      controls: { ...GRANTED_PERMISSIONS, position, ...controls },
    });
    return { ...createPhoneDriver(page, cameraVideoPath), errors, close };
  } catch (error) {
    await close();
    throw error;
  }
};

/** Launches a phone that closes with the test, and fails the test on any console or page error. */
export const openPhone = async (testContext, options) => {
  const phone = await launchPhone(options);
  // The signal aborts whenever the test ends, while a hook is skipped if an earlier one throws.
  testContext.signal.addEventListener("abort", phone.close);
  testContext.after(() => {
    // A test that has already failed reports only its own error, so print these as well.
    for (const error of phone.errors) testContext.diagnostic(error);
    assert.deepEqual(phone.errors, [], "The app logged errors");
  });
  return phone;
};

/** Moves the server's clock and each phone's. A page timer that falls due fires once. */
export const advanceClocks = async (server, phones, milliseconds) => {
  await server.clock.advance(milliseconds);
  await Promise.all(
    phones.map(({ page }) => page.clock.fastForward(milliseconds)),
  );
};
