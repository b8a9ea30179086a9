import { useTranslation } from "react-i18next";

import { TextLink } from "@/components/ui/TextLink";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";
import { saveDossierValue } from "@/lib/dossier/dossierEdits";
import type { FilledField } from "@/lib/fields/fieldValue";
import { showToast } from "@/lib/store/toastStore";
import { validateValue } from "@/lib/validation/validateValue";

/** Offers to keep a new answer for other forms. Nothing enters the dossier without this tap. */
export function DossierOffer({ field }: { field: FilledField }) {
  const { t } = useTranslation();
  const dossier = useDossier();
  const definition = useCatalog().dossierKeys.get(field.definition.dossierKey);
  const { status, value } = validateValue(field.definition.valueType, field.value);
  if (!definition || definition.parts.length > 0 || status === "invalid" || value === dossier.values[definition.key])
    return null;
  return (
    <TextLink
      icon="folder-open-outline"
      label={t(dossier.entries.has(definition.key) ? "fields.replaceInDossier" : "fields.keepInDossier", {
        label: definition.label,
      })}
      onPress={() => {
        saveDossierValue(dossier, definition, value);
        showToast(t("fields.keptInDossier"));
      }}
    />
  );
}
