import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Menu } from "@/components/ui/Menu";
import { type CaseDetailResponse, closeCase, reopenCase } from "@/lib/api/generated";
import { isAwaitingUser } from "@/lib/cases/caseSelection";
import { useCaseDeletion } from "@/lib/cases/useCaseDeletion";
import { useCaseMutation } from "@/lib/cases/useCaseMutation";

export function CaseMenu({
  caseDetail,
  hasProcedureGuideLink = false,
}: {
  caseDetail: CaseDetailResponse;
  hasProcedureGuideLink?: boolean;
}) {
  const { t } = useTranslation();
  const { id, status, stepCount } = caseDetail;
  const closeMutation = useCaseMutation(() => closeCase(id));
  const reopenMutation = useCaseMutation(() => reopenCase(id));
  const confirmDeletion = useCaseDeletion(id);
  const submissionPath = stepCount > 0 ? `/cases/${id}/review` : `/cases/${id}/submission`;

  return (
    <Menu
      title={t("case.menu")}
      items={[
        hasProcedureGuideLink && {
          icon: "documents-outline",
          label: t("case.papers"),
          onPress: () => router.push(`/cases/${id}/steps`),
        },
        { icon: "create-outline", label: t("case.edit"), onPress: () => router.push(`/cases/${id}/edit`) },
        isAwaitingUser(caseDetail)
          ? { icon: "paper-plane-outline", label: t("case.markSubmitted"), onPress: () => router.push(submissionPath) }
          : { icon: "lock-open-outline", label: t("case.reopen"), onPress: reopenMutation.mutate },
        status !== "closed" && { icon: "archive-outline", label: t("case.close"), onPress: closeMutation.mutate },
        { icon: "trash-outline", label: t("case.delete"), color: "error", onPress: confirmDeletion },
      ]}
    />
  );
}
