import { screen } from "@testing-library/react-native";

import { apiMock, createDeferredReply, listRequestBodies } from "../support/api";
import {
  getButton,
  layOutPhoto,
  pressButton,
  pressControl,
  setAppState,
  setOnline,
  swipeToPage,
  typeText,
} from "../support/interactions";
import { cameraPermission } from "../support/mocks/expoCamera";
import { buildCase, buildEntry, IBAN } from "../support/records";
import { renderApp } from "../support/renderApp";
import { buildBlock, buildBox, buildFormScan } from "../support/scans";

const ENTRIES = [buildEntry("address.postcode", "75011"), buildEntry("bank.iban", IBAN, { sensitive: true })];

function renderCapture(options = {}) {
  const scan = buildFormScan({ attachmentIds: [] });
  apiMock.onPost("/scans").reply(201, scan);
  return renderApp("/form-lens", { cases: [buildCase()], scans: [scan], ...options });
}

function renderResult(overrides = {}) {
  const scans = [buildFormScan({ caseId: "case-1", ...overrides })];
  return renderApp("/scans/scan-1", { cases: [buildCase()], scans, entries: ENTRIES });
}

describe("capture", () => {
  it("sends the recognised text and opens the first box", async () => {
    await renderCapture();

    await pressButton("Take a photo");

    expect(listRequestBodies("post", "/scans")).toMatchObject([
      { kind: "form", pages: [{ width: 2400, height: 3200, blocks: [{ text: "Déclaration des revenus 2025" }] }] },
    ]);
    expect(screen.getByText("Box 1 of 2")).toBeOnTheScreen();
  });

  it("saves the scan to the case that uses the form", async () => {
    await renderCapture();

    await pressButton("Take a photo");

    expect(listRequestBodies("patch", "/scans/scan-1")).toContainEqual({ caseId: "case-1" });
  });

  it("deletes every local copy once the photo is uploaded", async () => {
    const { services } = await renderCapture();

    await pressButton("Take a photo");

    expect(new Set(services.files.deleteFile.mock.calls.flat())).toEqual(
      new Set(["file:///cache/camera.jpg", "file:///cache/2400x3200.jpeg", "file:///cache/1200x1600.jpeg"]),
    );
  });

  it("shows the local photo without waiting for the upload", async () => {
    apiMock.onPost("/attachments").reply(createDeferredReply().waitForReply);
    await renderCapture();

    await pressButton("Take a photo");
    await layOutPhoto();

    expect(screen.getByLabelText("Photo")).toHaveProp("source", "file:///cache/2400x3200.jpeg");
  });

  it.each([
    ["Retry", () => pressButton("Retry")],
    ["reconnection", () => setOnline(false).then(() => setOnline(true))],
  ])("repeats a failed upload on %s", async (_description, triggerRetry) => {
    apiMock.onPost("/attachments").networkErrorOnce();
    await renderCapture();
    await pressButton("Take a photo");

    await triggerRetry();

    expect(listRequestBodies("patch", "/scans/scan-1")).toContainEqual({ attachmentIds: [expect.any(String)] });
  });

  it("sends nothing when fewer than 20 characters are read", async () => {
    const { services } = await renderCapture();
    services.textRecognizer.recognize.mockResolvedValue([buildBlock("a ".repeat(19))]);

    await pressButton("Take a photo");

    expect(screen.getByText("Couldn’t read – move closer, better light")).toBeOnTheScreen();
    expect(apiMock.history.post).toEqual([]);
  });

  it("keeps the photo when the request fails, and retries the same scan", async () => {
    apiMock.onPost("/scans").networkErrorOnce();
    await renderCapture();
    await pressButton("Take a photo");

    await pressButton("Retry");

    const [firstBody, retriedBody] = listRequestBodies("post", "/scans");
    expect(retriedBody).toEqual(firstBody);
    expect(screen.getByText("Box 1 of 2")).toBeOnTheScreen();
  });
});

