import NetInfo from "@react-native-community/netinfo";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";

import { AppProviders } from "@/components/AppProviders";
import { useReminderPermissionStore } from "@/lib/deadlines/reminderPermission";
import { restoreSession, startSession } from "@/lib/session/lifecycle";
import { openEncryptedStorage } from "@/lib/storage/encryptedStorage";
import { useConfirmationStore } from "@/lib/store/confirmationStore";
import { usePreferencesStore } from "@/lib/store/preferencesStore";
import { useTermSheetStore } from "@/lib/store/termSheetStore";
import { useToastStore } from "@/lib/store/toastStore";

import { mockAccount } from "./api";
import { FakeWebSocket } from "./FakeWebSocket";
import { advanceTime } from "./interactions";
import { cameraPermission } from "./mocks/expoCamera";
import { SESSION } from "./records";
import { createFakeServices } from "./services";

const ROUTES_DIRECTORY = path.join(__dirname, "../../app");
const GLOBAL_STORES = [
  useConfirmationStore,
  usePreferencesStore,
  useReminderPermissionStore,
  useTermSheetStore,
  useToastStore,
];

globalThis.WebSocket = FakeWebSocket;

async function launchApp(url, services, isOnline) {
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listener({ isConnected: isOnline, isInternetReachable: isOnline });
    return () => {};
  });
  const { getPathname, unmount } = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();

  /** Kills the app and launches it again, on the same storage and keychain. */
  async function relaunchApp(nextUrl, options = { isOnline: true }) {
    unmount();
    await launchApp(nextUrl, services, options.isOnline);
  }

  return { services, getPathname, relaunchApp };
}

/** Launches a fresh install on `url`. The options that are not named here are the records of `mockAccount`. */
export async function renderApp(
  url,
  { services = createFakeServices(), isSignedIn = true, isOnline = true, isCameraAllowed = true, ...records } = {},
) {
  mockAccount(records);
  cameraPermission.granted = isCameraAllowed;
  // An empty keychain makes the app discard the previous test's rows and session.
  await openEncryptedStorage(services.keychain);
  await restoreSession(services);
  GLOBAL_STORES.forEach((store) => store.setState(store.getInitialState(), true));
  if (isSignedIn) await startSession(services, SESSION);
  return launchApp(url, services, isOnline);
}
