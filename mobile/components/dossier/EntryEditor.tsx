import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ValueField } from "@/components/fields/ValueField";
import { FormScreen } from "@/components/layout/FormScreen";
import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CheckboxRow } from "@/components/ui/Checkbox";
import { FormField } from "@/components/ui/FormField";
import { ListGroup } from "@/components/ui/ListGroup";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { DossierGroup, type DossierKey } from "@/lib/api/generated";
import { useDossier } from "@/lib/dossier/dossier";
import { deleteEntry, type EntryContent, saveEntry } from "@/lib/dossier/dossierEdits";
import { goBack } from "@/lib/navigation";
import { requestConfirmation } from "@/lib/store/confirmationStore";
import { validateValue } from "@/lib/validation/validateValue";

const MAX_LABEL_LENGTH = 80;

/** Edits a registry entry, or a custom one when there is no `definition`. */
export function EntryEditor({ initialEntry, definition }: { initialEntry: EntryContent; definition?: DossierKey }) {
  const { t } = useTranslation();
  const dossier = useDossier();
  const [changes, setChanges] = useState<Partial<EntryContent>>({});
  const entry = { ...initialEntry, ...changes };
  const isDirty = Object.keys(changes).length > 0;
  const valueType = definition?.valueType ?? "text";
  const groupOptions = Object.values(DossierGroup).map((value) => ({ value, label: t(`dossier.groups.${value}`) }));
  const changeEntry = (change: Partial<EntryContent>) => setChanges((previous) => ({ ...previous, ...change }));

  function confirmDeletion() {
    requestConfirmation({
      title: t("dossier.deleteTitle"),
      message: t("dossier.deleteMessage", { label: entry.label }),
      confirmLabel: t("common.delete"),
      onConfirm() {
        goBack();
        deleteEntry(dossier, entry);
      },
    });
  }

  return (
    <FormScreen
      title={definition?.label ?? t("dossier.custom")}
      subtitle={t(`dossier.groups.${entry.group}`)}
      isDirty={isDirty}
      isValid={entry.label.trim() !== "" && (entry.value.trim() !== "" || Boolean(entry.attachmentId))}
      onSubmit={() => saveEntry(dossier, { ...entry, value: validateValue(valueType, entry.value).value })}
    >
      {!definition && (
        <Card>
          <ValueField
            label={t("dossier.label")}
            valueType="text"
            maxLength={MAX_LABEL_LENGTH}
            value={entry.label}
            onChange={(label) => changeEntry({ label })}
          />
        </Card>
      )}
      <Card>
        <ValueField
          large
          label={definition?.label ?? t("dossier.value")}
          valueType={valueType}
          options={definition?.options}
          dossierKey={entry.key}
          isSensitive={entry.sensitive}
          value={entry.value}
          onChange={(value) => changeEntry({ value })}
        />
      </Card>
      <ListGroup>
        <CheckboxRow
          label={t("dossier.sensitive")}
          description={t("dossier.sensitiveHint")}
          checked={entry.sensitive}
          onChange={(sensitive) => changeEntry({ sensitive })}
        />
      </ListGroup>
      <PhotoField
        label={t("dossier.photo")}
        attachmentId={entry.attachmentId ?? null}
        onChange={(attachmentId) => changeEntry({ attachmentId })}
      />
      {!definition && (
        <Card>
          <FormField label={t("dossier.group")}>
            <RadioGroup
              label={t("dossier.group")}
              options={groupOptions}
              value={entry.group}
              onChange={(group) => changeEntry({ group })}
            />
          </FormField>
        </Card>
      )}
      {dossier.entries.has(entry.key) && !isDirty && (
        <Button variant="destructiveText" icon="trash-outline" label={t("dossier.delete")} onPress={confirmDeletion} />
      )}
    </FormScreen>
  );
}
