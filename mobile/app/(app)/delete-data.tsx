import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { DeletionRequestValue, requestDeletion } from "@/lib/api/generated";
import { useServices } from "@/lib/services/ServicesContext";
import { wipeSession } from "@/lib/session/lifecycle";
import { showToast } from "@/lib/store/toastStore";

export default function DeleteDataScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const [confirmation, setConfirmation] = useState("");
  const isConfirmed = confirmation.trim().toUpperCase() === DeletionRequestValue.confirmation;
  const deleteMutation = useMutation({
    async mutationFn() {
      await requestDeletion(DeletionRequestValue);
      await wipeSession(services);
      showToast(t("errors.codes.account_deleted"));
    },
  });

  return (
    <Screen title={t("deletion.title")}>
      <Content>
        <Notice tone="error" title={t("deletion.warningTitle")} text={t("deletion.warningText")} />
        <Card>
          <FormField label={t("deletion.prompt")}>
            <TextField
              label={t("deletion.prompt")}
              autoCapitalize="characters"
              autoCorrect={false}
              value={confirmation}
              onChangeText={setConfirmation}
            />
          </FormField>
        </Card>
        <Text variant="detail" color="textSecondary">
          {t("deletion.details")}
        </Text>
      </Content>
      <Footer>
        <Button
          fill
          variant="destructive"
          label={t("deletion.confirm")}
          disabled={!isConfirmed}
          loading={deleteMutation.isPending}
          onPress={deleteMutation.mutate}
        />
      </Footer>
    </Screen>
  );
}
