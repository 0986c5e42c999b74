import type { ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { toComparisonKey } from '../languages/comparisonKey';
import { matchHeadingPrefix, parseHeading } from '../languages/heading';
import type { Language } from '../languages/language';
import {
  EXTENSION_TERMS,
  getHeadingPrefix,
  getTerm,
  HEADING_SEPARATOR,
  SETTING_TERMS,
  TIME_TERMS,
  TRANSITION_TERMS,
  type TermKey,
} from '../languages/terms';
import { listCharacters, listLocations, type NameEntry } from './nameIndex';
import { locateElement } from './positions';
import { rankSpeakers } from './speakerRanking';

const MAX_NAME_SUGGESTIONS = 8;

/** The last field of a heading, with the dash before it. */
const LAST_HEADING_FIELD = /\s[–—-]([^–—-]*)$/;

/** A cue's extension whose closing bracket is not typed yet. */
const OPEN_EXTENSION = /\([^()]*$/;

export interface SuggestionIndex {
  characters: NameEntry[];
  locations: NameEntry[];
}

export interface Suggestion {
  /** A `speech` writes a cue in an empty action and opens its dialogue. */
  kind: 'setting' | 'location' | 'timeOfDay' | 'transition' | 'character' | 'extension' | 'speech';
  label: string;
  /** The element's whole text once the suggestion is applied. */
  text: string;
  lang: Language;
}

/** Reads every heading and cue, so call it outside the typing path. */
export function buildSuggestionIndex(elements: readonly ScriptElement[]): SuggestionIndex {
  return { characters: listCharacters(elements), locations: listLocations(elements) };
}

/** Returns the completions of an element's text, likeliest first. `index` may be out of date. */
export function getSuggestions(
  document: ScriptDocument,
  elementId: string,
  index: SuggestionIndex,
): Suggestion[] {
  const { elements } = document;
  const { element, index: elementIndex } = locateElement(document, elementId);
  switch (element.type) {
    case 'heading':
      return element.isOmitted ? [] : suggestHeadingFields(element, index.locations);
    case 'transition':
      return suggestTerms('transition', TRANSITION_TERMS, element.lang, '', element.text);
    case 'character': {
      const speakers = rankSpeakers(elements, elementIndex, index.characters);
      return [...suggestSpeakers('character', element, speakers), ...suggestExtensions(element)];
    }
    case 'action': {
      if (element.text !== '') return [];
      if (elements[elementIndex - 1]?.type !== 'dialogue') return suggestSettings(element);
      const speakers = rankSpeakers(elements, elementIndex, index.characters);
      return [...suggestSpeakers('speech', element, speakers), ...suggestSettings(element)];
    }
    default:
      return [];
  }
}

function suggestHeadingFields(
  heading: ScriptElement,
  locations: readonly NameEntry[],
): Suggestion[] {
  const prefixLength = matchHeadingPrefix(heading.text)?.length ?? 0;
  const prefix = heading.text.slice(0, prefixLength);
  const isPrefixComplete = /[\s.–—-]$/.test(prefix);
  if (!isPrefixComplete) return suggestSettings(heading);

  const matchingLocations = filterNames(locations, heading, heading.text.slice(prefixLength));
  const locationSuggestions = matchingLocations.map<Suggestion>(({ name }) => ({
    kind: 'location',
    label: name,
    text: `${prefix.trimEnd()} ${name}${HEADING_SEPARATOR}`,
    lang: heading.lang,
  }));
  return [...locationSuggestions, ...suggestTimesOfDay(heading, prefixLength)];
}

function suggestSettings({ text, lang }: ScriptElement): Suggestion[] {
  const typedKey = toComparisonKey(text);
  return SETTING_TERMS.map<Suggestion>(setting => ({
    kind: 'setting',
    label: getTerm(lang, setting),
    text: getHeadingPrefix(lang, setting),
    lang,
  })).filter(({ label }) => toComparisonKey(label).startsWith(typedKey));
}

function suggestTimesOfDay({ text, lang }: ScriptElement, prefixLength: number): Suggestion[] {
  const { location, timeOfDay } = parseHeading(text);
  if (location === '' || timeOfDay) return [];
  const [lastField = '', typedText = ''] = LAST_HEADING_FIELD.exec(text.slice(prefixLength)) ?? [];
  const leadingText = text.slice(0, text.length - lastField.length).trimEnd() + HEADING_SEPARATOR;
  return suggestTerms('timeOfDay', TIME_TERMS, lang, leadingText, typedText);
}

function suggestSpeakers(
  kind: 'character' | 'speech',
  element: ScriptElement,
  speakers: readonly NameEntry[],
): Suggestion[] {
  const matchingSpeakers = filterNames(speakers, element, element.text);
  return matchingSpeakers.map(({ name, lang }) => ({ kind, label: name, text: name, lang }));
}

function suggestExtensions({ text, lang }: ScriptElement): Suggestion[] {
  const typedText = OPEN_EXTENSION.exec(text)?.[0] ?? '';
  const leadingText = text.slice(0, text.length - typedText.length).trimEnd();
  if (leadingText === '') return [];
  return suggestTerms('extension', EXTENSION_TERMS, lang, `${leadingText} `, typedText).filter(
    ({ label }) => !toComparisonKey(leadingText).includes(toComparisonKey(label)),
  );
}

/** Suggests the terms that complete `typedText`, each written after `leadingText`. */
function suggestTerms(
  kind: Suggestion['kind'],
  keys: readonly TermKey[],
  lang: Language,
  leadingText: string,
  typedText: string,
): Suggestion[] {
  const typedKey = toComparisonKey(typedText);
  return keys
    .map(key => getTerm(lang, key))
    .filter(term => isCompletion(toComparisonKey(term), typedKey))
    .map(term => ({ kind, label: term, text: leadingText + term, lang }));
}

/** A name that occurs only in `element` is what the writer is typing, so it is no completion. */
function filterNames(
  entries: readonly NameEntry[],
  element: ScriptElement,
  typedText: string,
): NameEntry[] {
  const typedKey = toComparisonKey(typedText);
  return entries
    .filter(entry => isCompletion(entry.key, typedKey))
    .filter(entry => entry.count > 1 || entry.firstElementId !== element.id)
    .slice(0, MAX_NAME_SUGGESTIONS);
}

function isCompletion(key: string, typedKey: string): boolean {
  return key !== typedKey && key.startsWith(typedKey);
}
