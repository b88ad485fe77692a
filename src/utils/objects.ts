/** Returns the entries of `next` whose JSON differs from the same key in `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: { [Key in keyof NoInfer<Fields>]?: unknown },
  next: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(next).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(previous[key as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function pickFields<Source, Field extends keyof Source>(
  source: Source,
  fields: readonly Field[],
): Pick<Source, Field> {
  const result = {} as Pick<Source, Field>;
  for (const field of fields) result[field] = source[field];
  return result;
}

export function mapValues<Key extends string, Value, Result>(
  source: Record<Key, Value>,
  transform: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(source).map(([key, value]) => [key, transform(value)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}

export function isEmptyObject(value: object): boolean {
  return Object.keys(value).length === 0;
}
