import { Stack } from "expo-router";

import { AccountDataProvider } from "@/components/AccountDataProvider";
import { TermSheet } from "@/components/terms/TermSheet";
import { useCasePrefetch } from "@/lib/cases/useCasePrefetch";
import { useReminderSync } from "@/lib/deadlines/useReminderSync";
import { useScanUploadRetry } from "@/lib/scans/useScanUploadRetry";
import { useAccountLanguage } from "@/lib/sync/useAccountLanguage";
import { useLiveUpdates } from "@/lib/sync/useLiveUpdates";
import { useOutboxSync } from "@/lib/sync/useOutboxSync";
import { useStackOptions } from "@/lib/theme/useStackOptions";

export const unstable_settings = { anchor: "(tabs)" };

/** A component of its own, so that its frequent updates do not re-render the navigator. */
function BackgroundSync() {
  useOutboxSync();
  useScanUploadRetry();
  useLiveUpdates();
  useAccountLanguage();
  useCasePrefetch();
  useReminderSync();
  return null;
}

export default function SignedInLayout() {
  return (
    <AccountDataProvider>
      <Stack screenOptions={useStackOptions()} />
      <TermSheet />
      <BackgroundSync />
    </AccountDataProvider>
  );
}
