import { useTranslation } from "react-i18next";

import { RadioGroup } from "@/components/ui/RadioGroup";
import type { ChoiceOption } from "@/lib/api/generated";
import { joinDetails } from "@/lib/formatting";

import { TextValueInput, type TextValueInputProps } from "./TextValueInput";

export type ValueInputProps = TextValueInputProps & { options?: ChoiceOption[] };

/** The input that fits a value type. */
export function ValueInput({ options = [], ...props }: ValueInputProps) {
  const { t } = useTranslation();
  const { valueType, label, value, onChange } = props;
  if (valueType !== "boolean" && valueType !== "choice") return <TextValueInput {...props} />;

  const booleanOptions = (["yes", "no"] as const).map((answer) => ({ value: answer, label: t(`common.${answer}`) }));
  const choiceOptions = options.map((option) => ({
    ...option,
    description: joinDetails(
      option.officialLabel !== option.label && option.officialLabel,
      option.boxCode && t("fields.box", { boxCode: option.boxCode }),
    ),
  }));
  return (
    <RadioGroup
      label={label}
      options={valueType === "boolean" ? booleanOptions : choiceOptions}
      value={value}
      onChange={onChange}
    />
  );
}
