import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";

import { LOCALE_TAGS } from "@/lib/i18n/languages";

import type { Dictation } from "../types";

const IGNORED_ERROR_CODES = ["no-speech", "aborted"];

export const dictation: Dictation = {
  isAvailable: () => recognizer.supportsOnDeviceRecognition(),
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
        lang: LOCALE_TAGS[language],
        interimResults: true,
        requiresOnDeviceRecognition: true,
        addsPunctuation: true,
      });
    });
  },
  stop: () => recognizer.abort(),
};
