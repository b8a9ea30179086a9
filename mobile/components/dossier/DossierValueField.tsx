import { useState } from "react";

import { ValueField } from "@/components/fields/ValueField";
import type { DossierKey } from "@/lib/api/generated";
import { useDossier } from "@/lib/dossier/dossier";
import { saveDossierValue } from "@/lib/dossier/dossierEdits";

/** A field that saves to the dossier on every change. */
export function DossierValueField({ definition }: { definition: DossierKey }) {
  const dossier = useDossier();
  // Saved values are normalised, which must not rewrite the text under the cursor.
  const [typedText, setTypedText] = useState<string>();
  const { key, label, valueType, options } = definition;

  function changeValue(text: string) {
    setTypedText(text);
    saveDossierValue(dossier, definition, text);
  }

  return (
    <ValueField
      isSaved
      label={label}
      valueType={valueType}
      options={options}
      dossierKey={key}
      isSensitive={dossier.sensitiveKeys.has(key)}
      value={typedText ?? dossier.entries.get(key)?.value ?? ""}
      onChange={changeValue}
    />
  );
}
