import { STORED_AT, USER } from "./records";

const REGION = { x: 0.25, y: 0.5, w: 0.5, h: 0.125 };

export function buildBlock(text) {
  return { text, ...REGION, words: [] };
}

export function buildEvidence(quote) {
  return { quote, pageIndex: 0, regions: [REGION] };
}

export function buildKeyDate(overrides = {}) {
  return {
    date: "2027-01-11",
    role: "payment",
    isCalculated: false,
    countsFromReceipt: false,
    evidence: buildEvidence("à payer avant le 11/01/2027"),
    ...overrides,
  };
}

export function buildBox(overrides = {}) {
  return {
    ...REGION,
    corners: [],
    n: 1,
    fieldLabel: "Code postal",
    explanation: "The postcode of your home.",
    suggestedValue: null,
    dossierKey: "address.postcode",
    boxCode: null,
    fieldId: "2042.postcode",
    options: [],
    value: null,
    done: false,
    updatedAt: STORED_AT,
    ...overrides,
  };
}

export function buildIbanBox(overrides = {}) {
  return buildBox({ n: 2, fieldLabel: "IBAN", dossierKey: "bank.iban", fieldId: "2042.iban", ...overrides });
}

function buildScan(overrides) {
  return {
    id: "scan-1",
    userId: USER.id,
    caseId: null,
    formCode: null,
    formPage: null,
    senderType: null,
    letterDate: null,
    deadline: null,
    createdAt: STORED_AT,
    status: "done",
    isAssistantUnavailable: false,
    attachmentIds: ["photo-1"],
    pages: [{ width: 2400, height: 3200 }],
    ocrText: "",
    boxes: [],
    quarterTurns: 0,
    needsYearConfirmation: false,
    summary: null,
    actions: [],
    deadlineSource: null,
    isDeadlineCorrected: false,
    unresolvedPeriod: null,
    receivedOn: null,
    keyDates: [],
    amounts: [],
    reference: null,
    seriousKind: null,
    referral: null,
    cautions: [],
    termRefs: [],
    requestedDocumentCodes: [],
    scamWarning: null,
    isMarkedGenuine: false,
    ...overrides,
  };
}

export function buildFormScan(overrides = {}) {
  return buildScan({ kind: "form", formCode: "2042", formPage: 1, boxes: [buildBox(), buildIbanBox()], ...overrides });
}

/** A tax bill that is due two days after `TODAY`. */
export function buildLetterScan(overrides = {}) {
  return buildScan({
    kind: "letter",
    senderType: "tax_office",
    letterDate: "2027-01-01",
    summary: "You have tax to pay.",
    reference: "AV-2027-42",
    deadline: "2027-01-11",
    deadlineSource: buildKeyDate(),
    keyDates: [buildKeyDate()],
    amounts: [
      { label: "Tax due", eur: 1234.5, paymentDirection: "due", kind: "tax", evidence: buildEvidence("1 234,50 €") },
    ],
    ...overrides,
  });
}
