import { test } from "./support/fixtures";
import { getRecord } from "./support/records";
import { scanLines, scanTaxForm } from "./support/scans";

const PAGE_WITHOUT_YEAR = 3;
const UNKNOWN_FORM = ["Inscription à la bibliothèque", "Nom :", "Prénom :", "Date de naissance :", "IBAN :"];

test("known form", async ({ browser, page, api, startApp, app, t }) => {
  const scan = await scanTaxForm(api, browser, 1);
  const undatedScan = await scanTaxForm(api, browser, PAGE_WITHOUT_YEAR);
  await startApp(`/scans/${scan.id}`);
  await app.captureScreen("form-lens-first-box", page.getByRole("img", { name: t("photos.photo") }));

  // The box may lie outside the zoomed area, where a pointer cannot reach it.
  await page
    .getByRole("button", { name: getRecord(scan.boxes, "fieldId", "2042.title").fieldLabel })
    .first()
    .dispatchEvent("click");
  await app.captureScreen("form-lens-tick-box", t("formLens.tick"));

  await app.pressButton(t("formLens.written"));
  await app.captureScreen("form-lens-text-box", "Okafor");

  await app.pressButton(t("formLens.showList"));
  await app.captureScreen("form-lens-list", t("formLens.scanAgain"), { fullHeight: true });

  await app.openRoute(`/scans/${scan.id}/boxes/${getRecord(scan.boxes, "fieldId", "2042.birth_date").n}`);
  await app.captureScreen("form-lens-box-editor", t("fields.unknown"));

  await app.openRoute(`/scans/${undatedScan.id}`);
  await app.captureScreen("form-lens-year-confirmation", t("formLens.yearNo"));
});

test("unknown form", async ({ browser, page, api, startApp, app, t }) => {
  const scan = await scanLines(api, browser, "form", UNKNOWN_FORM);
  const emptyScan = await api.createScan("form", ["La bibliothèque est ouverte du mardi au samedi."]);
  await startApp(`/scans/${scan.id}`);
  await app.captureScreen("form-lens-unknown", page.getByRole("img", { name: t("photos.photo") }));

  await app.openRoute(`/scans/${emptyScan.id}`);
  await app.captureScreen("form-lens-no-boxes", t("formLens.noBoxesTitle"));
});
