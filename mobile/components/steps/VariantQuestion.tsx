import { useTranslation } from "react-i18next";

import { DossierQuestion } from "@/components/dossier/DossierQuestion";
import { type Procedure, startProcedure } from "@/lib/api/generated";
import { useCaseMutation } from "@/lib/cases/useCaseMutation";
import { findUndecidedKey } from "@/lib/catalog/conditions";
import { useDossier } from "@/lib/dossier/dossier";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { flushOutbox } from "@/lib/sync/flushOutbox";

/** Asks for a fact that decides which steps apply, then has the server pick the steps again. */
export function VariantQuestion({ caseId, procedure }: { caseId: string; procedure: Procedure }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dossierKey = findUndecidedKey(procedure.steps, useDossier().values);
  const stepSelection = useCaseMutation(async () => {
    await flushOutbox();
    return startProcedure(caseId, { procedureCode: procedure.code });
  });
  return (
    isOnline && (
      <DossierQuestion title={t("steps.variantQuestion")} dossierKey={dossierKey} onAnswer={stepSelection.mutate} />
    )
  );
}
