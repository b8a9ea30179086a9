import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { ApiClient } from "./apiClient";
import { readStorage } from "./device";

/** The prefix `sample` gives the account sample data. */
export function createEmail(prefix = "user"): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Goes from Welcome to Home through the test login, in either language. */
export async function submitTestLogin(page: Page, email: string): Promise<void> {
  await page.getByRole("button", { name: "Google" }).click();
  await page.getByRole("textbox", { name: "Other email address" }).fill(email);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page.getByRole("tablist")).toBeVisible();
}

/** Starts the app and signs in. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto("/");
  await submitTestLogin(page, email);
}

/** Ends the app's session on the server, without telling the app. */
export async function revokeSession(page: Page): Promise<void> {
  const sessionToken = (await readStorage(page))["dev/keychain/session-token"];
  if (!sessionToken) throw new Error("The keychain stand-in has no session-token item");
  await new ApiClient(page.request, sessionToken).send("DELETE", "/auth/session");
}
