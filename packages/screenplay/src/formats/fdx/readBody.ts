import type { ParsedNote, ParsedParagraph } from '../parsedScript';
import type { TypeSettings } from './fdxLayout';
import { readParagraph } from './readParagraph';
import { getParagraphText, listChildren, parseNumber, type XmlElement } from './xmlReader';

export interface FdxBody {
  paragraphs: ParsedParagraph[];
  /** By paragraph index. */
  sceneNumbers: Map<number, string>;
  /** The latest revision set that marks each paragraph, by paragraph index. */
  revisionSetIds: Map<number, number>;
  notes: ParsedNote[];
  taggedRunCount: number;
  unsupportedStyleCount: number;
}

const UNSUPPORTED_STYLE_PATTERN = /Strike|Superscript|Subscript|Hidden|Highlight/;
const NOTE_CONTAINER_NAMES = ['Summary', 'SceneArcBeats', 'CharacterArcBeat'];

/** Returns the title and paragraphs of a `ScriptNote` or `SceneProperties` as plain text. */
export function readNoteText(container: XmlElement): string {
  const lines = [
    container.attributes.Title?.normalize('NFC') ?? '',
    ...listChildren(container, 'Paragraph').map(getParagraphText),
    ...listChildren(container, ...NOTE_CONTAINER_NAMES).map(readNoteText),
  ];
  return lines
    .map(line => line.trim())
    .filter(line => line !== '')
    .join('\n');
}

/** Reads the paragraphs of `Content` in order, with dual dialogue flattened. */
export function readBody(
  content: XmlElement,
  settingsByType: ReadonlyMap<string, TypeSettings>,
): FdxBody {
  const body: FdxBody = {
    paragraphs: [],
    sceneNumbers: new Map(),
    revisionSetIds: new Map(),
    notes: [],
    taggedRunCount: 0,
    unsupportedStyleCount: 0,
  };
  for (const child of listChildren(content, 'Paragraph', 'DualDialogue')) {
    if (child.name === 'Paragraph') appendParagraph(body, child, settingsByType);
    else appendDualDialogue(body, child, settingsByType);
  }
  return body;
}

function appendParagraph(
  body: FdxBody,
  source: XmlElement,
  settingsByType: ReadonlyMap<string, TypeSettings>,
): void {
  const paragraphIndex = body.paragraphs.length;
  const children = listChildren(source);
  const runs = children.filter(({ name }) => name === 'Text');
  const paragraph = readParagraph(source.attributes, runs, settingsByType);
  const dualDialogues = children.filter(({ name }) => name === 'DualDialogue');
  const isWrapper = dualDialogues.length > 0 && paragraph.text === '';
  if (!isWrapper) {
    body.paragraphs.push(paragraph);
    recordRunAttributes(body, runs, paragraphIndex);
    const sceneNumber = paragraph.type === 'heading' && source.attributes.Number?.trim();
    if (sceneNumber) body.sceneNumbers.set(paragraphIndex, sceneNumber);
  }
  for (const child of children) {
    if (child.name !== 'SceneProperties' && child.name !== 'ScriptNote') continue;
    const text = readNoteText(child);
    if (text !== '') body.notes.push({ paragraphIndex, text });
  }
  for (const dualDialogue of dualDialogues) appendDualDialogue(body, dualDialogue, settingsByType);

  const firstCue = isWrapper && body.paragraphs[paragraphIndex];
  if (firstCue && paragraph.startsNewPage) firstCue.startsNewPage = true;
}

function appendDualDialogue(
  body: FdxBody,
  dualDialogue: XmlElement,
  settingsByType: ReadonlyMap<string, TypeSettings>,
): void {
  const startIndex = body.paragraphs.length;
  for (const child of listChildren(dualDialogue, 'Paragraph')) {
    appendParagraph(body, child, settingsByType);
  }
  const cues = body.paragraphs.slice(startIndex).filter(({ type }) => type === 'character');
  if (cues[1]) cues[1].isDualDialogue = true;
}

function recordRunAttributes(body: FdxBody, runs: XmlElement[], paragraphIndex: number): void {
  let revisionSetId = 0;
  for (const { attributes } of runs) {
    revisionSetId = Math.max(revisionSetId, parseNumber(attributes.RevisionID) ?? 0);
    if (attributes.TagNumber) body.taggedRunCount += 1;
    if (attributes.Style?.match(UNSUPPORTED_STYLE_PATTERN)) body.unsupportedStyleCount += 1;
  }
  if (revisionSetId > 0) body.revisionSetIds.set(paragraphIndex, revisionSetId);
}
