// Lets this file import TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { checkedApiUrl } from "./src/config/apiUrl";
import { COLORS } from "./src/theme/tokens";

const APP_ID = process.env.APP_ID ?? "app.sorosoro";
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

// Stops the build, where the app's own check could only stop its first launch.
if (process.env.NODE_ENV === "production") checkedApiUrl(process.env.EXPO_PUBLIC_API_URL, true);

/** What the system itself shows, in the phone's language: the app's name and its one prompt. */
const SYSTEM_WORDS = {
  en: {
    name: "Sorosoro",
    location: "Your location is used to find the bus stops you can walk to. It is never kept.",
  },
  ja: {
    name: "そろそろ",
    location: "歩いて行けるバス停を探すために現在地を使います。位置情報は保存しません。",
  },
  vi: {
    name: "Sorosoro",
    location:
      "Vị trí của bạn được dùng để tìm các trạm xe buýt có thể đi bộ tới và không được lưu lại.",
  },
};

/** Libraries and Expo's template declare these for features that the app doesn't use. */
const UNUSED_PERMISSIONS = [
  "ACCESS_NOTIFICATION_POLICY",
  "ACCESS_WIFI_STATE",
  "FOREGROUND_SERVICE",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "WAKE_LOCK",
  "WRITE_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
  name: SYSTEM_WORDS.en.name,
  slug: "sorosoro",
  scheme: "sorosoro",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    Object.entries(SYSTEM_WORDS).map(([language, { name, location }]) => [
      language,
      {
        ios: { CFBundleDisplayName: name, NSLocationWhenInUseUsageDescription: location },
        android: { app_name: name },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSSupportsLiveActivities: true },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APP_ID,
    // A backup would copy history and saved places off the device.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      backgroundColor: COLORS.light.primary,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "react-native-edge-to-edge",
    // Makes a widget extension of targets/trip-widget.
    "@bacons/apple-targets",
    // Before Android 8, a notification can't remove itself.
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 144,
        backgroundColor: COLORS.light.ground,
        dark: { image: "./assets/splash-dark.png", backgroundColor: COLORS.dark.ground },
      },
    ],
    [
      "react-native-notify-kit",
      {
        android: {
          icons: [
            { name: "notification_icon", path: "./assets/notification-icon.png", type: "small" },
          ],
        },
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(SYSTEM_WORDS) }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: SYSTEM_WORDS.en.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
  ],
  extra: { hasMapsKey: Boolean(mapsKey) },
};

export default config;
