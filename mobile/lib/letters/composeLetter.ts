import type { LetterPassage, LetterTemplate } from "@/lib/api/generated";
import { formatDate } from "@/lib/formatting";
import { parseTypedDate, validateValue } from "@/lib/validation/validateValue";

import type { FilledInput } from "./letterInputs";

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export type Letter = {
  isStatement: boolean;
  senderName: string;
  sender: string;
  recipient: string;
  dateline: string;
  subject: LetterPassage;
  /** `english` is empty for a paragraph that the user rewrote. */
  paragraphs: LetterPassage[];
};

function spellDate(isoDate: string): LetterPassage {
  return {
    french: formatDate(isoDate, "d MMMM yyyy", "fr").replace(/^1 /, "1er "),
    english: formatDate(isoDate, "d MMMM yyyy", "en"),
  };
}

export function spellInput({ value, valueType, suggestions }: FilledInput): LetterPassage {
  const isoDate = valueType === "date" && parseTypedDate(value);
  if (isoDate) return spellDate(isoDate);
  const canonicalValue = validateValue(valueType, value).value.trim();
  const text = valueType === "amount" ? canonicalValue.replace(/\B(?=(\d{3})+\b)/g, "\u00a0") : canonicalValue;
  return suggestions.find(({ french }) => french === value) ?? { french: text, english: text };
}

function fillPassage({ french, english }: LetterPassage, values: Map<string, LetterPassage>): LetterPassage {
  return {
    french: french
      .replace(/ (?=[:;?!€»])/g, "\u00a0")
      .replace(PLACEHOLDER_PATTERN, (_, name) => values.get(name)?.french ?? ""),
    english: english.replace(PLACEHOLDER_PATTERN, (_, name) => values.get(name)?.english ?? ""),
  };
}

function applyEditedBody(paragraphs: LetterPassage[], editedBody: string): LetterPassage[] {
  return editedBody
    .trim()
    .split(/\n\s*\n/)
    .map((text) => paragraphs.find(({ french }) => french === text) ?? { french: text, english: "" });
}

export function composeLetter(
  template: LetterTemplate,
  inputs: FilledInput[],
  editedBody: string | null,
  today: string,
): Letter {
  const values = new Map(inputs.map((input) => [input.name, spellInput(input)]));
  const getText = (name: string) => values.get(name)?.french ?? "";
  const emptyPlaceholders = inputs.filter(({ name }) => getText(name) === "").map(({ name }) => `{${name}}`);
  const paragraphs = template.paragraphs
    .filter(({ french }) => !emptyPlaceholders.some((placeholder) => french.includes(placeholder)))
    .map((paragraph) => fillPassage(paragraph, values));
  const senderLines = [
    getText("senderName"),
    getText("senderComplement"),
    getText("senderStreet"),
    `${getText("senderPostcode")} ${getText("senderCity")}`,
  ];

  return {
    isStatement: template.isStatement,
    senderName: getText("senderName"),
    sender: senderLines.filter(Boolean).join("\n"),
    recipient: getText("recipient"),
    dateline: `${getText("senderCity")}, le ${spellDate(today).french}`,
    subject: fillPassage(template.subject, values),
    paragraphs: editedBody === null ? paragraphs : applyEditedBody(paragraphs, editedBody),
  };
}
