import "@/lib/i18n";

import { configureHttpClient } from "@/lib/api/interceptors";
import { restoreSession, startSession } from "@/lib/session/lifecycle";
import { openEncryptedStorage } from "@/lib/storage/encryptedStorage";

import { SESSION } from "./records";
import { createFakeServices } from "./services";

/** Drops what is in memory and loads it from storage, as a launch does. */
export async function reloadFromStorage(services) {
  await openEncryptedStorage(services.keychain);
  await restoreSession(services);
}

/** Signs in on a fresh install without rendering a screen, and returns its services. */
export async function startTestSession() {
  const services = createFakeServices();
  configureHttpClient(services.apiUrl, jest.fn());
  await reloadFromStorage(services);
  await startSession(services, SESSION);
  return services;
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

// A write that is still queued must not land in the next test's storage.
afterEach(flushPromises);
