import { useState } from "react";

import { Icon, type IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RadioGroup, type RadioOption } from "@/components/ui/RadioGroup";
import { Sheet } from "@/components/ui/Sheet";

type Props<T> = { icon: IconName; title: string; options: RadioOption<T>[]; value: T; onChange: (value: T) => void };

export function ChoiceRow<T extends string>({ icon, title, options, value, onChange }: Props<T>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(selectedValue: T) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        leading={<Icon name={icon} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} visible={isOpen} onClose={() => setIsOpen(false)}>
        <RadioGroup label={title} options={options} value={value} onChange={selectOption} />
      </Sheet>
    </>
  );
}
