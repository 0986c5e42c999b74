export { buildScriptPrintDocument, layoutPrintPages } from './buildScriptPrintDocument';
export { isolateText, renderTextHtml } from './isolateText';
export { layoutScriptPages } from './layoutScriptPages';
export { listPrintFonts, type LoadPrintFont, type PrintFontName } from './printFonts';
export type { PrintLine } from './printLine';
export { renderPrintHtml, WATERMARK, type PrintDocument } from './renderPrintHtml';
