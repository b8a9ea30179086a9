import { expect, test } from "../support/fixtures";
import { getButton, getText, getTextbox } from "../support/locators";
import { signIn } from "../support/session";
import { openTab } from "../support/userActions";

test.describe("on a French phone", () => {
  test.use({ locale: "fr-FR" });

  test("the first conversation is in French", async ({ page, email }) => {
    await signIn(page, email);

    await getTextbox(page, "Votre message").fill("je viens d'arriver et je dois declarer mes revenus");
    await getButton(page, "Envoyer").click();

    await expect(getButton(page, /Commencer la démarche Première déclaration/)).toBeVisible();
    await expect(getText(page, /ne remplace pas/)).toBeVisible();
  });
});

test("choosing French translates the interface and an existing case", async ({ page, email, api }) => {
  await api.startProcedure("first_tax_return");
  await signIn(page, email);

  await openTab(page, "Settings");
  await getButton(page, "Language").click();
  await page.getByRole("radio", { name: "Français" }).click();
  await openTab(page, "Accueil");

  await expect(getButton(page, /^Première déclaration/)).toContainText(/En cours.*Vérifie/);
});
