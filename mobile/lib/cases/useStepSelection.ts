import { useEffect } from "react";

import { type CaseDetailResponse, startProcedure } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";
import { findUndecidedKey, mayApply } from "@/lib/catalog/conditions";
import { useDossier } from "@/lib/dossier/dossier";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { flushOutbox } from "@/lib/sync/flushOutbox";

import { isAwaitingUser } from "./caseSelection";
import { useCaseMutation } from "./useCaseMutation";

/**
 * Has the server select a case's steps again when the dossier calls for other ones.
 * Returns the dossier key whose value would narrow them further.
 */
export function useStepSelection(caseDetail: CaseDetailResponse): string | undefined {
  const { id, procedureCode, steps } = caseDetail;
  const isOnline = useIsOnline();
  const { values } = useDossier();
  const definitions = useCatalog().procedures.get(procedureCode)?.steps ?? [];
  const isActive = isOnline && isAwaitingUser(caseDetail);
  const mismatchedCodes = definitions
    .filter((definition) => {
      const step = steps.find(({ code }) => code === definition.code);
      return mayApply(definition, values) ? step === undefined : step?.done === false;
    })
    .map(({ code }) => code)
    .join();

  const { mutate: selectSteps } = useCaseMutation(async () => {
    await flushOutbox();
    return startProcedure(id, { procedureCode });
  });

  useEffect(() => {
    if (isActive && mismatchedCodes !== "") selectSteps();
  }, [isActive, mismatchedCodes, selectSteps]);

  return isActive ? findUndecidedKey(definitions, values) : undefined;
}
