import type { Page } from "@playwright/test";

import { getDateFromToday } from "../support/dates";
import { captureSharedFile, pickPhoto } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getButton, getTextbox } from "../support/locators";
import { drawBlankPage } from "../support/photos";
import { signIn } from "../support/session";
import { openCase } from "../support/userActions";

const SENDER_ENTRIES = {
  "identity.birth_surname": "Okafor",
  "identity.first_names": "Zoé <b>Maya</b>",
  "address.street_number": "12",
  "address.street_name": "rue Oberkampf",
  "address.postcode": "75011",
  "address.city": "Paris",
};

/** Presses the button named `buttonName`, and renders the HTML that the app hands to the printer. */
async function openPrintedDocument(page: Page, buttonName: string): Promise<Page> {
  const html = await captureSharedFile(page, buttonName);
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html.toString());
  return documentPage;
}

async function addDocument(page: Page, name: RegExp, photo: Buffer): Promise<void> {
  await getButton(page, name).click();
  await pickPhoto(page, photo);
  await expect(getButton(page, "Page 1 Tap to view")).toBeVisible();
  await getButton(page, /^Done$/).click();
}

test.beforeEach(({ api }) => api.saveEntries(SENDER_ENTRIES));

test("a CAF letter asking for documents leads to a watermarked bundle", async ({ page, browser, email }) => {
  test.slow();
  const photo = await drawBlankPage(browser);
  await signIn(page, email);
  await getButton(page, "Letter Lens").click();
  await pickPhoto(page, photo);
  await getButton(page, "Explain this letter").click();

  await addDocument(page, /rent certificate.*Missing/i, photo);
  await addDocument(page, /bank.*Missing/i, photo);
  await getButton(page, "Write a letter Send requested documents").click();
  await getTextbox(page, "Recipient’s name and address").fill("CAF <i>Paris</i> & Cie\n75015 Paris");
  await getButton(page, "See the letter").click();
  await getButton(page, "Make one PDF").click();
  await page.getByRole("checkbox", { name: "Add a watermark" }).click();
  const bundle = await openPrintedDocument(page, "Create and share the PDF");

  await expect(bundle.getByText(`Envoi des pièces demandées le`)).toBeVisible();
  await expect(bundle.getByText("Zoé <b>Maya</b>")).toHaveCount(2);
  await expect(bundle.getByRole("listitem")).toHaveText([/attestation de loyer/i, /relevé d’identité bancaire/i]);
  await expect(bundle.locator("section:has(img)")).toContainText(
    Array(2).fill(`Copie réservée à : CAF <i>Paris</i> & Cie – ${getDateFromToday(0).numeric}`),
  );
});

test.describe("the review screen", () => {
  test.beforeEach(async ({ page, email, api }) => {
    await api.startProcedure("first_tax_return");
    await api.saveEntries({ "tax.has_foreign_accounts": "yes", "bank.iban": "FR76 3000 6000 0112 3456 7890 189" });
    await signIn(page, email);
    await openCase(page, "First tax return");
    await getButton(page, "Review your answers").click();
  });

  test("leads to a missing answer and shows it once given", async ({ page }) => {
    await getButton(page, /^1AJ.*Missing/).click();
    await getTextbox(page, "Traitements et salaires").fill("18400");
    await getButton(page, "Close").click();

    await expect(getButton(page, /^1AJ/)).toContainText("18400");
  });

  test("exports an answer sheet with box codes and sensitive values", async ({ page }) => {
    const sheet = await openPrintedDocument(page, "Export the answer sheet");

    await expect(sheet.getByRole("row", { name: "8UU" })).toContainText(/Yes|Oui/);
    await expect(sheet.getByRole("row", { name: "Coordonnées bancaires" })).toContainText(
      "FR76 3000 6000 0112 3456 7890 189",
    );
    await expect(sheet.getByRole("row", { name: "Zoé <b>Maya</b>" })).toBeVisible();
  });
});
