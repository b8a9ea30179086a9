import type { Page } from "@playwright/test";

import { goOffline, pickPhoto, readStorage, restartApp, waitForDossierWrite } from "../support/device";
import { expect, test } from "../support/fixtures";
import { addExifRotation, inspectPhoto } from "../support/jpeg";
import { getButton, getText, getTextbox } from "../support/locators";
import { drawPhoto } from "../support/photos";
import { signIn } from "../support/session";
import { editEntry, openTab, saveForm, sendMessage } from "../support/userActions";

const IBAN = "FR76 3000 6000 0112 3456 7890 189";
const IBAN_PATTERN = /3000\s*6000\s*0112/;

/** Asks a question from the Dossier tab, and returns the body of the app's request. */
async function askQuestion(page: Page, text: string): Promise<string | null> {
  await openTab(page, "Home");
  const requestPromise = page.waitForRequest(
    (request) => request.method() === "POST" && request.url().endsWith("/messages"),
  );
  await sendMessage(page, text);
  await expect(getText(page, "This does not replace official advice")).toBeVisible();
  return (await requestPromise).postData();
}

async function markEntrySensitive(page: Page, label: string): Promise<void> {
  await openTab(page, "Dossier");
  await getButton(page, label).click();
  await page.getByRole("checkbox", { name: "Sensitive", checked: false }).click();
  await saveForm(page);
}

test("an IBAN marked sensitive is in no request to the API or the model (check 10)", async ({
  page,
  email,
  api,
  model,
}) => {
  await api.saveEntry("bank.iban", IBAN, { sensitive: false });
  await api.saveEntry("address.city", "Quimper");
  await signIn(page, email);

  await markEntrySensitive(page, "IBAN");
  const apiRequestBody = await askQuestion(page, `Which account will get my tax refund? ${model.marker}`);

  const [modelRequestBody] = await model.listRequestBodies();
  expect(apiRequestBody).not.toMatch(IBAN_PATTERN);
  expect(modelRequestBody).not.toMatch(IBAN_PATTERN);
  expect(modelRequestBody).toContain("Quimper");
});

test("a value marked sensitive is withheld from the model even when typed in a message", async ({
  page,
  email,
  api,
  model,
}) => {
  await api.saveEntry("employment.employer_name", "Boulangerie Kerbrat");
  await signIn(page, email);

  await markEntrySensitive(page, "Employer");
  await askQuestion(page, `I work at BOULANGERIE KERBRAT. Must I declare income? ${model.marker}`);

  expect(await model.listRequestBodies()).toEqual([expect.not.stringMatching(/kerbrat/i)]);
});

test("the cache, the outbox and drafts are stored without plaintext", async ({ page, email, api }) => {
  await api.saveEntries({ "bank.iban": IBAN, "address.city": "Quimper" });
  await signIn(page, email);
  await getTextbox(page, "Your message").fill("My landlord kept the deposit");
  await openTab(page, "Dossier");
  await goOffline(page);
  await editEntry(page, "Town", "Villeurbanne");

  await restartApp(page);
  await openTab(page, "Dossier");

  await expect(getButton(page, "Town Villeurbanne")).toBeVisible();
  const storedText = JSON.stringify(await readStorage(page));
  expect([IBAN, "Quimper", "Villeurbanne", "landlord", email].filter((text) => storedText.includes(text))).toEqual([]);
});

test.describe("a revealed entry", () => {
  test.beforeEach(async ({ page, email, api }) => {
    await api.saveEntry("bank.iban", IBAN);
    await signIn(page, email);
    await openTab(page, "Dossier");
    await getButton(page, "IBAN Hidden. Tap to show.").click();
    await expect(getText(page, IBAN)).toBeVisible();
  });

  test("blocks screen capture until it is hidden", async ({ page, standIns }) => {
    await expect.poll(() => standIns.listArguments("preventScreenCapture")).toHaveLength(1);
    expect(standIns.listArguments("allowScreenCapture")).toEqual([]);

    await getButton(page, "Hide IBAN").click();

    await expect
      .poll(() => standIns.listArguments("allowScreenCapture"))
      .toEqual(standIns.listArguments("preventScreenCapture"));
  });

  test("is masked again after leaving the screen", async ({ page }) => {
    await openTab(page, "Settings");
    await openTab(page, "Dossier");

    await expect(getButton(page, "IBAN Hidden. Tap to show.")).toBeVisible();
  });
});

test("a large rotated photo is stored upright, at 1,600 px, without EXIF", async ({ page, browser, email, api }) => {
  const leftHalf = '<div style="width: 50vw; height: 100vh; background: black"></div>';
  const photo = addExifRotation(await drawPhoto(browser, leftHalf, { width: 4000, height: 3000 }));
  await api.saveEntry("address.city", "Paris");
  await signIn(page, email);
  await openTab(page, "Dossier");
  await getButton(page, "Town").click();

  await pickPhoto(page, photo);
  await expect(getButton(page, "Tap to view")).toBeVisible();
  await Promise.all([waitForDossierWrite(page), saveForm(page)]);

  const [entry] = await api.listEntries();
  const storedPhoto = await (await api.send("GET", `/attachments/${entry?.attachmentId}`)).body();
  expect(storedPhoto.includes("Exif")).toBe(false);
  expect(await inspectPhoto(page, storedPhoto)).toEqual({
    width: 1200,
    height: 1600,
    darkCorners: ["topLeft", "topRight"],
  });
});
