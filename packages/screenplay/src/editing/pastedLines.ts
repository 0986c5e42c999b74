import type { ElementType } from '../document/element';
import { toComparisonKey } from '../languages/comparisonKey';
import { parseCue } from '../languages/cue';
import { isSpeechType } from '../languages/defaultLanguage';
import { startsWithHeadingPrefix } from '../languages/heading';
import type { Paragraph } from '../languages/paragraphLanguage';
import { recognizeTerm } from '../languages/termRecognition';
import { TRANSITION_TERMS } from '../languages/terms';

const MAX_UPPERCASE_NAME_WORDS = 4;
const MAX_CASELESS_NAME_WORDS = 2;
const SENTENCE_END = /[.!?,:;…؟،।]$/;

/** Returns one paragraph for each line that has text. `knownNameKeys` are comparison keys. */
export function inferParagraphs(
  lines: readonly string[],
  knownNameKeys: ReadonlySet<string>,
): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  const texts = lines.map(line => line.trim());

  function inferType(text: string, index: number): ElementType {
    const previousType = texts[index - 1] ? paragraphs.at(-1)?.type : undefined;
    const isInSpeech = previousType !== undefined && isSpeechType(previousType);
    if (isInSpeech && text.startsWith('(') && text.endsWith(')')) return 'parenthetical';
    if (startsWithHeadingPrefix(text)) return 'heading';
    if (previousType === 'character' || previousType === 'parenthetical') return 'dialogue';
    if (isTransition(text)) return 'transition';
    return texts[index + 1] && isCue(text, knownNameKeys) ? 'character' : 'action';
  }

  texts.forEach((text, index) => {
    if (text !== '') paragraphs.push({ type: inferType(text, index), text });
  });
  return paragraphs;
}

function isTransition(text: string): boolean {
  if (text !== text.toUpperCase()) return false;
  return text.endsWith(' TO:') || recognizeTerm(text, TRANSITION_TERMS) !== null;
}

function isCue(text: string, knownNameKeys: ReadonlySet<string>): boolean {
  const { name, extensions } = parseCue(text);
  if (extensions.length > 0 && SENTENCE_END.test(text)) return false;
  if (SENTENCE_END.test(name) || !/\p{L}/u.test(name)) return false;
  if (knownNameKeys.has(toComparisonKey(name))) return true;
  if (name !== name.toUpperCase()) return false;
  // Arabic and Hindi have no capitals, so only its shortness marks a name.
  const isCaseless = name === name.toLowerCase();
  return (
    name.split(/\s+/).length <= (isCaseless ? MAX_CASELESS_NAME_WORDS : MAX_UPPERCASE_NAME_WORDS)
  );
}
