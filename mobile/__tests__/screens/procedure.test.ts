import { screen } from "@testing-library/react-native";

import { apiMock, createDeferredReply, listRequestBodies, listWriteUrls } from "../support/api";
import {
  dispatchEvent,
  getButton,
  pressButton,
  pressControl,
  setAppState,
  setOnline,
  swipeToPage,
  typeText,
} from "../support/interactions";
import {
  buildAnswer,
  buildCase,
  buildDraftCase,
  buildEntry,
  buildIbanAnswer,
  buildStep,
  IBAN,
} from "../support/records";
import { renderApp } from "../support/renderApp";

const ANSWER_URL = "/field-answers/answer-postcode";
const ENTRIES = [buildEntry("address.postcode", "75011"), buildEntry("bank.iban", IBAN, { sensitive: true })];

function renderCase(path, options = {}) {
  return renderApp(`/cases/case-1/${path}`, { cases: [buildCase()], ...options });
}

describe("Procedure Guide", () => {
  it("highlights the following step once one is ticked", async () => {
    await renderCase("steps");

    await pressControl("checkbox", "Fill in the return");

    expect(getButton("Next step")).toHaveTextContent(/Send the return/);
    expect(listRequestBodies("patch", "/steps/step-1")).toMatchObject([{ done: true }]);
  });

  it("becomes ready, offline too, when the last step is ticked", async () => {
    await renderCase("steps", { cases: [buildCase({ stepCount: 1, steps: [buildStep()] })] });
    await setOnline(false);

    await pressControl("checkbox", "Fill in the return");

    expect(getButton("Review and submit")).toBeEnabled();
    expect(screen.getByText("Offline. 1 change will sync when you reconnect.")).toBeOnTheScreen();
  });

  it("warns about steps from outside the catalog", async () => {
    await renderCase("steps", { cases: [buildCase({ procedureCode: null, steps: [buildStep({ code: null })] })] });

    expect(screen.getByText(/^These steps were not checked against an official source/)).toBeOnTheScreen();
  });

  it("saves a deciding answer before the server picks the steps again", async () => {
    const caseDetail = buildCase({ procedureCode: "residence_permit", steps: [buildStep({ code: "visa" })] });
    apiMock.onPost("/cases/case-1/procedure").reply(200, caseDetail);
    await renderCase("steps", { cases: [caseDetail] });

    await pressControl("radio", "European Union");

    expect(listWriteUrls()).toEqual(["/dossier/identity.nationality_group", "/cases/case-1/procedure"]);
  });

  it("says when no procedure is started", async () => {
    await renderCase("steps", { cases: [buildDraftCase()] });

    expect(screen.getByText("No procedure started")).toBeOnTheScreen();
  });

  it("says when the case no longer exists", async () => {
    await renderCase("steps", { cases: [] });

    expect(screen.getByText("This no longer exists. It may have been deleted.")).toBeOnTheScreen();
  });

  it("opens offline a case that was listed and never opened", async () => {
    const { relaunchApp } = await renderApp("/", { cases: [buildCase()] });

    await relaunchApp("/cases/case-1/steps", { isOnline: false });

    expect(screen.getByRole("checkbox", { name: "Send the return" })).not.toBeChecked();
  });
});

