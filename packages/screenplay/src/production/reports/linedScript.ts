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
 * margin for the lanes and the foot for their legend. The lengths below are before that reduction.
 */
const PAGE_SCALE = 0.8;
const LANES_START = 580;
const OUTER_MARGIN = 20;
const MIN_LANE_WIDTH = 12;
const MAX_LANE_WIDTH = 34;
const LABEL_CHARACTER_WIDTH = 5.4;
const LABEL_PADDING = 2;
const WAVE_AMPLITUDE = 2;
const CROSSBAR_PATH = 'm-4 0h8';
const ARROW_PATH = 'v10m-3.5 -5l3.5 5l3.5 -5';

export interface LinedScriptLabels {
  name: string;
  /** Names a shot's camera and lens. */
  describeSetup: (shot: Shot) => string;
}

function buildCss({ width, height, direction }: PageGeometry): string {
  return `
.lined{position:absolute;width:${width}pt;height:${height}pt;transform:scale(${PAGE_SCALE});transform-origin:top ${direction === 'ltr' ? 'left' : 'right'}}
.lined svg{position:absolute;width:100%;height:100%;overflow:visible;fill:none;stroke-width:1.3;stroke-linecap:round}
.code{padding:0 ${LABEL_PADDING}pt;border-radius:3pt;color:#fff;font-weight:700;white-space:pre}
.lined .code{position:absolute;font-size:9pt;line-height:11pt;transform:translate(-50%,-100%)}
.lined .rotated{transform:translateY(-50%) rotate(-90deg);transform-origin:left}
.legend{position:absolute;inset:${height * PAGE_SCALE - 24}pt 36pt 24pt;display:flex;flex-wrap:wrap;align-content:flex-start;overflow:hidden;padding-top:6pt;border-top:.5pt solid #999;font-size:8pt;line-height:11pt}
.legend p{display:flex;gap:6pt;box-sizing:border-box;min-width:50%;max-width:100%;margin:1pt 0;padding:0 3pt;white-space:nowrap}
.legend p>span:last-child{color:#555}`;
}

/** More lanes than the margin holds spread over the text, as they do on a hand-lined page. */
function positionLane(
  { span, laneCount }: PageSegment,
  geometry: PageGeometry,
): { x: number; laneWidth: number } {
  const lanesEnd = geometry.width / PAGE_SCALE - OUTER_MARGIN;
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
  const { span, extents, continuesOnNextPage } = segment;
  const { line, shot } = span;
  const { x, laneWidth } = positionLane(segment, geometry);
  const top = extents[0]?.top ?? 0;
  const stretchPaths = listCoverageStretches(line, extents).map(stretch =>
    buildStretchPath(stretch, WAVE_AMPLITUDE),
  );
  const path = `M${x} ${top}${stretchPaths.join('')}${continuesOnNextPage ? ARROW_PATH : CROSSBAR_PATH}`;
  const isRotated = shot.code.length * LABEL_CHARACTER_WIDTH + 2 * LABEL_PADDING > laneWidth;
  return (
    `<svg viewBox="0 0 ${geometry.width} ${geometry.height}"><path stroke="${line.color}" d="${path}"/></svg>` +
    `<div lang="en" class="code${isRotated ? ' rotated' : ''}" style="top:${top}pt;left:${x}pt;background:${line.color}">${renderReportText(shot.code)}</div>`
  );
}

function renderLegend(
  segments: readonly PageSegment[],
  { direction }: PageGeometry,
  { describeSetup }: LinedScriptLabels,
): string {
  if (segments.length === 0) return '';
  const spansByShotId = new Map(segments.map(({ span }) => [span.shot.id, span]));
  const entries = Array.from(spansByShotId.values(), ({ line, shot }) => {
    const code = `<b class="code" style="background:${line.color}">${renderReportText(shot.code)}</b>`;
    return `<p>${code}${renderReportText(shot.description)}${renderReportText(describeSetup(shot))}</p>`;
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
    data.shots.flatMap(shot => [shot.code, shot.description, labels.describeSetup(shot)]),
  );

  return {
    ...scriptPrint,
    title: `${labels.name} - ${script.title}`,
    pages: scriptPrint.pages.map((pageHtml, pageIndex) => {
      const segments = segmentsByPage[pageIndex] ?? [];
      const linesHtml = segments.map(segment => renderSegment(segment, geometry)).join('');
      return `<div class="lined">${pageHtml}${linesHtml}</div>${renderLegend(segments, geometry, labels)}`;
    }),
    css: scriptPrint.css + buildCss(geometry),
    fontNames: [...new Set([...scriptPrint.fontNames, ...shotFontNames])],
  };
}
