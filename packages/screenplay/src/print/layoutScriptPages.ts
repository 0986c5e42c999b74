import { splitStyledRuns } from '../document/display';
import { listScenes } from '../document/scenes';
import type { Script } from '../document/script';
import type { ScriptDocument } from '../document/scriptDocument';
import { getCurrentRevision, hasRevisionStar } from '../editing/revisions';
import { getDefaultLanguage } from '../languages/defaultLanguage';
import type { Language } from '../languages/language';
import { getPageGeometry, TALL_LINE_HEIGHT, type PageGeometry } from '../pagination/pageGeometry';
import { paginateScript, type Page } from '../pagination/paginateScript';
import {
  positionLines,
  toLeftCoordinate,
  toTextAlign,
  type PageLine,
} from '../pagination/positionLines';
import { getPrimaryTypeface } from '../pagination/typefaces';
import { wrapText } from '../pagination/wrapText';
import { createRun, type PrintLine } from './printLine';
import { getPrintedRevisionName } from './revisionHeader';

/** A column of the page's margin, in points from the binding edge. */
interface MarginColumn {
  indent: number;
  width: number;
  alignment: 'start' | 'end';
}

const SCENE_NUMBER_COLUMN: MarginColumn = { indent: 24, width: 48, alignment: 'end' };
const STAR_COLUMN: MarginColumn = { indent: 566, width: 12, alignment: 'start' };
const PAGE_NUMBER_COLUMN: MarginColumn = { indent: 492, width: 48, alignment: 'end' };
const REVISION_COLUMN: MarginColumn = { indent: 108, width: 372, alignment: 'start' };
const REVISION_NAME_WIDTH = 270;
/** The header lies above the line that a repeated cue takes. */
const HEADER_OFFSET = 2 * TALL_LINE_HEIGHT;

interface PageContext {
  script: Script;
  geometry: PageGeometry;
  language: Language;
  sceneNumbers: Map<string, string>;
}

function createMarginLine(
  runs: PrintLine['runs'],
  column: MarginColumn,
  { top, height }: Pick<PrintLine, 'top' | 'height'>,
  { geometry, language }: PageContext,
): PrintLine {
  return {
    runs,
    language,
    top,
    height,
    left: toLeftCoordinate(column.indent, column.width, geometry),
    width: column.width,
    textAlign: toTextAlign(column.alignment, geometry.direction),
  };
}

/** A long label is cut at a word, so that the header stays clear of the page number. */
function formatRevisionHeader({ script, language }: PageContext): string | null {
  const revision = getCurrentRevision(script);
  if (!revision) return null;
  const name = getPrintedRevisionName(revision, language);
  const [nameEnd] = wrapText(name, {
    typeface: getPrimaryTypeface(language),
    weight: 'regular',
    width: REVISION_NAME_WIDTH,
    firstLineWidth: REVISION_NAME_WIDTH,
  });
  return `${name.slice(0, nameEnd).trim()} (${revision.date})`;
}

function layoutHeader(pageNumber: number, context: PageContext): PrintLine[] {
  const box = { top: context.geometry.bodyTop - HEADER_OFFSET, height: TALL_LINE_HEIGHT };
  const revisionHeader = formatRevisionHeader(context);
  const lines: PrintLine[] = [];
  if (revisionHeader) {
    lines.push(createMarginLine([createRun(revisionHeader)], REVISION_COLUMN, box, context));
  }
  if (pageNumber > 1) {
    lines.push(createMarginLine([createRun(`${pageNumber}.`)], PAGE_NUMBER_COLUMN, box, context));
  }
  return lines;
}

function toPrintLine(line: PageLine): PrintLine {
  const { kind, element, offset, isBold, top, height, left, width, textAlign } = line;
  const ranges = kind === 'text' ? element.emphasisRanges : undefined;
  // The paginator gives a tab the width of one character.
  const text = line.text.trimEnd().replaceAll('\t', ' ');
  const elementRuns = splitStyledRuns(element.text, ranges, offset, offset + text.length);
  const runs = elementRuns.map((run, index) => {
    const start = run.start - offset;
    const end = (elementRuns[index + 1]?.start ?? Infinity) - offset;
    return { ...run, text: text.slice(start, end), start, bold: run.bold || isBold };
  });
  return { runs, language: element.lang, top, height, left, width, textAlign };
}

function layoutPage(page: Page, context: PageContext): PrintLine[] {
  const lines = layoutHeader(page.pageNumber, context);
  for (const line of positionLines(page)) {
    const sceneNumber = line.offset === 0 && context.sceneNumbers.get(line.element.id);
    if (sceneNumber) {
      const run = createRun(sceneNumber, { bold: line.isBold });
      lines.push(createMarginLine([run], SCENE_NUMBER_COLUMN, line, context));
    }
    if (line.text.trim() !== '') lines.push(toPrintLine(line));
    if (line.kind === 'text' && hasRevisionStar(line.element, context.script)) {
      lines.push(createMarginLine([createRun('*')], STAR_COLUMN, line, context));
    }
  }
  return lines;
}

/** Returns everything that each page of the script prints, in the order of `Pagination.pages`. */
export function layoutScriptPages(document: ScriptDocument): PrintLine[][] {
  const { script } = document;
  const numberedScenes = script.pageLayout.showsSceneNumbers ? listScenes(document) : [];
  const context: PageContext = {
    script,
    geometry: getPageGeometry(script),
    language: getDefaultLanguage(script, 'action'),
    sceneNumbers: new Map(numberedScenes.map(scene => [scene.id, scene.number])),
  };
  return paginateScript(document).pages.map(page => layoutPage(page, context));
}
