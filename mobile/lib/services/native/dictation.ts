import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";

import { LOCALE_TAGS } from "@/lib/i18n/languages";

import type { Dictation } from "../types";

const IGNORED_ERROR_CODES = ["no-speech", "aborted"];

// Below this level, the library uses Android's default recogniser, which may go online.
const MIN_ANDROID_API_LEVEL = 33;

export const dictation: Dictation = {
  isAvailable: () =>
    recognizer.supportsOnDeviceRecognition() &&
    (Platform.OS !== "android" || Platform.Version >= MIN_ANDROID_API_LEVEL),
  async listen(language, onTranscript) {
    const { granted } = await recognizer.requestMicrophonePermissionsAsync();
    if (!granted) throw new Error("Microphone permission is denied");
    await new Promise<void>((resolve, reject) => {
      const subscriptions = [
        recognizer.addListener("result", ({ results }) => onTranscript(results[0]?.transcript ?? "")),
        recognizer.addListener("error", ({ error }) => {
          if (!IGNORED_ERROR_CODES.includes(error)) reject(new Error(`Speech recognition failed with code ${error}`));
        }),
        recognizer.addListener("end", () => {
          subscriptions.forEach((subscription) => subscription.remove());
          resolve();
        }),
      ];
      recognizer.start({
        // iOS reports on-device support for the phone's locale only, and goes online for a locale without it.
        lang: Platform.OS === "ios" ? getLocales()[0].languageTag : LOCALE_TAGS[language],
        interimResults: true,
        requiresOnDeviceRecognition: true,
        addsPunctuation: true,
      });
    });
  },
  stop: () => recognizer.abort(),
};
