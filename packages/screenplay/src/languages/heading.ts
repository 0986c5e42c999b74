import { recognizeTerm } from './termRecognition';
import { SETTING_TERMS, TIME_TERMS, type SettingTerm, type TimeTerm } from './terms';

const PUNCTUATION = '\\s./:,–—-';
const WORD = `[^${PUNCTUATION}]{1,16}`;
/** One word, or two joined by a slash. */
const LEADING_TERM = `^\\s*(${WORD}(?:\\.? ?/ ?${WORD})?)`;

const PREFIX_PATTERN = new RegExp(`${LEADING_TERM}(?:[${PUNCTUATION}]+|$)`);

/** A term followed by a dot, or by a dash that does not join a hyphenated word. */
const TERMINATED_PREFIX_PATTERN = new RegExp(
  `${LEADING_TERM}(?:\\.|[${PUNCTUATION}]*(?:\\s[–—-]|[–—-]\\s))`,
);

/** The capturing group keeps the separators, at the odd indexes of a split. */
const FIELD_SEPARATOR = /(\s[/–—-]{1,3}\s?|[–—-]{1,3}\s|[–—]|--|[.,]\s)/;

const BRACKETED_REMARK = /[([][^()[\]]*[)\]]?/g;

interface HeadingPrefix {
  setting: SettingTerm;
  /** The offset at which the location starts. */
  length: number;
}

interface ParsedHeading {
  setting: SettingTerm | null;
  /** As typed; empty when the heading names none. */
  location: string;
  timeOfDay: TimeTerm | null;
}

/** Returns the interior or exterior term, in any language, with which `text` starts. */
export function matchHeadingPrefix(text: string): HeadingPrefix | null {
  const match = PREFIX_PATTERN.exec(text);
  if (!match) return null;
  const [prefix, term = ''] = match;
  const setting = recognizeTerm(term, SETTING_TERMS);
  return setting && { setting, length: prefix.length };
}

/** Tells whether `text` starts with an interior or exterior term and its dot or dash. */
export function startsWithHeadingPrefix(text: string): boolean {
  // Most paragraphs fail on punctuation, which is cheaper to test than the term.
  return TERMINATED_PREFIX_PATTERN.test(text) && matchHeadingPrefix(text) !== null;
}

/** Reads the fields of a heading in any language and in any order. */
export function parseHeading(text: string): ParsedHeading {
  const prefix = matchHeadingPrefix(text);
  const parts = text.slice(prefix?.length ?? 0).split(FIELD_SEPARATOR);
  const heading: ParsedHeading = {
    setting: prefix?.setting ?? null,
    location: '',
    timeOfDay: null,
  };
  let isLocationComplete = false;

  for (let index = 0; index < parts.length; index += 2) {
    const field = parts[index] ?? '';
    const term = field.replace(BRACKETED_REMARK, '');
    const setting = heading.setting ? null : recognizeTerm(term, SETTING_TERMS);
    // A location can spell a time of day, as in "INT. SUITE - NIGHT".
    const isLocation = index === 0 && recognizeTerm(parts[2] ?? '', TIME_TERMS) !== null;
    const timeOfDay = isLocation ? null : recognizeTerm(term, TIME_TERMS);
    if (setting || timeOfDay) {
      heading.setting ??= setting;
      heading.timeOfDay ??= timeOfDay;
      isLocationComplete = heading.location !== '';
    } else if (!isLocationComplete && field.trim() !== '') {
      heading.location += heading.location === '' ? field : `${parts[index - 1]}${field}`;
    }
  }
  return { ...heading, location: heading.location.trim() };
}
