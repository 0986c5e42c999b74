import type { ScriptDocument } from '../../document/scriptDocument';
import { clampNumber, getPageGeometry, type PageGeometry } from '../../pagination/pageGeometry';
import { toLeftCoordinate } from '../../pagination/positionLines';
import { buildScriptPrintDocument } from '../../print/buildScriptPrintDocument';
import { layoutScriptPages } from '../../print/layoutScriptPages';
import type { PrintDocument } from '../../print/renderPrintHtml';
import { buildStretchPath, listCoverageStretches } from '../coveragePath';
import type { ProductionData, Shot } from '../productionData';
import { layoutLinedPages, type PageSegment } from './linedPageLayout';
import { listReportFonts, renderReportText } from './reportText';

/**
 * Each page is reduced towards its binding corner, which keeps its page breaks and frees the outer
 * margin for the lanes and the foot for their legend.
 */
const PAGE_SCALE = 0.8;
/** In points from the binding edge. */
const LANES_START = 464;
const OUTER_MARGIN = 16;
const MIN_LANE_WIDTH = 9.5;
const MAX_LANE_WIDTH = 28;
const LABEL_CHARACTER_WIDTH = 4.8;
const LABEL_PADDING = 2;
/** As many as fit below a reduced page of the shortest paper. */
const MAX_LEGEND_ROW_COUNT = 11;
const WAVE_AMPLITUDE = 1.8;
const CROSSBAR_PATH = 'm-3.5 0h7';
const ARROW_PATH = 'v9m-3 -4l3 4l3 -4';

export interface LinedScriptLabels {
  name: string;
  describeCamera: (shot: Shot) => string;
}

function buildCss({ width, height, direction }: PageGeometry): string {
  return `
.script{position:absolute;width:${width}pt;height:${height}pt;transform:scale(${PAGE_SCALE});transform-origin:top ${direction === 'ltr' ? 'left' : 'right'}}
.coverage{position:absolute;width:${width}pt;height:${height}pt;fill:none;stroke-width:1.1;stroke-linecap:round}
.code{padding:0 ${LABEL_PADDING}pt;border-radius:3pt;color:#fff;font-weight:700;white-space:pre}
.label{position:absolute;font-size:8pt;line-height:9pt;transform:translate(-50%,-100%)}
.label.rotated{transform:translateY(-50%) rotate(-90deg);transform-origin:left}
.legend{position:absolute;inset:${height * PAGE_SCALE - 24}pt 36pt 24pt;display:flex;flex-wrap:wrap;align-content:flex-start;overflow:hidden;padding-top:6pt;border-top:.5pt solid #999;font-size:8pt;line-height:11pt}
.legend p{display:flex;gap:6pt;box-sizing:border-box;overflow-x:clip;margin:1pt 0;padding:0 3pt;white-space:nowrap}
.legend p>span{flex:none;color:#555}
.legend p>span:first-of-type{flex:0 1 auto;overflow-x:clip;min-width:0;text-overflow:ellipsis;color:#000}`;
}

/** More lanes than the margin holds spread over the text, as they do on a hand-lined page. */
function positionLane(
  { span, laneCount }: PageSegment,
  geometry: PageGeometry,
): { x: number; laneWidth: number } {
  const lanesEnd = geometry.width - OUTER_MARGIN;
  const laneWidth = Math.min(
    clampNumber((lanesEnd - LANES_START) / laneCount, MIN_LANE_WIDTH, MAX_LANE_WIDTH),
    (lanesEnd - OUTER_MARGIN) / laneCount,
  );
  const lanesStart = Math.min(LANES_START, lanesEnd - laneCount * laneWidth);
  return {
    x: toLeftCoordinate(lanesStart + (span.lane + 0.5) * laneWidth, 0, geometry),
    laneWidth,
  };
}

