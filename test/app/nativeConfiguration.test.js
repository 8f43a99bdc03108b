import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { promisify } from "node:util";
import { EXPO_ENVIRONMENT } from "../../dev/runExpo.js";

/** Runs every config plugin, as a native build does, and returns the files that they would write. */
const introspectConfiguration = async (settings) => {
  const { stdout } = await promisify(execFile)(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      env: {
        PATH: process.env.PATH,
        ...EXPO_ENVIRONMENT,
        EXPO_NO_DOTENV: "1",
        ...settings,
      },
    },
  );
  const { extra, _internal } = JSON.parse(stdout);
  const { android, ios } = _internal.modResults;
  return {
    extra,
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
  };
};

const { extra, manifest, infoPlist } = await introspectConfiguration({
  API_URL: "https://labpalam.example.lk/",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
  GOOGLE_MAPS_IOS_KEY: "ios-key",
  SENTRY_DSN: "https://key@sentry.invalid/1",
});

test("Android requests only the permissions that the app uses", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) =>
      attributes["android:name"].replace("android.permission.", ""),
    );
  assert.deepEqual(permissions.sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ]);
});

test("Android keeps the app's data out of cloud backups", () => {
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");
});

test("iOS declares only the camera and location while in use", () => {
  const purposeKeys = Object.keys(infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  assert.deepEqual(purposeKeys.sort(), [
    "NSCameraUsageDescription",
    // expo-dev-client adds this one, and strips it from release builds.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ]);
});

test("iOS purpose strings say what the permission is for", () => {
  assert.match(infoPlist.NSCameraUsageDescription, /scan the QR code/);
  assert.match(infoPlist.NSLocationWhenInUseUsageDescription, /on duty/);
});

test("iOS runs in the background for location, with no audio or remote push mode", () => {
  // expo-task-manager's plugin always adds "fetch".
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ["fetch", "location"]);
});

test("each Maps key reaches its platform", () => {
  const androidKey = manifest.application[0]["meta-data"].find(
    ({ $: attributes }) =>
      attributes["android:name"] === "com.google.android.geo.API_KEY",
  );
  assert.equal(androidKey.$["android:value"], "android-key");
  assert.equal(infoPlist.GMSApiKey, "ios-key");
  assert.deepEqual(extra.hasMapsKey, { android: true, ios: true });
});

test("API_URL reaches the app with no trailing slash", () => {
  assert.equal(extra.apiUrl, "https://labpalam.example.lk");
});

test("with no settings, maps and crash reports are off", async () => {
  const defaults = await introspectConfiguration({});
  assert.deepEqual(defaults.extra.hasMapsKey, { android: false, ios: false });
  assert.equal(defaults.extra.sentryDsn, "");
});

test("an API_URL that is not an origin stops the build", async () => {
  await assert.rejects(
    introspectConfiguration({ API_URL: "labpalam.example.lk/api" }),
    /API_URL must be an origin/,
  );
});
