import type { Page } from "@playwright/test";

import { getDateFromToday } from "../support/dates";
import { expect, test } from "../support/fixtures";
import { buildTaxLetter, RECEIPT_PERIOD_LETTER, REMOVAL_ORDER_LETTER, SCAM_LETTER } from "../support/letters";
import { getButton, getText, getTextbox } from "../support/locators";
import { signIn } from "../support/session";
import { saveForm } from "../support/userActions";

/** Signs in and opens the one scan that Home lists as not saved to a case. */
async function openLetter(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await getButton(page, /^(Letter from|Scanned letter)/).click();
}

test("the facts show while the model is unavailable, and Retry adds the summary", async ({
  page,
  email,
  api,
  model,
}) => {
  await model.setScript({ refusal: "I cannot help with that." });
  const { id } = await api.createScan("letter", [...buildTaxLetter(20), model.marker]);
  await openLetter(page, email);
  await expect(getText(page, "The assistant is unavailable, try again")).toBeVisible();
  await expect(getText(page, getDateFromToday(20).numeric)).toBeVisible();
  await expect(getText(page, "€412.50")).toBeVisible();

  await model.deleteScript();
  await getButton(page, "Retry").click();

  await expect(getText(page, "The assistant is unavailable, try again")).toBeHidden();
  expect(await api.getScan(id)).toMatchObject({
    isAssistantUnavailable: false,
    summary: expect.stringMatching(/tax office/i),
  });
});

test.describe("a suspected scam", () => {
  test.beforeEach(async ({ page, email, api }) => {
    await api.createScan("letter", SCAM_LETTER);
    await openLetter(page, email);
  });

  test("gets a warning with its reasons, and no deadline or amount due", async ({ page }) => {
    await expect(getText(page, /^This may be a scam$/)).toBeVisible();
    await expect(getText(page, "Its address imitates an official one")).toBeVisible();
    await expect(getText(page, "It charges for a free service")).toBeVisible();
    await expect(getText(page, "It asks for your card details or codes")).toBeVisible();
    await expect(getText(page, "Deadline to pay")).toBeHidden();
    await expect(getText(page, "You owe this")).toBeHidden();
  });

  test("shows its deadline and amount once marked as genuine", async ({ page }) => {
    await getButton(page, "I checked: this letter is genuine").click();

    await expect(getText(page, "Deadline to pay")).toBeVisible();
    await expect(getText(page, "You owe this")).toBeVisible();
  });
});

test("a removal order leads with urgent help and gets no calculated date", async ({ page, email, api }) => {
  const scan = await api.createScan("letter", REMOVAL_ORDER_LETTER);

  await openLetter(page, email);

  await expect(getText(page, "Get help today")).toBeInViewport();
  await expect(getText(page, "We cannot give you a safe date.")).toBeVisible();
  expect(scan.deadline).toBeNull();
});

test("a corrected deadline reaches the letter's case", async ({ page, email, api }) => {
  const correctedDate = getDateFromToday(25);
  await api.createScan("letter", buildTaxLetter(20));
  await openLetter(page, email);
  await getButton(page, "Save as new case").click();
  await expect(getButton(page, "Open the case")).toBeVisible();

  await getButton(page, "Change date").click();
  await getTextbox(page, "Deadline").fill(correctedDate.numeric);
  await saveForm(page);

  await expect(getText(page, "You set this yourself.")).toBeVisible();
  expect(await api.listCases()).toMatchObject([{ deadline: correctedDate.iso }]);
});

test("the date of receipt moves a deadline that counts from it", async ({ page, email, api }) => {
  await api.createScan("letter", RECEIPT_PERIOD_LETTER);
  await openLetter(page, email);

  await getButton(page, "Give the day you received it").click();
  await getTextbox(page, "Date received").fill(getDateFromToday(-6).numeric);
  await saveForm(page);

  await expect(getText(page, "9 days left")).toBeVisible();
});

test("a case keeps its earlier deadline when a letter is added to it", async ({ page, email, api }) => {
  const { id } = await api.createCase("My taxes");
  await api.updateCase(id, { deadline: getDateFromToday(5).iso });
  await api.createScan("letter", buildTaxLetter(20));
  await openLetter(page, email);

  await getButton(page, "Add to a case").click();
  await getButton(page.getByRole("dialog"), "My taxes").click();
  await getButton(page, "Open the case").click();

  await expect(getButton(page, "Letter from the tax office")).toBeVisible();
  expect(await api.listCases()).toMatchObject([{ deadline: getDateFromToday(5).iso }]);
});
