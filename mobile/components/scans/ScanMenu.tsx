import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Menu } from "@/components/ui/Menu";
import { deleteScan, type ScanResponse } from "@/lib/api/generated";
import { buildScanQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";
import { goBack } from "@/lib/navigation";
import { invalidateScanLists } from "@/lib/scans/scanCache";
import { requestConfirmation } from "@/lib/store/confirmationStore";

export function ScanMenu({ scan: { id, kind, caseId } }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const deleteMutation = useMutation({
    async mutationFn() {
      await deleteScan(id);
      goBack();
      await invalidateScanLists();
      queryClient.removeQueries(buildScanQuery(id));
    },
  });

  function confirmDeletion() {
    requestConfirmation({
      title: t("scans.deleteTitle"),
      message: t("scans.deleteMessage"),
      confirmLabel: t("common.delete"),
      onConfirm: deleteMutation.mutate,
    });
  }

  return (
    <Menu
      title={t("scans.menu")}
      items={[
        kind === "letter" && {
          icon: "image-outline",
          label: t("scans.viewPhotos"),
          onPress: () => router.push(`/scans/${id}/pages`),
        },
        {
          icon: "camera-outline",
          label: t(`${kind}Lens.scanAgain`),
          onPress: () => router.replace({ pathname: `/${kind}-lens`, params: caseId ? { caseId } : {} }),
        },
        { icon: "trash-outline", label: t("scans.delete"), color: "error", onPress: confirmDeletion },
      ]}
    />
  );
}
