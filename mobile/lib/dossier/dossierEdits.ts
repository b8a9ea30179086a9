import type { DossierKey } from "@/lib/api/generated";
import { createEditTimestamp } from "@/lib/clock";
import { enqueueEdit } from "@/lib/store/outboxStore";
import { validateValue } from "@/lib/validation/validateValue";

import type { Dossier, DossierEntry } from "./dossier";

export type EntryContent = Omit<DossierEntry, "updatedAt">;

function enqueueEntry(dossier: Dossier, entry: EntryContent, isDeletion: boolean): void {
  const { key, group, label, value, sensitive, attachmentId } = entry;
  const updatedAt = createEditTimestamp(dossier.entries.get(key)?.updatedAt);
  const body = { group, label, value, sensitive, attachmentId, updatedAt };
  enqueueEdit({ type: "dossierEntry", recordId: key, label, body, isDeletion });
}

export function saveEntry(dossier: Dossier, entry: EntryContent): void {
  enqueueEntry(dossier, entry, false);
}

export function deleteEntry(dossier: Dossier, entry: EntryContent): void {
  enqueueEntry(dossier, { ...entry, value: "" }, true);
}

/** The entry stored under a registry key, or an empty one with that key's defaults. */
export function getEntryContent(dossier: Dossier, { key, group, label, sensitive }: DossierKey): EntryContent {
  return { key, group, value: "", sensitive, attachmentId: null, ...dossier.entries.get(key), label };
}

/** Sets the value of a registry key, and keeps its photo and sensitivity. An entry left with nothing to keep is deleted. */
export function saveDossierValue(dossier: Dossier, definition: DossierKey, text: string): void {
  const entry = { ...getEntryContent(dossier, definition), value: validateValue(definition.valueType, text).value };
  enqueueEntry(dossier, entry, text.trim() === "" && !entry.attachmentId && entry.sensitive === definition.sensitive);
}
