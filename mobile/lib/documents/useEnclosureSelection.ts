import { useState } from "react";

import type { CaseDetailResponse } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";

import { buildRequirement } from "./checklist";
import { listStoredDocumentTypes } from "./storedDocument";
import { useCaseChecklist, useChecklist } from "./useChecklist";

/** Every photographed document. Only ready ones that the letter, or else the procedure, asks for start selected. */
export function useEnclosureSelection(caseDetail: CaseDetailResponse) {
  const { requirements, requestedCodes } = useCaseChecklist(caseDetail);
  const storedTypes = listStoredDocumentTypes(useDossier(), useCatalog());
  const items = useChecklist([...requirements, ...storedTypes.map(({ code }) => buildRequirement(code))]);
  const expectedCodes = requestedCodes.length > 0 ? requestedCodes : requirements.map(({ code }) => code);
  const [choices, setChoices] = useState<Partial<Record<string, boolean>>>({});

  return {
    options: items
      .filter(({ status }) => status !== "missing")
      .map((item) => ({
        ...item,
        isSelected: choices[item.type.code] ?? (item.status === "ready" && expectedCodes.includes(item.type.code)),
      })),
    missingRequirements: items
      .filter(
        ({ status, requirement }) =>
          status === "missing" && requirement.required && expectedCodes.includes(requirement.code),
      )
      .map(({ requirement }) => requirement),
    setSelected: (code: string, isSelected: boolean) => setChoices({ ...choices, [code]: isSelected }),
  };
}
