import type { Position, ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { isSpeechBody } from '../pagination/speeches';
import { replaceElement } from './elementEdits';
import { locateElement, type EditResult } from './positions';

type DualDialogueState = 'paired' | 'unpaired' | 'unavailable';

const NO_INDEX = -1;

/** Dual dialogue is unavailable outside a speech and for a speech with no unpaired neighbour. */
export function getDualDialogueState(
  document: ScriptDocument,
  elementId: string,
): DualDialogueState {
  const cue = document.elements[findSecondCueIndex(document, elementId)];
  if (!cue) return 'unavailable';
  return cue.isDualDialogue ? 'paired' : 'unpaired';
}

/** Pairs the caret's speech with the one before it, or else the one after it, or ends its pair. */
export function toggleDualDialogue(document: ScriptDocument, caret: Position): EditResult {
  const cueIndex = findSecondCueIndex(document, caret.elementId);
  const cue = document.elements[cueIndex];
  if (!cue) return { document, caret };
  const { isDualDialogue, ...unpairedCue } = cue;
  const toggledCue = isDualDialogue ? unpairedCue : { ...cue, isDualDialogue: true };
  return { document: replaceElement(document, cueIndex, toggledCue), caret };
}

/** Finds the cue that carries, or would carry, `isDualDialogue` for the speech of `elementId`. */
function findSecondCueIndex(document: ScriptDocument, elementId: string): number {
  const { elements } = document;
  const cueIndex = findCueIndex(elements, locateElement(document, elementId).index, -1);
  if (cueIndex === NO_INDEX || elements[cueIndex]?.isDualDialogue) return cueIndex;

  const nextCueIndex = findCueIndex(elements, cueIndex + 1, 1);
  if (elements[nextCueIndex]?.isDualDialogue) return nextCueIndex;

  const previousCue = elements[findCueIndex(elements, cueIndex - 1, -1)];
  if (previousCue && !previousCue.isDualDialogue) return cueIndex;

  if (nextCueIndex === NO_INDEX) return NO_INDEX;
  const isNextSpeechPaired = elements[findCueIndex(elements, nextCueIndex + 1, 1)]?.isDualDialogue;
  return isNextSpeechPaired ? NO_INDEX : nextCueIndex;
}

/** Steps over dialogue and parentheticals from `startIndex` to the cue beyond them. */
function findCueIndex(
  elements: readonly ScriptElement[],
  startIndex: number,
  step: 1 | -1,
): number {
  let index = startIndex;
  while (isSpeechBody(elements[index])) index += step;
  return elements[index]?.type === 'character' ? index : NO_INDEX;
}
