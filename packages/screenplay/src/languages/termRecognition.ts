import { toComparisonKey } from './comparisonKey';
import { LANGUAGES } from './language';
import { getTerm, TERM_KEYS, type TermKey } from './terms';
import { TERM_VARIANTS } from './termVariants';

/** Longer text cannot be a term, so it is rejected before its key is computed. */
const MAX_TERM_LENGTH = 40;

let termKeysByLookupKey: Map<string, TermKey[]> | undefined;

function toLookupKey(text: string): string {
  return toComparisonKey(text.replace(/[():]/g, '').replace(/ *\/ */g, '/'));
}

function buildTermIndex(): Map<string, TermKey[]> {
  const index = new Map<string, TermKey[]>();
  for (const language of LANGUAGES) {
    for (const key of TERM_KEYS) {
      for (const form of [getTerm(language, key), ...(TERM_VARIANTS[language][key] ?? [])]) {
        const lookupKey = toLookupKey(form);
        index.set(lookupKey, [...(index.get(lookupKey) ?? []), key]);
      }
    }
  }
  return index;
}

/**
 * Returns the first of `candidates` that the whole of `text` spells in any language, or null.
 * Case, accents, dots, colons and parentheses are ignored.
 */
export function recognizeTerm<Key extends TermKey>(
  text: string,
  candidates: readonly Key[],
): Key | null {
  if (text.length > MAX_TERM_LENGTH) return null;
  termKeysByLookupKey ??= buildTermIndex();
  const keys = termKeysByLookupKey.get(toLookupKey(text));
  if (!keys) return null;
  return candidates.find(candidate => keys.includes(candidate)) ?? null;
}
