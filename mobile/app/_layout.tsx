import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { Toast } from "@/components/ui/Toast";
import { useSessionStore } from "@/lib/store/sessionStore";
import { useStackOptions } from "@/lib/theme/useStackOptions";

export { CrashScreen as ErrorBoundary } from "@/components/layout/CrashScreen";

export default function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return (
    <>
      <StatusBar style="light" />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/welcome" />
        </Stack.Protected>
      </Stack>
      <ConfirmationSheet />
      <Toast />
    </>
  );
}
