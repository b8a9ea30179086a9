import type { RecognizedBlock } from "@/lib/api/generated";
import { getParisDate } from "@/lib/clock";
import { formatDate, formatIsoDate } from "@/lib/formatting";
import type { TextRecognizer } from "@/lib/services/types";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";

const FORM_LINES = [
  "Inscription à la bibliothèque",
  "Nom :",
  "Prénom :",
  "Date de naissance :",
  "Code postal :",
  "IBAN :",
];

function formatDayFromToday(dayCount: number): string {
  return formatDate(formatIsoDate(addDays(parseISO(getParisDate()), dayCount)), "d MMMM yyyy", "fr");
}

function listLetterLines(): string[] {
  return [
    "Caisse d'allocations familiales de Paris",
    `Paris, le ${formatDayFromToday(-13)}`,
    "Madame, Monsieur,",
    "Pour étudier votre demande d'aide au logement, il nous manque",
    "une attestation de loyer et un relevé d'identité bancaire.",
    `Merci de nous retourner ces documents avant le ${formatDayFromToday(2)}.`,
    "Nous vous verserons ensuite 212,00 € par mois.",
  ];
}

function buildBlock(text: string, lineIndex: number): RecognizedBlock {
  return { text, x: 0.08, y: 0.1 + lineIndex * 0.06, w: text.length * 0.012, h: 0.025 };
}

/** Ignores the photo. Letter Lens, which asks for language correction, gets a letter, and Form Lens a form. */
export const fakeTextRecognizer: TextRecognizer = {
  recognize: async (_uri, options) =>
    (options?.usesLanguageCorrection ? listLetterLines() : FORM_LINES).map(buildBlock),
};
