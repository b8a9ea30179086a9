import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { reopenCase } from "@/lib/api/generated";
import { useCaseMutation } from "@/lib/cases/useCaseMutation";

export function ReopenButton({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const reopenMutation = useCaseMutation(() => reopenCase(caseId));
  return (
    <Button
      icon="lock-open-outline"
      label={t("case.reopen")}
      loading={reopenMutation.isPending}
      onPress={reopenMutation.mutate}
    />
  );
}
