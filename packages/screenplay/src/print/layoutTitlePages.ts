import { toDisplayUppercase } from '../document/display';
import type { Alignment } from '../document/pageLayout';
import type { Script } from '../document/script';
import { inferElementLanguage } from '../languages/inference';
import { recognizeTerm } from '../languages/termRecognition';
import { getPageGeometry, LINE_HEIGHT, TALL_LINE_HEIGHT } from '../pagination/pageGeometry';
import { toTextAlign } from '../pagination/positionLines';
import { getPrimaryTypeface } from '../pagination/typefaces';
import { usesProportionalTypeface, wrapText } from '../pagination/wrapText';
import { createRun, type PrintLine } from './printLine';

/** A line whose distance from the line above is known, but not yet its position. */
type StackedLine = Omit<PrintLine, 'top'> & { spaceBefore: number };

interface FieldStyle {
  alignment: Alignment;
  spaceBefore: number;
  bold?: boolean;
}

const MARGIN = 90;
const TITLE_TOP = 276;

function wrapField(fieldText: string, style: FieldStyle, script: Script): StackedLine[] {
  if (fieldText.trim() === '') return [];
  const geometry = getPageGeometry(script);
  const width = geometry.width - 2 * MARGIN;
  const { bold = false } = style;
  const weight = bold ? 'bold' : 'regular';
  const lines: StackedLine[] = [];
  for (const text of fieldText.trim().split('\n')) {
    // Text with no letters, such as a phone number, reads left to right in every language.
    const language = inferElementLanguage(text, 'en');
    const typeface = getPrimaryTypeface(language);
    let start = 0;
    for (const end of wrapText(text, { typeface, weight, width, firstLineWidth: width })) {
      lines.push({
        runs: [createRun(text.slice(start, end).trim(), { bold })],
        language,
        spaceBefore: lines.length === 0 ? style.spaceBefore : 0,
        height: usesProportionalTypeface(text, typeface) ? TALL_LINE_HEIGHT : LINE_HEIGHT,
        left: MARGIN,
        width,
        textAlign: toTextAlign(style.alignment, geometry.direction),
      });
      start = end;
    }
  }
  return lines;
}

function sumHeights(lines: StackedLine[]): number {
  return lines.reduce((total, line) => total + line.spaceBefore + line.height, 0);
}

/** Returns no page when every field is empty, and more than one only if the text overflows. */
export function layoutTitlePages(script: Script): PrintLine[][] {
  const { title, credit, author, draftDate, contact } = script.titlePage;
  // A new script has "Written by" filled in, which is not printed until it has a name beneath it.
  const hasCredit = author.trim() !== '' || !recognizeTerm(credit, ['writtenBy']);
  const centerLines = [
    ...wrapField(
      toDisplayUppercase(title),
      { alignment: 'center', spaceBefore: 0, bold: true },
      script,
    ),
    ...wrapField(hasCredit ? credit : '', { alignment: 'center', spaceBefore: 36 }, script),
    ...wrapField(author, { alignment: 'center', spaceBefore: 12 }, script),
  ];
  const footerLines = [
    ...wrapField(draftDate, { alignment: 'end', spaceBefore: 12 }, script),
    ...wrapField(contact, { alignment: 'start', spaceBefore: 12 }, script),
  ];
  const bottom = getPageGeometry(script).height - MARGIN;
  const footerTop = bottom - sumHeights(footerLines);

  const pages: PrintLine[][] = [];
  let top = Math.max(MARGIN, Math.min(TITLE_TOP, footerTop - sumHeights(centerLines)));
  [...centerLines, ...footerLines].forEach(({ spaceBefore, ...line }, index) => {
    if (index === centerLines.length) top = Math.max(top, footerTop);
    top += spaceBefore;
    const isOverflowing = top + line.height > bottom;
    if (isOverflowing) top = MARGIN;
    if (isOverflowing || index === 0) pages.push([]);
    pages.at(-1)?.push({ ...line, top });
    top += line.height;
  });
  return pages;
}
