import { ExpoRoot } from "expo-router";
import type { PropsWithChildren } from "react";

import type { Services } from "@/lib/services/types";

import { AppProviders } from "./AppProviders";

/** `children` is for a service that brings its own interface. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context("../app")} />
      {children}
    </AppProviders>
  );
}
