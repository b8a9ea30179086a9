import { defineConfig, type Project } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  BUILD_DIRECTORY,
  findChromium,
  REPOSITORY_DIRECTORY,
} from "./support/environment";

const LOCALES = { en: "en-GB", fr: "fr-FR" };
const COLOR_SCHEMES = ["light", "dark"] as const;
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
// The API server drops its database on SIGTERM. Playwright's default is SIGKILL.
const GRACEFUL_SHUTDOWN = { signal: "SIGTERM", timeout: 20_000 } as const;

const DISABLED_CHROMIUM_FEATURES = [
  // The address bar's hidden pages cost as much processor time per test as starting the app.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // This list replaces Playwright's, so it repeats the features that stall tests or use the network.
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
  "AimEnabled",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
];

function listScreenProjects(): Project[] {
  return Object.entries(LOCALES).flatMap(([language, locale]) =>
    COLOR_SCHEMES.flatMap((colorScheme) =>
      [REGULAR_VIEWPORT, SMALL_VIEWPORT].map((viewport) => ({
        name: `screens-${language}-${colorScheme}-${viewport.width}`,
        testDir: "screens",
        use: { locale, colorScheme, viewport },
      })),
    ),
  );
}

export default defineConfig({
  // One directory per port, since a run starts by emptying its own.
  outputDir: `output/results-${APP_PORT}`,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    timezoneId: "Europe/Paris",
    permissions: ["camera"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-gpu",
        // Stops the animations of the browser window. Playwright sets the pages' own preference.
        "--force-prefers-reduced-motion",
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(",")}`,
        "--use-fake-device-for-media-stream",
      ],
    },
  },
  projects: [
    { name: "journeys", testDir: "journeys", use: { locale: LOCALES.en, viewport: REGULAR_VIEWPORT } },
    ...listScreenProjects(),
  ],
  webServer: [
    {
      name: "API",
      command: "poetry -C server run python -m dev.e2e_server",
      cwd: REPOSITORY_DIRECTORY,
      env: { API_HOST: "127.0.0.1", API_PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
    {
      name: "App",
      command: `npx serve --single --no-clipboard --no-compression --no-port-switching --listen tcp://127.0.0.1:${APP_PORT} "${BUILD_DIRECTORY}"`,
      cwd: REPOSITORY_DIRECTORY,
      env: { NO_UPDATE_CHECK: "1" },
      url: APP_URL,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
  ],
});
