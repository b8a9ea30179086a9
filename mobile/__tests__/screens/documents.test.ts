import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { apiMock } from "../support/api";
import {
  dispatchEvent,
  getButton,
  layOutPhoto,
  pressButton,
  pressControl,
  setAppState,
  setOnline,
  typeText,
} from "../support/interactions";
import { SENDER_ENTRIES } from "../support/letterTemplate";
import { buildCase, buildDocumentPage, buildDraftCase, buildEntry, IBAN } from "../support/records";
import { renderApp } from "../support/renderApp";
import { buildLetterScan } from "../support/scans";

const STORED_DOCUMENTS = [buildDocumentPage("passport"), buildDocumentPage("proof_of_address", "01/06/2026")];

/** Node has no FileReader. The API mock's photos are already base64 text. */
globalThis.FileReader = class {
  readAsDataURL(photo) {
    this.result = `data:image/jpeg;base64,${photo}`;
    this.onload();
  }
};

function renderCase(path, options = {}) {
  return renderApp(`/cases/case-1/${path}`, { cases: [buildCase()], ...options });
}

function renderLetterForm(extraEntries = []) {
  const scans = [buildLetterScan({ caseId: "case-1" })];
  return renderCase("letters/payment_delay", { entries: [...SENDER_ENTRIES, ...extraEntries], scans });
}

async function renderLetterPreview(extraEntries = []) {
  const app = await renderLetterForm(extraEntries);
  await typeText("Recipient’s name and address", "Service des impôts\n75011 Paris");
  await pressButton("See the letter");
  return app;
}

describe("checklist", () => {
  it("gives each document's status", async () => {
    await renderCase("documents", { entries: STORED_DOCUMENTS });

    expect(screen.getByText("1 of 2 ready")).toBeOnTheScreen();
    expect(getButton("Proof of address")).toHaveTextContent(/Too old/);
  });

  it("counts a document once it is photographed and dated", async () => {
    await renderCase("documents");

    await pressButton("Proof of address");
    await pressButton("Take a photo");
    await typeText("Date on the document", "15/12/2026");
    await pressButton("Done");

    expect(getButton("Proof of address")).toHaveTextContent(/Ready/);
  });

  it("adds the documents that the case's letter asks for", async () => {
    const scans = [buildLetterScan({ caseId: "case-1", requestedDocumentCodes: ["passport"] })];

    await renderCase("documents", { cases: [buildDraftCase()], scans });

    expect(getButton("Passport")).toHaveTextContent(/Missing/);
  });

  it("says when no document is required", async () => {
    await renderCase("documents", { cases: [buildDraftCase()] });

    expect(screen.getByText("None is required of everyone")).toBeOnTheScreen();
  });

  it("removes a photo after a confirmation", async () => {
    await renderApp("/documents/passport", { entries: STORED_DOCUMENTS });

    await pressButton("Remove Page 1");
    await pressButton("Delete");

    expect(screen.getByText("Missing")).toBeOnTheScreen();
  });
});

describe("letters", () => {
  it("suggests the procedure's templates", async () => {
    await renderCase("letters");

    expect(screen.getByRole("heading", { name: "For this procedure" })).toBeOnTheScreen();
    expect(getButton("Ask for time to pay")).toBeOnTheScreen();
  });

  it("names the first incomplete input", async () => {
    await renderLetterForm();

    await pressButton("See the letter");

    expect(screen.getByText("Complete “Recipient’s name and address” first.")).toBeOnTheScreen();
  });

  it("shows the French text with its meaning", async () => {
    await renderLetterPreview();

    expect(screen.getByText("Votre avis date du 1er janvier 2027.")).toBeOnTheScreen();
    expect(screen.getByText("Your notice is dated 1 January 2027.")).toBeOnTheScreen();
  });

  it.each([
    ["bank.iban", IBAN, /FR76/],
    ["identity.birth_date", "03/05/1990", /1990/],
  ])("masks a sensitive %s until asked", async (key, value, pattern) => {
    await renderLetterPreview([buildEntry(key, value, { sensitive: true })]);
    const maskedCount = screen.queryAllByText(pattern).length;

    await pressButton("Show hidden details");

    expect([maskedCount, screen.queryAllByText(pattern).length]).toEqual([0, 2]);
  });

  it("copies the real value of a masked detail", async () => {
    await renderLetterPreview([buildEntry("bank.iban", IBAN, { sensitive: true })]);

    await pressButton("Copy");

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(IBAN));
  });

  it("keeps a rewritten text across an offline relaunch", async () => {
    const { relaunchApp } = await renderLetterPreview();
    await pressButton("Edit the text");
    await typeText("Text of the letter", "Merci de votre aide.");

    await relaunchApp("/cases/case-1/letters/payment_delay/preview", { isOnline: false });

    expect(screen.getByText("Merci de votre aide.")).toBeOnTheScreen();
  });
});

describe("PDF bundle", () => {
  it("cannot be created from nothing", async () => {
    await renderCase("bundle");

    expect(screen.getByText("You have not photographed any document yet.")).toBeOnTheScreen();
    expect(getButton("Create and share the PDF")).toBeDisabled();
  });

  it("preselects only the ready documents", async () => {
    await renderCase("bundle", { entries: STORED_DOCUMENTS });

    expect(screen.getByRole("checkbox", { name: "Passport" })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: "Proof of address" })).not.toBeChecked();
  });

  it("shares the selected photos under a watermark", async () => {
    apiMock.onGet("/attachments/photo-passport").reply(200, "UEFTUw");
    const { services } = await renderCase("bundle", { entries: STORED_DOCUMENTS });
    await pressControl("checkbox", "Add a watermark");
    await typeText("Who is it for?", "CAF de Paris");

    await pressButton("Create and share the PDF");

    expect(services.printer.sharePdf.mock.lastCall[0].html).toMatch(/base64,UEFTUw.*CAF de Paris/s);
  });

  it("shares nothing when a photo fails to download", async () => {
    apiMock.onGet("/attachments/photo-passport").networkError();
    const { services } = await renderCase("bundle", { entries: STORED_DOCUMENTS });

    await pressButton("Create and share the PDF");

    expect(screen.getByText("No connection. Check your network and try again.")).toBeOnTheScreen();
    expect(services.printer.sharePdf).not.toHaveBeenCalled();
  });

  it("shares a letter alone offline", async () => {
    const { services } = await renderLetterPreview();
    await setOnline(false);

    await pressButton("Make one PDF");
    await pressButton("Create and share the PDF");

    expect(services.printer.sharePdf).toHaveBeenCalledWith({
      name: "demande-de-delai.pdf",
      html: expect.stringContaining("Service des impôts"),
    });
  });
});

describe("photo viewer", () => {
  beforeEach(async () => {
    await renderApp("/photos/photo-1");
    await layOutPhoto();
  });

  it("loads with the token in a header, and without a disk cache", () => {
    expect(screen.getByLabelText("Photo").props).toMatchObject({
      cachePolicy: "memory",
      source: {
        uri: "https://api.pasapas.test/attachments/photo-1",
        headers: { Authorization: "Bearer session-token-1" },
      },
    });
  });

  it("hides the photo on leaving the app", async () => {
    await setAppState("inactive");

    expect(screen.queryByLabelText("Photo")).not.toBeOnTheScreen();
    expect(getButton("Show the photo")).toBeOnTheScreen();
  });

  it("offers Retry when the photo fails to load", async () => {
    await dispatchEvent(screen.getByLabelText("Photo").props.onError);

    expect(screen.getByText("The photo did not load")).toBeOnTheScreen();
    expect(getButton("Retry")).toBeEnabled();
  });
});
