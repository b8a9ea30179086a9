import type { Page } from "@playwright/test";

import { pickPhoto, RECOGNITION_TIMEOUT_MS, restartApp } from "../support/device";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { getButton, getText, getTextbox } from "../support/locators";
import { drawBlankPage, drawTaxForm } from "../support/photos";
import { signIn } from "../support/session";
import { openCase, saveForm } from "../support/userActions";

const HAVE_ENOUGH_DATA = 4;

async function openFormLens(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await getButton(page, "Form Lens").click();
}

test.describe("with the camera denied", () => {
  test.use({ permissions: [] });

  test("Form Lens offers the settings, and the library still works (check 6)", async ({
    page,
    browser,
    email,
    standIns,
  }) => {
    await openFormLens(page, email);

    await expect(getText(page, "Pas à Pas is not allowed to use the camera.")).toBeVisible();
    await getButton(page, "Open settings").click();
    await pickPhoto(page, await drawBlankPage(browser));

    await expect(getText(page, "Box 1 of")).toBeVisible();
    expect(standIns.listArguments("openSystemSettings")).toHaveLength(1);
  });
});

test.describe("with real text recognition", () => {
  test.use({ textRecognizer: "tesseract" });

  test("a clear form gets numbered overlays, and box 1 an explanation and a value (check 7)", async ({
    page,
    browser,
    email,
    api,
  }) => {
    test.slow();
    await openFormLens(page, email);

    await pickPhoto(page, await drawTaxForm(browser));

    await expect(getText(page, "Box 1 of")).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
    await expect(getButton(page, "Box 1: Vous déposez une déclaration pour la première fois")).toBeVisible();
    await expect(getButton(page, "Box 2: N° fiscal")).toBeVisible();
    await expect(getText(page, "if you have never filed a tax return in France")).toBeVisible();
    await expect(getButton(page, "Tick this")).toBeVisible();
    expect(await api.listScans()).toMatchObject([{ formCode: "2042", formPage: 1 }]);
  });

  test("an unreadable photo is not sent", async ({ page, browser, email, api }) => {
    await openFormLens(page, email);

    await pickPhoto(page, await drawBlankPage(browser));

    await expect(getText(page, "Couldn’t read – move closer, better light")).toBeVisible({
      timeout: RECOGNITION_TIMEOUT_MS,
    });
    expect(await api.listScans()).toEqual([]);
  });
});

test("the shutter takes a photo that is stored with the scan", async ({ page, email, api }) => {
  await openFormLens(page, email);
  // In a browser, expo-camera reports that it is ready before its first frame.
  await expect(page.locator("video")).toHaveJSProperty("readyState", HAVE_ENOUGH_DATA);

  await getButton(page, "Take a photo").click();

  await expect(getText(page, "Box 1 of")).toBeVisible();
  await expect.poll(() => api.listScans()).toMatchObject([{ kind: "form", attachmentIds: [expect.any(String)] }]);
});

test.describe("on an unknown form", () => {
  test.beforeEach(async ({ page, browser, email, api }) => {
    await api.saveEntry("identity.birth_surname", "Okafor");
    await openFormLens(page, email);
    await pickPhoto(page, await drawBlankPage(browser));
  });

  test("the screen says so, and common labels get their dossier value", async ({ page }) => {
    await expect(getText(page, "This is not a form we know.")).toBeVisible();
    await expect(getButton(page, "Okafor from your dossier")).toBeVisible();
  });

  test("the scan reopens from its case with its progress", async ({ page, api }) => {
    await getButton(page, "Written, next box").click();
    await getButton(page, "Enter your answer").click();
    await getTextbox(page, /^Prénom/).fill("Maya");
    await saveForm(page);
    await getButton(page, "Written, next box").click();

    await restartApp(page);
    await openCase(page, "Scanned form");
    await getButton(page, /^Scanned form Scanned/).click();

    await expect(getText(page, "Box 3 of")).toBeVisible();
    await expect
      .poll(async () => (await api.listScans())[0]?.boxes.filter(({ done }) => done))
      .toMatchObject([{ n: 1 }, { n: 2, value: "Maya" }]);
  });
});

test("progress shows while the boxes are being found", async ({ page, browser, email }) => {
  await openFormLens(page, email);
  await page.route(`${API_URL}/scans`, () => undefined);

  await pickPhoto(page, await drawBlankPage(browser));

  await expect(getText(page, "Finding the boxes…")).toBeVisible();
  await expect(getText(page, "Step 2 of 2")).toBeVisible();
});
