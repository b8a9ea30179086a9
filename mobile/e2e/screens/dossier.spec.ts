import { test } from "./support/fixtures";

test("dossier entries", async ({ page, startApp, app, t }) => {
  await startApp("/dossier");
  await app.captureScreen("dossier", "Okafor");

  await app.pressButton("IBAN");
  await app.captureScreen("dossier-revealed", page.getByLabel(t("fields.hide", { label: "IBAN" })));

  await app.openRoute("/entries/edit?entryKey=bank.iban");
  await app.captureScreen("dossier-entry", t("dossier.sensitiveHint"));
  await app.captureSheet("dossier-entry-delete", t("dossier.delete"));

  await app.pressButton(t("fields.reveal", { label: "IBAN" }));
  await app.captureScreen("dossier-entry-revealed", page.getByRole("textbox"));

  await app.openRoute("/entries/new");
  await app.captureScreen("dossier-new-entry", t("dossier.customHint"));

  await app.pressButton(t("dossier.custom"));
  await app.captureScreen("dossier-custom-entry", t("dossier.sensitiveHint"));
});
