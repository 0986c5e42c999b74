/** Returns the text whose insertion at or after `minOffset` turns `oldText` into `newText`, or null. */
export function findInsertedText(
  oldText: string,
  newText: string,
  minOffset: number,
): string | null {
  const insertedLength = newText.length - oldText.length;
  if (insertedLength <= 0) return null;
  let start = 0;
  while (start < oldText.length && oldText[start] === newText[start]) start += 1;
  const isInsertion = start >= minOffset && newText.endsWith(oldText.slice(start));
  return isInsertion ? newText.slice(start, start + insertedLength) : null;
}
