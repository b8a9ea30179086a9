import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Footer } from "@/components/layout/Footer";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { ScanResponse } from "@/lib/api/generated";
import { openCasesQuery } from "@/lib/api/queries";
import { openConversationWith } from "@/lib/cases/caseNavigation";
import { useCatalog } from "@/lib/catalog/catalog";
import { saveScanToCase } from "@/lib/scans/scanSaving";
import { showToast } from "@/lib/store/toastStore";

export function LetterFooter({ scan }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const openCases = useQuery(openCasesQuery).data ?? [];
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveMutation = useMutation({
    mutationFn: (targetCaseId?: string) => saveScanToCase(scan, catalog, targetCaseId),
    onMutate: () => setIsPickerOpen(false),
    onSuccess: () => showToast(t("letterLens.saved")),
  });
  const { caseId } = scan;

  if (caseId) {
    return (
      <Footer>
        <Button
          fill
          variant="secondary"
          label={t("letterLens.ask")}
          onPress={() => openConversationWith(caseId, t("letterLens.question"))}
        />
        <Button fill label={t("letterLens.openCase")} onPress={() => router.replace(`/cases/${caseId}/steps`)} />
      </Footer>
    );
  }
  return (
    <Footer>
      {openCases.length > 0 && (
        <Button
          fill
          variant="secondary"
          label={t("letterLens.addToCase")}
          disabled={saveMutation.isPending}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <Button
        fill
        label={t("letterLens.saveAsCase")}
        loading={saveMutation.isPending}
        onPress={() => saveMutation.mutate(undefined)}
      />
      <Sheet title={t("letterLens.addToCase")} visible={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <ListGroup>
          {openCases.map(({ id, title, status }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={t(`case.status.${status}`)}
              onPress={() => saveMutation.mutate(id)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </Footer>
  );
}
