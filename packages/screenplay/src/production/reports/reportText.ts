import { inferElementLanguage } from '../../languages/inference';
import { getDirection, type Language } from '../../languages/language';
import { renderTextHtml } from '../../print/isolateText';
import { listPrintFonts, type PrintFontName } from '../../print/printFonts';

/** Text without letters, such as a timecode, reads left to right in every language. */
export function inferTextLanguage(text: string): Language {
  return inferElementLanguage(text, 'en');
}

/** Escapes one line of text, and gives it the font and direction of `language`. */
export function renderReportText(text: string, language = inferTextLanguage(text)): string {
  const direction = getDirection(language);
  return `<span lang="${language}" dir="${direction}">${renderTextHtml(text, direction)}</span>`;
}

/** Lists the regular and bold fonts that `texts` need. */
export function listReportFonts(texts: readonly string[]): PrintFontName[] {
  return listPrintFonts(
    [...new Set(texts)].flatMap(text =>
      [false, true].map(bold => ({ text, bold, language: inferTextLanguage(text) })),
    ),
  );
}
