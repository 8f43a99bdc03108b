import { env } from "node:process";

const BRAND_COLOR = "#0071ce";
const DARK_BRAND_COLOR = "#12304d";
const APPLICATION_ID = "lk.labpalam.app";
const NOTIFICATION_ICON = "./src/assets/notificationIcon.png";

const CAMERA_PURPOSE =
  "LabPalam uses the camera to scan the QR code on a sample bag and the barcodes on its tubes.";
const LOCATION_PURPOSE =
  "LabPalam uses your location to place your center on the map or, while you are on duty as a rider, to offer you nearby pickups and show centers where their samples are.";

// Each setting is described in docs/phones.md.
const {
  API_URL = "http://localhost:3000",
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  SENTRY_DSN = "",
  SENTRY_ORG,
  SENTRY_PROJECT,
} = env;

if (!/^https?:\/\/[^/\s]+\/?$/.test(API_URL)) {
  throw new Error(
    `API_URL must be an origin such as https://labpalam.example.lk, not "${API_URL}"`,
  );
}

// This plugin adds a source map upload to the build, which fails with no Sentry account.
const sentryPlugins = SENTRY_DSN
  ? [
      [
        "@sentry/react-native/expo",
        { organization: SENTRY_ORG, project: SENTRY_PROJECT },
      ],
    ]
  : [];

export default {
  name: "LabPalam",
  slug: "labpalam",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./src/assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Queued scans and cached jobs must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptiveIcon.png",
      monochromeImage: "./src/assets/adaptiveIcon.png",
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager delivers fixes through persisted jobs, which need RECEIVE_BOOT_COMPLETED.
    permissions: [
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "@react-native-vector-icons/ionicons",
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "si", "ta"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ["expo-notifications", { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/logo.png",
        imageWidth: 140,
        backgroundColor: BRAND_COLOR,
        dark: {
          image: "./src/assets/logo.png",
          backgroundColor: DARK_BRAND_COLOR,
        },
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    ...sentryPlugins,
  ],
  extra: {
    apiUrl: new URL(API_URL).origin,
    hasMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_KEY),
    },
    sentryDsn: SENTRY_DSN,
  },
};
