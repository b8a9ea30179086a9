import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenCapture } from "../types";

export const screenCapture: ScreenCapture = {
  async prevent(key) {
    await preventScreenCaptureAsync(key);
    // Android's secure flag also covers the app switcher; iOS needs its own call.
    if (Platform.OS === "ios") await enableAppSwitcherProtectionAsync();
  },
  allow: allowScreenCaptureAsync,
};