describe("a denied camera", () => {
  it("is explained, with a way to the settings", async () => {
    const { services } = await renderCapture({ isCameraAllowed: false });

    await pressButton("Open settings");

    expect(screen.getByText(/is not allowed to use the camera/)).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("still allows a photo from the library", async () => {
    await renderCapture({ isCameraAllowed: false });

    await pressButton("Pick from library");

    expect(screen.getByText("Box 1 of 2")).toBeOnTheScreen();
  });

  it("starts once it is allowed in the settings", async () => {
    await renderCapture({ isCameraAllowed: false });
    await setAppState("background");

    cameraPermission.granted = true;
    await setAppState("active");

    expect(getButton("Take a photo")).toBeEnabled();
  });
});

describe("result", () => {
  it("explains the first box and suggests its value", async () => {
    await renderResult();

    expect(screen.getByText("Your postcode.")).toBeOnTheScreen();
    expect(getButton("75011")).toHaveTextContent(/from your dossier/);
  });

  it.each([
    ["a swipe", () => swipeToPage(1)],
    ["a tap on its numbered overlay", () => pressButton("Box 2: IBAN")],
  ])("moves to the second box on %s", async (_description, selectBox) => {
    await renderResult();
    await layOutPhoto();

    await selectBox();

    expect(screen.getByText("Box 2 of 2")).toBeOnTheScreen();
  });

  it("shows the IBAN on neither the sheet nor the photo until it is tapped", async () => {
    const countIbanTexts = () => screen.queryAllByText(IBAN, { includeHiddenElements: true }).length;
    await renderResult();
    await layOutPhoto();
    await swipeToPage(1);
    const maskedCount = countIbanTexts();

    await pressButton("Hidden. Tap to show.");

    expect([maskedCount, countIbanTexts()]).toEqual([0, 2]);
  });

  it("saves a box's edited value as the case's answer", async () => {
    await renderResult();
    await pressButton("75011");

    await typeText("Code postal", "69003");
    await pressButton("Save");

    expect(getButton("69003")).toBeOnTheScreen();
    expect(listRequestBodies("put", "/field-answers/answer-postcode")).toMatchObject([{ value: "69003" }]);
  });

  it("marks boxes written offline, and ends on the list", async () => {
    await renderResult();
    await setOnline(false);

    await pressButton("Written, next box");
    await pressButton("Written, next box");

    expect(screen.getByText("2 of 2 boxes done")).toBeOnTheScreen();
  });

  it("lists a box that does not apply on request", async () => {
    await renderResult({ boxes: [buildBox(), buildBox({ n: 2, fieldId: "2042.stamp" })] });
    await pressButton("Show the list of boxes");

    await pressControl("checkbox", "Show the box that does not apply to you");

    expect(getButton("Cachet")).toHaveTextContent(/The office fills it in/);
  });

  it("explains no box while the year is unconfirmed", async () => {
    await renderResult({ needsYearConfirmation: true });

    expect(screen.getByText("Is this the form for 2025 income?")).toBeOnTheScreen();
    expect(screen.queryByText("Code postal")).not.toBeOnTheScreen();
  });

  it.each([
    ["Yes, it says “Revenus 2025”", true],
    ["No, another year", false],
  ])("sends %s as isYearConfirmed %s", async (label, isYearConfirmed) => {
    await renderResult({ needsYearConfirmation: true });

    await pressButton(label);

    expect(listRequestBodies("patch", "/scans/scan-1")).toEqual([{ isYearConfirmed }]);
  });

  it.each([
    [{ formCode: null }, /^This is not a form we know/],
    [{ boxes: [] }, "No box to explain here"],
    [{ attachmentIds: [] }, "This photo was not saved"],
  ])("with %j shows %s", async (overrides, expected) => {
    await renderResult(overrides);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("says offline that an unopened scan is not on the phone", async () => {
    const { relaunchApp } = await renderApp("/");

    await relaunchApp("/scans/scan-1", { isOnline: false });

    expect(screen.getByText("Not on this phone yet")).toBeOnTheScreen();
  });
});
