import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { t } from "i18next";
import { AppState } from "react-native";

import "./i18n";
import type { FailureCode } from "./api/errors";
import { configureHttpClient } from "./api/interceptors";
import { reportError, setCrashReporter } from "./errorReporting";
import type { Services } from "./services/types";
import { restoreSession, suspendSession, wipeSession } from "./session/lifecycle";
import { openEncryptedStorage } from "./storage/encryptedStorage";
import { usePreferencesStore } from "./store/preferencesStore";
import { useSessionStore } from "./store/sessionStore";
import { showToast } from "./store/toastStore";
import { fontAssets } from "./theme/typography";

function trackConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false && state.isInternetReachable !== false)),
  );
}

function trackForeground(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (status) => setFocused(status === "active"));
    return () => subscription.remove();
  });
}

function handleUnauthorized(services: Services, code: FailureCode): void {
  if (!useSessionStore.getState().session) return;
  const isAccountDeleted = code === "account_deleted";
  showToast(t(isAccountDeleted ? "errors.codes.account_deleted" : "errors.codes.session_expired"));
  (isAccountDeleted ? wipeSession(services) : suspendSession(services)).catch(reportError);
}

/** Everything that precedes the first screen. It needs no network. */
export async function startApp(services: Services): Promise<void> {
  setCrashReporter(services.crashReporter);
  configureHttpClient(services.apiUrl, (code) => handleUnauthorized(services, code));
  trackConnectivity(services.apiUrl);
  trackForeground();
  services.files.deleteTemporaryFiles();
  await openEncryptedStorage(services.keychain);
  await Promise.all([loadAsync(fontAssets), usePreferencesStore.persist.rehydrate(), restoreSession(services)]);
}
