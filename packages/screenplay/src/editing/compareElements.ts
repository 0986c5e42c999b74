import type { ScriptElement } from '../document/element';
import { compareWords, type DiffSegment } from './compareWords';
import { normalizeEmphasisRanges } from './emphasisRanges';

export interface ElementChange {
  /** `moved` is reported once, on the first element of a passage that changed its position. */
  kind: 'added' | 'removed' | 'changed' | 'moved';
  /** The new element, or the old one when it was removed. */
  element: ScriptElement;
  /** The index in the new elements; for a removal, that of the element before it, or -1. */
  newIndex: number;
  segments: DiffSegment[];
}

/** Lists what changed from `oldElements` to `newElements`, matched by id, in script order. */
export function compareElements(
  oldElements: readonly ScriptElement[],
  newElements: readonly ScriptElement[],
): ElementChange[] {
  const oldIndexes = new Map(oldElements.map((element, index) => [element.id, index]));
  const newIndexes = new Map(newElements.map((element, index) => [element.id, index]));
  const unmovedOldIndexes = findLongestIncreasingSubsequence(
    newElements.flatMap(element => oldIndexes.get(element.id) ?? []),
  );
  const changes: ElementChange[] = [];

  let previousOldIndex: number | undefined;
  newElements.forEach((element, newIndex) => {
    const oldIndex = oldIndexes.get(element.id) ?? -1;
    const oldElement = oldElements[oldIndex];
    const startsMove = !unmovedOldIndexes.has(oldIndex) && previousOldIndex !== oldIndex - 1;
    const kind = classifyChange(oldElement, element, startsMove);
    if (oldElement) previousOldIndex = oldIndex;
    if (!kind) return;
    changes.push({
      kind,
      element,
      newIndex,
      segments: compareWords(oldElement?.text ?? '', element.text),
    });
  });

  let anchorIndex = -1;
  oldElements.forEach((element, oldIndex) => {
    const newIndex = newIndexes.get(element.id);
    if (newIndex === undefined) {
      const segments = compareWords(element.text, '');
      changes.push({ kind: 'removed', element, newIndex: anchorIndex, segments });
    } else if (unmovedOldIndexes.has(oldIndex)) {
      anchorIndex = newIndex;
    }
  });
  return changes.sort((first, second) => first.newIndex - second.newIndex);
}

/** Compares what an edit can change. The revision mark is not content. */
export function hasSameContent(first: ScriptElement, second: ScriptElement): boolean {
  return (
    first.text === second.text &&
    first.type === second.type &&
    first.lang === second.lang &&
    first.styleName === second.styleName &&
    first.isDualDialogue === second.isDualDialogue &&
    first.isOmitted === second.isOmitted &&
    serializeEmphasis(first) === serializeEmphasis(second)
  );
}

function serializeEmphasis({ emphasisRanges }: ScriptElement): string {
  if (!emphasisRanges) return '';
  return normalizeEmphasisRanges(emphasisRanges)
    .map(({ style, start, end }) => `${style} ${start} ${end}`)
    .join();
}

function classifyChange(
  oldElement: ScriptElement | undefined,
  newElement: ScriptElement,
  startsMove: boolean,
): ElementChange['kind'] | null {
  if (!oldElement) return 'added';
  if (!hasSameContent(oldElement, newElement)) return 'changed';
  return startsMove ? 'moved' : null;
}

/** Runs in O(n log n). `values` must be distinct. */
function findLongestIncreasingSubsequence(values: readonly number[]): Set<number> {
  // tails[n] is the smallest value that ends an increasing subsequence of length n + 1.
  const tails: number[] = [];
  const predecessors = new Map<number, number | undefined>();
  for (const value of values) {
    let low = 0;
    let high = tails.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((tails[middle] ?? Infinity) < value) low = middle + 1;
      else high = middle;
    }
    tails[low] = value;
    predecessors.set(value, tails[low - 1]);
  }

  const subsequence = new Set<number>();
  for (let value = tails.at(-1); value !== undefined; value = predecessors.get(value)) {
    subsequence.add(value);
  }
  return subsequence;
}
