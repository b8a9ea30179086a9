import { useTranslation } from "react-i18next";

import { RadioGroup } from "@/components/ui/RadioGroup";
import type { ChoiceOption, ValueType } from "@/lib/api/generated";
import { joinDetails } from "@/lib/formatting";

type Props = {
  label: string;
  valueType: ValueType;
  options: ChoiceOption[];
  value: string;
  onChange: (value: string) => void;
};

export function ChoiceInput({ label, valueType, options, value, onChange }: Props) {
  const { t } = useTranslation();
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
