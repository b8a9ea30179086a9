import { useTranslation } from "react-i18next";

import { type FilledField, findFieldProblem, formatValue, isFilledByUser } from "@/lib/fields/fieldValue";
import { joinDetails } from "@/lib/formatting";

import { ValueRow } from "./ValueRow";

export function AnswerRow({ field, onEdit }: { field: FilledField; onEdit: () => void }) {
  const { t } = useTranslation();
  const { definition, value } = field;
  const problem = findFieldProblem(field);
  const boxCode = definition.options.find((option) => option.value === value)?.boxCode ?? definition.boxCode;
  return (
    <ValueRow
      label={joinDetails(boxCode, definition.officialLabel)}
      value={formatValue(definition, value)}
      placeholder={
        problem
          ? undefined
          : t(isFilledByUser(definition) ? "fields.leftBlank" : `fields.filledBy.${definition.filledBy}`)
      }
      warning={problem ? t(`fields.problems.${problem}`) : undefined}
      isSensitive={field.isSensitive}
      isCopyable={definition.valueType !== "boolean" && definition.valueType !== "choice"}
      onEdit={onEdit}
    />
  );
}
