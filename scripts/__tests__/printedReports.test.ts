import {
  buildBreakdownReport,
  buildDailyLog,
  buildDailyLogReport,
  buildLinedScriptReport,
  LANGUAGES,
  paginateScript,
  parseFountain,
} from '@fanoos/screenplay';
import { buildImportOptions, createIdSequence } from '@fanoos/screenplay/test-utils';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { SAMPLE_SCRIPTS } from '../../apps/mobile/dev/samples';
import { buildSampleShootDay } from '../../apps/mobile/dev/samples/shootDay';
import { i18n } from '../../apps/mobile/src/i18n/i18n';
import {
  getBreakdownLabels,
  getDailyLogLabels,
  getLinedScriptLabels,
} from '../../apps/mobile/src/i18n/reportLabels';
import { createPdfPrinter } from '../pdfPrinter';

vi.setConfig({ testTimeout: 120_000 });

const printer = createPdfPrinter();
afterAll(() => printer.close());

function buildBundle(language = 'en') {
  const { document } = parseFountain(SAMPLE_SCRIPTS[language], buildImportOptions('sample'));
  return buildSampleShootDay(document, new Date(2027, 0, 8), createIdSequence(5));
}

async function buildReports({ document, productionData } = buildBundle()) {
  await i18n.changeLanguage(document.script.language);
  const pagination = paginateScript(document);
  const log = buildDailyLog(document, productionData, '2027-01-08', pagination.sceneExtents);
  const breakdownLabels = getBreakdownLabels(document.script, pagination);
  return {
    dailyLog: buildDailyLogReport(document.script, log, getDailyLogLabels(log)),
    breakdown: buildBreakdownReport(document, productionData, breakdownLabels),
    linedScript: buildLinedScriptReport(document, productionData, getLinedScriptLabels()),
  };
}

async function printPageTexts(report) {
  return (await extractText(await printer.printPdf(report))).text;
}

describe('a report printed by Chromium', () => {
  it.each([
    ['dailyLog', 'Duration Status Comment'],
    ['breakdown', 'Category Item Scenes'],
  ])('repeats the table header of the %s on each page', async (name, header) => {
    const pageTexts = await printPageTexts((await buildReports())[name]);

    expect(pageTexts.map(text => text.includes(header))).toEqual([true, true, true]);
  });

  it('has each take of the day once, in order', async () => {
    const bundle = buildBundle('ar');

    const pageTexts = await printPageTexts((await buildReports(bundle)).dailyLog);

    expect(pageTexts.join().match(/A004C\d{3}/g)).toEqual(
      bundle.productionData.takes.map(take => take.clipName),
    );
  });

  it('has all of a note that is longer than a page', async () => {
    const bundle = buildBundle();
    const words = Array.from({ length: 1_000 }, (_, index) => `word${index}`);
    bundle.productionData.shootDays[0].editorNotes = words.join(' ');

    const pageTexts = await printPageTexts((await buildReports(bundle)).dailyLog);

    expect(pageTexts.join().match(/word\d+/g)).toEqual(words);
  });

  it.each(['dailyLog', 'breakdown', 'linedScript'])(
    'prints markup as text in the %s',
    async name => {
      const bundle = buildBundle();
      bundle.productionData.shots[0].description = '<b>Rain & fog';
      bundle.productionData.breakdownItems[0].label = '<b>Rain & fog';

      const [firstPage] = await printPageTexts((await buildReports(bundle))[name]);

      expect(firstPage).toContain('<b>Rain & fog');
    },
  );

  it('repeats the label of a line on the page where it continues', async () => {
    const pageTexts = await printPageTexts((await buildReports()).linedScript);

    // A page has the code once on the line and once in the legend.
    expect(pageTexts.map(text => text.split('3A').length - 1)).toEqual([2, 2, 0, 0]);
  });

  it('has each of a page’s 17 shots in the legend when their descriptions are long', async () => {
    const bundle = buildBundle();
    for (const shot of bundle.productionData.shots) shot.description = 'Slow push in. '.repeat(6);

    const [firstPage] = await printPageTexts((await buildReports(bundle)).linedScript);

    expect(firstPage.match(/Cam A/g)).toHaveLength(17);
  });

  it('prints the lined script’s 12 pt text at 80 percent', async () => {
    const pdf = await getDocumentProxy(await printer.printPdf((await buildReports()).linedScript));

    const { items } = await (await pdf.getPage(1)).getTextContent();

    expect(items.find(item => item.str.startsWith('FADE')).height).toBeCloseTo(9.6, 1);
  });

  it.each(['en', 'ar', 'ru', 'hi'])('uses only the shipped fonts in %s', async language => {
    for (const report of Object.values(await buildReports(buildBundle(language)))) {
      const pdfText = Buffer.from(await printer.printPdf(report)).toString('latin1');

      expect(
        pdfText.match(/\/FontName \/\w+\+(?!CourierPrime|Cousine|NotoNaskh|NotoSansDev)\S+/g),
      ).toBeNull();
    }
  });
});

it('keeps the log’s text inside its cells in every language', async () => {
  for (const language of LANGUAGES) {
    const bundle = buildBundle(language);
    bundle.productionData.takes[1].comment = bundle.document.elements
      .map(({ text }) => text)
      .join(' ');
    const { dailyLog } = await buildReports(bundle);
    const page = await printer.loadDocument(dailyLog);

    const overflowingTexts = await page.evaluate(async () => {
      await document.fonts.ready;
      return Array.from(document.querySelectorAll('.cell'))
        .filter(cell => cell.scrollWidth > cell.clientWidth)
        .map(cell => cell.textContent);
    });

    expect(overflowingTexts).toEqual([]);
  }
});
