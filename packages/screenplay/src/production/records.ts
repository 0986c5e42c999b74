/** Replaces the record that has the id of `record`, or appends it. */
export function upsertRecord<Item extends { id: string }>(
  records: readonly Item[],
  record: Item,
): Item[] {
  const index = records.findIndex(({ id }) => id === record.id);
  return index === -1 ? [...records, record] : records.toSpliced(index, 1, record);
}
