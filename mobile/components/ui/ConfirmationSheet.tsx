import { useTranslation } from "react-i18next";

import { closeConfirmation, useConfirmationStore } from "@/lib/store/confirmationStore";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export function ConfirmationSheet() {
  const { t } = useTranslation();
  const { request, isOpen } = useConfirmationStore();
  if (!request) return null;
  return (
    <Sheet title={request.title} visible={isOpen} onClose={closeConfirmation}>
      <Text>{request.message}</Text>
      <Button
        variant="destructive"
        label={request.confirmLabel}
        onPress={() => {
          closeConfirmation();
          request.onConfirm();
        }}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={closeConfirmation} />
    </Sheet>
  );
}
