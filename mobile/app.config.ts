import type { ExpoConfig } from "expo/config";

import englishPermissions from "./assets/permissions/en.json";
import type { BuildSettings } from "./lib/services/native";

const APPLICATION_ID = "app.pasapas.mobile";
const NAVY = "#0F2A42";

function getRequiredSetting(name: string): string {
  const value = Reflect.get(process.env, name);
  if (!value) throw new Error(`Environment variable ${name} is required; see docs/phone-builds.md`);
  return value;
}

const buildSettings: BuildSettings = {
  apiUrl: getRequiredSetting("API_URL").replace(/\/$/, ""),
  googleIosClientId: getRequiredSetting("GOOGLE_IOS_CLIENT_ID"),
  googleAndroidClientId: getRequiredSetting("GOOGLE_ANDROID_CLIENT_ID"),
};

const config: ExpoConfig = {
  name: "Pas à Pas",
  slug: "pasapas",
  version: "0.1.0",
  platforms: ["ios", "android"],
  // Google redirects to the application id, which prebuild does not register as a scheme on Android.
  scheme: ["pasapas", APPLICATION_ID],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./assets/permissions/en.json", fr: "./assets/permissions/fr.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: "./GoogleService-Info.plist",
    infoPlist: { ...englishPermissions.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: "./google-services.json",
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: NAVY },
    allowBackup: false,
    // Added by expo-screen-capture and by the project template. The app uses neither.
    blockedPermissions: ["android.permission.READ_MEDIA_IMAGES", "android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-localization",
    "expo-web-browser",
    "expo-image-picker",
    "expo-speech-recognition",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-camera", { barcodeScannerEnabled: false }],
    ["expo-notifications", { icon: "./assets/mark.png", color: NAVY }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 96, backgroundColor: NAVY }],
    ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
    "@react-native-firebase/app",
    "@react-native-firebase/crashlytics",
  ],
  extra: buildSettings,
};

export default config;
