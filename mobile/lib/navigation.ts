import { router } from "expo-router";

/** A screen opened from a link or a reminder has no history, and goes to Home instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes whatever is pushed over the tabs. */
export function openTab(path: "/" | "/deadlines"): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
