export { buildScriptPrintDocument, layoutPrintPages } from './buildScriptPrintDocument';
export { isolateText, removeIsolates } from './isolateText';
export type { LoadPrintFont, PrintFontName } from './printFonts';
export type { PrintLine } from './printLine';
export { renderPrintHtml, type PrintDocument } from './renderPrintHtml';
export { WATERMARK } from './watermark';
