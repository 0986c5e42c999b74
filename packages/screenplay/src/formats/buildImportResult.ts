import { createScript } from '../document/createScript';
import type { ScriptElement } from '../document/element';
import { createSceneRecord } from '../document/scenes';
import type { Script, TitlePage } from '../document/script';
import type { Scene } from '../document/scriptDocument';
import { assignLockedNumbers } from '../editing/sceneNumbers';
import { toComparisonKey } from '../languages/comparisonKey';
import { inferLanguageSettings, inferParagraphLanguage } from '../languages/paragraphLanguage';
import { recognizeTerm } from '../languages/termRecognition';
import { getTerm } from '../languages/terms';
import { omitZeroCounts } from './codeCounts';
import { splitFileName } from './fileNames';
import { assertElementLimits, truncateTitle } from './importLimits';
import type { ImportOptions, ImportResult } from './importResult';
import type { ParsedNote, ParsedParagraph, ParsedScript } from './parsedScript';

const EMPTY_PARAGRAPH: ParsedParagraph = { type: 'heading', text: '' };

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
    return number !== String(headingCount) || recognizeTerm(text, ['omitted']) !== null;
  });
}

/** A note before the first heading goes to the first scene. */
function buildSceneRecords(
  elements: ScriptElement[],
  lockedNumbers: ReadonlyMap<number, string>,
  notes: ParsedNote[],
): Scene[] {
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
  return records;
}

function isOmittedHeading({ text, lang }: ScriptElement): boolean {
  return toComparisonKey(text) === toComparisonKey(getTerm(lang, 'omitted'));
}

export function buildImportResult(parsed: ParsedScript, options: ImportOptions): ImportResult {
  assertElementLimits(parsed.paragraphs);
  const paragraphs = parsed.paragraphs.length > 0 ? parsed.paragraphs : [EMPTY_PARAGRAPH];
  const sceneNumbersLocked = needsSceneNumberLock(parsed);
  const lockedNumbers = sceneNumbersLocked ? parsed.sceneNumbers : new Map<number, string>();
  const languageSettings = inferLanguageSettings(paragraphs);
  const defaults = createScript({
    id: options.createId(),
    title: chooseTitle(parsed.titlePage, options.fileName),
    createdAt: options.importedAt,
    ...languageSettings,
  });
  const script: Script = {
    ...defaults,
    ...parsed.revisionState,
    titlePage: parsed.titlePage,
    pageLayout: { ...defaults.pageLayout, ...parsed.pageLayout },
    sceneNumbersLocked,
  };

  const elements = paragraphs.map((paragraph, index): ScriptElement => {
    const lang = inferParagraphLanguage(paragraph, script);
    const element = { id: options.createId(), lang, revisionMark: null, ...paragraph };
    const isOmitted = lockedNumbers.has(index) && isOmittedHeading(element);
    return isOmitted ? { ...element, text: '', isOmitted } : element;
  });

  const records = buildSceneRecords(elements, lockedNumbers, parsed.notes);
  const scenes = records.filter(record => record.lockedNumber !== null || record.notes !== '');
  const document = { script, elements, scenes };
  return {
    document: script.sceneNumbersLocked ? assignLockedNumbers(document) : document,
    warnings: omitZeroCounts([
      ...parsed.warnings,
      { code: 'notes', count: records.length === 0 ? parsed.notes.length : 0 },
    ]),
    hasSequentialSceneNumbers: parsed.sceneNumbers.size > 0 && !sceneNumbersLocked,
  };
}
