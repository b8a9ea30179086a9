import { formatRelativeDate } from "./support/dates";
import { test } from "./support/fixtures";
import { failRequests } from "./support/network";
import { pickPhoto } from "../support/device";
import { drawLetter } from "../support/photos";

const INVOICE_LINES = ["Facture d'électricité", "Maya Okafor", "12 rue Oberkampf", "75011 Paris"];

test("documents, from the checklist to the bundle", async ({ browser, page, api, startApp, app, t }) => {
  const { id, procedureCode } = await api.startProcedure("residence_permit_renewal");
  await startApp(`/cases/${id}/bundle`);
  await app.captureScreen("bundle-empty", t("bundle.noDocuments"));

  await app.openRoute(`/documents/passport?procedureCode=${procedureCode}`);
  await app.captureScreen("document-missing", t("documents.accepted"));

  const photo = await drawLetter(browser, INVOICE_LINES);
  await failRequests(page, "/attachments", 503, "service_unavailable");
  await pickPhoto(page, photo, t("photos.library"));
  await app.captureScreen("document-upload-failed", t("photos.notSaved"));

  const attachment = await api.uploadPhoto(photo);
  const documentEntry = { group: "identity", label: "Document", attachmentId: attachment.id } as const;
  await api.saveEntry("document.passport", "", documentEntry);
  await api.saveEntry("document.proof_of_address", formatRelativeDate(-300, "dd/MM/yyyy"), documentEntry);
  await app.openRoute(`/cases/${id}/documents`);
  await app.captureScreen("document-checklist", t("documents.status.tooOld"), { fullHeight: true });

  await app.pressButton(t("documents.status.tooOld"));
  await app.captureScreen("document-too-old", t("documents.replaceHint"), { fullHeight: true });
  await app.captureSheet("document-photo-delete", t("photos.remove", { label: t("capture.page", { number: 1 }) }));

  await app.pressButton(t("photos.view"));
  await app.captureScreen("document-photo", page.getByRole("img", { name: t("photos.photo") }));

  await app.openRoute(`/cases/${id}/bundle`);
  await page.getByRole("checkbox", { name: t("bundle.watermark") }).click();
  await app.fillField(t("bundle.recipient"), "Préfecture de police");
  await app.captureScreen("bundle", t("bundle.share"), { fullHeight: true });
});
