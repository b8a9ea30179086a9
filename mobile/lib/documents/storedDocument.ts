import type { DocumentType } from "@/lib/api/generated";
import type { Catalog } from "@/lib/catalog/catalog";
import type { Dossier, DossierEntry } from "@/lib/dossier/dossier";
import { saveEntry } from "@/lib/dossier/dossierEdits";
import { validateValue } from "@/lib/validation/validateValue";

/** A page is the dossier entry `document.<code>[.<page number>]`, whose value is the document's issue date. */
export type DocumentPage = DossierEntry & { attachmentId: string };

function getPageNumber({ key }: DossierEntry): number {
  return Number(key.split(".")[2] ?? 1);
}

export function listDocumentPages(dossier: Dossier, code: string): DocumentPage[] {
  return [...dossier.entries.values()]
    .filter(
      (entry): entry is DocumentPage => `${entry.key}.`.startsWith(`document.${code}.`) && Boolean(entry.attachmentId),
    )
    .sort((first, second) => getPageNumber(first) - getPageNumber(second));
}

export function listStoredDocumentTypes(dossier: Dossier, catalog: Catalog): DocumentType[] {
  return [...catalog.documentTypes.values()].filter(({ code }) => listDocumentPages(dossier, code).length > 0);
}

export function addDocumentPage(dossier: Dossier, { code, group, name }: DocumentType, attachmentId: string): void {
  const lastPage = listDocumentPages(dossier, code).at(-1);
  const key = lastPage ? `document.${code}.${getPageNumber(lastPage) + 1}` : `document.${code}`;
  saveEntry(dossier, { key, group, label: name, value: lastPage?.value ?? "", sensitive: false, attachmentId });
}

export function saveIssueDate(dossier: Dossier, code: string, text: string): void {
  const { value } = validateValue("date", text);
  for (const page of listDocumentPages(dossier, code)) saveEntry(dossier, { ...page, value });
}
