import { setStringAsync } from "expo-clipboard";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { t } from "i18next";
import { Linking } from "react-native";

import { reportError } from "./errorReporting";
import { showToast } from "./store/toastStore";

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(reportError);
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast(t("common.copied"));
}

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t("errors.linkFailed")));
}
