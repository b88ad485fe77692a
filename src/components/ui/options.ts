export type Option<Value extends string = string> = { value: Value; label: string; description?: string };

/** Lists the options of an enumeration from its appearance map. */
export function listEnumOptions<Value extends string>(
  appearances: Record<Value, { label: string }>,
): Option<Value>[] {
  return (Object.keys(appearances) as Value[]).map((value) => ({ value, label: appearances[value].label }));
}

export function listRecordOptions(records: { id: string; name: string }[]): Option[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
