import { buildBlock } from "./scans";

function createFakeKeychain() {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItem: jest.fn(async (key) => void items.delete(key)),
  };
}

function createFakeScreenCapture() {
  const blockingKeys = new Set<string>();
  return {
    prevent: jest.fn(async (key) => void blockingKeys.add(key)),
    allow: jest.fn(async (key) => void blockingKeys.delete(key)),
    isBlocked: () => blockingKeys.size > 0,
  };
}

export function createFakeServices() {
  return {
    apiUrl: "https://api.pasapas.test",
    keychain: createFakeKeychain(),
    googleSignIn: { requestIdToken: jest.fn().mockResolvedValue("google-id-token") },
    crashReporter: { recordError: jest.fn() },
    textRecognizer: { recognize: jest.fn().mockResolvedValue([buildBlock("Déclaration des revenus 2025")]) },
    files: {
      createUploadPart: jest.fn(async (uri) => uri),
      deleteFile: jest.fn(),
      deleteTemporaryFiles: jest.fn(),
      shareDownload: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    printer: { sharePdf: jest.fn().mockResolvedValue(undefined) },
    screenCapture: createFakeScreenCapture(),
    reminderScheduler: {
      getPermission: jest.fn().mockResolvedValue("granted"),
      requestPermission: jest.fn().mockResolvedValue(undefined),
      replaceReminders: jest.fn().mockResolvedValue(undefined),
      addOpenListener: jest.fn().mockReturnValue(() => {}),
    },
    speechSynthesizer: { speak: jest.fn(), stop: jest.fn() },
    dictation: { isAvailable: jest.fn(() => true), listen: jest.fn().mockResolvedValue(undefined), stop: jest.fn() },
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    // Loaded on first use, so that a test without screens does not load Reanimated.
    get Pager() {
      return jest.requireActual("@/lib/services/native/Pager").Pager;
    },
  };
}
