import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

import { recognize } from "@/modules/text-recognition";

import type { Services } from "../types";
import { crashReporter } from "./crashReporter";
import { dictation } from "./dictation";
import { files } from "./files";
import { createGoogleSignIn } from "./googleSignIn";
import { keychain } from "./keychain";
import { Pager } from "./Pager";
import { printer } from "./printer";
import { reminderScheduler } from "./reminderScheduler";
import { screenCapture } from "./screenCapture";
import { speechSynthesizer } from "./speechSynthesizer";

export type BuildSettings = { apiUrl: string; googleIosClientId: string; googleAndroidClientId: string };

// app.config.ts refuses to build with one of these missing.
const settings = Constants.expoConfig?.extra as BuildSettings;

export const nativeServices: Services = {
  apiUrl: settings.apiUrl,
  keychain,
  googleSignIn: createGoogleSignIn(Platform.OS === "ios" ? settings.googleIosClientId : settings.googleAndroidClientId),
  crashReporter,
  textRecognizer: { recognize },
  files,
  printer,
  screenCapture,
  reminderScheduler,
  speechSynthesizer,
  dictation,
  openSystemSettings: () => Linking.openSettings(),
  Pager,
};
