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

export function isEmptyObject(value: object): boolean {
  return Object.keys(value).length === 0;
}
