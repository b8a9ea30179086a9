type Conditional = { when: Record<string, string[]> };

export type KnownValues = Partial<Record<string, string>>;

/** False only when a known value rules the record out, so that nothing is hidden on a guess. */
export function mayApply({ when }: Conditional, values: KnownValues): boolean {
  return Object.entries(when).every(([key, acceptedValues]) => {
    const value = values[key];
    return value === undefined || acceptedValues.includes(value);
  });
}

/** The first dossier key whose value would decide whether one of `records` applies. */
export function findUndecidedKey(records: Conditional[], values: KnownValues): string | undefined {
  return records
    .filter((record) => mayApply(record, values))
    .flatMap(({ when }) => Object.keys(when))
    .find((key) => values[key] === undefined);
}
