import type { TitlePage } from '../../document/script';
import { recognizeTerm } from '../../languages/termRecognition';
import { findChild, getParagraphText, listChildren, type XmlElement } from './xmlReader';
import { writeElement, writeTextRun } from './xmlWriter';

/** The placeholders of Final Draft's blank title page. */
const TEMPLATE_TEXTS = new Set([
  'script title',
  'name of first writer',
  'based on, if any',
  'address',
  'phone number',
]);

/** Paragraphs after this many lie on a further page, on either paper size. */
const MAX_PARAGRAPHS_PER_PAGE = 60;
const TITLE_LINE_INDEX = 17;
const FOOTER_END_LINE_INDEX = 52;

type CenteredFields = Pick<TitlePage, 'title' | 'credit' | 'author'>;

/** Joins `lines`, leaving at most one blank line between paragraphs and none at the ends. */
function joinLines(lines: string[]): string {
  return lines
    .map(line => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function readCenteredFields(lines: string[]): CenteredFields {
  const creditIndex = lines.findIndex(line => recognizeTerm(line, ['writtenBy']));
  if (creditIndex !== -1) {
    return {
      title: joinLines(lines.slice(0, creditIndex)),
      credit: joinLines(lines.slice(creditIndex, creditIndex + 1)),
      author: joinLines(lines.slice(creditIndex + 1)),
    };
  }
  const [title = '', ...otherGroups] = joinLines(lines).split('\n\n');
  const credit = otherGroups.length > 1 ? otherGroups.shift() : undefined;
  return { title, credit: credit ?? '', author: otherGroups.join('\n\n') };
}

/**
 * Reads fields from positioned paragraphs: centred text is the title, credit and author, text on
 * the left is the contact, and text on the right is the draft date.
 */
export function readTitlePage(root: XmlElement): {
  titlePage: TitlePage;
  droppedParagraphCount: number;
} {
  const lines: Record<'left' | 'center' | 'right', string[]> = { left: [], center: [], right: [] };
  let droppedParagraphCount = 0;
  let isFirstPage = true;
  listChildren(findChild(root, 'TitlePage', 'Content'), 'Paragraph').forEach((paragraph, index) => {
    const { Alignment, StartsNewPage } = paragraph.attributes;
    const text = getParagraphText(paragraph);
    if (TEMPLATE_TEXTS.has(text.trim().toLowerCase())) return;
    isFirstPage &&= index < MAX_PARAGRAPHS_PER_PAGE && (index === 0 || StartsNewPage !== 'Yes');
    if (!isFirstPage) {
      if (text.trim() !== '') droppedParagraphCount += 1;
    } else if (Alignment === 'Center') {
      lines.center.push(text);
    } else if (Alignment === 'Right') {
      lines.right.push(text);
    } else {
      const [leftText = '', ...tabbedTexts] = text.split('\t');
      lines.left.push(leftText);
      if (tabbedTexts.length > 0) lines.right.push(tabbedTexts.join(' '));
    }
  });
  const { title, credit, author } = readCenteredFields(lines.center);
  const titlePage = {
    title,
    credit: title === '' && author === '' ? '' : credit,
    author,
    draftDate: joinLines(lines.right),
    contact: joinLines(lines.left),
  };
  return { titlePage, droppedParagraphCount };
}

export function writeTitlePage(titlePage: TitlePage): string[] {
  if (Object.values(titlePage).every(text => text.trim() === '')) return [];
  const centeredText = `${titlePage.title}\n\n\n\n${titlePage.credit}\n\n${titlePage.author}`;
  const header = writeParagraphs('\n'.repeat(TITLE_LINE_INDEX) + centeredText, 'Center');
  const footer = [
    ...writeParagraphs(titlePage.draftDate, 'Right'),
    ...writeParagraphs(titlePage.contact, 'Left'),
  ];
  const gapLineCount = Math.max(0, FOOTER_END_LINE_INDEX - header.length - footer.length);
  const paragraphs = [...header, ...writeParagraphs('\n'.repeat(gapLineCount), 'Left'), ...footer];
  return writeElement('TitlePage', {}, writeElement('Content', {}, paragraphs.flat()));
}

/** Writes one paragraph for each line of `text`. */
function writeParagraphs(text: string, alignment: string): string[][] {
  return text
    .split('\n')
    .map(line => writeElement('Paragraph', { Alignment: alignment }, [writeTextRun(line)]));
}
