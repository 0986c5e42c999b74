import { toDisplayUppercase } from '../document/display';
import type { ElementType, ScriptElement } from '../document/element';
import { toComparisonKey } from '../languages/comparisonKey';
import { parseCue } from '../languages/cue';
import { parseHeading } from '../languages/heading';
import type { Language } from '../languages/language';

/** A character or a location. Its spelling and language are those of its first occurrence. */
export interface NameEntry {
  name: string;
  /** The comparison key of `name`. */
  key: string;
  lang: Language;
  count: number;
  firstElementId: string;
}

/** Lists the characters that have a cue, by descending number of speeches. */
export function listCharacters(elements: readonly ScriptElement[]): NameEntry[] {
  return countNames(elements, 'character', text => parseCue(text).name);
}

/** Lists the locations of the headings, by descending number of scenes. */
export function listLocations(elements: readonly ScriptElement[]): NameEntry[] {
  return countNames(elements, 'heading', text => parseHeading(text).location);
}

function countNames(
  elements: readonly ScriptElement[],
  type: ElementType,
  extractName: (text: string) => string,
): NameEntry[] {
  const entries = new Map<string, NameEntry>();
  for (const element of elements) {
    if (element.type !== type || element.isOmitted) continue;
    const name = extractName(element.text);
    const key = toComparisonKey(name);
    const entry = entries.get(key);
    if (entry) {
      entry.count += 1;
    } else if (key !== '') {
      const { lang, id: firstElementId } = element;
      entries.set(key, { name: toDisplayUppercase(name), key, lang, count: 1, firstElementId });
    }
  }
  return [...entries.values()].sort((first, second) => second.count - first.count);
}
