import { type BrowserContext, expect, type Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { API_URL, APP_URL } from "./environment";

export type TextRecognizerName = "fake" | "tesseract";

export const RECOGNITION_TIMEOUT_MS = 90_000;

/** Points the development entry point at this run's API, at every start: the app's first start clears its storage. */
export async function configureDevice(context: BrowserContext, textRecognizer: TextRecognizerName): Promise<void> {
  await context.addInitScript(
    (settings) => {
      if (location.origin !== settings.appUrl) return;
      localStorage.setItem("dev/apiUrl", settings.apiUrl);
      localStorage.setItem("dev/textRecognizer", settings.textRecognizer);
    },
    { appUrl: APP_URL, apiUrl: API_URL, textRecognizer },
  );
}

/** Airplane mode. The app's own files still load, as on a phone, so `page.reload()` is an offline cold start. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(`${APP_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  // A page served by the route above has no loopback address, so it needs this to reach the API once back online.
  await page.context().grantPermissions(["local-network-access"]);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** Answers the photo library that the button named `buttonName` opens with the JPEG `photo`. */
export async function pickPhoto(page: Page, photo: Buffer, buttonName = "Pick from library"): Promise<void> {
  const fileChooserPromise = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooserPromise).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer: photo });
}

/** The next matching request reaches the server, and the phone goes offline before its response arrives. */
export async function dropNextResponse(page: Page, method: string, path: string): Promise<void> {
  let isDropped = false;
  await page.route(API_URL + path, async (route) => {
    if (isDropped || route.request().method() !== method) return route.fallback();
    isDropped = true;
    await route.fetch();
    await goOffline(page);
    await route.abort();
  });
}

/** Presses the button named `buttonName`, and returns the file that it shares or the HTML that it prints. */
export async function captureSharedFile(page: Page, buttonName: string): Promise<Buffer> {
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).click();
  return readFile(await (await downloadPromise).path());
}

/** Every stored row, including the keychain stand-in's. */
export function readStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => Object.fromEntries(Object.entries(localStorage)));
}

/** Kills the app and starts it on Home. Rows are encrypted asynchronously, so it first lets them settle. */
export async function restartApp(page: Page): Promise<void> {
  let previousRows = {};
  await expect(async () => {
    const expectedRows = previousRows;
    previousRows = await readStorage(page);
    expect(previousRows).toEqual(expectedRows);
  }).toPass();
  await page.goto("/");
}

/** Resolves once the server has answered the app's next write of a dossier entry. */
export async function waitForDossierWrite(page: Page): Promise<void> {
  await page.waitForResponse(
    (response) => response.request().method() === "PUT" && response.url().includes("/dossier/"),
  );
}
