export const TODAY = "2027-01-09";
export const STORED_AT = "2027-01-08T09:00:00.000Z";
export const IBAN = "FR76 3000 6000 0112 3456 7890 189";
export const USER = { id: "user-1", email: "ana@example.com", language: "en", createdAt: STORED_AT };
export const SESSION = { token: "session-token-1", userId: USER.id, email: USER.email };
export const OTHER_SESSION = { token: "session-token-2", userId: "user-2", email: "ben@example.com" };

export function buildStep(overrides = {}) {
  return {
    id: "step-1",
    caseId: "case-1",
    code: "fill",
    index: 0,
    title: "Fill in the return",
    detail: "Use a black pen.",
    done: false,
    updatedAt: STORED_AT,
    ...overrides,
  };
}

export function buildAnswer(overrides = {}) {
  return {
    id: "answer-postcode",
    caseId: "case-1",
    stepId: "step-1",
    fieldId: "2042.postcode",
    index: 0,
    officialLabel: "Code postal",
    boxCode: null,
    meaning: "The postcode of your home.",
    valueType: "postcode",
    dossierKey: "address.postcode",
    sensitive: false,
    value: null,
    confirmed: false,
    updatedAt: STORED_AT,
    ...overrides,
  };
}

export function buildIbanAnswer(overrides = {}) {
  return buildAnswer({
    id: "answer-iban",
    fieldId: "2042.iban",
    index: 1,
    officialLabel: "IBAN",
    valueType: "iban",
    dossierKey: "bank.iban",
    sensitive: true,
    ...overrides,
  });
}

/** A tax return in progress, with two steps. The first step has a postcode field and an IBAN field. */
export function buildCase(overrides = {}) {
  return {
    id: "case-1",
    userId: USER.id,
    title: "My tax return",
    procedureCode: "income_tax",
    status: "in_progress",
    nextStepIndex: 0,
    nextStepTitle: "Fill in the return",
    stepCount: 2,
    doneStepCount: 0,
    deadline: null,
    isDeadlineMet: false,
    submittedOn: null,
    submissionReference: null,
    proofAttachmentId: null,
    followUpOn: null,
    createdAt: STORED_AT,
    updatedAt: STORED_AT,
    steps: [buildStep(), buildStep({ id: "step-2", code: "send", index: 1, title: "Send the return" })],
    fieldAnswers: [buildAnswer(), buildIbanAnswer()],
    ...overrides,
  };
}

export function buildDraftCase(overrides = {}) {
  return buildCase({
    procedureCode: null,
    status: "draft",
    nextStepTitle: null,
    stepCount: 0,
    steps: [],
    fieldAnswers: [],
    ...overrides,
  });
}

export function buildEntry(key, value, overrides = {}) {
  return {
    id: `entry-${key}`,
    userId: USER.id,
    key,
    group: key.split(".")[0],
    label: key,
    value,
    sensitive: false,
    attachmentId: null,
    deleted: false,
    updatedAt: STORED_AT,
    ...overrides,
  };
}

export function buildDocumentPage(code, issueDate = "") {
  return buildEntry(`document.${code}`, issueDate, { group: "identity", attachmentId: `photo-${code}` });
}

export function buildUserMessage(overrides = {}) {
  return {
    id: "message-1",
    caseId: "case-1",
    role: "user",
    text: "Must I declare my income?",
    actions: [],
    termRefs: [],
    sources: [],
    referral: null,
    status: "sent",
    createdAt: STORED_AT,
    ...overrides,
  };
}

export function buildAssistantMessage(overrides = {}) {
  return buildUserMessage({ id: "message-2", role: "assistant", text: "Yes, on form 2042.", ...overrides });
}

export function buildAction(type, payload, overrides = {}) {
  return { type, payload, label: "Suggested action", done: false, ...overrides };
}

export function buildPlanItem(overrides = {}) {
  return {
    procedureCode: "income_tax",
    stage: "first_year",
    reason: "You live in France.",
    opensOn: null,
    opensExplanation: null,
    deadline: null,
    deadlineExplanation: null,
    caseId: null,
    caseStatus: null,
    ...overrides,
  };
}
