import type { DossierGroup, DossierKey } from "@/lib/api/generated";
import type { Catalog } from "@/lib/catalog/catalog";

import type { Dossier } from "./dossier";
import { type EntryContent, getEntryContent } from "./dossierEdits";

export const CUSTOM_KEY_PREFIX = "custom.";

function listStorableKeys(catalog: Catalog, group: DossierGroup): DossierKey[] {
  return [...catalog.dossierKeys.values()].filter(
    (definition) => definition.group === group && definition.parts.length === 0,
  );
}

/** A group's entries: registry keys in the registry's order, then custom entries by label. */
export function listGroupEntries(dossier: Dossier, catalog: Catalog, group: DossierGroup): EntryContent[] {
  const registryEntries = listStorableKeys(catalog, group)
    .filter(({ key }) => dossier.entries.has(key))
    .map((definition) => getEntryContent(dossier, definition));
  const customEntries = [...dossier.entries.values()]
    .filter((entry) => entry.group === group && entry.key.startsWith(CUSTOM_KEY_PREFIX))
    .sort((first, second) => first.label.localeCompare(second.label));
  return [...registryEntries, ...customEntries];
}

export function listUnfilledKeys(dossier: Dossier, catalog: Catalog, group: DossierGroup): DossierKey[] {
  return listStorableKeys(catalog, group).filter(({ key }) => !dossier.entries.has(key));
}
