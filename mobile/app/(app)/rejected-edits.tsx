import { useTranslation } from "react-i18next";

import { ValueRow } from "@/components/fields/ValueRow";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { Text } from "@/components/ui/Text";
import { goBack } from "@/lib/navigation";
import { requestConfirmation } from "@/lib/store/confirmationStore";
import { enqueueEdit, removeEdits, useOutboxStore } from "@/lib/store/outboxStore";

export default function RejectedEditsScreen() {
  const { t } = useTranslation();
  const edits = useOutboxStore((state) => state.rejectedEdits);

  function confirmDiscard() {
    requestConfirmation({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      onConfirm: () => removeEdits((edit) => edits.includes(edit)),
    });
  }

  return (
    <Screen title={t("rejectedEdits.title")}>
      <Content>
        {edits.length > 0 ? (
          <Text>{t("rejectedEdits.text")}</Text>
        ) : (
          <EmptyState icon="checkmark-done" title={t("rejectedEdits.empty")}>
            <Button label={t("common.done")} onPress={goBack} />
          </EmptyState>
        )}
        <ListGroup>
          {edits.map((edit) => (
            <ValueRow
              key={edit.recordId}
              label={edit.label}
              value={("value" in edit.body && edit.body.value) || ""}
              isSensitive
              isCopyable
              onEdit={() => enqueueEdit(edit)}
            />
          ))}
        </ListGroup>
      </Content>
      {edits.length > 0 && (
        <Footer>
          <Button variant="secondary" label={t("discard.confirm")} onPress={confirmDiscard} />
          <Button fill icon="refresh" label={t("common.retry")} onPress={() => edits.forEach(enqueueEdit)} />
        </Footer>
      )}
    </Screen>
  );
}
