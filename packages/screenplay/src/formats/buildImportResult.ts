import { createScript } from '../document/createScript';
import type { ScriptElement } from '../document/element';
import { createSceneRecord } from '../document/scenes';
import type { Script, TitlePage } from '../document/script';
import type { Scene } from '../document/scriptDocument';
import { assignLockedNumbers } from '../editing/sceneNumbers';
import { toComparisonKey } from '../languages/comparisonKey';
import { inferScriptLanguage } from '../languages/inference';
import { detectParagraphAlphabet, inferParagraphLanguage } from '../languages/paragraphLanguage';
import { recognizeTerm } from '../languages/termRecognition';
import { getTerm, HEADING_SEPARATOR } from '../languages/terms';
import { omitZeroCounts } from './codeCounts';
import { splitFileName } from './fileNames';
import { assertElementLimits, truncateTitle } from './importLimits';
import type { ImportOptions, ImportResult } from './importResult';
import { createParagraph, type ParsedNote, type ParsedScript } from './parsedScript';

function chooseTitle(titlePage: TitlePage, fileName: string): string {
  const title = titlePage.title || splitFileName(fileName).stem.trim() || fileName;
  return truncateTitle(title.normalize('NFC').replace(/\s+/g, ' '));
}

/** Numbers that only count the headings from 1 need no lock to be kept. */
function needsSceneNumberLock({ paragraphs, sceneNumbers }: ParsedScript): boolean {
  let headingCount = 0;
  return paragraphs.some(({ type, text }, index) => {
    if (type !== 'heading') return false;
    headingCount += 1;
    const number = sceneNumbers.get(index);
    if (number === undefined) return false;
    if (number !== String(headingCount)) return true;
    return !text.includes(HEADING_SEPARATOR) && recognizeTerm(text, ['omitted']) !== null;
  });
}

/** Returns the scenes that have data. A note before the first heading goes to the first scene. */
function buildSceneRecords(
  elements: ScriptElement[],
  lockedNumbers: ReadonlyMap<number, string>,
  notes: ParsedNote[],
): Scene[] {
  if (lockedNumbers.size === 0 && notes.length === 0) return [];
  const records: Scene[] = [];
  const recordIndexes = elements.map((element, index) => {
    if (element.type === 'heading') {
      const lockedNumber = lockedNumbers.get(index) ?? null;
      records.push({ ...createSceneRecord(element.id), lockedNumber });
    }
    return Math.max(0, records.length - 1);
  });
  for (const { paragraphIndex, text } of notes) {
    const record = records[recordIndexes[Math.max(0, paragraphIndex)] ?? records.length - 1];
    if (record) record.notes += record.notes === '' ? text : `\n\n${text}`;
  }
  return records.filter(record => record.lockedNumber !== null || record.notes !== '');
}

function isOmittedHeading({ text, lang }: ScriptElement): boolean {
  return toComparisonKey(text) === toComparisonKey(getTerm(lang, 'omitted'));
}

/** Completes `parsed.paragraphs` in place and makes them the elements of a new script. */
export function buildImportResult(parsed: ParsedScript, options: ImportOptions): ImportResult {
  const elements = parsed.paragraphs;
  assertElementLimits(elements);
  if (elements.length === 0) {
    elements.push(createParagraph('heading', { text: '', emphasisRanges: [] }));
  }
  const sceneNumbersLocked = needsSceneNumberLock(parsed);
  const alphabets = elements.map(detectParagraphAlphabet);
  const defaults = createScript({
    id: options.createId(),
    title: chooseTitle(parsed.titlePage, options.fileName),
    createdAt: options.importedAt,
    ...inferScriptLanguage(elements, alphabets),
  });
  const script: Script = {
    ...defaults,
    ...parsed.revisionState,
    titlePage: parsed.titlePage,
    pageLayout: { ...defaults.pageLayout, ...parsed.pageLayout },
    sceneNumbersLocked,
  };

  elements.forEach((element, index) => {
    element.id = options.createId();
    element.lang = inferParagraphLanguage(element, script, alphabets[index]);
  });
  const lockedNumbers = sceneNumbersLocked ? parsed.sceneNumbers : new Map<number, string>();
  for (const index of lockedNumbers.keys()) {
    const heading = elements[index];
    if (heading && isOmittedHeading(heading))
      elements[index] = { ...heading, text: '', isOmitted: true };
  }

  const scenes = buildSceneRecords(elements, lockedNumbers, parsed.notes);
  return {
    document: assignLockedNumbers({ script, elements, scenes }),
    warnings: omitZeroCounts([
      ...parsed.warnings,
      { code: 'notes', count: scenes.length === 0 ? parsed.notes.length : 0 },
    ]),
    hasSequentialSceneNumbers: parsed.sceneNumbers.size > 0 && !sceneNumbersLocked,
  };
}
