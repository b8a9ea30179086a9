import type { FieldAnswerResponse, FieldDefinition } from "@/lib/api/generated";
import type { Catalog } from "@/lib/catalog/catalog";
import { type KnownValues, mayApply } from "@/lib/catalog/conditions";
import type { Dossier } from "@/lib/dossier/dossier";
import { buildFieldDefinition, type FilledField, fillField } from "@/lib/fields/fieldValue";

export type CaseField = FilledField & { answer: FieldAnswerResponse };

function getDefinition(answer: FieldAnswerResponse, catalog: Catalog): FieldDefinition {
  return (
    catalog.fields.get(answer.fieldId) ??
    buildFieldDefinition({ ...answer, options: catalog.dossierKeys.get(answer.dossierKey)?.options })
  );
}

/** A confirmed answer without a value was left blank on purpose. */
export function getEnteredValue({ value, confirmed }: FieldAnswerResponse): string | null {
  return value ?? (confirmed ? "" : null);
}

/** The values that conditions are tested on. A case's own answers outrank the dossier. */
export function collectKnownValues(
  answers: Pick<FieldAnswerResponse, "dossierKey" | "value">[],
  dossier: Dossier,
): KnownValues {
  const values = { ...dossier.values };
  for (const { dossierKey, value } of answers) {
    if (dossierKey && value) values[dossierKey] = value;
  }
  return values;
}

/** The fields of a case that apply to this user, in order. */
export function listCaseFields(answers: FieldAnswerResponse[], catalog: Catalog, dossier: Dossier): CaseField[] {
  const knownValues = collectKnownValues(answers, dossier);
  return answers
    .map((answer) => ({
      ...fillField(getDefinition(answer, catalog), getEnteredValue(answer), dossier, answer.sensitive),
      answer,
    }))
    .filter(({ definition }) => mayApply(definition, knownValues));
}
