import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { TextLink } from "@/components/ui/TextLink";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";
import { saveDossierValue } from "@/lib/dossier/dossierEdits";
import { showToast } from "@/lib/store/toastStore";
import { validateValue } from "@/lib/validation/validateValue";

type Props = { dossierKey: string | null; text: string; isSensitive: boolean };

/** Offers to keep a new answer for other forms. An answer enters the dossier only through this tap. */
export function DossierOffer({ dossierKey, text, isSensitive }: Props) {
  const { t } = useTranslation();
  const dossier = useDossier();
  const { dossierKeys } = useCatalog();
  const definition = dossierKeys.get(dossierKey);
  // A derived value, such as a full name, cannot be split reliably, so its parts are entered one by one.
  const missingPart = dossierKeys.get(definition?.parts.find((key) => dossier.values[key] === undefined));

  if (missingPart) {
    return (
      <TextLink
        icon="folder-open-outline"
        label={t("fields.addPartToDossier", { label: missingPart.label })}
        onPress={() => router.push({ pathname: "/entries/edit", params: { entryKey: missingPart.key } })}
      />
    );
  }
  if (!definition || definition.parts.length > 0) return null;

  const { status, value } = validateValue(definition.valueType, text);
  if (status === "invalid" || value === dossier.values[definition.key]) return null;
  return (
    <TextLink
      icon="folder-open-outline"
      label={t(dossier.entries.has(definition.key) ? "fields.replaceInDossier" : "fields.keepInDossier", {
        label: definition.label,
      })}
      onPress={() => {
        saveDossierValue(dossier, { ...definition, sensitive: isSensitive }, value);
        showToast(t("fields.keptInDossier"));
      }}
    />
  );
}
