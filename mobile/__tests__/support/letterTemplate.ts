import { SOURCE } from "./procedures";
import { buildEntry } from "./records";

function buildInput(name, label, valueType, overrides = {}) {
  return {
    name,
    label,
    valueType,
    hint: null,
    dossierKey: null,
    scanFact: null,
    suggestions: [],
    required: false,
    ...overrides,
  };
}

export const LETTER_TEMPLATE = {
  code: "payment_delay",
  title: "Ask for time to pay",
  purpose: "For a bill that you cannot pay at once.",
  sendingInstructions: "Send it by registered post.",
  warning: null,
  isStatement: false,
  inputs: [
    buildInput("amount", "Amount due", "amount", { scanFact: "amount_due", required: true }),
    buildInput("notice_date", "Date of the notice", "date", { scanFact: "letter_date" }),
    buildInput("birth_date", "Date of birth", "date", { dossierKey: "identity.birth_date" }),
    buildInput("iban", "IBAN", "iban", { dossierKey: "bank.iban" }),
    buildInput("reason", "Reason", "long_text", {
      suggestions: [{ french: "J’ai perdu mon emploi.", english: "I lost my job." }],
    }),
  ],
  subject: { french: "Demande de délai", english: "Request for more time" },
  paragraphs: [
    { french: "Je dois {amount} €.", english: "I owe €{amount}." },
    { french: "Votre avis date du {notice_date}.", english: "Your notice is dated {notice_date}." },
    { french: "Je suis née le {birth_date}.", english: "I was born on {birth_date}." },
    { french: "Mon IBAN est {iban}.", english: "My IBAN is {iban}." },
    { french: "{reason}", english: "{reason}" },
  ],
  sources: [SOURCE],
};

export const SENDER_ENTRIES = [
  buildEntry("identity.birth_surname", "Silva"),
  buildEntry("identity.first_names", "Ana"),
  buildEntry("address.street", "8 rue Oberkampf"),
  buildEntry("address.postcode", "75011"),
  buildEntry("address.city", "Paris"),
];
