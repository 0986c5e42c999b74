import type { PageLayout } from '../../document/pageLayout';
import type { ScriptDocument } from '../../document/scriptDocument';
import { getDirection } from '../../languages/language';
import { resolveParagraphStyle } from '../../pagination/paragraphStyles';
import { buildImportResult } from '../buildImportResult';
import { ImportError } from '../importError';
import type { ImportOptions, ImportResult, ImportWarning } from '../importResult';
import type { ParsedNote } from '../parsedScript';
import { assertFdxElementCount } from './fdxElementCount';
import { readMargins, readPaperSize, readTypeSettings } from './fdxLayout';
import { readRevisionSets } from './fdxRevisions';
import { readTitlePage } from './fdxTitlePage';
import { readBody, readNoteText, type FdxBody } from './readBody';
import {
  findChild,
  getParagraphText,
  listChildren,
  parseNumber,
  parseXml,
  type XmlElement,
} from './xmlReader';

/** Recent files list their notes apart, each with a `Range` of character offsets into the body. */
function readRangedNotes(root: XmlElement, { paragraphs }: FdxBody): ParsedNote[] {
  const notes = listChildren(findChild(root, 'ScriptNotes'), 'ScriptNote')
    .map(note => ({ offset: parseNumber(note.attributes.Range) ?? 0, text: readNoteText(note) }))
    .filter(note => note.text !== '')
    .sort((first, second) => first.offset - second.offset);
  let paragraphCount = 0;
  let endOffset = 0;
  return notes.map(({ offset, text }) => {
    for (; endOffset <= offset && paragraphCount < paragraphs.length; paragraphCount += 1) {
      endOffset += (paragraphs[paragraphCount]?.text.length ?? 0) + 1;
    }
    return { paragraphIndex: paragraphCount - 1, text };
  });
}

function countUnsupportedContent(root: XmlElement, body: FdxBody): ImportWarning[] {
  const countItems = (containerName: string, itemName: string): number =>
    listChildren(findChild(root, containerName), itemName).length;
  const headerTexts = listChildren(findChild(root, 'HeaderAndFooter'), 'Header', 'Footer')
    .flatMap(part => listChildren(part, 'Paragraph'))
    .filter(paragraph => /\p{L}/u.test(getParagraphText(paragraph)));
  return [
    { code: 'headerText', count: headerTexts.length },
    { code: 'textStyles', count: body.unsupportedStyleCount },
    { code: 'tags', count: body.taggedRunCount },
    { code: 'outline', count: countItems('ListItems', 'ListItem') },
    { code: 'lockedPages', count: countItems('LockedPages', 'LockedPage') },
    { code: 'images', count: countItems('Images', 'Image') },
    { code: 'alternateDialogue', count: countItems('AltCollection', 'Alt') },
  ];
}

/** FDX alignment is physical, so `Right` on an Arabic paragraph means the start of its lines. */
function convertRightAlignment(document: ScriptDocument): ScriptDocument {
  const { paragraphStyles } = document.script.pageLayout;
  const elements = document.elements.map(element => {
    const isRightAligned =
      getDirection(element.lang) === 'rtl' &&
      element.type !== 'transition' &&
      resolveParagraphStyle(paragraphStyles, element).alignment === 'end';
    return isRightAligned ? { ...element, alignment: 'start' as const } : element;
  });
  return { ...document, elements };
}

/** Reads a Final Draft file. Throws `ImportError`. */
export function parseFdx(xml: string, options: ImportOptions): ImportResult {
  assertFdxElementCount(xml);
  const root = findChild(parseXml(xml.trimStart()), 'FinalDraft');
  const content = findChild(root, 'Content');
  if (!root || !content) {
    throw new ImportError('notFinalDraft', 'XML has no FinalDraft/Content element');
  }
  const settingsByType = readTypeSettings(root);
  const body = readBody(content, settingsByType);

  const markedSetIds = new Set(body.revisionSetIds.values());
  const { revisionsBySetId, currentRevision } = readRevisionSets(root, markedSetIds, options);
  for (const [paragraphIndex, setId] of body.revisionSetIds) {
    const paragraph = body.paragraphs[paragraphIndex];
    const revision = revisionsBySetId.get(setId);
    if (paragraph && revision) paragraph.revisionMark = revision.id;
  }

  const paper = readPaperSize(root);
  const pageLayout: Partial<PageLayout> = {
    // Final Draft sets a file that has styles but names no paper on Letter.
    ...(settingsByType.size > 0 && { paper: 'letter' }),
    ...(paper && { paper }),
    ...readMargins(root),
    showsSceneNumbers: body.sceneNumbers.size > 0,
    paragraphStyles: Object.fromEntries(
      Array.from(settingsByType, ([typeName, { style }]) => [typeName, style]),
    ),
  };
  const { titlePage, droppedParagraphCount } = readTitlePage(root);

  const result = buildImportResult(
    {
      paragraphs: body.paragraphs,
      sceneNumbers: body.sceneNumbers,
      notes: [...body.notes, ...readRangedNotes(root, body)],
      titlePage,
      pageLayout,
      revisionState: { revisions: [...revisionsBySetId.values()], currentRevision },
      warnings: [
        { code: 'titlePageText', count: droppedParagraphCount },
        { code: 'paperSize', count: paper === null ? 1 : 0 },
        ...countUnsupportedContent(root, body),
      ],
    },
    options,
  );
  return { ...result, document: convertRightAlignment(result.document) };
}
