import * as Speech from "expo-speech";

import { LOCALE_TAGS } from "@/lib/i18n/languages";

import type { SpeechSynthesizer } from "../types";

export const speechSynthesizer: SpeechSynthesizer = {
  speak: (text, language, onEnd) =>
    Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
      language: LOCALE_TAGS[language],
      // With the app's own audio session, an iPhone in silent mode stays mute.
      useApplicationAudioSession: false,
      onDone: onEnd,
      onStopped: onEnd,
      onError: onEnd,
    }),
  stop: () => void Speech.stop(),
};
