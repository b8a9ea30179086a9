import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";

import type { DocumentRequirement, DocumentType } from "@/lib/api/generated";
import type { Catalog } from "@/lib/catalog/catalog";
import type { Dossier } from "@/lib/dossier/dossier";
import { formatIsoDate } from "@/lib/formatting";
import { parseTypedDate } from "@/lib/validation/validateValue";

import { listDocumentPages } from "./storedDocument";

export type DocumentStatus = "ready" | "missing" | "undated" | "tooOld" | "expired";

export type ChecklistItem = { requirement: DocumentRequirement; type: DocumentType; status: DocumentStatus };

/** The requirement of a document that a letter names, with no rule attached. */
export function buildRequirement(code: string): DocumentRequirement {
  return {
    code,
    note: null,
    required: true,
    maxAgeMonths: null,
    needsSwornTranslation: false,
    needsApostille: false,
    when: {},
  };
}

function getDocumentStatus(
  { maxAgeMonths }: DocumentRequirement,
  type: DocumentType,
  dossier: Dossier,
  today: string,
): DocumentStatus {
  const [firstPage] = listDocumentPages(dossier, type.code);
  if (!firstPage) return "missing";
  const expiryDate = type.expiryKey && parseTypedDate(dossier.values[type.expiryKey] ?? "");
  if (expiryDate && expiryDate < today) return "expired";
  if (maxAgeMonths === null) return "ready";
  const issueDate = parseTypedDate(firstPage.value);
  if (!issueDate) return "undated";
  return formatIsoDate(addMonths(parseISO(issueDate), maxAgeMonths)) > today ? "ready" : "tooOld";
}

/** One item per document. The first requirement that names it applies. */
export function buildChecklist(
  requirements: DocumentRequirement[],
  catalog: Catalog,
  dossier: Dossier,
  today: string,
): ChecklistItem[] {
  return requirements.flatMap((requirement, index) => {
    const type = catalog.documentTypes.get(requirement.code);
    const isFirst = requirements.findIndex(({ code }) => code === requirement.code) === index;
    return type && isFirst ? { requirement, type, status: getDocumentStatus(requirement, type, dossier, today) } : [];
  });
}
