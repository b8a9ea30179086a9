import { randomUUID } from "node:crypto";

import { test } from "./support/fixtures";
import { blockRequests, failRequests } from "./support/network";
import { configureDevice, goOffline, goOnline } from "../support/device";

test("loading and failing to load", async ({ page, startApp, app, t }) => {
  await failRequests(page, "/cases", 500, "internal_error");
  const unblockRequests = await blockRequests(page, "/cases");
  await startApp();
  await app.captureScreen("home-loading", page.getByRole("progressbar", { name: t("common.loading") }));

  unblockRequests();
  await app.captureScreen("home-error", t("common.loadFailed"));

  await app.openRoute(`/cases/${randomUUID()}/steps`);
  await app.captureScreen("case-not-found", t("errors.codes.not_found"));

  await app.openRoute(`/photos/${randomUUID()}`);
  await app.captureScreen("document-photo-unavailable", t("photos.unavailableTitle"));

  await app.openRoute("/unknown-route");
  await app.captureScreen("not-found", t("notFound.title"));
});

test("offline edit that the server rejects", async ({ page, startApp, app, t }) => {
  await startApp();
  await page.getByText(t("home.nextStep")).waitFor();
  await goOffline(page);
  await app.captureScreen("offline-home", t("offline.banner"));

  await app.openRoute(`/scans/${randomUUID()}`);
  await app.captureScreen("offline-not-cached", t("offline.notCachedTitle"));

  await app.openRoute("/entries/edit?entryKey=address.city");
  await page.getByRole("textbox").fill("Lyon");
  await app.captureScreen("offline-entry", t("photos.offline"));

  await app.pressButton(t("common.save"));
  await page.getByRole("tab", { name: t("tabs.dossier") }).click();
  await app.captureScreen("offline-pending-edit", t("offline.pending", { count: 1 }));

  await failRequests(page, "/dossier/address.city", 422, "invalid_request");
  await goOnline(page);
  await app.captureScreen("rejected-edits-banner", t("offline.rejected", { count: 1 }));

  await app.pressButton(t("offline.rejected", { count: 1 }));
  await app.captureScreen("rejected-edits", t("rejectedEdits.text"));

  await app.pressButton(t("discard.confirm"));
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("discard.confirm") })
    .click();
  await app.captureScreen("rejected-edits-empty", t("rejectedEdits.empty"));
});

test.describe("when a crash report is expected", () => {
  test.use({
    prepareDevice: ({ textRecognizer }, provide) => provide((context) => configureDevice(context, textRecognizer)),
  });

  test("crash screen", async ({ page, startApp, app, t }) => {
    const scanId = randomUUID();
    await page.route(`**/scans/${scanId}`, (route) => route.fulfill({ json: { kind: "letter" } }));
    await startApp(`/scans/${scanId}`);
    await app.captureScreen("crash", t("crash.title"));
  });
});
