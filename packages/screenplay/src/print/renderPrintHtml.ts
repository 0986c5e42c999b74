import { escapeMarkup } from '../formats/escapeMarkup';
import { FONT_SIZES } from '../pagination/typefaces';
import { buildFontCss, type LoadPrintFont, type PrintFontName } from './printFonts';
import { WATERMARK } from './watermark';

/** Anything that prints as fixed pages: a script, a lined script or a report. */
export interface PrintDocument {
  title: string;
  /** The paper size in points. */
  width: number;
  height: number;
  /** The HTML inside each page, which is a positioned block with no padding. */
  pages: string[];
  css: string;
  fontNames: PrintFontName[];
}

interface PrintOptions {
  hasWatermark: boolean;
  loadFont: LoadPrintFont;
}

const WATERMARK_HTML = `<svg class="watermark" viewBox="${WATERMARK.viewBox}"><path d="${WATERMARK.path}" transform="${WATERMARK.transform}" fill-opacity="${WATERMARK.opacity}"/></svg>`;
const WATERMARK_CSS = `
.watermark{position:absolute;inset:0;margin:auto;width:${WATERMARK.size}pt;height:${WATERMARK.size}pt}`;

/** A block exactly as tall as the paper spills onto a blank page when a WebView rounds it up. */
const PAGE_HEIGHT_ALLOWANCE = 2;

/** iOS ignores `@page` margins, so pages have none and position their content themselves. */
function buildPageCss({ width, height }: PrintDocument): string {
  return `
@page{size:${width}pt ${height}pt;margin:0}
body{margin:0;color:#000;font-size:${FONT_SIZES.latin}pt;text-rendering:geometricPrecision;-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact}
.page{position:relative;overflow:hidden;width:${width}pt;height:${height - PAGE_HEIGHT_ALLOWANCE}pt}
.page+.page{page-break-before:always}`;
}

/** Returns one self-contained HTML document that loads nothing and prints one block a page. */
export async function renderPrintHtml(
  document: PrintDocument,
  { hasWatermark, loadFont }: PrintOptions,
): Promise<string> {
  const styleSheets = [
    await buildFontCss(document.fontNames, loadFont),
    buildPageCss(document),
    hasWatermark ? WATERMARK_CSS : '',
    document.css,
  ];
  const pages = document.pages.map(
    page => `<section class="page">${page}${hasWatermark ? WATERMARK_HTML : ''}</section>`,
  );
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeMarkup(document.title)}</title>
<style>${styleSheets.join('')}</style>
</head>
<body>${pages.join('\n')}</body>
</html>`;
}