function renderSegment(segment: PageSegment, geometry: PageGeometry): string {
  const { span, continuesOnNextPage } = segment;
  const extents = segment.extents.map(({ elementId, top, bottom }) => ({
    elementId,
    top: top * PAGE_SCALE,
    bottom: bottom * PAGE_SCALE,
  }));
  const { line, shot } = span;
  const { x, laneWidth } = positionLane(segment, geometry);
  const top = extents[0]?.top ?? 0;
  const stretchPaths = listCoverageStretches(line, extents).map(stretch =>
    buildStretchPath(stretch, WAVE_AMPLITUDE),
  );
  const path = `M${x} ${top}${stretchPaths.join('')}${continuesOnNextPage ? ARROW_PATH : CROSSBAR_PATH}`;
  const isRotated = shot.code.length * LABEL_CHARACTER_WIDTH + 2 * LABEL_PADDING > laneWidth;
  return (
    `<svg class="coverage" viewBox="0 0 ${geometry.width} ${geometry.height}"><path stroke="${line.color}" d="${path}"/></svg>` +
    `<div lang="en" class="code label${isRotated ? ' rotated' : ''}" style="top:${top}pt;left:${x}pt;background:${line.color}">${renderReportText(shot.code)}</div>`
  );
}

function listLegendTexts(shot: Shot, labels: LinedScriptLabels): string[] {
  return [shot.description, labels.describeCamera(shot), shot.lens];
}

/** An entry takes the width of its text while each could have a row. More entries share the rows. */
function getLegendEntryStyle(entryCount: number): string {
  const columnCount = Math.ceil(entryCount / MAX_LEGEND_ROW_COUNT);
  return columnCount === 1
    ? 'min-width:50%;max-width:100%'
    : `width:${Math.floor(100 / columnCount)}%`;
}

function renderLegend(
  segments: readonly PageSegment[],
  { direction }: PageGeometry,
  labels: LinedScriptLabels,
): string {
  if (segments.length === 0) return '';
  const spansByShotId = new Map(segments.map(({ span }) => [span.shot.id, span]));
  const entryStyle = getLegendEntryStyle(spansByShotId.size);
  const entries = Array.from(spansByShotId.values(), ({ line, shot }) => {
    const code = `<b class="code" style="background:${line.color}">${renderReportText(shot.code)}</b>`;
    const texts = listLegendTexts(shot, labels).map(text => renderReportText(text));
    return `<p style="${entryStyle}">${code}${texts.join('')}</p>`;
  });
  return `<div class="legend" lang="en" dir="${direction}">${entries.join('')}</div>`;
}

/** Prints the script's pages, always with scene numbers, with their coverage lines beside them. */
export function buildLinedScriptReport(
  document: ScriptDocument,
  data: ProductionData,
  labels: LinedScriptLabels,
): PrintDocument {
  const { script } = document;
  const pageLayout = { ...script.pageLayout, showsSceneNumbers: true };
  const numberedDocument = { ...document, script: { ...script, pageLayout } };
  const scriptPrint = buildScriptPrintDocument(document, layoutScriptPages(numberedDocument));
  const geometry = getPageGeometry(script);
  const segmentsByPage = layoutLinedPages(document, data);
  const shotFontNames = listReportFonts(
    data.shots.flatMap(shot => [shot.code, ...listLegendTexts(shot, labels)]),
  );

  return {
    ...scriptPrint,
    title: `${labels.name} - ${script.title}`,
    pages: scriptPrint.pages.map((pageHtml, pageIndex) => {
      const segments = segmentsByPage[pageIndex] ?? [];
      const linesHtml = segments.map(segment => renderSegment(segment, geometry)).join('');
      return `<div class="script">${pageHtml}</div>${linesHtml}${renderLegend(segments, geometry, labels)}`;
    }),
    css: scriptPrint.css + buildCss(geometry),
    fontNames: [...new Set([...scriptPrint.fontNames, ...shotFontNames])],
  };
}
