import { FormField } from "@/components/ui/FormField";

import { ValueInput, type ValueInputProps } from "./ValueInput";

export function ValueField({ hint, ...inputProps }: ValueInputProps & { hint?: string | null }) {
  return (
    <FormField label={inputProps.label} hint={hint}>
      <ValueInput {...inputProps} />
    </FormField>
  );
}
