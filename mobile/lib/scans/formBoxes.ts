import type { BoxOption, FieldAnswerResponse, FieldDefinition, ScanBoxResponse } from "@/lib/api/generated";
import { collectKnownValues, getEnteredValue } from "@/lib/cases/caseFields";
import type { Catalog } from "@/lib/catalog/catalog";
import { findUndecidedKey, mayApply } from "@/lib/catalog/conditions";
import type { Dossier } from "@/lib/dossier/dossier";
import { buildFieldDefinition, type FilledField, fillField } from "@/lib/fields/fieldValue";

export type FormBox = FilledField & {
  box: ScanBoxResponse;
  /** The case's answer to the same field, which holds the value in place of the box. */
  answer?: FieldAnswerResponse;
  applies: boolean;
  /** The dossier key whose missing value would decide whether the box applies. */
  undecidedKey?: string;
  tickedOption?: BoxOption;
};

function getDefinition(box: ScanBoxResponse, catalog: Catalog): FieldDefinition {
  const { n, fieldId, fieldLabel, explanation, boxCode, dossierKey } = box;
  const { valueType = "text", options } = catalog.dossierKeys.get(dossierKey) ?? {};
  return (
    catalog.fields.get(fieldId) ??
    buildFieldDefinition({
      id: String(n),
      officialLabel: fieldLabel,
      meaning: explanation,
      boxCode,
      dossierKey,
      valueType,
      options,
    })
  );
}

/** Gives each box its value on the phone, since the server suggests no sensitive one. */
export function listFormBoxes(
  boxes: ScanBoxResponse[],
  answers: FieldAnswerResponse[],
  catalog: Catalog,
  dossier: Dossier,
): FormBox[] {
  const knownValues = collectKnownValues([...boxes, ...answers], dossier);
  return boxes.map((box) => {
    const definition = getDefinition(box, catalog);
    const answer = answers.find(({ fieldId }) => fieldId !== null && fieldId === box.fieldId);
    const field = fillField(definition, (answer && getEnteredValue(answer)) ?? box.value, dossier, answer?.sensitive);
    return {
      ...field,
      box,
      answer,
      applies: definition.filledBy !== "office" && mayApply(definition, knownValues),
      undecidedKey: findUndecidedKey([definition], knownValues),
      tickedOption: box.options.find(({ value }) => value === field.value),
    };
  });
}

/** The text to put on the paper, or null when the box is ticked instead, or has no value yet. */
export function getWrittenText({ definition, value, box }: FormBox): string | null {
  if (value === "" || box.options.length > 0 || definition.valueType === "boolean") return null;
  return definition.valueType === "choice"
    ? (definition.options.find((option) => option.value === value)?.officialLabel ?? null)
    : value;
}
