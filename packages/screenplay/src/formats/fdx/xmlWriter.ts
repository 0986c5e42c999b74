import { escapeMarkup } from '../escapeMarkup';

/** An attribute whose value is undefined is not written. */
export type AttributeValues = Record<string, string | number | undefined>;

/** XML 1.0 cannot hold these characters, even as references. */
const INVALID_CHARACTERS = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function hasInvalidXmlCharacters(text: string): boolean {
  return text.search(INVALID_CHARACTERS) !== -1;
}

function escapeXml(text: string): string {
  return escapeMarkup(text.replace(INVALID_CHARACTERS, ''));
}

function formatAttributes(attributes: AttributeValues): string {
  return Object.entries(attributes)
    .map(([name, value]) => (value === undefined ? '' : ` ${name}="${escapeXml(String(value))}"`))
    .join('');
}

/** Returns the lines of an element, with `childLines` indented inside it. */
export function writeElement(
  name: string,
  attributes: AttributeValues = {},
  childLines: string[] = [],
): string[] {
  const openingTag = `<${name}${formatAttributes(attributes)}`;
  if (childLines.length === 0) return [`${openingTag}/>`];
  return [`${openingTag}>`, ...childLines.map(line => `  ${line}`), `</${name}>`];
}

export function writeTextRun(text: string, attributes: AttributeValues = {}): string {
  return `<Text${formatAttributes(attributes)}>${escapeXml(text)}</Text>`;
}
