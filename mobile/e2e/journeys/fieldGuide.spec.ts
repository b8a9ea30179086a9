import type { Page } from "@playwright/test";

import { restartApp } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getButton, getText, getTextbox } from "../support/locators";
import { signIn } from "../support/session";
import { answerQuestion, openCase } from "../support/userActions";

/** Signs in and reaches the postcode's page through the review screen. */
async function openPostcodeField(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await openCase(page, "First tax return");
  await getButton(page, "Review your answers").click();
  await getButton(page, /^Code postal/).click();
}

test.beforeEach(({ api }) => api.startProcedure("first_tax_return"));

test("a field is prefilled from the dossier (check 4)", async ({ page, email, api }) => {
  await api.saveEntry("address.postcode", "75011");

  await openPostcodeField(page, email);

  await expect(getTextbox(page, "Code postal")).toHaveValue("75011");
  await expect(getText(page, "from your dossier")).toBeVisible();
});

test("a four-digit postcode gets a warning and is not confirmed (check 5)", async ({ page, email, api }) => {
  await openPostcodeField(page, email);

  await getTextbox(page, "Code postal").fill("7501");
  await expect(getText(page, "A French postcode has 5 digits.")).toBeVisible();
  await getButton(page, "Skip for now").click();
  await getTextbox(page, "Commune").fill("Paris");

  // Edits sync in order, so the town's arrival shows that the postcode's state is final.
  await expect
    .poll(() => api.getAnswersByFieldId())
    .toMatchObject({
      "2042.postcode": { value: "7501", confirmed: false },
      "2042.city": { value: "Paris" },
    });
});

test("“I don’t know” opens the chat with the field's question", async ({ page, email }) => {
  await openPostcodeField(page, email);

  await getButton(page, "I don’t know").click();

  await expect(getTextbox(page, "Your message")).toHaveValue("I don’t know what to write for “Code postal”");
});

test("a new answer can be kept in the dossier", async ({ page, email, api }) => {
  await openPostcodeField(page, email);

  await getTextbox(page, "Code postal").fill("69 003");
  await getButton(page, "Keep in my dossier for next time").click();

  await expect.poll(() => api.getDossierValues()).toEqual({ "address.postcode": "69003" });
});

test("a step resumes on the unfinished field after a restart", async ({ page, email, api }) => {
  await api.saveEntry("family.marital_status", "single");
  await signIn(page, email);
  await openCase(page, "First tax return");
  await getButton(page, "Enter your French income").click();
  await answerQuestion(page, { question: "Traitements et salaires", text: "18400" });
  await getButton(page, /^Next$/).click();
  await answerQuestion(page, { question: "Heures supplémentaires", text: "45" });

  await restartApp(page);
  await openCase(page, "First tax return");
  await getButton(page, "Enter your French income").click();

  await expect(getTextbox(page, /^Heures supplémentaires/)).toHaveValue("45");
});
