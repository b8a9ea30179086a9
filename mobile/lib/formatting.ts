import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";

import type { Language } from "./api/generated";
import { LOCALE_TAGS } from "./i18n/languages";

const DATE_LOCALES = { en: enGB, fr };

export function formatIsoDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

export function formatNumericDate(isoDate: string): string {
  return format(parseISO(isoDate), "dd/MM/yyyy");
}

/** Formats `isoDate` with a date-fns `pattern` that spells out weekdays or months. */
export function formatDate(isoDate: string, pattern: string, language: Language): string {
  return format(parseISO(isoDate), pattern, { locale: DATE_LOCALES[language] });
}

export function formatEuros(amount: number, language: Language): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  return new Intl.NumberFormat(LOCALE_TAGS[language], {
    style: "currency",
    currency: "EUR",
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amount);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstSentence(text: string): string {
  return text.replace(/\.\s[\s\S]*/, ".");
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Lower case without accents or ligatures, for searching. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replaceAll("œ", "oe")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "");
}
