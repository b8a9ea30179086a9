import { test } from "./support/fixtures";
import { blockRequests, failRequests } from "./support/network";
import { DEADLINE_LETTER } from "./support/sampleLetters";
import { pickPhoto } from "../support/device";
import { drawLetter, drawPhoto } from "../support/photos";

test.use({ hasSampleData: false });

test("photographing a letter", async ({ browser, page, startApp, app, t }) => {
  await startApp("/letter-lens");
  await app.captureScreen(
    "capture-viewfinder",
    page.getByRole("button", { name: t("photos.camera"), disabled: false }),
  );

  await pickPhoto(page, await drawLetter(browser, DEADLINE_LETTER), t("photos.library"));
  await app.captureScreen("capture-pages", t("letterLens.submit"));

  await failRequests(page, "/scans", 503, "service_unavailable");
  const unblockRequests = await blockRequests(page, "/scans");
  await app.pressButton(t("letterLens.submit"));
  await app.captureScreen("capture-analysing", t("letterLens.analysing"));

  unblockRequests();
  await app.captureScreen("capture-failed", t("capture.photosKept"));
});

test.describe("with real text recognition", () => {
  test.use({ textRecognizer: "tesseract" });

  test("unreadable photo", async ({ browser, page, startApp, app, t }) => {
    await startApp("/form-lens");
    const unblockRequests = await blockRequests(page, "/tesseract/worker.min.js");
    await pickPhoto(page, await drawPhoto(browser, "", { width: 210, height: 297 }), t("photos.library"));
    await app.captureScreen("capture-reading", t("capture.reading"));

    unblockRequests();
    await app.captureScreen("capture-unreadable", t("errors.codes.text_unreadable"));
  });
});

test.describe("without the camera permission", () => {
  test.use({ permissions: [] });

  test("denied camera", async ({ startApp, app, t }) => {
    await startApp("/form-lens");
    await app.captureScreen("capture-denied", t("capture.deniedTitle"));
  });
});
