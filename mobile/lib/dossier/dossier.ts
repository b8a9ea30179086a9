import { createContext, useContext } from "react";

import type { DossierEntryResponse, SaveDossierEntryRequest } from "@/lib/api/generated";
import type { Catalog } from "@/lib/catalog/catalog";
import type { KnownValues } from "@/lib/catalog/conditions";
import type { DossierEntryEdit } from "@/lib/sync/edits";
import { isUsableValue } from "@/lib/validation/validateValue";

export type DossierEntry = SaveDossierEntryRequest & { key: string };

export type Dossier = {
  entries: ReadonlyMap<string, DossierEntry>;
  /** Values that may be suggested, by registry key: invalid ones are left out, and derived ones added. */
  values: KnownValues;
  sensitiveKeys: ReadonlySet<string | null>;
};

function applyEdits(storedEntries: DossierEntryResponse[], edits: DossierEntryEdit[]): Map<string, DossierEntry> {
  const entries = new Map<string, DossierEntry>(
    storedEntries.filter((entry) => !entry.deleted).map((entry) => [entry.key, entry]),
  );
  for (const { recordId, body, isDeletion } of edits) {
    if (isDeletion) entries.delete(recordId);
    else entries.set(recordId, { ...body, key: recordId });
  }
  return entries;
}

export function buildDossier(
  storedEntries: DossierEntryResponse[],
  edits: DossierEntryEdit[],
  catalog: Catalog,
): Dossier {
  const entries = applyEdits(storedEntries, edits);
  const definitions = [...catalog.dossierKeys.values()];
  const values: KnownValues = {};
  const sensitiveKeys = new Set<string>();

  for (const { key, valueType, sensitive } of definitions) {
    const entry = entries.get(key);
    if (entry && isUsableValue(valueType, entry.value)) values[key] = entry.value;
    if (entry?.sensitive ?? sensitive) sensitiveKeys.add(key);
  }
  for (const { key, parts } of definitions.filter((definition) => definition.parts.length > 0)) {
    if (parts.every((part) => values[part])) values[key] = parts.map((part) => values[part]).join(" ");
    if (parts.some((part) => sensitiveKeys.has(part))) sensitiveKeys.add(key);
  }
  return { entries, values, sensitiveKeys };
}

export const DossierContext = createContext<Dossier | null>(null);

export function useDossier(): Dossier {
  const dossier = useContext(DossierContext);
  if (!dossier) throw new Error("useDossier requires a DossierContext provider");
  return dossier;
}
