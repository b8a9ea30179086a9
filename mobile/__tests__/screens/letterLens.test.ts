import { screen } from "@testing-library/react-native";

import { lightColors } from "@/lib/theme/colors";

import { apiMock, listRequestBodies, listWriteUrls } from "../support/api";
import { getButton, layOutPhoto, pressButton, typeText } from "../support/interactions";
import { buildAction, buildCase, buildDraftCase } from "../support/records";
import { renderApp } from "../support/renderApp";
import { buildBlock, buildEvidence, buildKeyDate, buildLetterScan } from "../support/scans";

const NO_DEADLINE = { deadline: null, deadlineSource: null, keyDates: [] };
const SCAM = {
  ...NO_DEADLINE,
  amounts: [],
  scamWarning: { reasons: [{ reason: "fee_for_free_service", evidence: buildEvidence("payez 29,90 €") }] },
};

function renderResult(overrides = {}, path = "") {
  return renderApp(`/scans/scan-1${path}`, { scans: [buildLetterScan(overrides)], cases: [buildCase()] });
}

async function addPage() {
  await pressButton("Add a page");
  await pressButton("Take a photo");
}

describe("capture, after one photo", () => {
  let services;

  beforeEach(async () => {
    const scan = buildLetterScan({ attachmentIds: [] });
    apiMock.onPost("/scans").reply(201, scan);
    ({ services } = await renderApp("/letter-lens", { scans: [scan] }));
    await pressButton("Take a photo");
    services.textRecognizer.recognize.mockResolvedValue([buildBlock("Voies et délais de recours")]);
  });

  it("sends the pages in order and opens the result", async () => {
    await addPage();

    await pressButton("Explain this letter");

    const [{ pages }] = listRequestBodies("post", "/scans");
    expect(pages.map(({ blocks }) => blocks[0].text)).toEqual([
      "Déclaration des revenus 2025",
      "Voies et délais de recours",
    ]);
    expect(screen.getByText("You have tax to pay.")).toBeOnTheScreen();
  });

  it("replaces a retaken page", async () => {
    await pressButton("Retake");
    await pressButton("Take a photo");

    await pressButton("Explain this letter");

    expect(listRequestBodies("post", "/scans")[0].pages).toMatchObject([
      { blocks: [{ text: "Voies et délais de recours" }] },
    ]);
  });

  it("offers no sixth page", async () => {
    for (let pageCount = 1; pageCount < 5; pageCount++) await addPage();

    expect(screen.getByText("5 pages")).toBeOnTheScreen();
    expect(screen.queryByText("Add a page")).not.toBeOnTheScreen();
  });

  it("deletes the photo when the user discards the scan", async () => {
    await pressButton("Close");
    await pressButton("Discard");

    expect(services.files.deleteFile).toHaveBeenCalledWith("file:///cache/2400x3200.jpeg");
  });
});

