/** Returns the text whose insertion at one point turns `oldText` into `newText`, or null. */
export function findInsertedText(oldText: string, newText: string): string | null {
  const insertedLength = newText.length - oldText.length;
  if (insertedLength <= 0) return null;
  let start = 0;
  while (start < oldText.length && oldText[start] === newText[start]) start += 1;
  return newText.endsWith(oldText.slice(start))
    ? newText.slice(start, start + insertedLength)
    : null;
}
