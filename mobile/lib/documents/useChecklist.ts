import type { CaseDetailResponse, DocumentRequirement } from "@/lib/api/generated";
import { collectKnownValues } from "@/lib/cases/caseFields";
import { useCatalog } from "@/lib/catalog/catalog";
import { findUndecidedKey, mayApply } from "@/lib/catalog/conditions";
import { useDossier } from "@/lib/dossier/dossier";
import { useToday } from "@/lib/hooks/useToday";
import { useCaseLetter } from "@/lib/scans/useCaseLetter";

import { buildChecklist, buildRequirement, type ChecklistItem } from "./checklist";

export function useChecklist(requirements: DocumentRequirement[]): ChecklistItem[] {
  return buildChecklist(requirements, useCatalog(), useDossier(), useToday());
}

/** The documents that a case's latest letter asks for, then those of its procedure. */
export function useCaseChecklist({ id, procedureCode, fieldAnswers }: CaseDetailResponse) {
  const knownValues = collectKnownValues(fieldAnswers, useDossier());
  const procedureRequirements =
    useCatalog()
      .procedures.get(procedureCode)
      ?.documents.filter((requirement) => mayApply(requirement, knownValues)) ?? [];
  const requestedCodes = useCaseLetter(id)?.requestedDocumentCodes ?? [];
  const letterRequirements = requestedCodes.map((code) => ({
    ...(procedureRequirements.find((requirement) => requirement.code === code) ?? buildRequirement(code)),
    required: true,
  }));
  const requirements = [...letterRequirements, ...procedureRequirements];
  const items = useChecklist(requirements);
  const countedItems = items.filter(({ requirement, status }) => requirement.required || status !== "missing");

  return {
    requirements,
    items,
    requestedCodes,
    progress: { count: countedItems.filter(({ status }) => status === "ready").length, total: countedItems.length },
    undecidedKey: findUndecidedKey(procedureRequirements, knownValues),
  };
}
