import type { StyledRun } from '../document/display';
import type { ScriptDocument } from '../document/scriptDocument';
import { getDirection, type Direction } from '../languages/language';
import { PAPER_DIMENSIONS } from '../pagination/pageGeometry';
import { renderTextHtml } from './isolateText';
import { layoutScriptPages } from './layoutScriptPages';
import { layoutTitlePages } from './layoutTitlePages';
import { listPrintFonts } from './printFonts';
import type { PrintLine } from './printLine';
import type { PrintDocument } from './renderPrintHtml';

/**
 * A flex box lets a line that is wider than its column overhang on the side away from its
 * alignment. Ligatures are off in the monospace fonts, where "fi" would fill a single cell.
 */
const LINE_CSS = `
.line{position:absolute;display:flex;white-space:pre}
.line:not([lang="ar"]):not([lang="hi"]){font-variant-ligatures:no-common-ligatures}
.line.center{justify-content:center}
.line.right{justify-content:flex-end}`;

function renderRun(run: StyledRun, direction: Direction): string {
  let html = renderTextHtml(run.text, direction);
  if (run.bold) html = `<b>${html}</b>`;
  if (run.italic) html = `<i>${html}</i>`;
  return run.underline ? `<u>${html}</u>` : html;
}

function formatPoints(length: number): string {
  return `${Math.round(length * 100) / 100}pt`;
}

function renderLine({ runs, language, top, height, left, width, textAlign }: PrintLine): string {
  const direction = getDirection(language);
  const position = `top:${formatPoints(top)};left:${formatPoints(left)}`;
  const size = `width:${formatPoints(width)};line-height:${formatPoints(height)}`;
  const text = runs.map(run => renderRun(run, direction)).join('');
  return `<div class="line ${textAlign}" lang="${language}" style="${position};${size}"><span dir="${direction}">${text}</span></div>`;
}

/** Returns what each sheet of paper holds: the title page, if any, then the script's pages. */
export function layoutPrintPages(document: ScriptDocument): PrintLine[][] {
  return [...layoutTitlePages(document.script), ...layoutScriptPages(document)];
}

/** Prepares `pages` of `document`, by default all of them, for `renderPrintHtml`. */
export function buildScriptPrintDocument(
  document: ScriptDocument,
  pages = layoutPrintPages(document),
): PrintDocument {
  const { title, pageLayout } = document.script;
  return {
    title,
    ...PAPER_DIMENSIONS[pageLayout.paper],
    pages: pages.map(lines => lines.map(renderLine).join('')),
    css: LINE_CSS,
    fontNames: listPrintFonts(
      pages.flat().flatMap(({ runs, language }) => runs.map(run => ({ ...run, language }))),
    ),
  };
}
