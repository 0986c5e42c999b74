import type { ScriptElement } from '../document/element';

interface DualDialogue {
  /** The element index of the second cue. */
  secondIndex: number;
  /** The element index after the second speech. */
  endIndex: number;
}

export function isSpeechBody(element: Pick<ScriptElement, 'type'> | undefined): boolean {
  return element?.type === 'dialogue' || element?.type === 'parenthetical';
}

/** Returns the index after the dialogue and parentheticals that follow the cue at `cueIndex`. */
export function findSpeechEnd(elements: readonly ScriptElement[], cueIndex: number): number {
  let index = cueIndex + 1;
  while (isSpeechBody(elements[index]) && !elements[index]?.startsNewPage) index += 1;
  return index;
}

/** Returns the pair of side-by-side speeches that starts at `index`, if there is one. */
export function findDualDialogue(
  elements: readonly ScriptElement[],
  index: number,
): DualDialogue | null {
  if (elements[index]?.type !== 'character') return null;
  const secondIndex = findSpeechEnd(elements, index);
  const secondCue = elements[secondIndex];
  if (secondCue?.type !== 'character' || !secondCue.isDualDialogue) return null;
  return { secondIndex, endIndex: findSpeechEnd(elements, secondIndex) };
}
