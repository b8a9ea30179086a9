import { test } from "./support/fixtures";
import * as letters from "./support/sampleLetters";
import { scanLines } from "./support/scans";

const RESULTS = [
  { name: "calculated-deadline", lines: letters.PERIOD_LETTER, expectedKey: "letterLens.giveReceiptDate" },
  { name: "no-deadline", lines: letters.INFORMATION_LETTER, expectedKey: "letterLens.noDeadline" },
  { name: "fine", lines: letters.FINE_LETTER, expectedKey: "letterLens.cautionTitle" },
  { name: "removal-order", lines: letters.REMOVAL_ORDER_LETTER, expectedKey: "letterLens.serious.removal_order" },
  { name: "scam", lines: letters.SCAM_LETTER, expectedKey: "scam.title" },
] as const;

test("letter with a deadline", async ({ browser, page, api, startApp, app, t }) => {
  const { id } = await scanLines(api, browser, "letter", letters.DEADLINE_LETTER);
  await startApp(`/scans/${id}`);
  await app.captureScreen("letter-lens-deadline", t("letterLens.showOnLetter"), { fullHeight: true });
  await app.captureSheet("letter-lens-case-picker", t("letterLens.addToCase"));

  await app.pressButton(t("scans.menu"));
  await app.captureScreen("letter-lens-menu", t("scans.viewPhotos"));
  await app.captureSheet("letter-lens-delete", t("scans.delete"));

  await app.pressButton(t("letterLens.showOnLetter"));
  await app.captureScreen("letter-lens-evidence", page.getByRole("img", { name: t("photos.photo") }));

  await app.openRoute(`/scans/${id}/dates/deadline`);
  await app.captureScreen("letter-lens-date-editor", t("letterLens.dates.deadline.hint"));

  await app.openRoute(`/scans/${id}`);
  await app.pressButton(t("letterLens.saveAsCase"));
  await app.captureScreen("letter-lens-saved", t("letterLens.saved"));
});

test("other kinds of letter", async ({ api, model, startApp, app, t }) => {
  await startApp();
  for (const { name, lines, expectedKey } of RESULTS) {
    const { id } = await api.createScan("letter", lines);
    await app.openRoute(`/scans/${id}`);
    await app.captureScreen(`letter-lens-${name}`, t(expectedKey), { fullHeight: true });
  }

  await app.pressButton(t("scam.markGenuine"));
  await app.captureScreen("letter-lens-marked-genuine", t("scam.markedGenuine"));

  await app.pressButton(t("letterLens.showOnLetter"));
  await app.captureScreen("letter-lens-no-photo", t("scans.noPhoto"));

  await model.setScript({ output: "not JSON" });
  const unsummarizedScan = await api.createScan("letter", [...letters.DEADLINE_LETTER, model.marker]);
  await app.openRoute(`/scans/${unsummarizedScan.id}`);
  await app.captureScreen("letter-lens-assistant-unavailable", t("errors.codes.assistant_unavailable"));

  await app.openRoute("/");
  await app.captureScreen("home-unsaved-scans", t("scans.unsaved"), { fullHeight: true });
});
