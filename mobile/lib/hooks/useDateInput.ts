import { useState } from "react";

import { formatNumericDate } from "@/lib/formatting";
import { parseTypedDate } from "@/lib/validation/validateValue";

/** State of a typed DD/MM/YYYY field that stands for an ISO date. */
export function useDateInput(initialIsoDate: string | null) {
  const initialText = initialIsoDate ? formatNumericDate(initialIsoDate) : "";
  const [text, setText] = useState(initialText);
  const isoDate = parseTypedDate(text);
  return {
    isoDate,
    isDirty: text !== initialText,
    isValidOrEmpty: isoDate !== null || text.trim() === "",
    inputProps: { valueType: "date", value: text, onChange: setText } as const,
  };
}
