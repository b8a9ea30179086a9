import { indexCatalog } from "@/lib/catalog/catalog";
import { buildDossier } from "@/lib/dossier/dossier";

import { LETTER_TEMPLATE } from "./letterTemplate";
import { PROCEDURES, SOURCE } from "./procedures";

const NATIONALITY_OPTIONS = [
  { value: "eu", label: "European Union", officialLabel: "Union européenne", boxCode: "UE" },
  { value: "non_eu", label: "Another country", officialLabel: "Autre pays", boxCode: "AP" },
];

function buildKey(key, label, valueType = "text", overrides = {}) {
  return {
    key,
    group: key.split(".")[0],
    label,
    valueType,
    options: [],
    sensitive: false,
    isExpiryDate: false,
    parts: [],
    ...overrides,
  };
}

function buildField(name, officialLabel, overrides = {}) {
  return {
    id: `2042.${name}`,
    officialLabel,
    meaning: `Your ${name}.`,
    defaultValue: null,
    tip: null,
    page: 1,
    section: null,
    boxCode: null,
    valueType: "text",
    options: [],
    dossierKey: null,
    filledBy: "user",
    isSignature: false,
    required: true,
    when: {},
    termKeys: [],
    ...overrides,
  };
}

export const CATALOG_RESPONSE = {
  procedures: PROCEDURES,
  forms: [
    {
      code: "2042",
      title: "Déclaration des revenus",
      shortTitle: "Form 2042",
      edition: "2026",
      incomeYear: 2025,
      fields: [
        buildField("postcode", "Code postal", { valueType: "postcode", dossierKey: "address.postcode" }),
        buildField("iban", "IBAN", { valueType: "iban", dossierKey: "bank.iban" }),
        buildField("nationality", "Nationalité", {
          valueType: "choice",
          options: NATIONALITY_OPTIONS,
          dossierKey: "identity.nationality_group",
        }),
        buildField("visa", "Numéro de visa", { when: { "identity.nationality_group": ["non_eu"] } }),
        buildField("stamp", "Cachet", { filledBy: "office" }),
      ],
      sources: [SOURCE],
    },
  ],
  terms: [
    {
      key: "receipt",
      term: "Récépissé",
      aliases: [],
      explanation: "A temporary paper. It proves that you applied.",
      example: "Gardez votre récépissé.",
      exampleMeaning: "Keep your receipt.",
    },
    {
      key: "tax_notice",
      term: "Avis d’imposition",
      aliases: ["ASDIR"],
      explanation: "Your yearly bill. Landlords ask for it.",
      example: "Joignez votre avis.",
      exampleMeaning: "Attach your notice.",
    },
    {
      key: "inventory",
      term: "État des lieux",
      aliases: [],
      explanation: "A home’s inspection report.",
      example: "Signez l’état des lieux.",
      exampleMeaning: "Sign the report.",
    },
  ],
  dossierKeys: [
    buildKey("identity.birth_surname", "Surname"),
    buildKey("identity.first_names", "First names"),
    buildKey("identity.full_name", "Full name", "text", { parts: ["identity.birth_surname", "identity.first_names"] }),
    buildKey("identity.birth_date", "Date of birth", "date"),
    buildKey("identity.nationality_group", "Nationality", "choice", { options: NATIONALITY_OPTIONS }),
    buildKey("identity.passport_expiry", "Passport expiry date", "date", { isExpiryDate: true }),
    buildKey("address.street", "Street"),
    buildKey("address.postcode", "Postcode", "postcode"),
    buildKey("address.city", "Town"),
    buildKey("bank.iban", "IBAN", "iban", { sensitive: true }),
  ],
  documentTypes: [
    {
      code: "passport",
      group: "identity",
      name: "Passport",
      officialName: "Passeport",
      description: "Your travel document.",
      accepted: "The page with your photo.",
      expiryKey: "identity.passport_expiry",
    },
    {
      code: "proof_of_address",
      group: "address",
      name: "Proof of address",
      officialName: "Justificatif de domicile",
      description: "It shows where you live.",
      accepted: "An electricity bill.",
      expiryKey: null,
    },
  ],
  letterTemplates: [LETTER_TEMPLATE],
  helpServices: [
    {
      code: "legal_aid",
      name: "Legal aid centre",
      description: "Free legal information.",
      url: "https://aid.example",
      phone: "01 99 00 12 34",
      sources: [SOURCE],
    },
  ],
  planQuestions: [
    { dossierKey: "identity.nationality_group", question: "Where are you from?", hint: "See your passport.", when: {} },
    {
      dossierKey: "identity.passport_expiry",
      question: "When does your passport expire?",
      hint: "See its photo page.",
      when: { "identity.nationality_group": ["non_eu"] },
    },
  ],
};

export const CATALOG = indexCatalog(CATALOG_RESPONSE);

export function buildDossierFrom(...entries) {
  return buildDossier(entries, [], CATALOG);
}
