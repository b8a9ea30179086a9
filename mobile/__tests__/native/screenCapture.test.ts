import { enableAppSwitcherProtectionAsync } from "expo-screen-capture";

import { screenCapture } from "@/lib/services/native/screenCapture";

const mockBlockingKeys = new Set();

jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: async (key) => mockBlockingKeys.add(key),
  allowScreenCaptureAsync: async (key) => mockBlockingKeys.delete(key),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => mockBlockingKeys.clear());

it("blocks screenshots and the iOS app switcher's preview", async () => {
  await screenCapture.prevent("key-1");

  expect([...mockBlockingKeys]).toEqual(["key-1"]);
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalled();
});

it("allows capture again when allow follows prevent at once", async () => {
  await Promise.all([screenCapture.prevent("key-1"), screenCapture.allow("key-1")]);

  expect([...mockBlockingKeys]).toEqual([]);
});
