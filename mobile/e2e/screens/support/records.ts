/** Returns the first record whose `property` is `value`, and throws if there is none. */
export function getRecord<T, K extends keyof T & string>(records: T[], property: K, value: T[K]): T {
  const record = records.find((candidate) => candidate[property] === value);
  if (!record) throw new Error(`No record has ${property} ${value}`);
  return record;
}
