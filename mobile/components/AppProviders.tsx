import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { queryClient } from "@/lib/api/queryClient";
import { ServicesContext } from "@/lib/services/ServicesContext";
import type { Services } from "@/lib/services/types";
import { startApp } from "@/lib/startApp";
import { ThemeProvider } from "@/lib/theme/ThemeProvider";

import { CrashScreen } from "./layout/CrashScreen";

void SplashScreen.preventAutoHideAsync();

type Startup = { status: "starting" | "ready" } | { status: "failed"; error: unknown };

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [startup, setStartup] = useState<Startup>({ status: "starting" });

  useEffect(() => {
    if (startup.status !== "starting") return SplashScreen.hide();
    startApp(services).then(
      () => setStartup({ status: "ready" }),
      (error) => setStartup({ status: "failed", error }),
    );
  }, [services, startup.status]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              {startup.status === "ready" && children}
              {startup.status === "failed" && (
                <CrashScreen error={startup.error} retry={() => setStartup({ status: "starting" })} />
              )}
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
