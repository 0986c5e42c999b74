import type { ScriptElement } from '../document/element';
import { toComparisonKey } from '../languages/comparisonKey';
import { parseCue } from '../languages/cue';
import { listCharacters, type NameEntry } from './nameIndex';

/** Bounds the work of one keystroke in a very long scene. */
const MAX_LOOKBACK_COUNT = 60;

/**
 * Orders `characters` by how likely each is to speak at `elementIndex`: the scene's speakers from
 * the most recent, except that whoever spoke last follows them, then the rest in the given order.
 * The scene's speakers are read from `elements`, so a name typed a moment ago is included.
 */
export function rankSpeakers(
  elements: readonly ScriptElement[],
  elementIndex: number,
  characters: readonly NameEntry[],
): NameEntry[] {
  const precedingElements = elements.slice(
    Math.max(0, elementIndex - MAX_LOOKBACK_COUNT),
    elementIndex,
  );
  const headingIndex = precedingElements.findLastIndex(element => element.type === 'heading');
  const cues = precedingElements
    .slice(headingIndex + 1)
    .filter(element => element.type === 'character');
  const speakerKeys = cues.map(cue => toComparisonKey(parseCue(cue.text).name));

  function getRecency({ key }: NameEntry): number {
    return key === speakerKeys.at(-1) ? -1 : speakerKeys.lastIndexOf(key);
  }

  return [
    ...listCharacters(cues).sort((first, second) => getRecency(second) - getRecency(first)),
    ...characters.filter(character => !speakerKeys.includes(character.key)),
  ];
}
