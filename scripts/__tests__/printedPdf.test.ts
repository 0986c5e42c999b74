import {
  buildScriptPrintDocument,
  LANGUAGES,
  paginateScript,
  parseFountain,
  type ScriptDocument,
} from '@fanoos/screenplay';
import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
  buildImportOptions,
  generateScript,
} from '@fanoos/screenplay/test-utils';
import { getDocumentProxy } from 'unpdf';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { SAMPLE_SCRIPTS } from '../../apps/mobile/dev/samples';
import { listWatermarks } from '../../e2e/support/printView';
import { createPdfPrinter } from '../pdfPrinter';

vi.setConfig({ testTimeout: 120_000 });

const printer = createPdfPrinter();
afterAll(() => printer.close());

async function printScript(document: ScriptDocument, hasWatermark = false) {
  const bytes = await printer.printPdf(buildScriptPrintDocument(document), { hasWatermark });
  const fontMatches = Buffer.from(bytes)
    .toString('latin1')
    .matchAll(/\/FontName \/\w+\+([\w-]+)/g);
  const fontNames = [...new Set(Array.from(fontMatches, match => match[1]))].sort();
  const pdf = await getDocumentProxy(bytes);
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pages.push(items.filter(item => 'str' in item));
  }
  const pageTexts = pages.map(items => items.map(item => item.str).join(''));
  return { fontNames, pages, pageTexts };
}

describe('a PDF printed by Chromium', () => {
  it.each(LANGUAGES)('has the paginator’s page count in %s', async language => {
    const document = generateScript({ pageCount: 6, language });

    expect((await printScript(document)).pages).toHaveLength(paginateScript(document).pages.length);
  });

  it.each([true, false])('has the watermark on every page or on none (%s)', async hasWatermark => {
    const { document } = parseFountain(SAMPLE_SCRIPTS.en, buildImportOptions('sample'));

    const bytes = await printer.printPdf(buildScriptPrintDocument(document), { hasWatermark });

    expect(listWatermarks(bytes)).toEqual(Array(5).fill(hasWatermark));
  });

  it('keeps the watermark out of its extracted text', async () => {
    const { pageTexts } = await printScript(buildDocument([buildAction()]), true);

    expect(pageTexts).toEqual(['He runs.']);
  });

  it.each(Object.entries(SAMPLE_SCRIPTS))(
    'uses no system font for the %s sample',
    async (_, text) => {
      const { fontNames } = await printScript(
        parseFountain(text, buildImportOptions('sample')).document,
      );

      expect(fontNames.join()).toMatch(
        /^((CourierPrime|Cousine|NotoNaskhArabic|NotoSansDevanagari)-\w+,?)+$/,
      );
    },
  );

  it('embeds the bold Arabic font for a heading', async () => {
    const elements = [
      buildHeading({ text: 'داخلي - المطبخ - ليل', lang: 'ar' }),
      buildCharacter({ text: 'ليلى', lang: 'ar' }),
      buildDialogue({ text: 'لا تفتح الباب.', lang: 'ar' }),
    ];

    const { fontNames } = await printScript(buildDocument(elements, { language: 'ar' }));

    expect(fontNames).toEqual(['NotoNaskhArabic-Bold', 'NotoNaskhArabic-Regular']);
  });

  it('sets Arabic from the right, with Latin names and numbers left to right', async () => {
    const dialogue = buildDialogue({ text: 'قابلت Sam في الغرفة 12، صحيح؟', lang: 'ar' });

    const { pages } = await printScript(buildDocument([dialogue], { language: 'ar' }));

    const itemsFromRight = pages
      .flat()
      .sort((first, second) => second.transform[4] - first.transform[4]);
    expect(itemsFromRight.map(item => item.str.normalize('NFKC')).join('')).toMatch(
      /^ق.*Sam.*12.*؟$/,
    );
  });

  it('returns Russian text exactly when it is extracted', async () => {
    const text = 'Ещё чаю? — «Нет», дом № 5.';

    const { pageTexts } = await printScript(buildDocument([buildDialogue({ text, lang: 'ru' })]));

    expect(pageTexts).toEqual([text]);
  });

  it.each(['letter', 'a4'] as const)(
    'prints 3,000 actions once each, on the editor’s pages, on %s',
    async paper => {
      const elements = Array.from({ length: 3000 }, (_, index) => {
        if (index % 20 === 0) return buildAction({ text: `تفتح الباب N${index}X`, lang: 'ar' });
        if (index % 10 === 0) return buildAction({ text: `क्षमा कीजिए N${index}X`, lang: 'hi' });
        return buildAction({ text: `She counts N${index}X` });
      });
      const document = buildDocument(elements, {
        pageLayout: { ...buildDocument([]).script.pageLayout, paper },
      });

      const { pageTexts } = await printScript(document);

      const printedActions = pageTexts.flatMap((text, pageIndex) =>
        Array.from(text.matchAll(/N(\d+)X/g), match => [Number(match[1]), pageIndex + 1]),
      );
      expect(printedActions).toEqual([...paginateScript(document).elementPageNumbers.entries()]);
    },
  );
});

describe('lines laid out by Chromium', () => {
  it.each(['ar', 'hi'] as const)(
    'stay inside their columns and line heights in %s',
    async language => {
      const printDocument = buildScriptPrintDocument(generateScript({ pageCount: 20, language }));
      const page = await printer.loadDocument(printDocument);

      const overflowingLines = await page.evaluate(async () => {
        await document.fonts.ready;
        return Array.from(document.querySelectorAll<HTMLElement>('.line > span'))
          .filter(
            text => text.offsetWidth > text.parentElement!.offsetWidth || text.offsetHeight > 24,
          )
          .map(text => text.textContent);
      });

      expect(overflowingLines).toEqual([]);
    },
  );
});
