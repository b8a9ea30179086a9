import { formatRelativeDate } from "./support/dates";
import { test } from "./support/fixtures";

test("writing a letter", async ({ page, api, startApp, app, t }) => {
  const { id } = await api.startProcedure("housing_aid");
  await startApp(`/cases/${id}/letters`);
  await app.captureScreen("letter-templates", t("letters.sections.suggested"));

  await app.openRoute(`/cases/${id}/letters/follow_up`);
  await app.captureScreen("letter-form", t("letters.preview"), { fullHeight: true });

  await app.fillField(t("letters.inputs.recipient"), "CAF de Paris\n1 rue de l’Exemple\n75015 Paris");
  await page.getByRole("radio").first().click();
  await page.getByPlaceholder(t("validation.datePlaceholder")).first().fill(formatRelativeDate(-40, "dd/MM/yyyy"));
  await app.pressButton(t("letters.preview"));
  await app.captureScreen("letter-preview", t("letters.howToSend"), { fullHeight: true });

  await app.pressButton(t("letters.edit"));
  await page.getByRole("textbox", { name: t("letters.body") }).press("Space");
  await app.captureScreen("letter-editor", t("letters.reset"));
  await app.captureSheet("letter-editor-reset", t("letters.reset"));

  await app.openRoute(`/cases/${id}/bundle`);
  await app.captureScreen("bundle-with-letter", t("bundle.noLetter"));
});
