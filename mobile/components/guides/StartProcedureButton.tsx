import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { openCasesQuery } from "@/lib/api/queries";
import { openCase } from "@/lib/cases/caseNavigation";
import { findResumableCase } from "@/lib/cases/caseSelection";
import { openProcedure } from "@/lib/cases/openProcedure";
import { useIsOnline } from "@/lib/hooks/useIsOnline";

export function StartProcedureButton({
  procedureCode,
  variant,
}: {
  procedureCode: string;
  variant?: "primary" | "secondary";
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resumableCase = findResumableCase(useQuery(openCasesQuery).data ?? [], procedureCode);
  const startMutation = useMutation({ mutationFn: () => openProcedure({ procedureCode }) });
  return resumableCase ? (
    <Button fill variant={variant} label={t("actions.resume")} onPress={() => openCase(resumableCase)} />
  ) : (
    <Button
      fill
      variant={variant}
      label={t("actions.start_procedure")}
      disabled={!isOnline}
      loading={startMutation.isPending}
      onPress={startMutation.mutate}
    />
  );
}
