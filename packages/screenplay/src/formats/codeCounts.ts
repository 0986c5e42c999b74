/** A kind of content that a conversion drops, and how often it occurs. */
export interface CodeCount<Code extends string> {
  code: Code;
  count: number;
}

export function omitZeroCounts<Code extends string>(counts: CodeCount<Code>[]): CodeCount<Code>[] {
  return counts.filter(({ count }) => count > 0);
}
