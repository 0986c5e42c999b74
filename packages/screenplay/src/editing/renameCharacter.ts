import type { ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { foldText, toComparisonKey } from '../languages/comparisonKey';
import { parseCue } from '../languages/cue';
import type { TextRange } from './positions';
import { findMatches, isWordBoundary, replaceRanges, type SearchMatch } from './search';

/** A word so far made only of the Arabic conjunctions and prepositions that attach to a name. */
const ATTACHED_ARABIC_PREFIX = /(?:^|\P{L})(?:[وف][بلك]?|[بلك])$/u;

/** After the preposition lam, the definite article is written without its alef. */
const ATTACHED_LAM = /(?:^|\P{L})[وف]?ل$/u;
const ARABIC_ARTICLE = 'ال';

/** Enough UTF-16 units for two prefix letters with their vowel marks and the character before. */
const PREFIX_CONTEXT_LENGTH = 8;

/**
 * Lists the occurrences of `name` as a word, also behind an attached Arabic prefix, other than
 * the character's own cues. A name can be an ordinary word, so the writer chooses among them.
 */
export function findNameMentions(elements: readonly ScriptElement[], name: string): SearchMatch[] {
  const cueStarts = new Map(findCueNames(elements, name).map(cue => [cue.elementId, cue.start]));
  const getText = (match: SearchMatch): string => elements[match.elementIndex]?.text ?? '';

  const fullMatches = findMatches(elements, name).filter(
    match =>
      isWordBoundary(getText(match), match.start) ||
      followsPrefix(getText(match), match.start, ATTACHED_ARABIC_PREFIX),
  );
  const elidedName = name.startsWith(ARABIC_ARTICLE) ? name.slice(1) : '';
  const elidedMatches = findMatches(elements, elidedName).filter(match =>
    followsPrefix(getText(match), match.start, ATTACHED_LAM),
  );
  return [...fullMatches, ...elidedMatches]
    .filter(match => isWordBoundary(getText(match), match.end))
    .filter(match => cueStarts.get(match.elementId) !== match.start)
    .sort(
      (first, second) => first.elementIndex - second.elementIndex || first.start - second.start,
    );
}

/** Renames every cue of `name`, keeping its extensions, and the chosen `mentions`. */
export function renameCharacter(
  document: ScriptDocument,
  name: string,
  newName: string,
  mentions: readonly TextRange[],
): ScriptDocument {
  const ranges = [...findCueNames(document.elements, name), ...mentions];
  return replaceRanges(document, ranges, (text, { start, end }) => {
    const elidesAlef =
      newName.startsWith(ARABIC_ARTICLE) && followsPrefix(text, start, ATTACHED_LAM);
    return elidesAlef ? newName.slice(1) : matchLetterCase(newName, text.slice(start, end));
  });
}

function findCueNames(elements: readonly ScriptElement[], name: string): TextRange[] {
  const key = toComparisonKey(name);
  return elements.flatMap(({ id, type, text }) => {
    if (type !== 'character') return [];
    const cueName = parseCue(text).name;
    if (toComparisonKey(cueName) !== key) return [];
    const start = text.indexOf(cueName);
    return [{ elementId: id, start, end: start + cueName.length }];
  });
}

function followsPrefix(text: string, offset: number, prefixPattern: RegExp): boolean {
  return prefixPattern.test(
    foldText(text.slice(Math.max(0, offset - PREFIX_CONTEXT_LENGTH), offset)),
  );
}

/** Capitals stay capitals. Elsewhere a name typed in one case is capitalized word by word. */
function matchLetterCase(newName: string, replacedText: string): string {
  if (replacedText === replacedText.toUpperCase()) return newName.toUpperCase();
  const hasMixedCase = newName !== newName.toUpperCase() && newName !== newName.toLowerCase();
  if (hasMixedCase) return newName;
  return newName.toLowerCase().replace(/(?:^|[\s.-])\p{L}/gu, initial => initial.toUpperCase());
}
