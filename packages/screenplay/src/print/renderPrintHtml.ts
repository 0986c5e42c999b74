import { escapeMarkup } from '../formats/escapeMarkup';
import { FONT_SIZES } from '../pagination/typefaces';
import { buildFontCss, type LoadPrintFont, type PrintFontName } from './printFonts';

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

export interface PrintOptions {
  hasWatermark: boolean;
  loadFont: LoadPrintFont;
}

/** `fontSize` is in points and `rotation` in degrees. */
export const WATERMARK = { text: 'Fanoos', fontSize: 132, rotation: -52, opacity: 0.1 } as const;

const WATERMARK_FONT: PrintFontName = 'CourierPrime_700Bold';
const WATERMARK_HTML = `<div class="watermark" lang="en"><b>${WATERMARK.text}</b></div>`;
const WATERMARK_CSS = `
.watermark{position:absolute;inset:0;display:flex;align-items:center;justify-content:center}
.watermark b{font-size:${WATERMARK.fontSize}pt;color:rgba(0,0,0,${WATERMARK.opacity});transform:rotate(${WATERMARK.rotation}deg)}`;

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
  const fontNames = hasWatermark ? [...document.fontNames, WATERMARK_FONT] : document.fontNames;
  const styleSheets = [
    await buildFontCss(fontNames, loadFont),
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
