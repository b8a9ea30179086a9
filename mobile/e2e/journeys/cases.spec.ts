import { getDateFromToday } from "../support/dates";
import { expect, test } from "../support/fixtures";
import { getButton, getText, getTextbox } from "../support/locators";
import { signIn } from "../support/session";
import { openCase, openTab, saveForm, selectCaseOption } from "../support/userActions";

test.beforeEach(async ({ page, email, api }) => {
  await api.startProcedure("first_tax_return");
  await signIn(page, email);
  await openCase(page, "First tax return");
});

test("a renamed case shows its new name on Home", async ({ page }) => {
  await selectCaseOption(page, "Name and deadline");
  await getTextbox(page, "Name").fill("Impôts de Zoé");
  await saveForm(page);
  await getButton(page, "Go back").click();

  await expect(getButton(page, /^Impôts de Zoé First tax return/)).toBeVisible();
});

test("a case's deadline shows under Deadlines", async ({ page }) => {
  await getButton(page, "Add a deadline").click();
  await getTextbox(page, "Deadline").fill(getDateFromToday(10).numeric);
  await saveForm(page);
  await getButton(page, "Go back").click();
  await openTab(page, "Deadlines");

  await expect(getText(page, "Coming up")).toBeVisible();
  await expect(getButton(page, "First tax return")).toContainText("10 days left");
});

test("submitting a case keeps its date and reference", async ({ page, api }) => {
  const today = getDateFromToday(0);

  await selectCaseOption(page, "Mark as submitted");
  await getButton(page, "Mark as submitted").click();
  await getTextbox(page, "Reference").fill("AR-2027-001");
  await getButton(page, "Mark as submitted").click();

  await expect(getText(page, `Submitted on ${today.numeric}`)).toBeVisible();
  expect(await api.listCases()).toMatchObject([
    { status: "submitted", submittedOn: today.iso, submissionReference: "AR-2027-001" },
  ]);
});

test("a closed case can be reopened", async ({ page, api }) => {
  await selectCaseOption(page, "Close case");
  await expect.poll(() => api.listCases()).toMatchObject([{ status: "closed" }]);

  await getButton(page, "Reopen case").click();

  await expect(getButton(page, "Next step Check your tax residence")).toBeVisible();
  expect(await api.listCases()).toMatchObject([{ status: "in_progress" }]);
});
