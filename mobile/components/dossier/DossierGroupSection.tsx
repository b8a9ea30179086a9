import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ValueRow } from "@/components/fields/ValueRow";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { DossierGroup } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";
import { listDocumentPages, listStoredDocumentTypes } from "@/lib/documents/storedDocument";
import { useDossier } from "@/lib/dossier/dossier";
import type { EntryContent } from "@/lib/dossier/dossierEdits";
import { listGroupEntries } from "@/lib/dossier/entryList";
import { formatValue, type ValueFormat } from "@/lib/fields/fieldValue";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";
import { validateValue } from "@/lib/validation/validateValue";

import { GROUP_ICONS } from "./groupIcons";

function EntryRow({ entry }: { entry: EntryContent }) {
  const { t } = useTranslation();
  const format: ValueFormat = useCatalog().dossierKeys.get(entry.key) ?? { valueType: "text" };
  const { issue } = validateValue(format.valueType, entry.value);
  return (
    <ValueRow
      label={entry.label}
      value={format.valueType === "amount" && !issue ? `${entry.value}\u00a0€` : formatValue(format, entry.value)}
      placeholder={t("dossier.photoOnly")}
      warning={issue && issue !== "empty" ? t(`validation.issues.${issue}`) : undefined}
      isSensitive={entry.sensitive}
      hasPhoto={Boolean(entry.attachmentId)}
      onEdit={() => router.push({ pathname: "/entries/edit", params: { entryKey: entry.key } })}
    />
  );
}

export function DossierGroupSection({ group }: { group: DossierGroup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const catalog = useCatalog();
  const dossier = useDossier();
  const entries = listGroupEntries(dossier, catalog, group);
  const documentTypes = listStoredDocumentTypes(dossier, catalog).filter((type) => type.group === group);
  return (
    <Section title={t(`dossier.groups.${group}`)} icon={GROUP_ICONS[group]}>
      <ListGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.key} entry={entry} />
        ))}
        {documentTypes.map(({ code, name }) => (
          <ListRow
            key={code}
            title={name}
            subtitle={t("capture.pageCount", { count: listDocumentPages(dossier, code).length })}
            leading={<Icon name="document-attach-outline" color="link" />}
            onPress={() => router.push(`/documents/${code}`)}
          />
        ))}
      </ListGroup>
      {entries.length + documentTypes.length === 0 && (
        <Touchable
          onPress={() => router.push({ pathname: "/entries/new", params: { group } })}
          style={styles.addButton}
        >
          <Icon name="add" color="link" />
          <Text variant="bodyStrong" color="link">
            {t(`dossier.addToGroup.${group}`)}
          </Text>
        </Touchable>
      )}
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  addButton: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlOutline,
  },
}));
