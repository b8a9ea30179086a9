import { router } from "expo-router";

/** A screen opened from a link or a reminder has no history, and goes to Home instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
