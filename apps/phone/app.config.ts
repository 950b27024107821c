import type { ExpoConfig } from "expo/config";

const IDENTIFIER = "app.hrtimesheetexpense";

const config: ExpoConfig = {
  name: "HR Timesheet Expense",
  slug: "hr-timesheet-expense",
  version: "1.0.0",
  scheme: "hrtimesheet",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  locales: { it: "./locales/it.json" },
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  // A backup restored on another phone would bring a queue and a cache without their session.
  android: { package: IDENTIFIER, allowBackup: false },
  plugins: [
    [
      "expo-image-picker",
      {
        cameraPermission: "The camera takes photos of your receipts.",
        photosPermission: "Choose photos of receipts to attach to your expenses.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-localize", { locales: ["en", "it"] }],
    "@react-native-community/datetimepicker",
    "expo-sqlite",
    "react-native-compressor",
  ],
  extra: { serverUrl: process.env.SERVER_URL, builtAt: new Date().toISOString() },
};

export default config;
