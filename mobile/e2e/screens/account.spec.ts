import { test } from "./support/fixtures";
import { blockRequests } from "./support/network";

test("signed out", async ({ page, app, t }) => {
  await page.goto("/");
  await app.captureScreen("welcome", t("welcome.signIn"));

  await app.pressButton(t("privacy.title"));
  await app.captureScreen("privacy", t("privacy.server.title"));

  await app.pressButton(t("header.back"));
  await app.pressButton(t("welcome.signIn"));
  await app.pressButton("Send a refused token");
  await app.captureScreen("welcome-sign-in-refused", t("welcome.signInFailed"));
});

test("settings", async ({ page, startApp, app, t }) => {
  await startApp("/settings");
  await app.captureScreen("settings", t("settings.signedIn"), { fullHeight: true });
  await app.captureSheet("settings-language", t("settings.language"));
  await app.captureSheet("settings-appearance", t("settings.appearance"));
  await app.captureSheet("settings-sign-out", t("settings.signOut"));

  await blockRequests(page, "/archives");
  await app.pressButton(t("settings.archiveExport.title"));
  await app.captureScreen("settings-exporting", t("settings.preparing"));

  await app.pressButton(t("deletion.title"));
  await app.fillField(t("deletion.prompt"), "DELETE");
  await app.captureScreen("settings-delete-data", t("deletion.warningTitle"));
});
