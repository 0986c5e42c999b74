import type { TitlePage } from '../../document/script';
import { formatInlineMarkup, parseInlineMarkup } from './inlineMarkup';

const KEYS_BY_FIELD: [keyof TitlePage, string][] = [
  ['title', 'Title'],
  ['credit', 'Credit'],
  ['author', 'Author'],
  ['draftDate', 'Draft date'],
  ['contact', 'Contact'],
];

/** A key with no field of its own joins the field that prints in the same part of the page. */
const FIELDS_BY_KEY = new Map<string, keyof TitlePage>([
  ...KEYS_BY_FIELD.map(([field, key]) => [key.toLowerCase(), field] as const),
  ['authors', 'author'],
  ['source', 'author'],
  ['date', 'draftDate'],
  ['revision', 'draftDate'],
  ['notes', 'draftDate'],
  ['contact info', 'contact'],
  ['copyright', 'contact'],
]);

const KEY_PATTERN = /^(\p{L}[\p{L} ]{0,30}):/u;

interface ParsedTitlePage {
  titlePage: TitlePage;
  /** The index of the first line after the title page. */
  endLineIndex: number;
  unknownKeyCount: number;
}

function readKey(line: string): string | undefined {
  return KEY_PATTERN.exec(line)?.[1]?.toLowerCase();
}

/** Reads the first block as a title page if it starts with a key and holds a known one. */
export function parseTitlePage(lines: string[]): ParsedTitlePage {
  const titlePage: TitlePage = { title: '', credit: '', author: '', draftDate: '', contact: '' };
  const startLineIndex = lines.findIndex(line => line.trim() !== '');
  const blankLineIndex = lines.indexOf('', startLineIndex);
  const endLineIndex = blankLineIndex === -1 ? lines.length : blankLineIndex;
  const block = lines.slice(startLineIndex, endLineIndex);
  const keys = block.map(readKey);
  if (!keys[0] || !keys.some(key => key && FIELDS_BY_KEY.has(key))) {
    return { titlePage, endLineIndex: 0, unknownKeyCount: 0 };
  }

  let field: keyof TitlePage | undefined;
  block.forEach((line, index) => {
    const key = keys[index];
    if (key) field = FIELDS_BY_KEY.get(key);
    const { text } = parseInlineMarkup(line.replace(KEY_PATTERN, '').trim());
    if (field && text !== '') titlePage[field] += titlePage[field] === '' ? text : `\n${text}`;
  });
  const unknownKeyCount = keys.filter(key => key && !FIELDS_BY_KEY.has(key)).length;
  return { titlePage, endLineIndex, unknownKeyCount };
}

/** Returns the title page block, which is empty when every field is. */
export function formatTitlePage(titlePage: TitlePage): string {
  return KEYS_BY_FIELD.flatMap(([field, key]) => {
    const values = formatInlineMarkup({ text: titlePage[field], emphasisRanges: [] })
      .split('\n')
      .map(value => value.trim())
      .filter(value => value !== '');
    if (values.length <= 1) return values.map(value => `${key}: ${value}`);
    return [`${key}:`, ...values.map(value => `\t${value}`)];
  }).join('\n');
}
