import { router } from "expo-router";

import { cacheCase } from "@/lib/api/cacheUpdates";
import { getCase, type MessageResponse, updateCase } from "@/lib/api/generated";
import { setStepDone } from "@/lib/cases/caseEdits";
import { openProcedure } from "@/lib/cases/openProcedure";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";
import { saveDossierValue } from "@/lib/dossier/dossierEdits";
import { updateLetterDraft } from "@/lib/store/letterDraftStore";

export type Action = MessageResponse["actions"][number];

type ActionOrigin = { caseId: string; messageId?: string; scanId?: string };

/** Returns the function that carries out an action card of a reply or a letter. */
export function useActionRunner() {
  const catalog = useCatalog();
  const dossier = useDossier();

  return async function runAction(
    { type, payload }: Action,
    { caseId, messageId, scanId }: ActionOrigin,
  ): Promise<void> {
    switch (type) {
      case "start_procedure": {
        const { procedureCode } = payload;
        return openProcedure(procedureCode ? { procedureCode } : { messageId }, caseId);
      }
      case "add_to_dossier": {
        const definition = catalog.dossierKeys.get(payload.dossierKey);
        if (definition && payload.value) return saveDossierValue(dossier, definition, payload.value);
        return router.push({ pathname: "/entries/edit", params: { entryKey: payload.dossierKey } });
      }
      case "mark_step_done": {
        const step = (await getCase(caseId)).steps.find(({ id }) => id === payload.stepId);
        return step && setStepDone(step, true);
      }
      case "set_deadline":
        return cacheCase(await updateCase(caseId, { deadline: payload.deadline }));
      case "open_form_lens":
        return router.push({ pathname: "/form-lens", params: { caseId } });
      case "write_letter":
        if (scanId) updateLetterDraft(caseId, payload.letterTemplateCode, { scanId });
        return router.push(`/cases/${caseId}/letters/${payload.letterTemplateCode}`);
    }
  };
}
