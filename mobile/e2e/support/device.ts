import type { BrowserContext, Page } from "@playwright/test";

import { API_URL, APP_URL } from "./environment";

export type TextRecognizerName = "fake" | "tesseract";

/** Points the development entry point at this run's API. */
export async function configureDevice(context: BrowserContext, textRecognizer: TextRecognizerName): Promise<void> {
  const localStorage = [
    { name: "dev/apiUrl", value: API_URL },
    { name: "dev/textRecognizer", value: textRecognizer },
  ];
  await context.setStorageState({ cookies: [], origins: [{ origin: APP_URL, localStorage }] });
}

/** Airplane mode. The app's own files still load, as on a phone, so `page.reload()` is an offline cold start. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(`${APP_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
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
