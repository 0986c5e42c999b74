import type { ElementType, ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import type { Language } from '../languages/language';
import {
  getHeadingPrefix,
  getTerm,
  SETTING_TERMS,
  TIME_TERMS,
  TRANSITION_TERMS,
} from '../languages/terms';
import { paginateScript } from '../pagination/paginateScript';
import { buildDocument, createIdSequence } from './builders';
import { VOCABULARIES } from './vocabularies';

interface GeneratorOptions {
  pageCount: number;
  language?: Language;
  seed?: number;
}

/** More than any language fits on a page. */
const MAX_ELEMENTS_PER_PAGE = 40;
const ID_PREFIX = 8;

/** Returns a linear congruential generator of integers from `min` to `max` inclusive. */
function createRandomSource(seed: number): (min: number, max: number) => number {
  let state = seed;
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  };
}

function generateElements(elementCount: number, lang: Language, seed: number): ScriptElement[] {
  const getRandomInteger = createRandomSource(seed);
  const createId = createIdSequence(ID_PREFIX);
  const words = VOCABULARIES[lang].words.split(' ');
  const names = VOCABULARIES[lang].names.split(' ');
  const elements: ScriptElement[] = [];

  function pickItem<Item>(items: ArrayLike<Item>): Item {
    return items[getRandomInteger(0, items.length - 1)]!;
  }
  function joinRepeats(min: number, max: number, createText: () => string): string {
    return Array.from({ length: getRandomInteger(min, max) }, createText).join(' ');
  }
  function createPhrase(minWordCount: number, maxWordCount: number): string {
    return joinRepeats(minWordCount, maxWordCount, () => pickItem(words));
  }
  function createSentence(): string {
    const phrase = createPhrase(2, 12);
    return phrase[0]!.toUpperCase() + phrase.slice(1) + pickItem(VOCABULARIES[lang].sentenceEnds);
  }
  function appendElement(type: ElementType, text: string): void {
    const element: ScriptElement = { id: createId(), type, text, lang, revisionMark: null };
    if (type === 'action' && getRandomInteger(1, 25) === 1) {
      element.emphasisRanges = [{ style: 'bold', start: 0, end: text.indexOf(' ') }];
    }
    elements.push(element);
  }
  function appendSpeech(): void {
    const extension = getRandomInteger(1, 12) === 1 ? ` ${getTerm(lang, 'voiceOver')}` : '';
    appendElement('character', pickItem(names).toUpperCase() + extension);
    if (getRandomInteger(1, 8) === 1) appendElement('parenthetical', `(${createPhrase(1, 3)})`);
    appendElement('dialogue', joinRepeats(1, pickItem([1, 1, 2, 5]), createSentence));
  }

  while (elements.length < elementCount) {
    const prefix = getHeadingPrefix(lang, pickItem(SETTING_TERMS));
    const location = createPhrase(1, 3).toUpperCase();
    appendElement('heading', `${prefix}${location} - ${getTerm(lang, pickItem(TIME_TERMS))}`);
    for (let beatCount = getRandomInteger(1, 6); beatCount > 0; beatCount -= 1) {
      appendElement('action', joinRepeats(1, pickItem([2, 3, 7]), createSentence));
      for (let count = getRandomInteger(0, 3); count > 0; count -= 1) appendSpeech();
    }
    if (getRandomInteger(1, 6) === 1) {
      appendElement('transition', getTerm(lang, pickItem(TRANSITION_TERMS)));
    }
  }
  return elements;
}

/** Generates a script of exactly `pageCount` pages. The same options give the same text. */
export function generateScript({
  pageCount,
  language = 'en',
  seed = 1,
}: GeneratorOptions): ScriptDocument {
  const candidates = generateElements(pageCount * MAX_ELEMENTS_PER_PAGE, language, seed);
  const document = buildDocument(candidates, { language });
  const overflowId = paginateScript(document).pageBreaks[pageCount - 1]?.elementId;
  const endIndex = candidates.findIndex(element => element.id === overflowId);
  return { ...document, elements: candidates.slice(0, endIndex) };
}
