import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = process.env.APP_ID ?? "app.sorosoro";
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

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

const config: ExpoConfig = {
  name: SYSTEM_WORDS.en.name,
  slug: "sorosoro",
  scheme: "sorosoro",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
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
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would copy history and saved places off the device.
    allowBackup: false,
  },
  plugins: [
    "expo-router",
    "react-native-edge-to-edge",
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
