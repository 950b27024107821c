import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties, withInfoPlist } from "expo/config-plugins";

const { SERVER_URL, APP_IDENTIFIER = "app.hrtimesheetexpense", EAS_PROJECT_ID, GOOGLE_SERVICES_JSON } = process.env;
const ACCENT = "#1F44A3";
const CAMERA_PURPOSE = "The camera takes photos of your receipts, and reads badges at a kiosk.";

/** The template and the modules add these. Writing to storage is not among them: up to Android 9 the camera needs it. */
const UNUSED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // For long background work. The task that sends the queue is short.
  "android.permission.FOREGROUND_SERVICE",
  // For secrets that only a fingerprint or a face unlocks. The session token is not stored that way.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // For asking Google Play which advertisement led to the installation.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // For a number on the app's icon, on each maker's home screen.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
  name: "HR Timesheet Expense",
  slug: "hr-timesheet-expense",
  version: "1.0.0",
  scheme: "hrtimesheet",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { it: "./locales/it.json" },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP only on the local network, which is where a development server is.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "The app connects to your company's server on this network.",
    },
  },
  android: {
    package: APP_IDENTIFIER,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: ACCENT,
    },
    // A backup restored on another phone would bring a queue and a cache without their session.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    ["expo-camera", { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: "Choose photos of receipts to attach to your expenses.",
        microphonePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 112,
        backgroundColor: "#F3F4F7",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#0D0F13" },
      },
    ],
    // On a phone set to Arabic or Hebrew the app speaks English, which must not be mirrored.
    ["expo-localization", { supportedLocales: ["en", "it"], supportsRTL: false }],
    "@react-native-community/datetimepicker",
    "expo-background-task",
    "expo-sqlite",
  ],
  extra: { serverUrl: SERVER_URL, builtAt: new Date().toISOString(), eas: { projectId: EAS_PROJECT_ID } },
};

// It only takes effect because package.json has expo-camera built from source. The prebuilt library has the scanner.
const withoutDocumentScanner = withGradleProperties(config, (gradle) => {
  gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradle.modResults,
    "expo.camera.document-scanner-enabled",
    "false",
  );
  return gradle;
});

// The task manager also asks for the mode "fetch", which the background task does not use.
export default withInfoPlist(withoutDocumentScanner, (plist) => {
  plist.modResults.UIBackgroundModes = ["processing"];
  return plist;
});