describe("result", () => {
  it("shows the sender, the amount and the disclaimer", async () => {
    await renderResult();

    expect(screen.getByRole("heading", { name: "The tax office" })).toBeOnTheScreen();
    expect(screen.getByText("€1,234.50")).toBeOnTheScreen();
    expect(screen.getByText(/^This does not replace official advice/)).toBeOnTheScreen();
  });

  it("shows a deadline two days ahead in red, with its quotation", async () => {
    await renderResult();

    expect(screen.getByText("2 days left")).toBeOnTheScreen();
    expect(screen.getByText("11", { includeHiddenElements: true })).toHaveStyle({ color: lightColors.error });
    expect(screen.getByText("« à payer avant le 11/01/2027 »")).toBeOnTheScreen();
  });

  it.each([
    ["no deadline", NO_DEADLINE, "No deadline found"],
    [
      "an unresolved period",
      { ...NO_DEADLINE, unresolvedPeriod: buildEvidence("sous quinzaine") },
      /^We cannot give you a safe date/,
    ],
    [
      "a period from receipt",
      { deadlineSource: buildKeyDate({ isCalculated: true, countsFromReceipt: true }) },
      /The letter counts from the day you received it/,
    ],
    [
      "a removal order",
      { seriousKind: "removal_order", referral: { reason: "urgent", helpServiceCodes: [] } },
      /Contact a lawyer now/,
    ],
    ["a fine", { cautions: ["payment_ends_appeal"] }, "Paying a fine ends your right to contest it."],
  ])("explains a letter with %s", async (_description, overrides, expected) => {
    await renderResult(overrides);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("highlights the deadline on the photo", async () => {
    await renderResult();

    await pressButton("Show on the letter");
    await layOutPhoto();

    expect(screen.getByLabelText("The line that gives the deadline")).toHaveStyle({ left: "25%", top: "50%" });
  });

  it("reads the summary and the deadline aloud", async () => {
    const { services } = await renderResult();

    await pressButton("Read aloud");

    expect(services.speechSynthesizer.speak.mock.lastCall[0]).toBe(
      "The tax office. You have tax to pay. Due 11 January 2027.",
    );
  });

  it("retries the summary when the assistant was unavailable", async () => {
    apiMock.onPost("/scans/scan-1/analysis").reply(200, buildLetterScan());
    await renderResult({ isAssistantUnavailable: true, summary: null });

    await pressButton("Retry");

    expect(screen.getByText("You have tax to pay.")).toBeOnTheScreen();
  });

  it("gives the reason for a scam warning, and does not claim that there is no deadline", async () => {
    await renderResult(SCAM);

    expect(screen.getByText("It charges for a free service")).toBeOnTheScreen();
    expect(screen.queryByText("No deadline found")).not.toBeOnTheScreen();
  });

  it("shows the deadline once a suspected scam is marked genuine", async () => {
    apiMock
      .onPatch("/scans/scan-1", { isMarkedGenuine: true })
      .reply(200, buildLetterScan({ scamWarning: SCAM.scamWarning, isMarkedGenuine: true }));
    await renderResult(SCAM);

    await pressButton("I checked: this letter is genuine");

    expect(screen.getByText("2 days left")).toBeOnTheScreen();
  });

  it("is deleted after a confirmation", async () => {
    apiMock.onDelete("/scans/scan-1").reply(204);
    const { getPathname } = await renderResult();

    await pressButton("Scan options");
    await pressButton("Delete scan");
    await pressButton("Delete");

    expect(listWriteUrls()).toEqual(["/scans/scan-1"]);
    expect(getPathname()).toBe("/");
  });
});

describe("saving", () => {
  it("creates a case named after the sender", async () => {
    apiMock.onPost("/cases").reply(201, buildDraftCase({ id: "scan-1" }));
    await renderResult();

    await pressButton("Save as new case");

    expect(listRequestBodies("post", "/cases")).toEqual([{ id: "scan-1", title: "Letter from the tax office" }]);
    expect(getButton("Open the case")).toBeOnTheScreen();
  });

  it("adds the letter to a chosen case", async () => {
    await renderResult();

    await pressButton("Add to a case");
    await pressButton("My tax return");

    expect(listRequestBodies("patch", "/scans/scan-1")).toEqual([{ caseId: "case-1" }]);
  });

  it("can be repeated after a network failure", async () => {
    apiMock.onPost("/cases").networkError();
    await renderResult();

    await pressButton("Save as new case");

    expect(screen.getByText("No connection. Check your network and try again.")).toBeOnTheScreen();
    expect(getButton("Save as new case")).toBeEnabled();
  });

  it("happens before an action that needs a case", async () => {
    apiMock.onPost("/cases").reply(201, buildDraftCase({ id: "scan-1" }));
    apiMock.onPut("/scans/scan-1/actions/0/done").reply(200, buildLetterScan({ caseId: "scan-1" }));
    const { getPathname } = await renderResult({
      actions: [buildAction("write_letter", { letterTemplateCode: "payment_delay" })],
    });

    await pressButton("Write a letter");

    expect(getPathname()).toBe("/cases/scan-1/letters/payment_delay");
  });
});

describe("dates", () => {
  it("corrects the deadline", async () => {
    await renderResult();
    await pressButton("Change date");

    await typeText("Deadline", "20/01/2027");
    await pressButton("Save");

    expect(screen.getByText("11 days left")).toBeOnTheScreen();
  });

  it.each(["31/12/2026", "10/01/2027"])("refuses %s as the day of receipt", async (text) => {
    await renderResult({}, "/dates/receivedOn");

    await typeText("Date received", text);

    expect(screen.getByText("Choose a day between the letter’s date and today.")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });
});
