import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { invalidateCaseLists } from "@/lib/api/cacheUpdates";
import { deleteCase } from "@/lib/api/generated";
import { queryClient } from "@/lib/api/queryClient";
import { openTab } from "@/lib/navigation";
import { requestConfirmation } from "@/lib/store/confirmationStore";
import { removeUnsentMessages } from "@/lib/store/conversationStore";
import { setDraft } from "@/lib/store/draftStore";
import { useLetterDraftStore } from "@/lib/store/letterDraftStore";
import { removeEdits } from "@/lib/store/outboxStore";
import { isEditOfCase } from "@/lib/sync/edits";

export function useCaseDeletion(caseId: string): () => void {
  const { t } = useTranslation();
  const { mutate } = useMutation({
    async mutationFn() {
      await deleteCase(caseId);
      removeEdits((edit) => isEditOfCase(edit, caseId));
      removeUnsentMessages((message) => message.caseId === caseId);
      setDraft(caseId, "");
      useLetterDraftStore.setState({ [caseId]: undefined });
      openTab("/");
      await invalidateCaseLists();
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(caseId) });
    },
  });

  return () =>
    requestConfirmation({
      title: t("case.deleteTitle"),
      message: t("case.deleteMessage"),
      confirmLabel: t("common.delete"),
      onConfirm: mutate,
    });
}
