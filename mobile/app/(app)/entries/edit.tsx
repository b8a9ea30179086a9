import { useLocalSearchParams } from "expo-router";

import { EntryEditor } from "@/components/dossier/EntryEditor";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import type { DossierGroup } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";
import { getEntryContent } from "@/lib/dossier/dossierEdits";
import { CUSTOM_KEY_PREFIX } from "@/lib/dossier/entryList";

export default function EditEntryScreen() {
  const { entryKey = "", group = "identity" } = useLocalSearchParams<{ entryKey?: string; group?: DossierGroup }>();
  const dossier = useDossier();
  const definition = useCatalog().dossierKeys.get(entryKey);

  if (definition) return <EntryEditor initialEntry={getEntryContent(dossier, definition)} definition={definition} />;
  if (!entryKey.startsWith(CUSTOM_KEY_PREFIX)) return <NotFoundScreen />;
  // The app cannot tell what a custom entry holds, so it starts as sensitive.
  const newEntry = { key: entryKey, group, label: "", value: "", sensitive: true };
  return <EntryEditor initialEntry={dossier.entries.get(entryKey) ?? newEntry} />;
}
