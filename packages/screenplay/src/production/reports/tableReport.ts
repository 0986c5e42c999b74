import type { Script } from '../../document/script';
import { getDirection, type Language } from '../../languages/language';
import { PAPER_DIMENSIONS } from '../../pagination/pageGeometry';
import type { PrintDocument } from '../../print/renderPrintHtml';
import { listReportFonts, renderReportText } from './reportText';
import {
  paginateRows,
  sumRowHeights,
  TABLE_METRICS,
  wrapRows,
  type TableCell,
  type TableRow,
  type WrappedCell,
  type WrappedRow,
} from './tableLayout';

const MARGIN = 32;
const TITLE_HEIGHT = 30;
const FOOTER_HEIGHT = 20;

/** The script fonts have no star. */
const STAR_SVG =
  '<svg class="star" viewBox="0 0 20 19"><path d="M10 0l3 6.5 7 .8-5.2 4.8 1.4 6.9-6.2-3.5-6.2 3.5 1.4-6.9-5.2-4.8 7-.8z"/></svg>';

/** Rows have fixed heights and lines never wrap, so every WebView breaks the pages alike. */
const TABLE_CSS = `
.report{position:absolute;inset:${MARGIN}pt;font-size:${TABLE_METRICS.fontSize}pt;line-height:${TABLE_METRICS.lineHeight}pt;white-space:pre}
.report *{box-sizing:border-box}
.report h1{display:flex;justify-content:space-between;gap:16pt;height:${TITLE_HEIGHT}pt;margin:0;padding:0 ${TABLE_METRICS.cellPadding}pt;border-bottom:1.5pt solid;font-size:14pt;line-height:26pt}
.report h1 span:first-child{overflow:hidden;text-overflow:ellipsis}
.report footer{position:absolute;bottom:0;width:100%;text-align:center}
.row{display:flex}
.cell{flex:none;padding:${TABLE_METRICS.cellPadding}pt}
.cell p{display:flex;align-items:center;gap:3pt;height:${TABLE_METRICS.lineHeight}pt;margin:0}
.bold{font-weight:700}
.factLabels{position:relative;top:4pt;color:#555}
.factValues{position:relative;top:-2pt}
.columnTitles{background:#222;color:#fff}
.section{background:#ddd;border-top:.75pt solid}
.subsection{background:#f2f2f2}
.subsection,.data{border-top:.5pt solid #bbb}
.circle{min-width:14pt;margin:0 -3pt;padding:0 2pt;border:.75pt solid;border-radius:7pt;text-align:center}
.star{flex:none;width:9pt;height:9pt;margin:0 2pt}
.dot{width:7pt;height:7pt;border-radius:50%}`;

export interface ReportFact {
  label: string;
  value: string;
}

/** What every page of a report repeats above its table, already in `language`. */
export interface ReportHeader {
  language: Language;
  name: string;
  facts: ReportFact[];
}

interface Table {
  columnTitles: TableCell[];
  rows: TableRow[];
}

function renderCell(cell: WrappedCell, hasMarks: boolean): string {
  const lines = cell.lines.map((line, index) => {
    let html = renderReportText(line, cell.language);
    if (hasMarks && index === 0) {
      if (cell.isCircled) html = `<span class="circle">${html}</span>`;
      if (cell.isStarred) html += STAR_SVG;
      if (cell.dotColor) html = `<i class="dot" style="background:${cell.dotColor}"></i>${html}`;
    }
    return `<p lang="${cell.language}">${html}</p>`;
  });
  return `<div class="cell${cell.isBold ? ' bold' : ''}" style="width:${cell.width}pt">${lines.join('')}</div>`;
}

function renderRow(row: WrappedRow): string {
  const cells = row.cells.map(cell => renderCell(cell, row.kind !== 'continuation'));
  return `<div class="row ${row.kind}" style="height:${sumRowHeights([row])}pt">${cells.join('')}</div>`;
}

/** Lays a table out on the script's paper, with the header and column titles on every page. */
export function buildTableReport(
  script: Script,
  { language, name, facts }: ReportHeader,
  { columnTitles, rows }: Table,
): PrintDocument {
  const { width, height } = PAPER_DIMENSIONS[script.pageLayout.paper];
  const tableWidth = width - 2 * MARGIN;
  const headerRows = wrapRows(
    [
      { kind: 'factLabels', cells: facts.map(fact => ({ text: fact.label })) },
      { kind: 'factValues', cells: facts.map(fact => ({ text: fact.value, isBold: true })) },
      { kind: 'columnTitles', cells: columnTitles.map(cell => ({ ...cell, isBold: true })) },
    ],
    tableWidth,
  );
  const bodyHeight = height - 2 * MARGIN - TITLE_HEIGHT - sumRowHeights(headerRows) - FOOTER_HEIGHT;
  const pages = paginateRows(wrapRows(rows, tableWidth), bodyHeight);
  const titleHtml = `<h1>${renderReportText(script.title)}${renderReportText(name)}</h1>`;
  const pageLabels = pages.map((_, index) => `${index + 1} / ${pages.length}`);
  const cellTexts = [...headerRows, ...rows].flatMap(row => row.cells.map(cell => cell.text));

  return {
    title: `${name} - ${script.title}`,
    width,
    height,
    pages: pages.map((pageRows, index) => {
      const tableHtml = [...headerRows, ...pageRows].map(renderRow).join('');
      const footerHtml = `<footer>${renderReportText(pageLabels[index] ?? '')}</footer>`;
      return `<div class="report" dir="${getDirection(language)}">${titleHtml}${tableHtml}${footerHtml}</div>`;
    }),
    css: TABLE_CSS,
    fontNames: listReportFonts([script.title, name, ...pageLabels, ...cellTexts]),
  };
}
