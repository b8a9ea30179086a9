import { expect, test } from "../support/fixtures";
import { getButton, getText } from "../support/locators";
import { signIn } from "../support/session";

test("a fresh sign-in shows the empty state and the three actions (check 1)", async ({ page, email }) => {
  await signIn(page, email);

  await expect(getText(page, "No cases yet – describe your situation to start")).toBeVisible();
  await expect(getButton(page, "New conversation")).toBeEnabled();
  await expect(getButton(page, "Form Lens")).toBeEnabled();
  await expect(getButton(page, "Letter Lens")).toBeEnabled();
});

test("a refused sign-in shows a toast and stays on Welcome", async ({ page }) => {
  await page.goto("/");

  await getButton(page, "Continue with Google").click();
  await getButton(page, "Send a refused token").click();

  await expect(getText(page, "Sign-in did not work. Try again.")).toBeVisible();
  await expect(getButton(page, "Continue with Google")).toBeEnabled();
});
