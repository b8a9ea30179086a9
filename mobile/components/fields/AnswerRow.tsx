import { useTranslation } from "react-i18next";

import { type FilledField, findFieldProblem, formatValue, getBoxCode, isFilledByUser } from "@/lib/fields/fieldValue";
import { joinDetails } from "@/lib/formatting";

import { ValueRow } from "./ValueRow";

export function AnswerRow({ field, onEdit }: { field: FilledField; onEdit: () => void }) {
  const { t } = useTranslation();
  const { definition, value } = field;
  const problem = findFieldProblem(field);
  return (
    <ValueRow
      label={joinDetails(getBoxCode(field), definition.officialLabel, definition.isAboutSpouse && t("fields.spouse"))}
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
