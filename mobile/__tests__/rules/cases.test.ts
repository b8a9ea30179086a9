import { applyCaseEdits, saveAnswer, setStepDone } from "@/lib/cases/caseEdits";
import { listCaseFields } from "@/lib/cases/caseFields";
import { buildThread } from "@/lib/conversation/thread";
import { removeEdits, useOutboxStore } from "@/lib/store/outboxStore";

import { buildDossierFrom, CATALOG } from "../support/catalog";
import {
  buildAnswer,
  buildAssistantMessage,
  buildCase,
  buildEntry,
  buildIbanAnswer,
  buildStep,
  buildUserMessage,
  IBAN,
} from "../support/records";

function applyPendingEdits(caseDetail) {
  return applyCaseEdits(caseDetail, useOutboxStore.getState().pendingEdits);
}

beforeEach(() => removeEdits(() => true));

describe("case edits", () => {
  it("moves to the next step when one is ticked", () => {
    setStepDone(buildStep(), true);

    expect(applyPendingEdits(buildCase())).toMatchObject({
      nextStepIndex: 1,
      nextStepTitle: "Send the return",
      doneStepCount: 1,
    });
  });

  it.each([
    ["in_progress", true, "ready"],
    ["ready", false, "in_progress"],
    ["submitted", false, "submitted"],
    ["closed", true, "closed"],
  ])("a %s case whose only step becomes done=%s is %s", (status, done, expected) => {
    const step = buildStep({ done: !done });

    setStepDone(step, done);

    expect(applyPendingEdits(buildCase({ status, steps: [step] })).status).toBe(expected);
  });

  it.each([
    ["75 011", true, { value: "75011", confirmed: true }],
    ["75011", false, { value: "75011", confirmed: false }],
    ["7501", true, { value: "7501", confirmed: false }],
    ["  ", true, { value: null, confirmed: true }],
  ])("saves the postcode %j with isConfirmed %s as %j", (text, isConfirmed, expected) => {
    saveAnswer(buildAnswer(), text, isConfirmed);

    expect(applyPendingEdits(buildCase()).fieldAnswers[0]).toMatchObject(expected);
  });
});

describe("listCaseFields", () => {
  const dossier = buildDossierFrom(
    buildEntry("address.postcode", "75011"),
    buildEntry("identity.nationality_group", "eu"),
  );
  const visaAnswer = buildAnswer({ fieldId: "2042.visa", dossierKey: null });

  it.each([
    [{}, { value: "75011", isFromDossier: true }],
    [{ value: "69003" }, { value: "69003", isFromDossier: false }],
    [{ confirmed: true }, { value: "", isFromDossier: false }],
  ])("fills an answer with %j as %j", (overrides, expected) => {
    expect(listCaseFields([buildAnswer(overrides)], CATALOG, dossier)).toMatchObject([expected]);
  });

  it("leaves out a field that the dossier rules out", () => {
    expect(listCaseFields([visaAnswer], CATALOG, dossier)).toEqual([]);
  });

  it("tests conditions on the case's answers before the dossier", () => {
    const nationalityAnswer = buildAnswer({
      fieldId: "2042.nationality",
      dossierKey: "identity.nationality_group",
      value: "non_eu",
    });

    expect(listCaseFields([nationalityAnswer, visaAnswer], CATALOG, dossier)).toHaveLength(2);
  });

  it("keeps an answer sensitive when its dossier entry is not", () => {
    expect(listCaseFields([buildAnswer({ sensitive: true })], CATALOG, dossier)).toMatchObject([{ isSensitive: true }]);
  });

  it("treats an IBAN field outside the catalog as sensitive", () => {
    const answer = buildIbanAnswer({ fieldId: null, dossierKey: null, value: IBAN });

    expect(listCaseFields([answer], CATALOG, dossier)).toMatchObject([{ isSensitive: true }]);
  });
});

describe("buildThread", () => {
  const unsentMessage = { id: "message-3", caseId: "case-1", text: "By when?", failureCode: "network" };

  it("orders stored messages oldest first, then unsent ones", () => {
    const thread = buildThread([buildAssistantMessage(), buildUserMessage()], [unsentMessage], []);

    expect(thread.map(({ id }) => id)).toEqual(["message-1", "message-2", "message-3"]);
  });

  it.each([
    [[], "failed"],
    [["message-3"], "sending"],
  ])("with sendingIds %j, a message that the server lacks is %s", (sendingIds, status) => {
    expect(buildThread([], [unsentMessage], sendingIds)).toMatchObject([{ status }]);
  });

  it.each([
    ["sent", ["message-3"], "sent"],
    ["sending", [], "sending"],
    ["failed", [], "failed"],
    ["failed", ["message-3"], "sending"],
  ])("shows once a message stored as %s, with sendingIds %j, as %s", (storedStatus, sendingIds, status) => {
    const storedMessage = buildUserMessage({ id: "message-3", status: storedStatus });

    expect(buildThread([storedMessage], [unsentMessage], sendingIds)).toMatchObject([{ status }]);
  });

  it("keeps a failed message above the messages sent after it", () => {
    const thread = buildThread([buildUserMessage()], [{ ...unsentMessage, createdAt: "2027-01-07T09:00:00Z" }], []);

    expect(thread.map(({ id }) => id)).toEqual(["message-3", "message-1"]);
  });

  it("attributes another device's failed message to the assistant", () => {
    const thread = buildThread([buildUserMessage({ status: "failed" })], [], []);

    expect(thread).toMatchObject([{ failureCode: "assistant_unavailable" }]);
  });
});
