import { useState } from "react";
import { Keyboard } from "react-native";

import type { CaseDetailResponse } from "@/lib/api/generated";
import { saveAnswer } from "@/lib/cases/caseEdits";
import { type CaseField, listCaseFields } from "@/lib/cases/caseFields";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";

import { fillField, findFieldProblem } from "./fieldValue";

/** The pages of a step: one per field, then a closing page at index `fields.length`. */
export function useFieldGuide(caseDetail: CaseDetailResponse, stepId: string, initialAnswerId?: string) {
  const dossier = useDossier();
  // Saved answers are normalised, which must not rewrite the text under the cursor.
  const [typedTexts, setTypedTexts] = useState<Partial<Record<string, string>>>({});
  const fields = listCaseFields(caseDetail.fieldAnswers, useCatalog(), dossier)
    .filter(({ answer }) => answer.stepId === stepId)
    .map(({ answer, definition, value }) => ({
      answer,
      ...fillField(definition, typedTexts[answer.id] ?? value, dossier, answer.sensitive),
    }));

  // The page is tracked by answer, since an answer can add or remove other pages.
  const [currentAnswerId, setCurrentAnswerId] = useState(
    initialAnswerId ?? fields.find(({ answer }) => !answer.confirmed)?.answer.id,
  );
  const currentField = fields.find(({ answer }) => answer.id === currentAnswerId);
  const pageIndex = currentField ? fields.indexOf(currentField) : fields.length;

  function changeValue({ answer }: CaseField, text: string) {
    setTypedTexts((texts) => ({ ...texts, [answer.id]: text }));
    // An emptied field is confirmed as blank, or the dossier's value would come back.
    saveAnswer(answer, text, text.trim() === "");
  }

  function goToPage(nextPageIndex: number) {
    if (currentField && nextPageIndex > pageIndex && !currentField.answer.confirmed) {
      saveAnswer(currentField.answer, currentField.value, findFieldProblem(currentField) === null);
    }
    Keyboard.dismiss();
    setCurrentAnswerId(fields[nextPageIndex]?.answer.id);
  }

  return { fields, currentField, pageIndex, changeValue, goToPage };
}
