import { files } from "@/lib/services/native/files";
import { keychain } from "@/lib/services/native/keychain";
import { printer } from "@/lib/services/native/printer";
import { screenCapture } from "@/lib/services/native/screenCapture";
import { speechSynthesizer } from "@/lib/services/native/speechSynthesizer";
import type { Services } from "@/lib/services/types";
import { recognize } from "@/modules/text-recognition";
import { requireOptionalNativeModule } from "expo";
import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

import { browserFiles, browserKeychain, browserPrinter } from "./standIns/browserServices";
import { FakePager } from "./standIns/FakePager";
import { fakeTextRecognizer } from "./standIns/fakeTextRecognizer";
import { loggingServices } from "./standIns/loggingServices";
import { tesseractTextRecognizer } from "./standIns/tesseractTextRecognizer";
import { fakeGoogleSignIn } from "./TestLoginPicker";

const API_PORT = 8000;

const sharedStandIns = { ...loggingServices, googleSignIn: fakeGoogleSignIn, Pager: FakePager };

function createBrowserServices(): Services {
  return {
    ...sharedStandIns,
    // End-to-end tests set these two items to use their own server and the instant recogniser.
    apiUrl: localStorage.getItem("dev/apiUrl") ?? `http://127.0.0.1:${API_PORT}`,
    textRecognizer:
      localStorage.getItem("dev/textRecognizer") === "fake" ? fakeTextRecognizer : tesseractTextRecognizer,
    keychain: browserKeychain,
    files: browserFiles,
    printer: browserPrinter,
  };
}

function createPhoneServices(): Services {
  return {
    ...sharedStandIns,
    apiUrl: `http://${Constants.expoConfig?.hostUri?.split(":")[0]}:${API_PORT}`,
    // Expo Go lacks the app's native module, which a development build links.
    textRecognizer: requireOptionalNativeModule("TextRecognition") ? { recognize } : fakeTextRecognizer,
    keychain,
    files,
    printer,
    screenCapture,
    speechSynthesizer,
    openSystemSettings: () => Linking.openSettings(),
  };
}

export const devServices = Platform.OS === "web" ? createBrowserServices() : createPhoneServices();
