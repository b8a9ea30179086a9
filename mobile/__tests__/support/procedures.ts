// Fixtures: the wording, fees and dates here are invented, and are not guidance.

export const SOURCE = {
  id: "source-1",
  publisher: "Example Office",
  title: "Declaring your income",
  url: "https://office.example/declare",
  updatedOn: "2026-04-10",
};

function buildStepDefinition(code, title, overrides = {}) {
  return {
    code,
    title,
    detail: "Use a black pen.",
    warning: null,
    url: null,
    fieldIds: [],
    termKeys: [],
    when: {},
    ...overrides,
  };
}

export function buildRequirement(code, overrides = {}) {
  return {
    code,
    note: null,
    required: true,
    maxAgeMonths: null,
    needsSwornTranslation: false,
    needsApostille: false,
    when: {},
    ...overrides,
  };
}

const INCOME_TAX = {
  code: "income_tax",
  topic: "tax",
  title: "First income tax return",
  summary: "Declare what you earned last year.",
  keywords: "déclaration impôt revenus",
  audience: "Residents with no tax number.",
  exclusions: "People who live abroad.",
  office: { name: "Your tax office", url: "https://office.example" },
  cost: "Free.",
  fees: [],
  deadlineRule: "In spring.",
  steps: [buildStepDefinition("fill", "Fill in the return"), buildStepDefinition("send", "Send the return")],
  fields: [],
  documents: [buildRequirement("passport"), buildRequirement("proof_of_address", { maxAgeMonths: 3 })],
  mistakes: ["Forgetting to sign."],
  afterSubmission: "A notice comes in summer.",
  withoutResponse: "Call the office.",
  formCodes: ["2042"],
  termKeys: ["tax_notice"],
  letterTemplateCodes: ["payment_delay"],
  relatedProcedureCodes: [],
  planRules: [],
  sources: [SOURCE],
};

const RESIDENCE_PERMIT = {
  ...INCOME_TAX,
  code: "residence_permit",
  topic: "residence",
  title: "Renew a residence permit",
  summary: "Apply before your card expires.",
  keywords: "titre de séjour préfecture",
  cost: "It depends on your nationality.",
  fees: [
    { label: "Standard fee", eur: 100, sourceId: SOURCE.id, when: { "identity.nationality_group": ["non_eu"] } },
    { label: "Reduced fee", eur: 12.5, sourceId: SOURCE.id, when: { "identity.nationality_group": ["eu"] } },
  ],
  steps: [buildStepDefinition("visa", "Find your visa", { when: { "identity.nationality_group": ["non_eu"] } })],
  documents: [],
  formCodes: [],
  letterTemplateCodes: [],
};

export const PROCEDURES = [INCOME_TAX, RESIDENCE_PERMIT];
