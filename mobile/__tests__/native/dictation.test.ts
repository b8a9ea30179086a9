import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { EventEmitter } from "node:events";
import { Platform } from "react-native";

import { dictation } from "@/lib/services/native/dictation";

jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    addListener: jest.fn(),
    start: jest.fn(),
  },
}));

const emitter = new EventEmitter();

/** The recogniser emits `events` once started, then "end". */
function mockRecognition(...events) {
  recognizer.start.mockImplementation(() => [...events, ["end"]].forEach((event) => emitter.emit(...event)));
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "ios");
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
  recognizer.addListener.mockImplementation((eventName, listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  });
  mockRecognition();
});

it("is unavailable on a phone without on-device recognition", () => {
  recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

  expect(dictation.isAvailable()).toBe(false);
});

it.each([
  [32, false],
  [33, true],
])("on Android API level %i, isAvailable is %s", (apiLevel, expected) => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true);

  expect(dictation.isAvailable()).toBe(expected);
});

it.each([
  ["ios", "the phone's", "en-US"],
  ["android", "the app's", "fr-FR"],
])("requires on-device recognition on %s, in %s language", async (platform, _description, lang) => {
  jest.replaceProperty(Platform, "OS", platform);

  await dictation.listen("fr", jest.fn());

  expect(recognizer.start.mock.lastCall[0]).toMatchObject({ lang, requiresOnDeviceRecognition: true });
});

it("reports the growing transcript, then removes its listeners", async () => {
  mockRecognition(
    ["result", { results: [{ transcript: "Mon" }] }],
    ["result", { results: [{ transcript: "Mon visa" }] }],
  );
  const onTranscript = jest.fn();

  await dictation.listen("fr", onTranscript);

  expect(onTranscript.mock.calls).toEqual([["Mon"], ["Mon visa"]]);
  expect(emitter.eventNames()).toEqual([]);
});

it("does not start without the microphone permission", async () => {
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

  await expect(dictation.listen("en", jest.fn())).rejects.toThrow("Microphone permission is denied");
  expect(recognizer.start).not.toHaveBeenCalled();
});

it("fails, without an online fallback, when the language is not installed", async () => {
  mockRecognition(["error", { error: "language-not-supported" }]);

  await expect(dictation.listen("fr", jest.fn())).rejects.toThrow("language-not-supported");
  expect(recognizer.start).toHaveBeenCalledTimes(1);
});

it.each(["no-speech", "aborted"])("ends without an error on %s", async (error) => {
  mockRecognition(["error", { error }]);

  await expect(dictation.listen("en", jest.fn())).resolves.toBeUndefined();
});
