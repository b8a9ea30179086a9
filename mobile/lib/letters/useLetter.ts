import type { LetterTemplate } from "@/lib/api/generated";
import { useDossier } from "@/lib/dossier/dossier";
import { useToday } from "@/lib/hooks/useToday";
import { useCaseLetter } from "@/lib/scans/useCaseLetter";
import { EMPTY_LETTER_DRAFT, useLetterDraftStore } from "@/lib/store/letterDraftStore";

import { composeLetter } from "./composeLetter";
import { fillLetterInputs, isInputComplete } from "./letterInputs";

/** A case's draft of `template`. `letter` is null until every input is complete. */
export function useLetter(caseId: string, template: LetterTemplate | undefined) {
  const dossier = useDossier();
  const today = useToday();
  const draft = useLetterDraftStore((drafts) => template && drafts[caseId]?.[template.code]) ?? EMPTY_LETTER_DRAFT;
  const scan = useCaseLetter(caseId, draft.scanId);
  const inputs = template ? fillLetterInputs(template, draft.typedValues, dossier, scan) : [];
  const letter =
    template && inputs.every(isInputComplete) ? composeLetter(template, inputs, draft.editedBody, today) : null;
  return { draft, inputs, letter };
}
