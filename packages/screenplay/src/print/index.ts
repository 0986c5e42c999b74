export { buildScriptPrintDocument, layoutPrintPages } from './buildScriptPrintDocument';
export { isolateText } from './isolateText';
export type { LoadPrintFont, PrintFontName } from './printFonts';
export type { PrintLine } from './printLine';
export { renderPrintHtml, WATERMARK, type PrintDocument } from './renderPrintHtml';
