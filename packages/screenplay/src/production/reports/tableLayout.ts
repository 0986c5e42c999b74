import type { Language } from '../../languages/language';
import { getPrimaryTypeface } from '../../pagination/typefaces';
import { wrapText } from '../../pagination/wrapText';
import { inferTextLanguage } from './reportText';

/** In points. */
export const TABLE_METRICS = { fontSize: 8, lineHeight: 12, cellPadding: 3 };

/** `wrapText` measures script text, at 7 pt a character. An 8 pt character is 4.8 pt wide. */
const WRAP_SCALE = 7 / 4.8;
/** A taller row is cut into parts, between which a page may break. */
const MAX_ROW_LINE_COUNT = 10;

export interface TableCell {
  text: string;
  /** In points. The cells without one share the rest of the row. */
  width?: number;
  isBold?: boolean;
  isCircled?: boolean;
  isStarred?: boolean;
  dotColor?: string;
}

export interface TableRow {
  /** A section or subsection stays with the row after it, and repeats where its rows continue. */
  kind: 'section' | 'subsection' | 'data' | 'columnTitles' | 'factLabels' | 'factValues';
  cells: TableCell[];
}

export interface WrappedCell extends TableCell {
  width: number;
  language: Language;
  lines: string[];
}

export interface WrappedRow {
  kind: TableRow['kind'] | 'continuation';
  cells: WrappedCell[];
}

function wrapCell(cell: TableCell, width: number): WrappedCell {
  const text = cell.text.replace(/\r\n?/g, '\n').replaceAll('\t', ' ');
  const language = inferTextLanguage(text);
  const textWidth = (width - 2 * TABLE_METRICS.cellPadding) * WRAP_SCALE;
  const lineEnds = wrapText(text, {
    typeface: getPrimaryTypeface(language),
    weight: cell.isBold ? 'bold' : 'regular',
    width: textWidth,
    firstLineWidth: textWidth,
  });
  const lines = lineEnds.map((end, index) => text.slice(lineEnds[index - 1] ?? 0, end).trim());
  return { ...cell, width, language, lines };
}

function countLines(row: WrappedRow): number {
  return Math.max(...row.cells.map(cell => cell.lines.length));
}

function sliceLines(row: WrappedRow, start: number, end: number): WrappedRow {
  return {
    kind: start === 0 ? row.kind : 'continuation',
    cells: row.cells.map(cell => ({ ...cell, lines: cell.lines.slice(start, end) })),
  };
}

/** Wraps each cell's text. A very tall row becomes several. */
export function wrapRows(rows: readonly TableRow[], tableWidth: number): WrappedRow[] {
  return rows.flatMap(({ kind, cells }) => {
    const fixedWidth = cells.reduce((sum, cell) => sum + (cell.width ?? 0), 0);
    const sharedWidth = (tableWidth - fixedWidth) / cells.filter(cell => !cell.width).length;
    const row = { kind, cells: cells.map(cell => wrapCell(cell, cell.width ?? sharedWidth)) };
    return Array.from({ length: Math.ceil(countLines(row) / MAX_ROW_LINE_COUNT) }, (_, index) =>
      sliceLines(row, index * MAX_ROW_LINE_COUNT, (index + 1) * MAX_ROW_LINE_COUNT),
    );
  });
}

export function sumRowHeights(rows: readonly WrappedRow[]): number {
  const { lineHeight, cellPadding } = TABLE_METRICS;
  return rows.reduce((sum, row) => sum + countLines(row) * lineHeight + 2 * cellPadding, 0);
}

/** Groups each row with the headings directly above it. */
function groupUnbreakableRows(rows: readonly WrappedRow[]): WrappedRow[][] {
  const groups: WrappedRow[][] = [];
  rows.forEach((row, index) => {
    const previousKind = rows[index - 1]?.kind;
    const followsItsHeading =
      (previousKind === 'section' && row.kind !== 'section') ||
      (previousKind === 'subsection' && row.kind === 'data');
    if (followsItsHeading) groups.at(-1)?.push(row);
    else groups.push([row]);
  });
  return groups;
}

/** Returns those of `headings` that `row` falls under. */
function listParentHeadings(headings: WrappedRow[], row: WrappedRow | undefined): WrappedRow[] {
  if (row?.kind === 'section') return [];
  return row?.kind === 'subsection' ? headings.slice(0, 1) : headings;
}

/** Returns at least one page. */
export function paginateRows(rows: readonly WrappedRow[], bodyHeight: number): WrappedRow[][] {
  let page: WrappedRow[] = [];
  const pages = [page];
  let headings: WrappedRow[] = [];
  for (const group of groupUnbreakableRows(rows)) {
    if (sumRowHeights(page) + sumRowHeights(group) > bodyHeight) {
      page = listParentHeadings(headings, group[0]).map(heading => sliceLines(heading, 0, 1));
      pages.push(page);
    }
    for (const row of group) {
      page.push(row);
      if (row.kind === 'section' || row.kind === 'subsection') {
        headings = [...listParentHeadings(headings, row), row];
      }
    }
  }
  return pages;
}
