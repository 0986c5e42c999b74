import { toDisplayUppercase } from '../../document/display';
import {
  ELEMENT_TYPES,
  EMPHASIS_STYLES,
  type EmphasisRange,
  type EmphasisStyle,
} from '../../document/element';
import type { ParagraphStyle } from '../../document/pageLayout';
import { getNamedStyle, STYLE_NAMES } from '../../pagination/paragraphStyles';
import { createParagraph, type ParsedParagraph } from '../parsedScript';
import { readParagraphStyle, type TypeSettings } from './fdxLayout';
import { getTextContent, type XmlAttributes, type XmlElement } from './xmlReader';

export const EMPHASIS_NAMES: Record<EmphasisStyle, string> = {
  bold: 'Bold',
  italic: 'Italic',
  underline: 'Underline',
};

const ELEMENT_TYPES_BY_NAME = new Map(ELEMENT_TYPES.map(type => [STYLE_NAMES[type], type]));

const OVERRIDABLE_FIELDS = [
  'startIndent',
  'endIndent',
  'firstLineIndent',
  'spaceBefore',
  'lineSpacing',
] as const;

function joinRuns(
  runs: XmlElement[],
  typeStyle: ParagraphStyle,
  defaultFontStyle: string,
): { text: string; emphasisRanges: EmphasisRange[] } {
  let text = '';
  const emphasisRanges: EmphasisRange[] = [];
  for (const run of runs) {
    const fontStyle = run.attributes.Style ?? defaultFontStyle;
    const start = text.length;
    const runText = getTextContent(run);
    const hasOwnCapitals = !typeStyle.isUppercase && fontStyle.includes('AllCaps');
    text += hasOwnCapitals ? toDisplayUppercase(runText) : runText;
    if (fontStyle === '') continue;
    for (const style of EMPHASIS_STYLES) {
      const isImplied = style === 'bold' && typeStyle.isBold;
      if (!isImplied && fontStyle.includes(EMPHASIS_NAMES[style])) {
        emphasisRanges.push({ style, start, end: text.length });
      }
    }
  }
  return { text, emphasisRanges };
}

/** Reads a body paragraph. Only layout that differs from its type's is kept on the paragraph. */
export function readParagraph(
  attributes: XmlAttributes,
  runs: XmlElement[],
  settingsByType: ReadonlyMap<string, TypeSettings>,
): ParsedParagraph {
  const typeName = attributes.Type || STYLE_NAMES.action;
  const type = ELEMENT_TYPES_BY_NAME.get(typeName);
  const settings = settingsByType.get(typeName);
  const typeStyle = settings?.style ?? getNamedStyle({}, typeName);
  const styledText = joinRuns(runs, typeStyle, settings?.fontStyle ?? '');
  const paragraph = createParagraph(type ?? 'action', styledText);
  if (!type) paragraph.styleName = typeName;

  const startsNewPage = attributes.StartsNewPage
    ? attributes.StartsNewPage === 'Yes'
    : settings?.startsNewPage;
  if (startsNewPage) paragraph.startsNewPage = true;

  // Most paragraphs have only a `Type`, and so no layout of their own.
  if (Object.keys(attributes).every(name => name === 'Type')) return paragraph;

  const style = readParagraphStyle(attributes, typeStyle);
  if (style.alignment !== typeStyle.alignment) paragraph.alignment = style.alignment;
  for (const field of OVERRIDABLE_FIELDS) {
    if (style[field] === typeStyle[field]) continue;
    paragraph.styleOverrides = { ...paragraph.styleOverrides, [field]: style[field] };
  }
  return paragraph;
}