describe("Field Guide", () => {
  it("suggests the dossier's value, and says so", async () => {
    await renderCase("steps", { entries: ENTRIES });

    await pressButton("Open field guide");

    expect(screen.getByLabelText("Code postal")).toHaveDisplayValue("75011");
    expect(screen.getByText("from your dossier")).toBeOnTheScreen();
  });

  it("confirms the value when the user swipes on", async () => {
    await renderCase("steps/step-1", { entries: ENTRIES });

    await swipeToPage(1);

    expect(screen.getByText("Field 2 of 2")).toBeOnTheScreen();
    expect(listRequestBodies("put", ANSWER_URL)).toMatchObject([{ value: "75011", confirmed: true }]);
  });

  it("keeps an invalid postcode with a warning, unconfirmed", async () => {
    await renderCase("steps/step-1");

    await typeText("Code postal", "7501");
    await pressButton("Skip for now");
    await pressButton("Back");

    expect(screen.getByText("A French postcode has 5 digits.")).toBeOnTheScreen();
    expect(listRequestBodies("put", ANSWER_URL).at(-1)).toMatchObject({ value: "7501", confirmed: false });
  });

  it("turns the page while the save has no reply", async () => {
    const { waitForReply, sendReply } = createDeferredReply();
    apiMock.onPut(ANSWER_URL).reply(waitForReply);
    await renderCase("steps/step-1");
    apiMock.resetHistory();

    await typeText("Code postal", "69003");
    await pressButton("Next");

    expect(screen.getByRole("heading", { name: "IBAN" })).toBeOnTheScreen();
    expect(apiMock.history.get).toEqual([]);
    await dispatchEvent(() => sendReply(200, buildAnswer()));
  });

  it("does not suggest the dossier's value again in a field that was emptied", async () => {
    const { relaunchApp } = await renderCase("steps/step-1", { entries: ENTRIES });
    await typeText("Code postal", "");

    await relaunchApp("/cases/case-1/steps/step-1?answerId=answer-postcode");

    expect(screen.getByLabelText("Code postal")).toHaveDisplayValue("");
  });

  it("does not reformat the text under the cursor", async () => {
    await renderCase("steps/step-1");

    await typeText("Code postal", "69 003");

    expect(screen.getByLabelText("Code postal")).toHaveDisplayValue("69 003");
  });

  it("resumes on the next field after the app is killed offline", async () => {
    const { relaunchApp } = await renderCase("steps/step-1", { entries: ENTRIES });
    await setOnline(false);
    await pressButton("Next");

    await relaunchApp("/cases/case-1/steps/step-1", { isOnline: false });

    expect(screen.getByText("Field 2 of 2")).toBeOnTheScreen();
  });

  it("opens the chat with a question about the field", async () => {
    await renderCase("steps/step-1");

    await pressButton("I don’t know");

    expect(screen.getByLabelText("Your message")).toHaveDisplayValue("I don’t know what to write for “Code postal”");
  });

  it("adds an answer to the dossier on request", async () => {
    await renderCase("steps/step-1");
    await typeText("Code postal", "69003");

    await pressButton("Keep in my dossier for next time");

    expect(listRequestBodies("put", "/dossier/address.postcode")).toMatchObject([{ value: "69003" }]);
  });

  it("masks a typed IBAN on leaving the app", async () => {
    await renderCase("steps/step-1?answerId=answer-iban");
    await typeText("IBAN", IBAN);

    await setAppState("background");

    expect(screen.queryByDisplayValue(IBAN)).not.toBeOnTheScreen();
    expect(getButton("Show IBAN")).toBeOnTheScreen();
  });

  it("marks a step without fields done from its only page", async () => {
    await renderCase("steps");
    await pressButton("Send the return");

    await pressButton("Mark step done");

    expect(screen.getByRole("checkbox", { name: "Send the return" })).toBeChecked();
  });
});

describe("Review", () => {
  it("flags missing and invalid answers", async () => {
    await renderCase("review", {
      cases: [buildCase({ fieldAnswers: [buildAnswer({ value: "7501" }), buildIbanAnswer()] })],
    });

    expect(screen.getByText("2 answers need attention")).toBeOnTheScreen();
    expect(getButton("Code postal")).toHaveTextContent(/Not confirmed/);
    expect(getButton("IBAN")).toHaveTextContent(/Missing/);
  });

  it("masks the IBAN on screen, and prints it on the answer sheet", async () => {
    const { services } = await renderCase("review", { entries: ENTRIES });

    await pressButton("Export the answer sheet");

    expect(screen.queryByText(IBAN)).not.toBeOnTheScreen();
    expect(services.printer.sharePdf.mock.lastCall[0].html).toContain(IBAN);
  });
});
