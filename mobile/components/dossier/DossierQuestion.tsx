import { ValueField } from "@/components/fields/ValueField";
import { TextCard } from "@/components/ui/TextCard";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";
import { saveDossierValue } from "@/lib/dossier/dossierEdits";

type Props = { title: string; dossierKey: string | undefined; onAnswer?: () => void };

/** Asks for a choice that the dossier lacks, and saves it there in one tap. */
export function DossierQuestion({ title, dossierKey, onAnswer }: Props) {
  const dossier = useDossier();
  const definition = useCatalog().dossierKeys.get(dossierKey);
  if (!definition) return null;
  return (
    <TextCard icon="options-outline" title={title}>
      <ValueField
        label={definition.label}
        valueType={definition.valueType}
        options={definition.options}
        value=""
        onChange={(value) => {
          saveDossierValue(dossier, definition, value);
          onAnswer?.();
        }}
      />
    </TextCard>
  );
}
