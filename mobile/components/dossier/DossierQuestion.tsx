import { TextCard } from "@/components/ui/TextCard";
import { useCatalog } from "@/lib/catalog/catalog";

import { DossierValueField } from "./DossierValueField";

type Props = { title: string; dossierKey: string | undefined };

/** Asks for a choice that the dossier lacks, and saves it there in one tap. */
export function DossierQuestion({ title, dossierKey }: Props) {
  const definition = useCatalog().dossierKeys.get(dossierKey);
  if (!definition) return null;
  return (
    <TextCard icon="options-outline" title={title}>
      <DossierValueField key={definition.key} definition={definition} />
    </TextCard>
  );
}
